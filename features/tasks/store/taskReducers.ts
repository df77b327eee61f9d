import { closeCurrentSession } from '@/features/timer/store/endSessionReducers';
import { type SessionStart, startSession } from '@/features/timer/store/startSessionReducers';
import type { RootState } from '@/shared/model/rootState';
import type { Task } from '@/shared/model/task';
import { getCurrentSession, getTask } from '@/shared/store/selectors';
import { replaceItem } from '@/shared/utils/arrays';

import { getTodoIndex, getTodoTasks } from './taskSelectors';

/** History is sorted by completion time, so only To-Do takes an index. */
export type DropTarget = { status: 'done' } | { status: 'todo'; index: number };

export type EditableTaskFields = Pick<Task, 'title' | 'note' | 'defaultMinutes'>;

export interface TaskChange {
  taskId: string;
  now: Date;
}

function getTopPosition(state: RootState): number {
  return (getTodoTasks(state)[0]?.position ?? 1) - 1;
}

function updateTask(
  state: RootState,
  { taskId, now }: TaskChange,
  fields: Partial<Task>,
): RootState {
  const task = getTask(state, taskId);
  if (!task) return state;
  const updatedTask = { ...task, ...fields, updatedAt: now.toISOString() };
  return { ...state, tasks: replaceItem(state.tasks, task, updatedTask) };
}

/** Adds a task at the top of To-Do. `minutes` defaults to the default timer setting. */
export function createTask(
  state: RootState,
  { taskId, now, title, minutes }: TaskChange & { title: string; minutes?: number },
): RootState {
  const task: Task = {
    id: taskId,
    title,
    note: '',
    status: 'todo',
    position: getTopPosition(state),
    defaultMinutes: minutes ?? state.settings.defaultMinutes,
    focusedSeconds: 0,
    createdAt: now.toISOString(),
    completedAt: null,
    updatedAt: now.toISOString(),
  };
  return { ...state, tasks: state.tasks.concat(task) };
}

export function updateTaskFields(
  state: RootState,
  { fields, ...change }: TaskChange & { fields: EditableTaskFields },
): RootState {
  return updateTask(state, change, fields);
}

/** Moves a task to History, after stopping and crediting its focus session. A break continues. */
export function markTaskDone(state: RootState, change: TaskChange): RootState {
  if (getTask(state, change.taskId)?.status !== 'todo') return state;
  const session = getCurrentSession(state);
  const isOnTimer = session?.kind === 'focus' && session.taskId === change.taskId;
  return updateTask(isOnTimer ? closeCurrentSession(state, change.now) : state, change, {
    status: 'done',
    completedAt: change.now.toISOString(),
  });
}

/** Moves a task from History to the top of To-Do. */
export function reopenTask(state: RootState, change: TaskChange): RootState {
  if (getTask(state, change.taskId)?.status !== 'done') return state;
  return updateTask(state, change, {
    status: 'todo',
    completedAt: null,
    position: getTopPosition(state),
  });
}

/** Moves a To-Do task to `index`, and rewrites To-Do's positions as consecutive integers. */
export function reorderTask(
  state: RootState,
  { taskId, index }: { taskId: string; index: number },
): RootState {
  const currentIndex = getTodoIndex(state, taskId);
  if (currentIndex === null) return state;
  const orderedTasks = getTodoTasks(state).slice();
  orderedTasks.splice(Math.max(0, index), 0, ...orderedTasks.splice(currentIndex, 1));
  const positions = new Map(orderedTasks.map((task, position) => [task, position]));
  const tasks = state.tasks.map((task) => {
    const position = positions.get(task) ?? task.position;
    return position === task.position ? task : { ...task, position };
  });
  return { ...state, tasks };
}

/** Applies a drop. Both layouts and the accessibility actions move tasks through this reducer. */
export function moveTask(
  state: RootState,
  { target, ...change }: TaskChange & { target: DropTarget },
): RootState {
  if (target.status === 'done') return markTaskDone(state, change);
  if (target.index === getTodoIndex(state, change.taskId)) return state;
  return reorderTask(reopenTask(state, change), { taskId: change.taskId, index: target.index });
}

/** Starts a focus session, reopening a History task first. `minutes` defaults to the task's own. */
export function startTaskSession(
  state: RootState,
  payload: SessionStart & { taskId: string; minutes?: number },
): RootState {
  const task = getTask(state, payload.taskId);
  if (!task) return state;
  const minutes = payload.minutes ?? task.defaultMinutes;
  return startSession(reopenTask(state, payload), { ...payload, kind: 'focus', minutes });
}
