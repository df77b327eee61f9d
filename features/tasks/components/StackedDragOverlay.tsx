import type { ReactNode } from 'react';
import {
  useAnimatedReaction,
  useDerivedValue,
  useFrameCallback,
  useSharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { Task } from '@/shared/model/task';

import { DraggedTaskOverlay } from './DraggedTaskOverlay';
import { useListMetrics } from '../hooks/useListMetrics';
import type { ListDragValues } from '../hooks/useStackedDrag';
import { getAutoscrollOffset } from '../utils/autoscroll';
import { TOUCH_SLOP } from '../utils/gestureConstants';

interface StackedDragOverlayProps {
  task: Task;
  dragValues: ListDragValues;
  itemCount: number;
  onAutoscroll: (offset: number) => void;
}

/** The lifted row of the stacked layout. While it is mounted, it steers the gap and the scrolling. */
export function StackedDragOverlay({
  task,
  dragValues,
  itemCount,
  onAutoscroll,
}: StackedDragOverlayProps): ReactNode {
  const { activeCellOffset, activeIndexAnim, hoverOffset, isDraggingCell, spacerIndexAnim } =
    dragValues;
  const { containerSize, scrollOffset, scrollViewSize, touchTranslate } = dragValues;
  const { rowHeight, sectionTitleHeight } = useListMetrics();
  const position = useDerivedValue(() => ({ x: 0, y: hoverOffset.value - scrollOffset.get() }));
  // The list reports a requested offset some frames later, so each step starts from the request.
  const requestedOffset = useSharedValue<number | null>(null);

  // The list moves its gap only on frames in which the dragged row's edge is inside another item.
  // The gap would stay behind when the row is at its origin, or is past the first or last item.
  useAnimatedReaction(
    () => hoverOffset.value,
    (offset) => {
      if (!isDraggingCell.value) return;
      if (Math.abs(offset - activeCellOffset.get()) < TOUCH_SLOP) {
        spacerIndexAnim.set(activeIndexAnim.get());
      } else if (offset <= sectionTitleHeight) spacerIndexAnim.set(0);
      else if (offset + rowHeight >= scrollViewSize.get() - 1) spacerIndexAnim.set(itemCount - 1);
    },
  );

  useFrameCallback(({ timeSincePreviousFrame }) => {
    if (!isDraggingCell.value || Math.abs(touchTranslate.get()) < TOUCH_SLOP) return;
    const rowTop = position.get().y;
    const offset = requestedOffset.get() ?? scrollOffset.get();
    const nextOffset = getAutoscrollOffset({
      y: rowTop + rowHeight / 2 < containerSize.get() / 2 ? rowTop : rowTop + rowHeight,
      listHeight: containerSize.get(),
      contentHeight: scrollViewSize.get(),
      offset,
      frameMilliseconds: timeSincePreviousFrame ?? 0,
    });
    if (nextOffset === offset) return;
    requestedOffset.set(nextOffset);
    scheduleOnRN(onAutoscroll, nextOffset);
  });

  return <DraggedTaskOverlay task={task} position={position} width="100%" />;
}
