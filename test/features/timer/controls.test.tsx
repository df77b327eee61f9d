import { screen } from '@testing-library/react-native';

import { advanceTime, device, launchApp, readSavedState } from '@/test/support/app';
import {
  getButton,
  getCountdown,
  getDialogTitles,
  getRow,
  getTitles,
} from '@/test/support/queries';
import {
  cancelDialog,
  confirmDialog,
  doubleTapButton,
  pressAsSecondTap,
  pressButton,
  stopTimer,
  submitQuickAdd,
} from '@/test/support/userActions';

beforeEach(async () => {
  await launchApp();
  await submitQuickAdd(':5 read');
  await advanceTime({ seconds: 20 });
});

describe('Go back', () => {
  test('leaves the timer running in a bar on Home', async () => {
    await pressButton('Go back');
    await advanceTime({ seconds: 10 });

    expect(getButton('Open timer')).toHaveTextContent('04:30read');
  });

  test('shows a bar that reopens Timer', async () => {
    await pressButton('Go back');

    await pressButton('Open timer');

    expect(getCountdown()).toBe('04:40');
  });

  test('shows the task as running', async () => {
    await pressButton('Go back');

    expect(getRow('read')).toHaveTextContent(/Running · 0 min focused/);
  });

  test('keeps toasts above the bar', async () => {
    await pressButton('Go back');

    await submitQuickAdd(':0');

    expect(device.toastPresenter.visibleToast?.bottomOffset).toBe(88);
  });
});

describe('+1 min', () => {
  test('adds a minute to the countdown and to the planned time', async () => {
    await pressButton('+1 min');

    expect(getCountdown()).toBe('05:40');
    expect((await readSavedState()).sessions).toMatchObject([{ plannedSeconds: 360 }]);
  });

  test('adds a minute while paused', async () => {
    await pressButton('Pause');

    await pressButton('+1 min');

    expect(getCountdown()).toBe('05:40');
  });
});

describe('Stop', () => {
  test('logs a partial session', async () => {
    await stopTimer();

    expect((await readSavedState()).sessions).toMatchObject([
      { state: 'stopped', elapsedSeconds: 20 },
    ]);
  });

  test('returns Home, where less than a minute reads "<1 min focused"', async () => {
    await stopTimer();

    expect(getRow('read')).toHaveTextContent('read<1 min focused');
  });

  test('keeps the timer running when it is cancelled', async () => {
    await pressButton('Stop');
    await cancelDialog();
    await advanceTime({ seconds: 1 });

    expect(getCountdown()).toBe('04:39');
  });

  test('credits no paused time', async () => {
    await pressButton('Pause');
    await advanceTime({ seconds: 90 });
    await pressButton('Resume');
    await advanceTime({ seconds: 5 });

    await stopTimer();

    expect((await readSavedState()).tasks).toMatchObject([{ focusedSeconds: 25 }]);
  });
});

describe('Done', () => {
  test('moves the task to History and returns Home', async () => {
    await pressButton('Done');

    expect(getTitles('done')).toEqual(['read']);
  });

  test('stops and credits the session', async () => {
    await pressButton('Done');

    expect(await readSavedState()).toMatchObject({
      tasks: [{ focusedSeconds: 20 }],
      sessions: [{ state: 'stopped' }],
    });
  });
});

describe('starting another timer', () => {
  test('stops and credits the running one after a confirmation', async () => {
    await pressButton('Go back');

    await submitQuickAdd(':10 write');
    await confirmDialog();

    expect(await readSavedState()).toMatchObject({
      tasks: [{ focusedSeconds: 20 }, { focusedSeconds: 0 }],
      sessions: [{ state: 'stopped' }, { state: 'running' }],
    });
  });

  test('also asks while the current one is paused', async () => {
    await pressButton('Pause');
    await pressButton('Go back');

    await submitQuickAdd(':10 write');

    expect(getDialogTitles()).toEqual(['Stop current timer?']);
  });
});

describe('a double tap', () => {
  test('on +1 min adds two minutes', async () => {
    await doubleTapButton('+1 min');

    expect(getCountdown()).toBe('06:40');
  });

  test('on Pause does not resume', async () => {
    await pressButton('Pause');

    await pressAsSecondTap(getButton('Resume'));

    expect(screen.getByText('Paused')).toBeOnTheScreen();
  });

  test('on Stop opens one dialog', async () => {
    await doubleTapButton('Stop');

    expect(getDialogTitles()).toEqual(['Stop timer?']);
  });

  test('on Done credits once', async () => {
    await doubleTapButton('Done');

    expect((await readSavedState()).tasks).toMatchObject([{ status: 'done', focusedSeconds: 20 }]);
  });

  test('on Go back stops at Home', async () => {
    await doubleTapButton('Go back');

    expect(screen.getByTestId('home-screen')).toBeOnTheScreen();
  });

  test('on Add task opens one sheet', async () => {
    await doubleTapButton('Add task');

    expect(screen.getAllByTestId('add-task-sheet', { includeHiddenElements: true })).toHaveLength(
      1,
    );
  });
});

describe('the screen', () => {
  test('stays on while the timer runs', () => {
    expect(device.wakeLock.isHeld).toBe(true);
  });

  test.each([
    ['paused', () => pressButton('Pause')],
    ['stopped', stopTimer],
    ['finished', () => advanceTime({ minutes: 5 })],
  ])('may sleep once the timer is %s', async (_state, enterState) => {
    await enterState();

    expect(device.wakeLock.isHeld).toBe(false);
  });
});
