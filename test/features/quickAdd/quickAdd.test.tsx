import { screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Keyboard, Platform } from 'react-native';

import { advanceTime, launchApp, readSavedState, runAndSettle } from '@/test/support/app';
import { getCountdown, getDialogTitles, getTitles, getToastMessage } from '@/test/support/queries';
import { buildDoneTask, buildTask, buildTodoTasks } from '@/test/support/stateFactories';
import {
  cancelDialog,
  confirmDialog,
  fireFieldEvent,
  pressButton,
  submitQuickAdd,
  typeText,
} from '@/test/support/userActions';

const getField = () => screen.getByLabelText('New task');

describe('the field on Home', () => {
  test.each([
    ['buy milk', 'Add “buy milk” to To-Do'],
    [':10 stretch', 'Start 10 min on “stretch” · ends 14:42'],
    [':0', 'Minutes must be 1–999'],
  ])('previews %j as %j', async (text, preview) => {
    await launchApp();

    await typeText('New task', text);

    expect(screen.getByText(preview)).toBeOnTheScreen();
  });

  test('adds a task at the top of To-Do', async () => {
    await launchApp({ tasks: buildTodoTasks('A', 'B') });

    await submitQuickAdd('C');

    expect(getTitles('todo')).toEqual(['C', 'A', 'B']);
  });

  test('clears after a plain title without giving up focus', async () => {
    await launchApp();

    await submitQuickAdd('buy milk');

    expect(getField().props).toMatchObject({ value: '', submitBehavior: 'submit' });
  });

  test('gives up focus on Android when the back button hides the keyboard', async () => {
    await launchApp();
    await fireFieldEvent('New task', 'focus');
    const dismissSpy = jest.spyOn(Keyboard, 'dismiss');

    await runAndSettle(() => DeviceEventEmitter.emit('keyboardDidHide'));

    expect(dismissSpy).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
  });

  test('rejects an empty title silently', async () => {
    await launchApp();

    await submitQuickAdd('   ');

    expect(getTitles('todo')).toEqual([]);
    expect(getToastMessage()).toBeUndefined();
  });

  test.each([
    ['Minutes must be 1–999', ':000'],
    ['Titles can have up to 200 characters', 'x'.repeat(201)],
  ])('keeps text that is rejected with %j', async (message, text) => {
    await launchApp();

    await submitQuickAdd(text);

    expect(getToastMessage()).toBe(message);
    expect(getField()).toHaveDisplayValue(text);
    expect(getTitles('todo')).toEqual([]);
  });

  test('turns pasted line breaks into spaces', async () => {
    await launchApp();

    await typeText('New task', 'one\r\ntwo\nthree');

    expect(getField()).toHaveDisplayValue('one two three');
  });
});

describe('a shortcut', () => {
  test('without a title reuses the task "Focus"', async () => {
    await launchApp({ tasks: buildTodoTasks('Focus') });

    await submitQuickAdd(':25');

    expect(await readSavedState()).toMatchObject({
      tasks: [{ id: 'Focus' }],
      sessions: [{ taskId: 'Focus' }],
    });
  });

  test('times the topmost task whose title matches in any case', async () => {
    await launchApp({
      tasks: [buildTask('Fix Bug', { position: 1 }), buildTask('fix bug', { position: 0 })],
    });

    await submitQuickAdd(':10 FIX BUG');

    expect((await readSavedState()).sessions).toMatchObject([
      { taskId: 'fix bug', plannedSeconds: 600 },
    ]);
  });

  test('leaves the title and duration of a reused task unchanged', async () => {
    await launchApp({ tasks: buildTodoTasks('fix bug') });

    await submitQuickAdd(':10 FIX BUG');

    expect((await readSavedState()).tasks).toMatchObject([
      { title: 'fix bug', defaultMinutes: 25 },
    ]);
  });

  test('matches a title typed with another apostrophe or a combining accent', async () => {
    await launchApp({ tasks: buildTodoTasks("Zoé's notes") });

    await submitQuickAdd(':5 Zoe\u0301’s notes');

    expect((await readSavedState()).tasks).toHaveLength(1);
  });

  test('creates a new task when the only match is in History', async () => {
    await launchApp({ tasks: [buildDoneTask('read')] });

    await submitQuickAdd(':5 read');

    expect((await readSavedState()).tasks).toMatchObject([{ status: 'done' }, { status: 'todo' }]);
  });

  test('creates nothing and keeps its text when "Stop current timer?" is cancelled', async () => {
    await launchApp();
    await submitQuickAdd(':5 first');
    await pressButton('Go back');

    await submitQuickAdd(':10 second');
    await cancelDialog();

    expect(getTitles('todo')).toEqual(['first']);
    expect(getField()).toHaveDisplayValue(':10 second');
  });
});

describe('the sheet over Timer', () => {
  beforeEach(async () => {
    await launchApp();
    await submitQuickAdd(':5 read');
    await pressButton('Add task');
  });

  test('adds a plain title and closes while the timer continues', async () => {
    await submitQuickAdd('call Sam');
    await advanceTime({ seconds: 2 });

    expect(screen.queryByTestId('add-task-sheet')).toBeNull();
    expect(getCountdown()).toBe('04:58');
    expect((await readSavedState()).tasks).toMatchObject([
      { title: 'read' },
      { title: 'call Sam' },
    ]);
  });

  test('starts a shortcut on the Timer screen that is already open', async () => {
    await submitQuickAdd(':10 write');
    await confirmDialog();

    expect(getCountdown()).toBe('10:00');
    expect(screen.getAllByTestId('timer-screen', { includeHiddenElements: true })).toHaveLength(1);
  });

  test('asks before discarding typed text', async () => {
    await typeText('New task', 'call Sam');

    await pressButton('Close');

    expect(getDialogTitles()).toEqual(['Discard changes?']);
  });
});
