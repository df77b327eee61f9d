import type { MotionSensor } from '@/shared/services/services';

const SHAKE_SAMPLES = [
  { x: 3, y: 0, z: 1 },
  { x: -3, y: 0, z: 1 },
];

/** F2 emits a shake. */
export const fakeMotionSensor: MotionSensor = {
  isAvailable: async () => true,

  subscribe(listener) {
    function handleKeyDown(event: KeyboardEvent): void {
      if (event.key === 'F2') SHAKE_SAMPLES.forEach((sample) => listener(sample));
    }
    addEventListener('keydown', handleKeyDown);
    return () => removeEventListener('keydown', handleKeyDown);
  },
};
