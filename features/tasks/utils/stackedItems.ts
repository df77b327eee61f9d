import type { Task, TaskStatus } from '@/shared/model/task';

import type { DropTarget } from '../store/taskReducers';

/** An item of the stacked layout's single list: To-Do, the History header, then History. */
export type StackedItem =
  | { type: 'task'; key: string; task: Task; isFirst: boolean; isLast: boolean }
  | { type: 'empty'; key: string; status: TaskStatus }
  | { type: 'historyHeader'; key: string };

const HISTORY_HEADER_ITEM: StackedItem = { type: 'historyHeader', key: 'history-header' };

function createSectionItems(tasks: Task[], status: TaskStatus): StackedItem[] {
  if (tasks.length === 0) return [{ type: 'empty', key: `empty-${status}`, status }];
  return tasks.map((task, index) => ({
    type: 'task',
    key: task.id,
    task,
    isFirst: index === 0,
    isLast: index === tasks.length - 1,
  }));
}

/** `historyTasks` is null while History is collapsed. */
export function createStackedItems(todoTasks: Task[], historyTasks: Task[] | null): StackedItem[] {
  return [
    ...createSectionItems(todoTasks, 'todo'),
    HISTORY_HEADER_ITEM,
    ...(historyTasks ? createSectionItems(historyTasks, 'done') : []),
  ];
}

/** `reorderedItems` has the dropped item at `dropIndex`. */
export function getStackedDropTarget(reorderedItems: StackedItem[], dropIndex: number): DropTarget {
  const itemsAbove = reorderedItems.slice(0, dropIndex);
  if (itemsAbove.includes(HISTORY_HEADER_ITEM)) return { status: 'done' };
  return { status: 'todo', index: itemsAbove.filter((item) => item.type === 'task').length };
}
