/** Property tests are repeatable. Set `PROPERTY_SEED` to run them on other inputs. */
export const PROPERTY_SEED = Number(process.env.PROPERTY_SEED ?? 1);
