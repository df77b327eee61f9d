import { screen } from '@testing-library/react-native';

import { advanceTime, device, launchApp, runAndSettle, setAppStatus } from '@/test/support/app';
import { buildTodoTasks } from '@/test/support/stateFactories';
import {
  fireFieldEvent,
  openEditor,
  pressButton,
  shakeDevice,
  submitQuickAdd,
} from '@/test/support/userActions';

const isSheetOpen = () => screen.queryByTestId('add-task-sheet') !== null;

test.each([
  ['low', 2.7],
  ['medium', 2.2],
  ['high', 1.8],
] as const)('%s sensitivity needs more than %f g', async (shakeSensitivity, threshold) => {
  await launchApp({ settings: { shakeSensitivity } });

  await shakeDevice(threshold);
  expect(isSheetOpen()).toBe(false);

  await shakeDevice(threshold + 0.01);
  expect(isSheetOpen()).toBe(true);
});

test('single spikes more than 500 ms apart are not a shake', async () => {
  await launchApp();

  await runAndSettle(() => device.motionSensor.emitSample(4));
  await advanceTime({ milliseconds: 501 });
  await runAndSettle(() => device.motionSensor.emitSample(4));

  expect(isSheetOpen()).toBe(false);
});

test('a shake opens the sheet again after 1.5 s', async () => {
  await launchApp();
  await shakeDevice();
  await pressButton('Close');

  await advanceTime({ milliseconds: 1500 });
  await shakeDevice();

  expect(isSheetOpen()).toBe(true);
});

test('a shake opens the sheet on Timer', async () => {
  await launchApp();
  await submitQuickAdd(':5 read');

  await shakeDevice();

  expect(isSheetOpen()).toBe(true);
});

test('a shake works again after a focused field is removed', async () => {
  await launchApp();
  await pressButton('Search');
  await fireFieldEvent('Search tasks', 'focus');
  await pressButton('Close search');

  await shakeDevice();

  expect(isSheetOpen()).toBe(true);
});

describe('the sensor is not subscribed', () => {
  test.each([
    ['a field has focus', () => fireFieldEvent('New task', 'focus')],
    ['the editor is open', () => openEditor('A')],
    ['the sheet is open', () => shakeDevice()],
    ['Settings is open', () => pressButton('Settings')],
    ['the app is in the background', () => setAppStatus('background')],
    ['a dialog is open', () => submitQuickAdd(':5 A').then(() => pressButton('Stop'))],
  ])('while %s', async (_condition, enterCondition) => {
    await launchApp({ tasks: buildTodoTasks('A') });

    await enterCondition();

    expect(device.motionSensor.listeners.size).toBe(0);
  });

  test('when the setting is off', async () => {
    await launchApp({ settings: { shakeEnabled: false } });

    expect(device.motionSensor.listeners.size).toBe(0);
  });

  test('when the device has none', async () => {
    device.motionSensor.hasHardware = false;

    await launchApp();

    expect(device.motionSensor.listeners.size).toBe(0);
  });
});
