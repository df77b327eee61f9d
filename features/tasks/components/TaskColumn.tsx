import type { ReactElement, ReactNode } from 'react';
import { type ListRenderItemInfo, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedScrollHandler, useAnimatedStyle } from 'react-native-reanimated';

import { Card } from '@/shared/components/Card';
import { SectionTitle } from '@/shared/components/SectionTitle';
import { DISABLED_OPACITY, OUTLINE_WIDTH, RADIUS } from '@/shared/constants/tokens';
import { useColors } from '@/shared/hooks/useColors';
import type { Task, TaskStatus } from '@/shared/model/task';

import { EmptyListMessage } from './EmptyListMessage';
import { ShiftingRow } from './ShiftingRow';
import { SwipeableTaskRow } from './SwipeableTaskRow';
import type { ColumnDrag } from '../hooks/useColumnDrag';
import { useListMetrics } from '../hooks/useListMetrics';
import { COMMON_LIST_PROPS } from '../utils/taskListProps';

interface TaskColumnProps {
  status: TaskStatus;
  tasks: Task[];
  drag: ColumnDrag;
}

export function TaskColumn({ status, tasks, drag }: TaskColumnProps): ReactNode {
  const { draggedTask, dropCount, move, scrollOffsets, todoListRef } = drag;
  const colors = useColors();
  const { rowHeight, sectionTitleHeight } = useListMetrics();
  const isTodo = status === 'todo';
  const hasIncomingRow = isTodo && tasks.length > 0 && draggedTask?.status === 'done';

  const handleScroll = useAnimatedScrollHandler(({ contentOffset }) => {
    const { todo, done } = scrollOffsets.get();
    scrollOffsets.set(isTodo ? { todo: contentOffset.y, done } : { todo, done: contentOffset.y });
  });

  const outlineStyle = useAnimatedStyle(() => {
    const currentMove = move.get();
    const isTarget = currentMove?.target.status === status && currentMove.source.status !== status;
    return { opacity: isTarget ? 1 : 0 };
  });

  function renderItem({ item, index }: ListRenderItemInfo<Task>): ReactElement {
    const isDragged = item.id === draggedTask?.id;
    const row = (
      <View style={isDragged && styles.draggedRow}>
        <SwipeableTaskRow task={item} hasSeparator={index > 0} isDragged={isDragged} />
      </View>
    );
    if (!isTodo) return row;
    return (
      <ShiftingRow index={index} move={draggedTask && move}>
        {row}
      </ShiftingRow>
    );
  }

  return (
    <View style={styles.column}>
      <View style={{ height: sectionTitleHeight }}>
        <SectionTitle title={isTodo ? 'To-Do' : 'History'} count={tasks.length} />
      </View>
      <Card style={styles.card}>
        <Animated.FlatList
          {...COMMON_LIST_PROPS}
          ref={isTodo ? todoListRef : undefined}
          testID={`${status}-list`}
          data={tasks}
          renderItem={renderItem}
          // A transform and a layout change do not reach the screen in the same frame. New keys
          // replace the shifted rows with unshifted ones in the commit that reorders them.
          keyExtractor={(task) => (isTodo ? `${task.id}/${dropCount}` : task.id)}
          getItemLayout={(_tasks, index) => ({
            index,
            length: rowHeight,
            offset: index * rowHeight,
          })}
          removeClippedSubviews={false}
          ListEmptyComponent={<EmptyListMessage status={status} />}
          contentContainerStyle={hasIncomingRow && { paddingBottom: rowHeight }}
          onScroll={handleScroll}
          alwaysBounceVertical={false}
        />
        <Animated.View
          testID={`${status}-drop-outline`}
          style={[styles.outline, { borderColor: colors.accent }, outlineStyle]}
        />
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1 },
  card: { flexShrink: 1 },
  draggedRow: { opacity: DISABLED_OPACITY },
  outline: {
    position: 'absolute',
    inset: 0,
    borderWidth: OUTLINE_WIDTH,
    borderRadius: RADIUS.card,
    pointerEvents: 'none',
  },
});
