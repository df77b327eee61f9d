import { screen } from '@testing-library/react-native';
import { processColor } from 'react-native';

import { THEME_COLORS } from '@/shared/constants/colors';
import { advanceTime, device, launchApp, readSavedState, setAppStatus } from '@/test/support/app';
import { getButton, getCountdown } from '@/test/support/queries';
import { getTimeAfter } from '@/test/support/stateFactories';
import { finishTimer, pressButton, pressCheckbox, stopTimer } from '@/test/support/userActions';

const BREAK_START_SECONDS = 61;

/** The focus session ends at 60 s, so its reminder is due at 360 s unless the break delays it. */
async function startBreak(breakMinutes = 5) {
  await launchApp({ settings: { breakMinutes } });
  await finishTimer('tea');
  await pressButton('Break');
  await advanceTime({ milliseconds: 500 });
}

function getReminderTime() {
  return device.notifier.listScheduled().find(({ kind }) => kind === 'reminder')?.triggerAt;
}

test('lasts as long as the setting says', async () => {
  await startBreak(12);

  expect(getCountdown()).toBe('12:00');
});

test('has its own title and ring color', async () => {
  await startBreak();

  expect(screen.getByText('Break from tea')).toBeOnTheScreen();
  expect(screen.getByTestId('progress-arc').props.stroke.payload).toBe(
    processColor(THEME_COLORS.light.breakAccent),
  );
});

test('credits no focus time', async () => {
  await startBreak(1);

  await advanceTime({ minutes: 1 });

  expect((await readSavedState()).tasks).toMatchObject([{ focusedSeconds: 60 }]);
});

test('ends with the alert sound in the foreground', async () => {
  await startBreak(1);

  await advanceTime({ minutes: 1 });

  expect(device.player.playedSounds).toHaveLength(2);
});

test('ends with a notification in the background', async () => {
  await startBreak(1);

  await setAppStatus('background');
  await advanceTime({ minutes: 1 });

  expect(device.notifier.audibleDeliveries).toMatchObject([
    { title: 'Break’s over', body: 'Next: tea' },
  ]);
});

test('ends by offering the same task again', async () => {
  await startBreak(1);
  await advanceTime({ minutes: 1 });
  await advanceTime({ seconds: 1 });

  await pressButton('Focus again');

  const { sessions, tasks } = await readSavedState();
  expect(sessions[2]).toMatchObject({ kind: 'focus', state: 'running', taskId: tasks[0]?.id });
});

test('continues when its task is checked on Home', async () => {
  await startBreak();
  await pressButton('Go back');

  await pressCheckbox('Mark tea done');

  expect(getButton('Open timer')).toHaveTextContent('05:00Break from tea');
});

describe('the reminder of the session before it', () => {
  test('waits until the reminder delay after the break', async () => {
    await startBreak(10);

    expect(getReminderTime()).toBe(getTimeAfter(BREAK_START_SECONDS + 15 * 60).getTime());
  });

  test('keeps its time if the break ends first', async () => {
    await startBreak(2);

    expect(getReminderTime()).toBe(getTimeAfter(360).getTime());
  });

  test('returns to its time if the break is stopped before that', async () => {
    await startBreak(10);

    await stopTimer();

    expect(getReminderTime()).toBe(getTimeAfter(360).getTime());
  });

  test('is not scheduled while the break is paused', async () => {
    await startBreak(10);

    await pressButton('Pause');

    expect(getReminderTime()).toBeUndefined();
  });

  test('is delivered once after the break', async () => {
    await startBreak(5);

    await advanceTime({ minutes: 11 });

    expect(device.notifier.audibleDeliveries).toMatchObject([{ kind: 'reminder' }]);
  });
});
