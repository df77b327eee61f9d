import type { ReactNode } from 'react';
import type { DraggableFlatListProps } from 'react-native-draggable-flatlist';
import { useAnimatedReaction, useDerivedValue } from 'react-native-reanimated';

import type { Task } from '@/shared/model/task';

import { DraggedTaskOverlay } from './DraggedTaskOverlay';
import { useListMetrics } from '../hooks/useListMetrics';

/** The shared values that DraggableFlatList passes to `onAnimValInit`. */
export type ListDragValues = Parameters<
  NonNullable<DraggableFlatListProps<unknown>['onAnimValInit']>
>[0];

interface StackedDragOverlayProps {
  task: Task;
  dragValues: ListDragValues;
  itemCount: number;
}

export function StackedDragOverlay({
  task,
  dragValues,
  itemCount,
}: StackedDragOverlayProps): ReactNode {
  const { hoverOffset, scrollOffset, scrollViewSize, spacerIndexAnim, isDraggingCell } = dragValues;
  const { rowHeight, sectionTitleHeight } = useListMetrics();
  const position = useDerivedValue(() => ({ x: 0, y: hoverOffset.value - scrollOffset.get() }));

  // The list moves its gap only on frames in which the dragged row's edge is inside another item,
  // so a fast drag past the first or last item would leave the gap behind.
  useAnimatedReaction(
    () => hoverOffset.value,
    (offset) => {
      if (!isDraggingCell.value) return;
      if (offset <= sectionTitleHeight) spacerIndexAnim.set(0);
      else if (offset + rowHeight >= scrollViewSize.get() - 1) spacerIndexAnim.set(itemCount - 1);
    },
  );

  return <DraggedTaskOverlay task={task} position={position} width="100%" />;
}
