import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactNode, useEffect, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '@/shared/components/EmptyState';
import { useToday } from '@/shared/hooks/useToday';
import { useWindowLayout } from '@/shared/hooks/useWindowLayout';
import { useRootSelector } from '@/shared/store/storeHooks';

import { ColumnTaskLists } from './ColumnTaskLists';
import { StackedTaskLists } from './StackedTaskLists';
import { TaskListContext } from './TaskListContext';
import { getHistoryTasks, getTodoTasks } from '../store/taskSelectors';
import { createDoubleTapDetector } from '../utils/doubleTapDetector';
import { prepareSearch, searchTasks } from '../utils/taskSearch';

/** To-Do and History in the layout that fits the window. `searchQuery` is null outside a search. */
export function TaskLists({ searchQuery }: { searchQuery: string | null }): ReactNode {
  const { hasTwoColumns } = useWindowLayout();
  const today = useToday();
  const [detectDoubleTap] = useState(createDoubleTapDetector);
  const allTodoTasks = useRootSelector(getTodoTasks);
  const allHistoryTasks = useRootSelector(getHistoryTasks);

  const isSearchOpen = searchQuery !== null;
  useEffect(() => {
    if (isSearchOpen) [allTodoTasks, allHistoryTasks].forEach(prepareSearch);
  }, [isSearchOpen, allTodoTasks, allHistoryTasks]);

  const query = searchQuery?.trim() ?? '';
  const isFiltered = query !== '';
  const contextValue = useMemo(
    () => ({ today, isFiltered, detectDoubleTap }),
    [today, isFiltered, detectDoubleTap],
  );
  const todoTasks = searchTasks(allTodoTasks, query);
  const historyTasks = searchTasks(allHistoryTasks, query);
  const Lists = hasTwoColumns ? ColumnTaskLists : StackedTaskLists;

  return (
    <View style={styles.container}>
      {isFiltered && todoTasks.length + historyTasks.length === 0 ? (
        <EmptyState
          icon={SearchX}
          title={`No results for “${query}”`}
          hint="Search looks in titles and notes. Try fewer words."
        />
      ) : (
        <TaskListContext value={contextValue}>
          <Lists todoTasks={todoTasks} historyTasks={historyTasks} />
        </TaskListContext>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // A dragged row passes over the header and the timer bar.
  container: { flex: 1, zIndex: 1 },
});
