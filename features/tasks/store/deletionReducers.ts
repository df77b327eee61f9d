import { partition } from 'es-toolkit';

import { closeCurrentSession } from '@/features/timer/store/endSessionReducers';
import type { RootState, TaskDeletion } from '@/shared/model/rootState';
import { getCurrentSession } from '@/shared/store/selectors';

import { reorderTask, type TaskChange } from './taskReducers';
import { getHistoryTasks, getTodoIndex } from './taskSelectors';

interface Removal {
  remainingState: RootState;
  removed: Pick<RootState, 'tasks' | 'sessions' | 'drawings'>;
}

/** Removes tasks with their sessions and drawings. A session on the timer is credited first. */
function removeTasks(state: RootState, taskIds: Set<string>, now: Date): Removal {
  const currentSession = getCurrentSession(state);
  const closedState =
    currentSession && taskIds.has(currentSession.taskId) ? closeCurrentSession(state, now) : state;

  const [removedTasks, tasks] = partition(closedState.tasks, (task) => taskIds.has(task.id));
  const [removedSessions, sessions] = partition(closedState.sessions, (session) =>
    taskIds.has(session.taskId),
  );
  const sessionIds = new Set(removedSessions.map((session) => session.id));
  const [removedDrawings, drawings] = partition(closedState.drawings, (drawing) =>
    sessionIds.has(drawing.sessionId),
  );
  return {
    remainingState: { ...closedState, tasks, sessions, drawings },
    removed: { tasks: removedTasks, sessions: removedSessions, drawings: removedDrawings },
  };
}

/** Deletes a task, and keeps what `undoDeletions` needs until `discardUndoableDeletions`. */
export function deleteTask(state: RootState, { taskId, now }: TaskChange): RootState {
  const { remainingState, removed } = removeTasks(state, new Set([taskId]), now);
  const [task] = removed.tasks;
  if (!task) return state;
  const deletion: TaskDeletion = {
    task,
    todoIndex: getTodoIndex(state, taskId),
    sessions: removed.sessions,
    drawings: removed.drawings,
  };
  return { ...remainingState, undoableDeletions: [...state.undoableDeletions, deletion] };
}

function restoreTask(state: RootState, deletion: TaskDeletion): RootState {
  const restoredState = {
    ...state,
    tasks: state.tasks.concat(deletion.task),
    sessions: state.sessions.concat(deletion.sessions),
    drawings: state.drawings.concat(deletion.drawings),
  };
  if (deletion.todoIndex === null) return restoredState;
  return reorderTask(restoredState, { taskId: deletion.task.id, index: deletion.todoIndex });
}

export function discardUndoableDeletions(state: RootState): RootState {
  return { ...state, undoableDeletions: [] };
}

/** Restores the newest deletion first, because each `todoIndex` assumes the earlier deletions. */
export function undoDeletions(state: RootState): RootState {
  return discardUndoableDeletions(state.undoableDeletions.reduceRight(restoreTask, state));
}

export function clearHistory(state: RootState, now: Date): RootState {
  const taskIds = new Set(getHistoryTasks(state).map((task) => task.id));
  return removeTasks(state, taskIds, now).remainingState;
}
