import { range } from 'es-toolkit';

export const RANDOM_CANVAS_SIZE = { width: 1180, height: 820 };

/** Returns a number from 0 up to 1. */
export type Random = () => number;

/** A Park–Miller generator: the same seed gives the same sequence. */
export function createRandom(seed: number): Random {
  const modulus = 2 ** 31 - 1;
  let state = ((Math.abs(seed) * 7919) % (modulus - 1)) + 1;
  return () => {
    state = (state * 48_271) % modulus;
    return state / modulus;
  };
}

/** Returns the touch samples of a looping scribble, each up to 2 points off its curve. */
export function createNoisySamples(random: Random, sampleCount: number) {
  const { width, height } = RANDOM_CANVAS_SIZE;
  const xFrequency = 0.005 + random() * 0.02;
  const yFrequency = 0.005 + random() * 0.02;
  return range(sampleCount).map((index) => ({
    x: width * (0.5 + 0.45 * Math.sin(index * xFrequency)) + random() * 4 - 2,
    y: height * (0.5 + 0.45 * Math.cos(index * yFrequency)) + random() * 4 - 2,
  }));
}
