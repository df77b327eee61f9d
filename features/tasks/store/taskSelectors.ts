import type { RootState } from '@/shared/model/rootState';
import type { ActiveSession } from '@/shared/model/session';
import type { Task } from '@/shared/model/task';
import { getActiveSession } from '@/shared/store/selectors';
import { createIncrementalSort } from '@/shared/utils/incrementalSort';
import { memoizeByIdentity } from '@/shared/utils/memoizeByIdentity';

const sortTodoTasks = memoizeByIdentity((tasks: Task[]) =>
  tasks.filter((task) => task.status === 'todo').sort((a, b) => a.position - b.position),
);

// Sorting years of History again would take most of a frame after every change to any task.
const sortByCompletionTime = createIncrementalSort<Task>((a, b) => {
  if (a.completedAt === b.completedAt) return a.id > b.id ? -1 : 1;
  return (a.completedAt ?? '') > (b.completedAt ?? '') ? -1 : 1;
});

const sortHistoryTasks = memoizeByIdentity((tasks: Task[]) =>
  sortByCompletionTime(tasks.filter((task) => task.status === 'done')),
);

/** Returns To-Do from top to bottom. */
export function getTodoTasks(state: RootState): Task[] {
  return sortTodoTasks(state.tasks);
}

/** Returns History, most recently completed first. */
export function getHistoryTasks(state: RootState): Task[] {
  return sortHistoryTasks(state.tasks);
}

/** Returns null unless the task has an active focus session. */
export function getTimerState(state: RootState, taskId: string): ActiveSession['state'] | null {
  const session = getActiveSession(state);
  return session?.kind === 'focus' && session.taskId === taskId ? session.state : null;
}

/** Returns null if the task is not in To-Do. */
export function getTodoIndex(state: RootState, taskId: string): number | null {
  const index = getTodoTasks(state).findIndex((task) => task.id === taskId);
  return index === -1 ? null : index;
}
