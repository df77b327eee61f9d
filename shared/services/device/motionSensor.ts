import { Accelerometer } from 'expo-sensors';

import type { MotionSensor } from '../services';

const SAMPLE_INTERVAL_MILLISECONDS = 50;

export const deviceMotionSensor: MotionSensor = {
  isAvailable: () => Accelerometer.isAvailableAsync(),

  subscribe(listener) {
    Accelerometer.setUpdateInterval(SAMPLE_INTERVAL_MILLISECONDS);
    const subscription = Accelerometer.addListener(listener);
    return () => subscription.remove();
  },
};
