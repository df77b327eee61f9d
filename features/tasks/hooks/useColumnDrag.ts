import { use, useEffect, useState } from 'react';
import type { FlatList } from 'react-native';
import type { PanGesture } from 'react-native-gesture-handler';
import {
  type AnimatedRef,
  scrollTo,
  type SharedValue,
  useAnimatedRef,
  useFrameCallback,
  useSharedValue,
} from 'react-native-reanimated';

import type { Task, TaskStatus } from '@/shared/model/task';
import { useServices } from '@/shared/runtime/runtimeContext';
import type { Point } from '@/shared/utils/geometry';

import { useTaskActions } from './useTaskActions';
import { TaskListContext } from '../components/TaskListContext';
import { createColumnDragController, type DragPointer } from '../utils/columnDragController';
import type { ColumnGeometry, RowLocation, RowMove, ScrollOffsets } from '../utils/columnGeometry';

export interface ColumnDrag {
  gesture: PanGesture;
  draggedTask: Task | undefined;
  dropCount: number;
  move: SharedValue<RowMove | null>;
  overlayPosition: SharedValue<Point>;
  scrollOffsets: SharedValue<ScrollOffsets>;
  todoListRef: AnimatedRef<FlatList<Task>>;
}

/** Connects a drag across two columns to the task lists. React renders only its lift and drop. */
export function useColumnDrag(
  geometry: ColumnGeometry,
  tasksByStatus: Record<TaskStatus, Task[]>,
): ColumnDrag {
  const { hapticFeedback } = useServices();
  const { dropTask } = useTaskActions();
  const { isFiltered } = use(TaskListContext);
  const [draggedTask, setDraggedTask] = useState<Task>();
  const [dropCount, setDropCount] = useState(0);
  const draggedTaskId = useSharedValue<string | null>(null);
  const todoListRef = useAnimatedRef<FlatList<Task>>();
  const scrollOffsets = useSharedValue<ScrollOffsets>({ todo: 0, done: 0 });
  const pointer = useSharedValue<DragPointer | null>(null);
  const move = useSharedValue<RowMove | null>(null);
  const overlayPosition = useSharedValue<Point>({ x: 0, y: 0 });

  function handleLift({ status, index }: RowLocation): void {
    const task = tasksByStatus[status][index];
    draggedTaskId.set(task?.id ?? null);
    setDraggedTask(task);
    hapticFeedback.playHaptic('lift');
  }

  function handleDrop(target: RowLocation): void {
    // After a brief drag this closure can predate the lift, so it must not read `draggedTask`.
    const taskId = draggedTaskId.get();
    if (taskId !== null) dropTask(taskId, target);
    setDraggedTask(undefined);
    setDropCount((count) => count + 1);
  }

  const { gesture, handleFrame } = createColumnDragController({
    geometry,
    isEnabled: !isFiltered,
    scrollOffsets,
    pointer,
    move,
    overlayPosition,
    scrollTodoList: (offset) => {
      'worklet';
      scrollTo(todoListRef, 0, offset, false);
    },
    onLift: handleLift,
    onDrop: handleDrop,
  });

  const frameCallback = useFrameCallback(handleFrame, false);
  useEffect(() => frameCallback.setActive(draggedTask !== undefined), [draggedTask, frameCallback]);

  // The preview stays until the dropped order has been rendered, so that no row jumps back.
  useEffect(() => move.set(null), [dropCount, move]);

  return { gesture, draggedTask, dropCount, move, overlayPosition, scrollOffsets, todoListRef };
}
