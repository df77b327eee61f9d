import { noop } from 'es-toolkit';
import {
  AccessibilityInfo,
  Keyboard,
  type KeyboardMetrics,
  Platform,
  TextInput,
} from 'react-native';
import { Snackbar } from 'react-native-snackbar';

import { deviceToastPresenter } from '@/shared/services/device/toastPresenter';

jest.mock('react-native-snackbar', () => ({
  Snackbar: { LENGTH_INDEFINITE: -2, show: jest.fn(), dismiss: jest.fn() },
}));

beforeEach(() => jest.clearAllMocks());

test('shows a message with its action until it is dismissed', () => {
  deviceToastPresenter.showToast({
    message: 'Task deleted',
    action: { label: 'Undo', onPress: noop },
    bottomOffset: 0,
  });

  expect(Snackbar.show).toHaveBeenCalledWith({
    text: 'Task deleted',
    duration: -2,
    numberOfLines: 3,
    marginBottom: 0,
    backgroundColor: '#34343C',
    textColor: '#F4F4F5',
    action: { text: 'Undo', textColor: '#4FD8C4', onPress: noop },
  });
});

test.each([
  ['the keyboard while a field has focus', {}, 301],
  ['only the timer bar while the keyboard closes', null, 120],
])('clears %s', (_description, focusedInput, marginBottom) => {
  jest.spyOn(Keyboard, 'metrics').mockReturnValue({ height: 300.4 } as KeyboardMetrics);
  TextInput.State.currentlyFocusedInput = jest.fn().mockReturnValue(focusedInput);

  deviceToastPresenter.showToast({ message: 'Minutes must be 1–999', bottomOffset: 120 });

  expect(Snackbar.show).toHaveBeenCalledWith(expect.objectContaining({ marginBottom }));
});

test('announces the message to VoiceOver only', () => {
  deviceToastPresenter.showToast({ message: 'Task deleted', bottomOffset: 0 });

  const { calls } = jest.mocked(AccessibilityInfo.announceForAccessibility).mock;
  expect(calls).toEqual(Platform.OS === 'ios' ? [['Task deleted']] : []);
});

test('dismisses the snackbar', () => {
  deviceToastPresenter.dismissToast();

  expect(Snackbar.dismiss).toHaveBeenCalledWith();
});
