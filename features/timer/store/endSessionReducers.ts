import type { RootState } from '@/shared/model/rootState';
import type { ActiveSession, EndedSession, PauseInterval } from '@/shared/model/session';
import { getActiveSession, getTask } from '@/shared/store/selectors';
import { replaceItem } from '@/shared/utils/arrays';

import { getRemainingSeconds, hasExpired } from '../utils/sessionTime';

/** Returns the session's pauses, with a pause in progress ending at `now`. */
export function getPauseIntervals(session: ActiveSession, now: Date): PauseInterval[] {
  if (session.state === 'running') return session.pauseIntervals;
  return [...session.pauseIntervals, { startedAt: session.pausedAt, endedAt: now.toISOString() }];
}

/**
 * Ends the active session, as "finished" if it has expired and as "stopped" otherwise. It stays the
 * current session. This is the only function that credits `focusedSeconds`.
 */
export function endSession(state: RootState, now: Date): RootState {
  const session = getActiveSession(state);
  const task = session && getTask(state, session.taskId);
  if (!session || !task) return state;

  const isFinished = session.state === 'running' && hasExpired(session, now);
  const endedSession: EndedSession = {
    ...session,
    state: isFinished ? 'finished' : 'stopped',
    endedAt: isFinished ? session.endsAt : now.toISOString(),
    elapsedSeconds: session.plannedSeconds - getRemainingSeconds(session, now),
    pauseIntervals: getPauseIntervals(session, now),
    isReminderPending: session.isReminderPending && isFinished,
    endsAt: null,
    notificationId: null,
    pausedAt: null,
    remainingMilliseconds: null,
  };
  const sessions = replaceItem(state.sessions, session, endedSession);
  if (session.kind === 'break') return { ...state, sessions };

  const tasks = replaceItem(state.tasks, task, {
    ...task,
    focusedSeconds: task.focusedSeconds + endedSession.elapsedSeconds,
    updatedAt: now.toISOString(),
  });
  return { ...state, sessions, tasks };
}

/** Ends the current session if it is active, and removes it from the timer. */
export function closeCurrentSession(state: RootState, now: Date): RootState {
  if (state.currentSessionId === null) return state;
  const drawings = state.settings.keepDrawing
    ? state.drawings
    : state.drawings.filter((drawing) => drawing.sessionId !== state.currentSessionId);
  return { ...endSession(state, now), drawings, currentSessionId: null };
}
