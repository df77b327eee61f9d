import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import { deviceWakeLock } from '@/shared/services/device/wakeLock';

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn().mockResolvedValue(undefined),
  deactivateKeepAwake: jest.fn().mockResolvedValue(undefined),
}));

test('releases the tag that it acquired', () => {
  deviceWakeLock.acquire()();

  expect(activateKeepAwakeAsync).toHaveBeenCalledWith('running-timer');
  expect(deactivateKeepAwake).toHaveBeenCalledWith('running-timer');
});
