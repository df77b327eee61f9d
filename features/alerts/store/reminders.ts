import { sortBy } from 'es-toolkit';

import type { RootState } from '@/shared/model/rootState';
import type { Session } from '@/shared/model/session';
import { memoizeByIdentity } from '@/shared/utils/memoizeByIdentity';

export interface Reminder {
  session: Session;
  /** Epoch milliseconds. `Infinity` while the session, or a break that delays it, is paused. */
  dueAt: number;
}

const getSessionsWithReminder = memoizeByIdentity((sessions: Session[]) =>
  sessions.filter((session) => session.isReminderPending),
);

const getBreakSessions = memoizeByIdentity((sessions: Session[]) =>
  sessions.filter((session) => session.kind === 'break'),
);

function getEndTime(session: Session): number {
  return session.state === 'paused' ? Infinity : Date.parse(session.endedAt ?? session.endsAt);
}

function getDueTime(state: RootState, session: Session): number {
  const delayMilliseconds = state.settings.reminderDelayMinutes * 60_000;
  const laterBreaks = getBreakSessions(state.sessions).filter(
    ({ startedAt }) => startedAt >= session.startedAt,
  );
  let dueAt = getEndTime(session) + delayMilliseconds;
  for (const breakSession of sortBy(laterBreaks, ['startedAt'])) {
    const breakEnd = getEndTime(breakSession);
    const isDuringBreak = dueAt > Date.parse(breakSession.startedAt) && dueAt <= breakEnd;
    if (isDuringBreak) dueAt = breakEnd + delayMilliseconds;
  }
  return dueAt;
}

/** Includes the reminders that the settings or the task's status currently suppress. */
export function getPendingReminders(state: RootState): Reminder[] {
  return getSessionsWithReminder(state.sessions).map((session) => ({
    session,
    dueAt: getDueTime(state, session),
  }));
}

/** Ends the reminders of `sessionIds`, so that no later change can schedule them again. */
export function closeReminders(state: RootState, sessionIds: string[]): RootState {
  if (sessionIds.length === 0) return state;
  const sessions = state.sessions.map((session) =>
    session.isReminderPending && sessionIds.includes(session.id)
      ? { ...session, isReminderPending: false }
      : session,
  );
  return { ...state, sessions };
}
