import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import type { ReactTestInstance } from 'react-test-renderer';

import type { NotificationKind, NotificationResponse } from '@/shared/services/notifier';

import { advanceTime, device, runAndSettle } from './app';
import { getButton, getTaskButton } from './queries';

let pressCount = 0;

/** Each press is far from the previous one, unless `isSamePoint` says otherwise. */
function firePress(element: ReactTestInstance, isSamePoint = false) {
  if (!isSamePoint) pressCount += 1;
  fireEvent.press(element, { nativeEvent: { pageX: pressCount * 100, pageY: 0 } });
}

export async function pressElement(element: ReactTestInstance) {
  await runAndSettle(() => firePress(element));
}

export async function pressButton(name: string | RegExp) {
  await pressElement(getButton(name));
}

/** Presses `element` as the second tap of a double tap that began with the previous press. */
export async function pressAsSecondTap(element: ReactTestInstance) {
  await advanceTime({ milliseconds: 200 });
  await runAndSettle(() => firePress(element, true));
}

/** Presses twice before React has rendered the result of the first press. */
export async function doubleTapButton(name: string) {
  const button = getButton(name);
  await runAndSettle(() => {
    firePress(button);
    firePress(button, true);
  });
}

export async function pressCheckbox(name: string) {
  await pressElement(screen.getByRole('checkbox', { name }));
}

export async function toggleSwitch(name: string) {
  await pressElement(screen.getByRole('switch', { name }));
}

export async function typeText(label: string, text: string) {
  await runAndSettle(() => fireEvent.changeText(screen.getByLabelText(label), text));
}

export async function fireFieldEvent(label: string, eventName: 'focus' | 'blur') {
  await runAndSettle(() => fireEvent(screen.getByLabelText(label), eventName));
}

/** Types `text` in the visible quick-add field and presses Return. */
export async function submitQuickAdd(text: string) {
  await typeText('New task', text);
  const field = screen.getByLabelText('New task');
  await runAndSettle(() =>
    fireEvent(field, 'submitEditing', { nativeEvent: { text: field.props.value } }),
  );
}

/** Starts a one-minute timer, and waits until its completion banner takes input. */
export async function finishTimer(title: string) {
  await submitQuickAdd(`:1 ${title}`);
  await advanceTime({ minutes: 1 });
  await advanceTime({ seconds: 1 });
}

export async function openEditor(title: string) {
  await pressElement(getTaskButton(title));
}

export async function performRowAction(title: string, label: string) {
  const button = getTaskButton(title);
  const actions: { name: string; label: string }[] = button.props.accessibilityActions;
  const actionName = actions.find((action) => action.label === label)?.name;
  if (!actionName) throw new Error(`Row "${title}" has no accessibility action "${label}"`);
  await runAndSettle(() =>
    fireEvent(button, 'accessibilityAction', { nativeEvent: { actionName } }),
  );
}

export async function confirmDialog() {
  await runAndSettle(() => device.dialogPresenter.answerDialog(true));
}

export async function cancelDialog() {
  await runAndSettle(() => device.dialogPresenter.answerDialog(false));
}

export async function stopTimer() {
  await pressButton('Stop');
  await confirmDialog();
}

export async function pressUndo() {
  const action = device.toastPresenter.visibleToast?.action;
  if (action?.label !== 'Undo') throw new Error('The visible toast has no Undo action');
  await runAndSettle(action.onPress);
}

/** Emits two samples 50 ms apart. */
export async function shakeDevice(magnitudeInG = 3) {
  await runAndSettle(() => device.motionSensor.emitSample(magnitudeInG));
  await advanceTime({ milliseconds: 50 });
  await runAndSettle(() => device.motionSensor.emitSample(magnitudeInG));
}

export async function tapNotification(
  kind: NotificationKind,
  action: NotificationResponse['action'] = 'open',
) {
  await runAndSettle(() => device.notifier.sendResponse(kind, action));
}

/** Chooses `value` in the picker of the Settings row named `label`. */
export async function selectOption(label: string, value: string) {
  if (Platform.OS === 'ios') await pressButton(label);
  const [picker] = screen.UNSAFE_getAllByProps({ prompt: label });
  await runAndSettle(() => fireEvent(picker!, 'valueChange', value));
}
