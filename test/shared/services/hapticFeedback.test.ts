import * as Haptics from 'expo-haptics';
import { Vibration } from 'react-native';

import { deviceHapticFeedback } from '@/shared/services/device/hapticFeedback';

jest.mock('expo-haptics');

beforeEach(() => {
  jest.clearAllMocks();
  jest.mocked(Haptics.impactAsync).mockResolvedValue();
  jest.mocked(Haptics.notificationAsync).mockResolvedValue();
});

test.each([
  ['lift', 'impactAsync', 'medium'],
  ['drop', 'impactAsync', 'light'],
  ['start', 'impactAsync', 'medium'],
  ['complete', 'notificationAsync', 'success'],
  ['delete', 'notificationAsync', 'warning'],
  ['expiry', 'notificationAsync', 'success'],
] as const)('%s calls %s(%j)', (event, libraryFunction, style) => {
  deviceHapticFeedback.playHaptic(event);

  expect(jest.mocked(Haptics)[libraryFunction]).toHaveBeenCalledWith(style);
});

test('expiry also runs the vibration motor', () => {
  deviceHapticFeedback.playHaptic('expiry');

  expect(Vibration.vibrate).toHaveBeenCalledWith();
});
