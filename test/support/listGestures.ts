import { fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import type { StackedItem } from '@/features/tasks/utils/stackedItems';
import type { TaskStatus } from '@/shared/model/task';

import { advanceTime, runAndSettle, TABLET_LANDSCAPE } from './app';
import { callGestureCallback } from './gestureCallbacks';
import { getTaskButton } from './queries';

const ROW_HEIGHT = 64;
const LIST_TOP = 34;
const ANIMATION = { milliseconds: 250 };

export async function swipeRow(title: string, translationX = -200, finalState: State = State.END) {
  await runAndSettle(() =>
    fireGestureHandler(getByGestureTestId(`swipe-${title}`), [
      { state: State.ACTIVE, translationX: 0 },
      { translationX },
      { state: finalState, translationX, velocityX: 0 },
    ]),
  );
  await advanceTime(ANIMATION);
}

/** Returns the center of a row in the unscrolled columns of `TABLET_LANDSCAPE`. */
function getRowCenter(status: TaskStatus, index: number) {
  return {
    x: TABLET_LANDSCAPE.width * (status === 'todo' ? 0.25 : 0.75),
    y: LIST_TOP + (index + 0.5) * ROW_HEIGHT,
  };
}

export async function liftColumnRow(status: TaskStatus, index: number) {
  await callGestureCallback('column-drag', 'onStart', getRowCenter(status, index));
}

export async function moveColumnRow(status: TaskStatus, index: number) {
  await callGestureCallback('column-drag', 'onUpdate', getRowCenter(status, index));
}

export async function endColumnDrag({ isReleased = true } = {}) {
  await callGestureCallback('column-drag', 'onEnd', {}, isReleased);
  await advanceTime(ANIMATION);
}

export async function dragColumnRow(from: [TaskStatus, number], to: [TaskStatus, number]) {
  await liftColumnRow(...from);
  await moveColumnRow(...to);
  await endColumnDrag();
}

export async function liftStackedRow(title: string) {
  await runAndSettle(() => fireEvent(getTaskButton(title), 'longPress'));
}

/**
 * Reports a drop at item index `to`, as DraggableFlatList does. The library finds that index from
 * real layout, which only the end-to-end tests have.
 */
export async function dropStackedRow(title: string, to: number) {
  const list = screen.getByTestId('stacked-list');
  const data: StackedItem[] = [...list.props.data];
  const from = data.findIndex((item) => item.type === 'task' && item.task.title === title);
  data.splice(to, 0, ...data.splice(from, 1));
  await runAndSettle(() => fireEvent(list, 'dragEnd', { data, from, to }));
}

export async function dragStackedRow(title: string, to: number) {
  await liftStackedRow(title);
  await dropStackedRow(title, to);
}
