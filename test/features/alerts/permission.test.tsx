import { screen } from '@testing-library/react-native';

import { advanceTime, device, launchApp, relaunchApp, setAppStatus } from '@/test/support/app';
import { getCountdown, getToastMessage } from '@/test/support/queries';
import { confirmDialog, pressButton, submitQuickAdd } from '@/test/support/userActions';

const NOTICE = 'Alerts only while the app is open';

const countPrompts = () =>
  device.notifier.calls.filter((call) => call === 'requestPermission').length;

test('is neither requested nor reported as missing before the first timer', async () => {
  await launchApp();

  await pressButton('Settings');

  expect(countPrompts()).toBe(0);
  expect(screen.queryByText(NOTICE)).toBeNull();
});

test('the first countdown runs while the prompt is open, and is scheduled once it is granted', async () => {
  await launchApp();
  device.notifier.latencyMilliseconds = 5000;

  await submitQuickAdd(':1 tea');
  await advanceTime({ seconds: 3 });
  expect(getCountdown()).toBe('00:57');
  expect(device.notifier.listScheduledKinds()).toEqual([]);

  await advanceTime({ seconds: 15 });
  expect(device.notifier.listScheduledKinds()).toEqual(['focusEnd', 'reminder']);
});

test('a test alert prompts for the permission and arrives after 5 s', async () => {
  await launchApp({ settings: { soundId: 'beep' } });
  await pressButton('Settings');

  await pressButton('Send a test alert');
  await advanceTime({ seconds: 5 });

  expect(device.notifier.audibleDeliveries).toMatchObject([
    { kind: 'test', soundId: 'beep', triggerAt: Date.now() },
  ]);
});

describe('after a refusal', () => {
  beforeEach(async () => {
    device.notifier.promptAnswer = 'denied';
    await launchApp();
    await submitQuickAdd(':5 tea');
    await pressButton('Go back');
    await pressButton('Settings');
  });

  test('a later timer does not prompt again', async () => {
    await relaunchApp();

    await submitQuickAdd(':5 coffee');
    await confirmDialog();

    expect(countPrompts()).toBe(1);
  });

  test('the notice has a button that opens the system settings', async () => {
    await pressButton('Open system settings');

    expect(device.notifier.calls).toContain('openSystemSettings');
  });

  test('a test alert says why it cannot be sent', async () => {
    await pressButton('Send a test alert');

    expect(getToastMessage()).toBe('Allow notifications in system settings first');
  });

  describe('and a grant in the system settings', () => {
    beforeEach(async () => {
      await setAppStatus('background');
      device.notifier.isGranted = true;
      await setAppStatus('active');
    });

    test('the notice disappears', () => {
      expect(screen.queryByText(NOTICE)).toBeNull();
    });

    test('the running timer is scheduled', () => {
      expect(device.notifier.listScheduledKinds()).toEqual(['focusEnd', 'reminder']);
    });
  });
});
