import type { RootState } from '@/shared/model/rootState';
import type { RunningSession, Session, SessionKind } from '@/shared/model/session';

import { closeCurrentSession } from './endSessionReducers';
import { addToTimestamp } from '../utils/sessionTime';

const EXTENSION_MINUTES = 5;

/** The id and start time of a session that is about to be created. */
export interface SessionStart {
  sessionId: string;
  now: Date;
}

interface SessionPlan {
  taskId: string;
  kind: SessionKind;
  minutes: number;
}

export function getTimerNotificationId(sessionId: string): string {
  return `timer-${sessionId}`;
}

/** Starts a session, after closing and crediting the current one. */
export function startSession(
  state: RootState,
  { sessionId, now, taskId, kind, minutes }: SessionStart & SessionPlan,
): RootState {
  const session: RunningSession = {
    id: sessionId,
    taskId,
    kind,
    state: 'running',
    plannedSeconds: minutes * 60,
    elapsedSeconds: 0,
    startedAt: now.toISOString(),
    endsAt: addToTimestamp(now, minutes * 60_000),
    endedAt: null,
    pausedAt: null,
    remainingMilliseconds: null,
    pauseIntervals: [],
    notificationId: getTimerNotificationId(sessionId),
    isReminderPending: kind === 'focus',
  };

  function cancelEarlierReminder(earlierSession: Session): Session {
    const isObsolete =
      earlierSession.isReminderPending && earlierSession.taskId === taskId && kind === 'focus';
    return isObsolete ? { ...earlierSession, isReminderPending: false } : earlierSession;
  }

  const closedState = closeCurrentSession(state, now);
  return {
    ...closedState,
    sessions: closedState.sessions.map(cancelEarlierReminder).concat(session),
    currentSessionId: sessionId,
  };
}

/** Starts a short session on the task of `finishedSession`, and moves the drawing to it. */
export function startExtensionSession(
  state: RootState,
  { finishedSession, ...start }: SessionStart & { finishedSession: Session },
): RootState {
  const drawings = state.drawings.map((drawing) =>
    drawing.sessionId === finishedSession.id ? { ...drawing, sessionId: start.sessionId } : drawing,
  );
  return startSession(
    { ...state, drawings },
    { ...start, taskId: finishedSession.taskId, kind: 'focus', minutes: EXTENSION_MINUTES },
  );
}

export function startBreakSession(
  state: RootState,
  payload: SessionStart & { taskId: string },
): RootState {
  return startSession(state, { ...payload, kind: 'break', minutes: state.settings.breakMinutes });
}
