import type { Drawing } from '@/shared/model/drawing';
import type { RootState } from '@/shared/model/rootState';
import { type ActiveSession, isActiveSession, type Session } from '@/shared/model/session';
import type { Task } from '@/shared/model/task';

// Records are appended, and recent ones are read most often, so each lookup starts at the end.

export function getTask(state: RootState, taskId: string): Task | undefined {
  return state.tasks.findLast((task) => task.id === taskId);
}

export function getSession(state: RootState, sessionId: string): Session | undefined {
  return state.sessions.findLast((session) => session.id === sessionId);
}

export function getDrawing(state: RootState, sessionId: string): Drawing | undefined {
  return state.drawings.findLast((drawing) => drawing.sessionId === sessionId);
}

export function getCurrentSession(state: RootState): Session | undefined {
  return state.currentSessionId === null ? undefined : getSession(state, state.currentSessionId);
}

/** Returns the current session if it is running or paused. */
export function getActiveSession(state: RootState): ActiveSession | undefined {
  const session = getCurrentSession(state);
  return isActiveSession(session) ? session : undefined;
}

export function getCurrentTask(state: RootState): Task | undefined {
  const session = getCurrentSession(state);
  return session && getTask(state, session.taskId);
}
