import type { Point } from '@/shared/utils/geometry';

const DOUBLE_TAP_MILLISECONDS = 300;
const DOUBLE_TAP_DISTANCE = 24;

/** Records a tap at `point` in the window, and returns true if it is the second of a double tap. */
export type DoubleTapDetector = (point: Point) => boolean;

export function createDoubleTapDetector(): DoubleTapDetector {
  let firstTap = { x: 0, y: 0, time: -Infinity };

  return ({ x, y }) => {
    const time = performance.now();
    const isSecondTap =
      time - firstTap.time < DOUBLE_TAP_MILLISECONDS &&
      Math.hypot(x - firstTap.x, y - firstTap.y) < DOUBLE_TAP_DISTANCE;
    if (!isSecondTap) firstTap = { x, y, time };
    return isSecondTap;
  };
}
