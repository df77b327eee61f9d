import { createTask, startTaskSession } from '@/features/tasks/store/taskReducers';
import { getTodoTasks } from '@/features/tasks/store/taskSelectors';
import type { SessionStart } from '@/features/timer/store/startSessionReducers';
import type { RootState } from '@/shared/model/rootState';

interface Shortcut {
  title: string;
  minutes: number;
  /** The id that the task gets if it has to be created. */
  newTaskId: string;
}

/** Removes the differences of case, Unicode composition and apostrophe style. */
function normalizeTitle(title: string): string {
  return title.normalize().toLowerCase().replaceAll('’', "'");
}

/** Starts a session on the topmost To-Do task titled `title`, or on a new task. */
export function startShortcutSession(
  state: RootState,
  { title, minutes, newTaskId, ...start }: SessionStart & Shortcut,
): RootState {
  const normalizedTitle = normalizeTitle(title);
  const match = getTodoTasks(state).find((task) => normalizeTitle(task.title) === normalizedTitle);
  const taskId = match?.id ?? newTaskId;
  const stateWithTask = match
    ? state
    : createTask(state, { taskId, title, minutes, now: start.now });
  return startTaskSession(stateWithTask, { ...start, taskId, minutes });
}
