import { screen } from '@testing-library/react-native';
import { noop } from 'es-toolkit';
import { router } from 'expo-router';

import { advanceTime, device, launchApp, runAndSettle } from '@/test/support/app';
import { getTitles } from '@/test/support/queries';
import { pressButton, submitQuickAdd } from '@/test/support/userActions';

describe('after a render error', () => {
  beforeEach(async () => {
    await launchApp();
    await submitQuickAdd(':1 tea');
    await pressButton('Go back');
    await advanceTime({ seconds: 1 });
    device.storage.calls = [];
    device.locale.getFirstWeekday = () => {
      throw new Error('Simulated render error');
    };
    // React logs each error that a boundary catches.
    const consoleSpy = jest.spyOn(console, 'error').mockImplementation(noop);
    await pressButton('Statistics');
    consoleSpy.mockRestore();
  });

  test('a recovery screen is shown', () => {
    expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  });

  test('stored data is left alone', async () => {
    await advanceTime({ seconds: 5 });

    expect(device.storage.calls).toEqual([]);
  });

  test('the running timer still sounds', async () => {
    await advanceTime({ minutes: 1 });

    expect(device.player.playedSounds).toHaveLength(1);
  });

  test('"Try again" returns to Home, not to the screen that failed', async () => {
    await pressButton('Try again');

    expect(getTitles('todo')).toEqual(['tea']);
  });
});

test.each(['/timer', '/task/unknown', '/drawing/unknown', '/unknown'])(
  'a link to %s with nothing to show ends on Home',
  async (path) => {
    await launchApp();

    await runAndSettle(() => router.navigate(path));

    expect(screen.getByTestId('home-screen')).toBeOnTheScreen();
    expect(router.canGoBack()).toBe(false);
  },
);
