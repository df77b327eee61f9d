import { screen } from '@testing-library/react-native';

import {
  advanceTime,
  device,
  launchApp,
  quitApp,
  readSavedState,
  relaunchApp,
  setAppStatus,
} from '@/test/support/app';
import {
  getButton,
  getCountdown,
  getDialogTitles,
  getTitles,
  getToastMessage,
} from '@/test/support/queries';
import { getTimeAfter } from '@/test/support/stateFactories';
import {
  confirmDialog,
  doubleTapButton,
  finishTimer,
  pressAsSecondTap,
  pressButton,
  submitQuickAdd,
} from '@/test/support/userActions';

beforeEach(() => launchApp());

describe('the completion banner', () => {
  beforeEach(() => finishTimer('tea'));

  test('names the credited time and the task', () => {
    expect(screen.getByText('1 min focused on tea')).toBeOnTheScreen();
  });

  test('moves the task to History with "Mark done"', async () => {
    await pressButton('Mark done');

    expect(getTitles('done')).toEqual(['tea']);
  });

  test('closes with "Back" and leaves the task in To-Do', async () => {
    await pressButton('Back');

    expect(getTitles('todo')).toEqual(['tea']);
    expect(screen.queryByLabelText('Open timer')).toBeNull();
  });

  test('starts a second session with "+5 min"', async () => {
    await pressButton('+5 min');
    await advanceTime({ minutes: 5 });

    expect(await readSavedState()).toMatchObject({
      tasks: [{ focusedSeconds: 360 }],
      sessions: [{ elapsedSeconds: 60 }, { elapsedSeconds: 300 }],
    });
  });

  test.each(['+5 min', 'Break'])('starts one session for a double tap on %j', async (name) => {
    await doubleTapButton(name);

    expect(getDialogTitles()).toEqual([]);
    expect((await readSavedState()).sessions).toHaveLength(2);
  });

  test('does not pass a second tap to the control that replaces it', async () => {
    await pressButton('+5 min');

    await pressAsSecondTap(getButton('Done'));

    expect(getCountdown()).toBe('05:00');
  });

  test('closes without a question when another timer starts', async () => {
    await pressButton('Go back');

    await submitQuickAdd(':10 write');

    expect(getCountdown()).toBe('10:00');
    expect(screen.queryByTestId('completion-banner')).toBeNull();
  });
});

describe.each([
  ['a launch', quitApp, () => launchApp()],
  ['a return to the foreground', () => setAppStatus('background'), () => setAppStatus('active')],
])('%s after the end time', (_event, leaveApp, returnToApp) => {
  beforeEach(async () => {
    await submitQuickAdd(':1 tea');
    await pressButton('Go back');
    await leaveApp();
    await advanceTime({ minutes: 2 });
    await returnToApp();
  });

  test('finishes the session at its end time', async () => {
    expect((await readSavedState()).sessions).toMatchObject([
      { state: 'finished', endedAt: getTimeAfter(60).toISOString() },
    ]);
  });

  test('credits the session once', async () => {
    await relaunchApp();

    expect((await readSavedState()).tasks).toMatchObject([{ focusedSeconds: 60 }]);
  });

  test('shows the banner', () => {
    expect(screen.getByTestId('completion-banner')).toBeOnTheScreen();
  });

  test('does not play the sound again', () => {
    expect(device.player.playedSounds).toEqual([]);
  });
});

describe('expiry on another screen', () => {
  beforeEach(async () => {
    await submitQuickAdd(':1 tea');
    await pressButton('Go back');
    await pressButton('Settings');
    await advanceTime({ minutes: 1 });
  });

  test('plays the sound', () => {
    expect(device.player.playedSounds).toHaveLength(1);
  });

  test('shows a toast over that screen', () => {
    expect(getToastMessage()).toBe('Time’s up');
    expect(screen.getByTestId('settings-screen')).toBeOnTheScreen();
  });

  test('has a toast that does not follow onto the banner', async () => {
    await pressButton('Go back');

    await pressButton('Open timer');

    expect(getToastMessage()).toBeUndefined();
  });

  test('leaves a "Time’s up" bar on Home that opens the banner', async () => {
    await pressButton('Go back');
    expect(getButton('Open timer')).toHaveTextContent(/^Time’s up/);

    await pressButton('Open timer');

    expect(screen.getByTestId('completion-banner')).toBeOnTheScreen();
  });
});

test('a tap just after the banner has appeared presses none of its buttons', async () => {
  await submitQuickAdd(':1 tea');
  await advanceTime({ minutes: 1 });
  await advanceTime({ milliseconds: 500 });

  await pressButton('Mark done');

  expect(screen.getByTestId('completion-banner')).toBeOnTheScreen();
});

test('confirming Stop after the timer has expired credits nothing more', async () => {
  await submitQuickAdd(':1 tea');
  await pressButton('Stop');
  await advanceTime({ seconds: 90 });

  await confirmDialog();

  expect(await readSavedState()).toMatchObject({
    tasks: [{ focusedSeconds: 60 }],
    sessions: [{ state: 'finished' }],
  });
});
