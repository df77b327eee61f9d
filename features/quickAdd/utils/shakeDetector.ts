import type { ShakeSensitivity } from '@/shared/model/settings';
import type { Acceleration } from '@/shared/services/services';

const THRESHOLDS_IN_G: Record<ShakeSensitivity, number> = { low: 2.7, medium: 2.2, high: 1.8 };
const SHAKE_WINDOW_MILLISECONDS = 500;
const DEBOUNCE_MILLISECONDS = 1500;

/** Records a sample taken at `time` (milliseconds), and returns true if it completes a shake. */
type ShakeDetector = (sample: Acceleration, time: number, sensitivity: ShakeSensitivity) => boolean;

/** A shake is two samples above the threshold. Putting the device down produces only one. */
export function createShakeDetector(): ShakeDetector {
  let lastSpikeTime = -Infinity;
  let lastShakeTime = -Infinity;

  return ({ x, y, z }, time, sensitivity) => {
    const isSpike = Math.hypot(x, y, z) > THRESHOLDS_IN_G[sensitivity];
    if (!isSpike || time - lastShakeTime < DEBOUNCE_MILLISECONDS) return false;
    const isShake = time - lastSpikeTime <= SHAKE_WINDOW_MILLISECONDS;
    lastSpikeTime = time;
    if (isShake) lastShakeTime = time;
    return isShake;
  };
}
