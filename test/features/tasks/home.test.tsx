import { screen } from '@testing-library/react-native';

import {
  advanceTime,
  device,
  launchApp,
  PHONE_LANDSCAPE,
  readSavedState,
  setWindowSize,
} from '@/test/support/app';
import { getCountdown, getDialogTitles, getRow, getTitles } from '@/test/support/queries';
import { buildDoneTask, buildTask, buildTodoTasks } from '@/test/support/stateFactories';
import {
  doubleTapButton,
  pressAsSecondTap,
  pressButton,
  pressCheckbox,
  pressUndo,
  submitQuickAdd,
  typeText,
} from '@/test/support/userActions';

describe('the clock', () => {
  test('changes at the start of each minute', async () => {
    await launchApp();

    await advanceTime({ seconds: 53 });

    expect(screen.getByTestId('clock')).toHaveTextContent('14:33');
  });

  test('counts seconds in landscape', async () => {
    await launchApp();

    await setWindowSize(PHONE_LANDSCAPE);
    await advanceTime({ seconds: 1 });

    expect(screen.getByTestId('clock')).toHaveTextContent('14:32:08');
  });

  test('starts in the format of the device', async () => {
    device.locale.uses24HourClock = () => false;

    await launchApp();

    expect(screen.getByTestId('clock')).toHaveTextContent('2:32 PM');
  });
});

describe('the layout', () => {
  test.each([
    [640, 360, 'todo-list'],
    [639, 360, 'stacked-list'],
    [820, 1180, 'stacked-list'],
  ])('at %i×%i has a %s', async (width, height, testId) => {
    await setWindowSize({ width, height });

    await launchApp();

    expect(screen.getByTestId(testId)).toBeOnTheScreen();
  });

  test('keeps typed text through a rotation', async () => {
    await launchApp();
    await typeText('New task', 'half a tho');

    await setWindowSize(PHONE_LANDSCAPE);

    expect(screen.getByLabelText('New task')).toHaveDisplayValue('half a tho');
  });
});

describe('Play', () => {
  test('uses the default duration from when the task was created', async () => {
    await launchApp({ settings: { defaultMinutes: 15 } });
    await submitQuickAdd('read');
    await pressButton('Settings');
    await typeText('Default timer in minutes', '40');
    await pressButton('Go back');

    await pressButton('Start timer for read');

    expect(getCountdown()).toBe('15:00');
  });

  test('opens the timer of the task that is being timed', async () => {
    await launchApp();
    await submitQuickAdd(':5 read');
    await advanceTime({ seconds: 10 });
    await pressButton('Go back');

    await pressButton('Start timer for read');

    expect(getCountdown()).toBe('04:50');
  });

  test('moves a History task to the top of To-Do and starts it', async () => {
    await launchApp({ tasks: [buildTask('A'), buildDoneTask('B')] });

    await pressButton('Start timer for B');
    await pressButton('Go back');

    expect(getTitles('todo')).toEqual(['B', 'A']);
    expect(getRow('B')).toHaveTextContent(/Running/);
  });

  test('starts one session on one screen for a double tap', async () => {
    await launchApp({ tasks: buildTodoTasks('A') });

    await doubleTapButton('Start timer for A');

    expect(getDialogTitles()).toEqual([]);
    expect(screen.getAllByTestId('timer-screen', { includeHiddenElements: true })).toHaveLength(1);
    expect((await readSavedState()).sessions).toHaveLength(1);
  });
});

describe('the checkbox', () => {
  test('moves a task to the top of History', async () => {
    await launchApp({ tasks: [buildTask('A'), buildDoneTask('B')] });

    await pressCheckbox('Mark A done');

    expect(getTitles('done')).toEqual(['A', 'B']);
  });

  test('offers Undo, which restores the index', async () => {
    await launchApp({ tasks: buildTodoTasks('A', 'B', 'C') });
    await pressCheckbox('Mark B done');

    await pressUndo();

    expect(getTitles('todo')).toEqual(['A', 'B', 'C']);
  });

  test('moves a History task to the top of To-Do', async () => {
    await launchApp({ tasks: [buildTask('A', { position: -4 }), buildDoneTask('B')] });

    await pressCheckbox('Move B to To-Do');

    expect(getTitles('todo')).toEqual(['B', 'A']);
  });

  test('ignores the second tap of a double tap, which lands on the next row', async () => {
    await launchApp({ tasks: buildTodoTasks('A', 'B') });

    await pressCheckbox('Mark A done');
    await pressAsSecondTap(screen.getByRole('checkbox', { name: 'Mark B done' }));

    expect(getTitles('todo')).toEqual(['B']);
  });

  test('stops and credits the session of the task that is being timed', async () => {
    await launchApp();
    await submitQuickAdd(':5 read');
    await advanceTime({ seconds: 10 });
    await pressButton('Go back');

    await pressCheckbox('Mark read done');

    expect(await readSavedState()).toMatchObject({
      tasks: [{ status: 'done', focusedSeconds: 10 }],
      sessions: [{ state: 'stopped' }],
      currentSessionId: null,
    });
  });
});

describe('History', () => {
  const tasks = [
    buildDoneTask('B', '2027-01-07T17:05:00.000Z'),
    buildDoneTask('A', '2027-01-08T09:40:00.000Z'),
    buildDoneTask('D', '2026-12-30T08:00:00.000Z'),
    buildDoneTask('C', '2027-01-06T15:12:00.000Z'),
  ];

  test('lists the newest first', async () => {
    await launchApp({ tasks });

    expect(getTitles('done')).toEqual(['A', 'B', 'C', 'D']);
  });

  test('shows completion times', async () => {
    await launchApp({ tasks });

    expect(getRow('A')).toHaveTextContent(/Today 09:40 · 0 min focused/);
    expect(getRow('B')).toHaveTextContent(/Yesterday 17:05/);
    expect(getRow('C')).toHaveTextContent(/6 Jan 15:12/);
    expect(getRow('D')).toHaveTextContent(/30 Dec 2026 08:00/);
  });

  test('changes "Today" to "Yesterday" at midnight', async () => {
    jest.setSystemTime(new Date('2027-01-08T23:59:59Z'));
    await launchApp({ tasks });

    await advanceTime({ seconds: 1 });

    expect(getRow('A')).toHaveTextContent(/Yesterday 09:40/);
  });

  test('collapses in the stacked layout', async () => {
    await launchApp({ tasks });

    await pressButton('History · 4');

    expect(getTitles('done')).toEqual([]);
  });
});
