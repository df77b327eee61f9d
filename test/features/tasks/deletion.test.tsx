import { State } from 'react-native-gesture-handler';

import { CHUNK_KEY_PREFIX } from '@/shared/storage/storageFormat';
import { advanceTime, device, launchApp, readSavedState, relaunchApp } from '@/test/support/app';
import { swipeRow } from '@/test/support/listGestures';
import { getButton, getTitles, getToastMessage } from '@/test/support/queries';
import {
  buildDoneTask,
  buildTask,
  buildTaskWithDrawing,
  buildTodoTasks,
} from '@/test/support/stateFactories';
import {
  cancelDialog,
  confirmDialog,
  pressButton,
  pressUndo,
  submitQuickAdd,
} from '@/test/support/userActions';

describe('a swipe', () => {
  test.each([
    ['To-Do', buildTask('A')],
    ['History', buildDoneTask('A')],
  ])('deletes a task in %s', async (_list, task) => {
    await launchApp({ tasks: [task] });

    await swipeRow('A');

    expect(getToastMessage()).toBe('Task deleted');
    expect((await readSavedState()).tasks).toEqual([]);
  });

  test.each([
    ['is short', -60, State.END],
    ['is cancelled', -200, State.CANCELLED],
  ])('deletes nothing if it %s', async (_condition, translationX, finalState) => {
    await launchApp({ tasks: buildTodoTasks('A') });

    await swipeRow('A', translationX, finalState);

    expect(getTitles('todo')).toEqual(['A']);
  });
});

describe('three deletions within 5 s', () => {
  beforeEach(async () => {
    await launchApp({ tasks: buildTodoTasks('A', 'B', 'C', 'D', 'E') });
    for (const title of ['B', 'E', 'A']) await swipeRow(title);
  });

  test('share one toast', () => {
    expect(getToastMessage()).toBe('3 tasks deleted');
  });

  test('are all restored at their index by Undo', async () => {
    await pressUndo();

    expect(getTitles('todo')).toEqual(['A', 'B', 'C', 'D', 'E']);
  });

  test('are not part of the Undo of a later deletion', async () => {
    await advanceTime({ seconds: 5 });
    await swipeRow('C');

    await pressUndo();

    expect(getTitles('todo')).toEqual(['C', 'D']);
  });
});

describe('Undo', () => {
  test('makes another toast wait for its 5 s', async () => {
    await launchApp({ tasks: buildTodoTasks('A') });
    await swipeRow('A');

    await submitQuickAdd(':0');
    await advanceTime({ milliseconds: 4500 });
    expect(getToastMessage()).toBe('Task deleted');

    await advanceTime({ milliseconds: 500 });
    expect(getToastMessage()).toBe('Minutes must be 1–999');
  });

  test('moves above the controls when Timer opens', async () => {
    await launchApp({ tasks: buildTodoTasks('A', 'B') });
    await swipeRow('A');

    await pressButton('Start timer for B');

    expect(device.toastPresenter.visibleToast).toMatchObject({
      message: 'Task deleted',
      bottomOffset: 120,
    });
  });

  test('restores sessions and unread drawings after the deletion was saved', async () => {
    const records = buildTaskWithDrawing('A');
    await launchApp(records);
    await swipeRow('A');
    await advanceTime({ seconds: 3 });

    await pressUndo();
    await relaunchApp();

    expect(await readSavedState()).toMatchObject(records);
  });

  test('restores the time that the deletion credited to the task that was being timed', async () => {
    await launchApp();
    await submitQuickAdd(':5 read');
    await advanceTime({ seconds: 10 });
    await pressButton('Go back');
    await swipeRow('read');

    await pressUndo();

    expect(await readSavedState()).toMatchObject({
      tasks: [{ focusedSeconds: 10 }],
      sessions: [{ state: 'stopped' }],
    });
  });

  test('frees the stored strokes when it expires', async () => {
    await launchApp(buildTaskWithDrawing('A'));
    await swipeRow('A');

    await advanceTime({ seconds: 6 });

    expect(device.storage.getValuesWithPrefix(CHUNK_KEY_PREFIX)).toEqual([]);
  });
});

describe('Clear History', () => {
  beforeEach(async () => {
    await launchApp({
      ...buildTaskWithDrawing('A'),
      tasks: [buildDoneTask('A'), buildDoneTask('B'), buildTask('C')],
    });
    await pressButton('Settings');
    await pressButton('Clear History');
  });

  test('asks with the task count and what else is deleted', () => {
    expect(device.dialogPresenter.openDialogs).toMatchObject([
      { message: 'This deletes 2 completed tasks for good. Their focus time and drawings go too.' },
    ]);
  });

  test('deletes the completed tasks with their sessions and drawings', async () => {
    await confirmDialog();

    expect(await readSavedState()).toMatchObject({
      tasks: [{ title: 'C' }],
      sessions: [],
      drawings: [],
    });
  });

  test('deletes nothing when it is cancelled', async () => {
    await cancelDialog();

    expect((await readSavedState()).tasks).toHaveLength(3);
  });

  test('is disabled once History is empty', async () => {
    await confirmDialog();

    expect(getButton('Clear History')).toBeDisabled();
  });
});
