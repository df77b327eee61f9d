import { type ReactNode, use, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import DraggableFlatList, { type RenderItemParams } from 'react-native-draggable-flatlist';
import type { FlatList } from 'react-native-gesture-handler';

import { SectionTitle } from '@/shared/components/SectionTitle';
import { RADIUS } from '@/shared/constants/tokens';

import { EmptyListMessage } from './EmptyListMessage';
import { HistoryToggle } from './HistoryToggle';
import { StackedDragOverlay } from './StackedDragOverlay';
import { SwipeableTaskRow } from './SwipeableTaskRow';
import { TaskListContext } from './TaskListContext';
import { useStackedDrag } from '../hooks/useStackedDrag';
import { useTaskAddedListener } from '../hooks/useTaskAddedListener';
import { createStackedItems, type StackedItem } from '../utils/stackedItems';
import { COMMON_LIST_PROPS, type TaskListsProps } from '../utils/taskListProps';

/** DraggableFlatList maps every key on each render, so it receives History a page at a time. */
const HISTORY_PAGE_SIZE = 100;

interface StackedTaskListsProps extends TaskListsProps {
  isHistoryCollapsed: boolean;
  onToggleHistory: () => void;
}

/** To-Do above a collapsible History, in one list, so that a row can be dragged between them. */
export function StackedTaskLists({
  todoTasks,
  historyTasks,
  isHistoryCollapsed,
  onToggleHistory,
}: StackedTaskListsProps): ReactNode {
  const { isFiltered } = use(TaskListContext);
  const listRef = useRef<FlatList<StackedItem>>(null);
  const [historyLimit, setHistoryLimit] = useState(HISTORY_PAGE_SIZE);
  const isExpanded = isFiltered || !isHistoryCollapsed;
  const items = createStackedItems(
    todoTasks,
    isExpanded ? historyTasks.slice(0, historyLimit) : null,
  );
  const { draggedTask, dragValues, listProps } = useStackedDrag(items);

  function scrollToOffset(offset: number): void {
    listRef.current?.scrollToOffset({ offset, animated: false });
  }

  useTaskAddedListener(() => scrollToOffset(0));

  function loadNextPage(): void {
    if (isExpanded && historyLimit < historyTasks.length) {
      setHistoryLimit(historyLimit + HISTORY_PAGE_SIZE);
    }
  }

  function renderItem({ item, drag, isActive }: RenderItemParams<StackedItem>): ReactNode {
    switch (item.type) {
      case 'empty':
        return <EmptyListMessage status={item.status} />;
      case 'historyHeader':
        return (
          <HistoryToggle
            taskCount={historyTasks.length}
            isExpanded={isExpanded}
            onToggle={isFiltered ? undefined : onToggleHistory}
          />
        );
      case 'task':
        return (
          <View
            style={[
              styles.row,
              item.isFirst && styles.firstRow,
              item.isLast && styles.lastRow,
              isActive && styles.draggedRow,
            ]}
          >
            <SwipeableTaskRow
              task={item.task}
              hasSeparator={!item.isFirst}
              isDragged={isActive}
              onLongPress={isFiltered ? undefined : drag}
            />
          </View>
        );
    }
  }

  return (
    <View style={styles.container}>
      <DraggableFlatList
        {...COMMON_LIST_PROPS}
        {...listProps}
        ref={listRef}
        testID="stacked-list"
        renderItem={renderItem}
        ListHeaderComponent={<SectionTitle title="To-Do" count={todoTasks.length} />}
        onEndReached={loadNextPage}
        containerStyle={styles.container}
        style={styles.container}
      />
      {draggedTask && dragValues && (
        <StackedDragOverlay
          task={draggedTask}
          dragValues={dragValues}
          itemCount={listProps.data.length}
          onAutoscroll={scrollToOffset}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  row: { overflow: 'hidden' },
  firstRow: { borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  lastRow: { borderBottomLeftRadius: RADIUS.card, borderBottomRightRadius: RADIUS.card },
  draggedRow: { opacity: 0 },
});
