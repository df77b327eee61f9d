import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';
import { clamp, sumBy } from 'es-toolkit';

import type { EndedSession, Session } from '@/shared/model/session';

/** A half-open interval of ISO timestamps, which compare as strings without being parsed. */
export interface Period {
  start: string;
  end: string;
}

/** Returns the period of `dayCount` local days that begins with the day of `date`. */
export function getDayPeriod(date: Date | number, dayCount = 1): Period {
  return {
    start: startOfDay(date).toISOString(),
    end: startOfDay(addDays(date, dayCount)).toISOString(),
  };
}

function getMillisecondsBetween(start: string, end: string): number {
  return Math.max(0, Date.parse(end) - Date.parse(start));
}

/** Rises from 0 to `elapsedSeconds`, so the parts of consecutive periods sum to exactly that. */
function getSecondsBefore(session: EndedSession, time: string): number {
  if (time >= session.endedAt) return session.elapsedSeconds;
  if (time <= session.startedAt) return 0;

  const runStarts = [session.startedAt, ...session.pauseIntervals.map((pause) => pause.endedAt)];
  const runningMilliseconds = sumBy(runStarts, (runStart, index) => {
    const runEnd = session.pauseIntervals[index]?.startedAt ?? session.endedAt;
    return getMillisecondsBetween(runStart, runEnd < time ? runEnd : time);
  });
  return clamp(Math.round(runningMilliseconds / 1000), 0, session.elapsedSeconds);
}

export function getSecondsInPeriod(session: EndedSession, { start, end }: Period): number {
  return getSecondsBefore(session, end) - getSecondsBefore(session, start);
}

/** Focus time is credited when a session ends, and never for a break. */
export function isCreditedSession(session: Session): session is EndedSession {
  return session.endedAt !== null && session.kind === 'focus';
}

/** Returns the sessions that have focus time within `period`. */
export function getSessionsInPeriod(sessions: Session[], period: Period): EndedSession[] {
  const { start, end } = period;
  return sessions
    .filter(
      // `endedAt` precedes `startedAt` if the device clock was set back during the session.
      ({ startedAt, endedAt }) =>
        endedAt !== null && endedAt > start && (startedAt < end || endedAt <= end),
    )
    .filter(isCreditedSession)
    .filter((session) => getSecondsInPeriod(session, period) > 0);
}

export function getFocusedSeconds(sessions: Session[], period: Period): number {
  return sumBy(getSessionsInPeriod(sessions, period), (session) =>
    getSecondsInPeriod(session, period),
  );
}
