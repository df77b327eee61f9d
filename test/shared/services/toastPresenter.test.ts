import { noop } from 'es-toolkit';
import {
  AccessibilityInfo,
  Keyboard,
  type KeyboardMetrics,
  Platform,
  TextInput,
} from 'react-native';
import { Snackbar } from 'react-native-snackbar';

import { createDeviceToastPresenter } from '@/shared/services/device/toastPresenter';

jest.mock('react-native-snackbar', () => ({
  Snackbar: { LENGTH_INDEFINITE: -2, show: jest.fn(), dismiss: jest.fn() },
}));

beforeEach(() => jest.clearAllMocks());

test('shows a message with its action until it is dismissed', () => {
  createDeviceToastPresenter().showToast('Task deleted', { label: 'Undo', onPress: noop });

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
  const presenter = createDeviceToastPresenter();
  presenter.setBottomOffset(120);

  presenter.showToast('Minutes must be 1–999');

  expect(Snackbar.show).toHaveBeenCalledWith(expect.objectContaining({ marginBottom }));
});

test('announces the message to VoiceOver only', () => {
  createDeviceToastPresenter().showToast('Task deleted');

  const { calls } = jest.mocked(AccessibilityInfo.announceForAccessibility).mock;
  expect(calls).toEqual(Platform.OS === 'ios' ? [['Task deleted']] : []);
});

test('dismisses the snackbar', () => {
  createDeviceToastPresenter().dismissToast();

  expect(Snackbar.dismiss).toHaveBeenCalledWith();
});
