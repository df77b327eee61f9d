import type { EndedSession, Session } from '@/shared/model/session';

import { getDayPeriod, getSecondsInPeriod, isCreditedSession, type Period } from './focusTime';

function compareEndTimes(a: EndedSession, b: EndedSession): number {
  if (a.endedAt === b.endedAt) return 0;
  return a.endedAt < b.endedAt ? -1 : 1;
}

function getPreviousDay(day: Period): Period {
  const start = new Date(Date.parse(day.start) - 1);
  start.setHours(0, 0, 0, 0);
  return { start: start.toISOString(), end: day.start };
}

/** Counts the consecutive days with focus time up to today, or up to yesterday if today has none. */
export function getStreakDayCount(sessions: Session[], today: number): number {
  const remainingSessions = sessions.filter(isCreditedSession).sort(compareEndTimes);

  /** Days are checked from newest to oldest, so sessions that are too new are dropped on the way. */
  function hasFocusTime(day: Period): boolean {
    let session = remainingSessions.at(-1);
    while (session && session.endedAt > day.start) {
      if (getSecondsInPeriod(session, day) > 0) return true;
      // This session was paused from before `day`, so no older session can have run on `day`.
      if (session.startedAt < day.start) return false;
      remainingSessions.pop();
      session = remainingSessions.at(-1);
    }
    return false;
  }

  let day = getDayPeriod(today);
  if (!hasFocusTime(day)) day = getPreviousDay(day);
  let dayCount = 0;
  while (hasFocusTime(day)) {
    dayCount += 1;
    day = getPreviousDay(day);
  }
  return dayCount;
}
