import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { useLayoutSize } from '@/shared/hooks/useLayoutSize';

import { DraggedTaskOverlay } from './DraggedTaskOverlay';
import { TaskColumn } from './TaskColumn';
import { useColumnDrag } from '../hooks/useColumnDrag';
import { useListMetrics } from '../hooks/useListMetrics';
import { useTaskAddedListener } from '../hooks/useTaskAddedListener';
import { COLUMN_GAP, type ColumnGeometry } from '../utils/columnGeometry';
import type { TaskListsProps } from '../utils/taskListProps';

/** To-Do beside History. One gesture covers both, so it outlives a row that scrolls away. */
export function ColumnTaskLists({ todoTasks, historyTasks }: TaskListsProps): ReactNode {
  const [size, handleLayout] = useLayoutSize();
  const { rowHeight, sectionTitleHeight } = useListMetrics();
  const geometry: ColumnGeometry = {
    columnWidth: (size.width - COLUMN_GAP) / 2,
    listTop: sectionTitleHeight,
    listHeight: size.height - sectionTitleHeight,
    rowHeight,
    rowCounts: { todo: todoTasks.length, done: historyTasks.length },
  };
  const drag = useColumnDrag(geometry, { todo: todoTasks, done: historyTasks });
  const { gesture, draggedTask, overlayPosition, todoListRef } = drag;

  useTaskAddedListener(() => todoListRef.current?.scrollToOffset({ offset: 0, animated: false }));

  return (
    <GestureDetector gesture={gesture}>
      <View style={styles.columns} onLayout={handleLayout} collapsable={false}>
        <TaskColumn status="todo" tasks={todoTasks} drag={drag} />
        <TaskColumn status="done" tasks={historyTasks} drag={drag} />
        {draggedTask && (
          <DraggedTaskOverlay
            task={draggedTask}
            position={overlayPosition}
            width={geometry.columnWidth}
          />
        )}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row', gap: COLUMN_GAP },
});
