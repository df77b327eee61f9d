const DOUBLE_TAP_MILLISECONDS = 250;

/** Returns a function that records a tap, and returns true if it closely follows an accepted one. */
export function createDoubleTapDetector(): () => boolean {
  let lastAcceptedTime = -Infinity;
  return () => {
    const time = performance.now();
    if (time - lastAcceptedTime < DOUBLE_TAP_MILLISECONDS) return true;
    lastAcceptedTime = time;
    return false;
  };
}
