import { noop } from 'es-toolkit';
import { Accelerometer } from 'expo-sensors';

import { deviceMotionSensor } from '@/shared/services/device/motionSensor';

jest.mock('expo-sensors', () => ({
  Accelerometer: {
    isAvailableAsync: jest.fn(),
    setUpdateInterval: jest.fn(),
    addListener: jest.fn(),
  },
}));

const accelerometer = jest.mocked(Accelerometer);

test('reports a missing accelerometer', async () => {
  accelerometer.isAvailableAsync.mockResolvedValue(false);

  expect(await deviceMotionSensor.isAvailable()).toBe(false);
});

test('samples every 50 ms', () => {
  deviceMotionSensor.subscribe(noop);

  expect(accelerometer.setUpdateInterval).toHaveBeenCalledWith(50);
  expect(accelerometer.addListener).toHaveBeenCalledWith(noop);
});

test('removes its listener', () => {
  const remove = jest.fn();
  accelerometer.addListener.mockReturnValue({ remove });

  deviceMotionSensor.subscribe(noop)();

  expect(remove).toHaveBeenCalledTimes(1);
});
