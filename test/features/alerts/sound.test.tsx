import { advanceTime, device, launchApp, setAppStatus } from '@/test/support/app';
import { getToastMessage } from '@/test/support/queries';
import { finishTimer, pressButton, submitQuickAdd } from '@/test/support/userActions';

beforeEach(() => launchApp({ settings: { soundId: 'chime', volume: 0.4 } }));

test('loads the chosen sound when a timer starts', async () => {
  await submitQuickAdd(':1 tea');

  expect(device.player.preloadedSoundId).toBe('chime');
});

test.each(['active', 'inactive'] as const)(
  'expiry while %s is heard once, from the player',
  async (status) => {
    await submitQuickAdd(':1 tea');
    await setAppStatus(status);

    await advanceTime({ seconds: 65 });

    expect(device.player.playedSounds).toEqual([{ soundId: 'chime', volume: 0.4 }]);
    expect(device.notifier.audibleDeliveries).toEqual([]);
  },
);

test('expiry in the background is heard once, from the notification', async () => {
  await advanceTime({ milliseconds: 300 });
  await submitQuickAdd(':1 tea');
  await setAppStatus('background');

  await advanceTime({ seconds: 65 });
  await setAppStatus('active');

  expect(device.player.playedSounds).toEqual([]);
  expect(device.notifier.audibleDeliveries).toHaveLength(1);
});

test('a return between the end time and the rounded trigger is heard once, from the player', async () => {
  await advanceTime({ milliseconds: 300 });
  await submitQuickAdd(':1 tea');
  await setAppStatus('background');

  await advanceTime({ milliseconds: 60_200 });
  await setAppStatus('active');
  await advanceTime({ seconds: 5 });

  expect(device.player.playedSounds).toHaveLength(1);
  expect(device.notifier.audibleDeliveries).toEqual([]);
});

test('expiry vibrates, which is what remains in silent mode', async () => {
  await finishTimer('tea');

  expect(device.hapticFeedback.events).toEqual(['start', 'expiry']);
});

test('an audio failure at expiry vibrates and shows a toast', async () => {
  device.player.isFailing = true;

  await finishTimer('tea');

  expect(device.hapticFeedback.events).toContain('expiry');
  expect(getToastMessage()).toBe('The alert sound could not be played');
});

test('the audio failure toast is not replaced by "Time’s up" on another screen', async () => {
  device.player.isFailing = true;
  await submitQuickAdd(':1 tea');
  await pressButton('Go back');

  await advanceTime({ minutes: 1 });

  expect(getToastMessage()).toBe('The alert sound could not be played');
});
