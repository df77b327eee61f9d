import { Platform } from 'react-native';

import { advanceTime, device, launchApp, quitApp } from '@/test/support/app';
import { pressButton, stopTimer, submitQuickAdd } from '@/test/support/userActions';

const listPresented = () => [...device.notifier.presented.values()];

beforeEach(async () => {
  await launchApp();
  await submitQuickAdd(':1 tea');
});

test('only Android shows a silent notification with the task and its end time', () => {
  const status = { title: 'tea', body: 'Ends 14:33', soundId: null };

  expect(listPresented()).toMatchObject(Platform.OS === 'android' ? [status] : []);
});

test('+1 min updates the end time in it', async () => {
  await pressButton('+1 min');

  expect(listPresented()).toMatchObject(Platform.OS === 'android' ? [{ body: 'Ends 14:34' }] : []);
});

test.each([
  ['is paused', () => pressButton('Pause')],
  ['is stopped', stopTimer],
  ['is done', () => pressButton('Done')],
  ['expires in the foreground', () => advanceTime({ minutes: 1 })],
])('no notification is showing once the timer %s', async (_event, endTimer) => {
  await endTimer();

  expect(listPresented()).toEqual([]);
});

describe('when the timer ends while the app is not running', () => {
  beforeEach(async () => {
    await quitApp();
    await advanceTime({ minutes: 1 });
  });

  test('the end alert is the only notification', () => {
    expect(device.notifier.listPresentedKinds()).toEqual(['focusEnd']);
  });

  test('completing the task dismisses the end alert and the reminder', async () => {
    await advanceTime({ minutes: 5 });
    await launchApp();
    expect(device.notifier.listPresentedKinds()).toEqual(['focusEnd', 'reminder']);

    await pressButton('Mark done');

    expect(listPresented()).toEqual([]);
  });
});
