/** A latency of 0 uses no timer, so the call completes without fake time advancing. */
export async function waitForLatency(milliseconds: number) {
  if (milliseconds > 0) await new Promise((resolve) => setTimeout(resolve, milliseconds));
}
