import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactNode, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '@/shared/components/EmptyState';
import { useToday } from '@/shared/hooks/useToday';
import { useWindowLayout } from '@/shared/hooks/useWindowLayout';
import { useRootSelector } from '@/shared/store/storeHooks';

import { ColumnTaskLists } from './ColumnTaskLists';
import { StackedTaskLists } from './StackedTaskLists';
import { TaskListContext } from './TaskListContext';
import { useTaskSearch } from '../hooks/useTaskSearch';
import { getHistoryTasks, getTodoTasks } from '../store/taskSelectors';

/** To-Do and History in the layout that fits the window. `searchQuery` is null outside a search. */
export function TaskLists({ searchQuery }: { searchQuery: string | null }): ReactNode {
  const { hasTwoColumns } = useWindowLayout();
  const today = useToday();
  // It is kept here so that it survives a rotation through the two-column layout.
  const [isHistoryCollapsed, setIsHistoryCollapsed] = useState(false);
  const todoTasks = useTaskSearch(useRootSelector(getTodoTasks), searchQuery);
  const historyTasks = useTaskSearch(useRootSelector(getHistoryTasks), searchQuery);

  const query = searchQuery?.trim() ?? '';
  const isFiltered = query !== '';
  const contextValue = useMemo(() => ({ today, isFiltered }), [today, isFiltered]);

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
          {hasTwoColumns ? (
            <ColumnTaskLists todoTasks={todoTasks} historyTasks={historyTasks} />
          ) : (
            <StackedTaskLists
              todoTasks={todoTasks}
              historyTasks={historyTasks}
              isHistoryCollapsed={isHistoryCollapsed}
              onToggleHistory={() => setIsHistoryCollapsed(!isHistoryCollapsed)}
            />
          )}
        </TaskListContext>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // A dragged row passes over the header and the timer bar.
  container: { flex: 1, zIndex: 1 },
});
