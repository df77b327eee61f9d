import type { RootState } from '@/shared/model/rootState';
import type { Session } from '@/shared/model/session';
import { getActiveSession } from '@/shared/store/selectors';
import { replaceItem } from '@/shared/utils/arrays';

import { endSession, getPauseIntervals } from './endSessionReducers';
import { getTimerNotificationId } from './startSessionReducers';
import { addToTimestamp, getRemainingMilliseconds, hasExpired } from '../utils/sessionTime';

function replaceSession(state: RootState, session: Session, replacement: Session): RootState {
  return { ...state, sessions: replaceItem(state.sessions, session, replacement) };
}

export function pauseSession(state: RootState, now: Date): RootState {
  const session = getActiveSession(state);
  if (session?.state !== 'running' || hasExpired(session, now)) return state;
  return replaceSession(state, session, {
    ...session,
    state: 'paused',
    pausedAt: now.toISOString(),
    remainingMilliseconds: getRemainingMilliseconds(session, now),
    endsAt: null,
    notificationId: null,
  });
}

export function resumeSession(state: RootState, now: Date): RootState {
  const session = getActiveSession(state);
  if (session?.state !== 'paused') return state;
  return replaceSession(state, session, {
    ...session,
    state: 'running',
    endsAt: addToTimestamp(now, session.remainingMilliseconds),
    notificationId: getTimerNotificationId(session.id),
    pauseIntervals: getPauseIntervals(session, now),
    pausedAt: null,
    remainingMilliseconds: null,
  });
}

export function addSessionTime(state: RootState, seconds: number): RootState {
  const session = getActiveSession(state);
  if (!session) return state;
  const milliseconds = seconds * 1000;
  const extendedSession: Session =
    session.state === 'running'
      ? { ...session, endsAt: addToTimestamp(session.endsAt, milliseconds) }
      : { ...session, remainingMilliseconds: session.remainingMilliseconds + milliseconds };
  return replaceSession(state, session, {
    ...extendedSession,
    plannedSeconds: session.plannedSeconds + seconds,
  });
}

/**
 * Finishes the running session if it has expired. If the device clock was set back so far that more
 * than `plannedSeconds` remain, moves `endsAt` so that the countdown does not freeze.
 */
export function syncSessionWithClock(state: RootState, now: Date): RootState {
  const session = getActiveSession(state);
  if (session?.state !== 'running') return state;
  if (hasExpired(session, now)) return endSession(state, now);
  const endsAt = addToTimestamp(now, getRemainingMilliseconds(session, now));
  return endsAt === session.endsAt ? state : replaceSession(state, session, { ...session, endsAt });
}
