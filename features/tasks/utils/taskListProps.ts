import type { FlatListProps } from 'react-native';

import type { Task } from '@/shared/model/task';

export interface TaskListsProps {
  todoTasks: Task[];
  historyTasks: Task[];
}

/** The FlatList props that both layouts share. */
export const COMMON_LIST_PROPS = {
  initialNumToRender: 12,
  windowSize: 5,
  keyboardDismissMode: 'on-drag',
  keyboardShouldPersistTaps: 'handled',
  showsVerticalScrollIndicator: false,
} satisfies Partial<FlatListProps<unknown>>;
