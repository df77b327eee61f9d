import { screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';

import { StackedDragOverlay } from '@/features/tasks/components/StackedDragOverlay';
import {
  advanceTime,
  device,
  launchApp,
  readSavedState,
  setAppStatus,
  setWindowSize,
  TABLET_LANDSCAPE,
} from '@/test/support/app';
import {
  dragColumnRow,
  dragStackedRow,
  dropStackedRow,
  endColumnDrag,
  liftColumnRow,
  liftStackedRow,
  moveColumnRow,
} from '@/test/support/listGestures';
import { getTitles } from '@/test/support/queries';
import { buildDoneTask, buildTodoTasks } from '@/test/support/stateFactories';
import { performRowAction, pressButton } from '@/test/support/userActions';

const todoTasks = buildTodoTasks('A', 'B', 'C');
const historyTasks = [
  buildDoneTask('X', '2027-01-08T10:00:00.000Z'),
  buildDoneTask('Y', '2027-01-08T09:00:00.000Z'),
];
const tasks = [...todoTasks, ...historyTasks];

/** Returns both lists as "ABC/XY". */
const describeLists = () => `${getTitles('todo').join('')}/${getTitles('done').join('')}`;

describe('in the stacked layout', () => {
  const getDragValues = () => screen.UNSAFE_getByType(StackedDragOverlay).props.dragValues;

  test.each([
    ['A', 2, 'BCA/XY'],
    ['A', 3, 'BC/AXY'],
    ['A', 5, 'BC/AXY'],
    ['Y', 1, 'AYBC/X'],
    ['Y', 3, 'ABCY/X'],
  ])('dropping %s at item %i gives %s', async (title, itemIndex, expectedLists) => {
    await launchApp({ tasks });

    await dragStackedRow(title, itemIndex);

    expect(describeLists()).toBe(expectedLists);
  });

  test('an empty History accepts a drop', async () => {
    await launchApp({ tasks: todoTasks });

    await dragStackedRow('A', 4);

    expect(describeLists()).toBe('BC/A');
  });

  test('an empty To-Do accepts a drop', async () => {
    await launchApp({ tasks: historyTasks });

    await dragStackedRow('Y', 1);

    expect(describeLists()).toBe('Y/X');
  });

  test('a collapsed History accepts a drop', async () => {
    await launchApp({ tasks });
    await pressButton('History · 2');

    await dragStackedRow('A', 3);

    expect(screen.getByText('History · 3')).toBeOnTheScreen();
  });

  test('a drag within History changes nothing', async () => {
    await launchApp({ tasks });

    await dragStackedRow('Y', 4);

    expect((await readSavedState()).tasks).toEqual(tasks);
  });

  test('a cancelled drag changes nothing', async () => {
    await launchApp({ tasks });
    await liftStackedRow('A');

    getDragValues().panGestureState.set(State.CANCELLED);
    await dropStackedRow('A', 4);

    expect((await readSavedState()).tasks).toEqual(tasks);
  });

  test('a lifted row is put down when the app stops being active', async () => {
    await launchApp({ tasks });
    await liftStackedRow('A');
    getDragValues().isTouchActiveNative.set(true);
    await advanceTime({ milliseconds: 50 });

    await setAppStatus('inactive');
    await advanceTime({ milliseconds: 50 });

    expect(screen.queryByTestId('dragged-row', { includeHiddenElements: true })).toBeNull();
  });

  test('the lift and the drop each have a haptic', async () => {
    await launchApp({ tasks });

    await dragStackedRow('A', 1);

    expect(device.hapticFeedback.events).toEqual(['lift', 'drop']);
  });
});

describe('in two columns', () => {
  beforeEach(() => setWindowSize(TABLET_LANDSCAPE));

  test.each([
    ['todo', 2, 'todo', 0, 'CAB/XY'],
    ['todo', 0, 'todo', 8, 'BCA/XY'],
    ['todo', 1, 'done', 7, 'AC/BXY'],
    ['done', 1, 'todo', 1, 'AYBC/X'],
    ['done', 0, 'todo', 8, 'ABCX/Y'],
    ['todo', 5, 'done', 0, 'ABC/XY'],
  ] as const)(
    'dragging from %s %i to %s %i gives %s',
    async (from, fromIndex, to, toIndex, expectedLists) => {
      await launchApp({ tasks });

      await dragColumnRow([from, fromIndex], [to, toIndex]);

      expect(describeLists()).toBe(expectedLists);
    },
  );

  test('History is outlined before a To-Do row is released over it', async () => {
    await launchApp({ tasks });

    await liftColumnRow('todo', 0);
    await moveColumnRow('done', 0);
    await advanceTime({ milliseconds: 50 });

    expect(screen.getByTestId('done-drop-outline').props.jestAnimatedStyle.value).toEqual({
      opacity: 1,
    });
  });

  test('a drag within History changes nothing', async () => {
    await launchApp({ tasks });

    await dragColumnRow(['done', 1], ['done', 0]);

    expect((await readSavedState()).tasks).toEqual(tasks);
  });

  test('a cancelled drag changes nothing', async () => {
    await launchApp({ tasks });
    await liftColumnRow('todo', 1);
    await moveColumnRow('done', 0);

    await endColumnDrag({ isReleased: false });

    expect((await readSavedState()).tasks).toEqual(tasks);
  });

  test('a reorder rewrites the positions as consecutive integers', async () => {
    await launchApp({
      tasks: todoTasks.map((task) => ({ ...task, position: task.position * 5 - 20 })),
    });

    await dragColumnRow(['todo', 2], ['todo', 0]);

    expect((await readSavedState()).tasks.map(({ position }) => position)).toEqual([1, 2, 0]);
  });
});

test.each([
  ['B', 'Move up', 'BAC/XY'],
  ['A', 'Move up', 'ABC/XY'],
  ['B', 'Move down', 'ACB/XY'],
  ['C', 'Move down', 'ABC/XY'],
  ['B', 'Move to History', 'AC/BXY'],
  ['Y', 'Move to To-Do', 'YABC/X'],
  ['B', 'Delete', 'AC/XY'],
  ['X', 'Delete', 'ABC/Y'],
])('on row %s, the accessibility action %j gives %s', async (title, label, expectedLists) => {
  await launchApp({ tasks });

  await performRowAction(title, label);

  expect(describeLists()).toBe(expectedLists);
});
