import { Alert } from 'react-native';

import { deviceDialogPresenter } from '@/shared/services/device/dialogPresenter';

const alertSpy = jest.spyOn(Alert, 'alert').mockImplementation();

function showDialog() {
  const answer = deviceDialogPresenter.showConfirmation({
    title: 'Stop timer?',
    message: 'Your break ends now.',
    confirmLabel: 'Stop',
    cancelLabel: 'Cancel',
  });
  const [, , buttons, options] = alertSpy.mock.lastCall!;
  return { answer, buttons: buttons!, options: options! };
}

test('shows a cancelable alert with a destructive button', () => {
  showDialog();

  expect(alertSpy).toHaveBeenLastCalledWith(
    'Stop timer?',
    'Your break ends now.',
    [
      { text: 'Cancel', style: 'cancel', onPress: expect.any(Function) },
      { text: 'Stop', style: 'destructive', onPress: expect.any(Function) },
    ],
    { cancelable: true, onDismiss: expect.any(Function) },
  );
});

test.each([
  ['Stop', true],
  ['Cancel', false],
])('the %s button resolves to %s', async (label, expectedAnswer) => {
  const { answer, buttons } = showDialog();

  buttons.find(({ text }) => text === label)!.onPress!();

  expect(await answer).toBe(expectedAnswer);
});

test('a dismissal resolves to false', async () => {
  const { answer, options } = showDialog();

  options.onDismiss!();

  expect(await answer).toBe(false);
});
