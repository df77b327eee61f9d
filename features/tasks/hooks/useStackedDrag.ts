import { useEffect, useState } from 'react';
import type { DragEndParams, DraggableFlatListProps } from 'react-native-draggable-flatlist';
import { State } from 'react-native-gesture-handler';

import type { Task } from '@/shared/model/task';
import { useServices } from '@/shared/runtime/runtimeContext';

import { useTaskActions } from './useTaskActions';
import { UNREACHABLE_DISTANCE } from '../utils/gestureConstants';
import { getStackedDropTarget, type StackedItem } from '../utils/stackedItems';

const SPRING_CONFIG = { mass: 1, stiffness: 900, damping: 60, energyThreshold: 0.001 };

/** The shared values that DraggableFlatList passes to `onAnimValInit`. */
export type ListDragValues = Parameters<
  NonNullable<DraggableFlatListProps<unknown>['onAnimValInit']>
>[0];

interface StackedDrag {
  draggedTask: Task | undefined;
  dragValues: ListDragValues | undefined;
  listProps: Omit<DraggableFlatListProps<StackedItem>, 'renderItem'>;
}

/** The list resets these only when a drop changes the order, and the next drag would inherit them. */
function resetDragValues({
  activeIndexAnim,
  spacerIndexAnim,
  touchTranslate,
}: ListDragValues): void {
  activeIndexAnim.set(-1);
  spacerIndexAnim.set(-1);
  touchTranslate.set(0);
}

/** Puts down a lifted row that has not moved. The list misses a touch that is cancelled by then. */
function releaseUnmovedRow(dragValues: ListDragValues | undefined): void {
  dragValues?.isTouchActiveNative.set(false);
}

/** Connects DraggableFlatList's reordering of `items` to the task lists. */
export function useStackedDrag(items: StackedItem[]): StackedDrag {
  const { hapticFeedback, appLifecycle } = useServices();
  const { dropTask } = useTaskActions();
  const [dragValues, setDragValues] = useState<ListDragValues>();
  // The list abandons a drag without a callback if its keys change, so a drag keeps its own items.
  const [drag, setDrag] = useState<{ task: Task; items: StackedItem[] }>();
  const [dropCount, setDropCount] = useState(0);

  useEffect(
    () => appLifecycle.subscribe(() => releaseUnmovedRow(dragValues)),
    [appLifecycle, dragValues],
  );

  function handleDragBegin(index: number): void {
    const item = items[index];
    if (item?.type !== 'task') return;
    setDrag({ task: item.task, items });
    hapticFeedback.playHaptic('lift');
  }

  function handleDragEnd({ data, to }: DragEndParams<StackedItem>): void {
    const item = data[to];
    // The list also calls this when the system cancels the gesture.
    const isCancelled = dragValues?.panGestureState.get() === State.CANCELLED;
    if (item?.type === 'task' && !isCancelled) {
      dropTask(item.task.id, getStackedDropTarget(data, to));
    }
    if (dragValues) resetDragValues(dragValues);
    setDrag(undefined);
    setDropCount(dropCount + 1);
  }

  return {
    draggedTask: drag?.task,
    dragValues,
    listProps: {
      data: drag?.items ?? items,
      // The list clears a row's drag translation only when that row's layout changes, which a drop
      // in History does not do. New keys after each drop mount the rows without a translation.
      keyExtractor: (item) => `${item.key}/${dropCount}`,
      // Until a row is lifted, the list's pan must not take a scroll or a swipe.
      activationDistance: drag ? 1 : UNREACHABLE_DISTANCE,
      animationConfig: SPRING_CONFIG,
      // This turns off the list's own autoscroll, which jumps when a scrolled list lifts a row.
      autoscrollThreshold: -1,
      onAnimValInit: setDragValues,
      onDragBegin: handleDragBegin,
      onDragEnd: handleDragEnd,
      onScrollBeginDrag: () => releaseUnmovedRow(dragValues),
    },
  };
}
