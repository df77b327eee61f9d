import { clamp } from 'es-toolkit';

import type { RunningSession, Session } from '@/shared/model/session';

/** Stays within 0 and `plannedSeconds`, whatever happens to the device clock. */
export function getRemainingMilliseconds(session: Session, now: Date): number {
  switch (session.state) {
    case 'running':
      return clamp(Date.parse(session.endsAt) - now.getTime(), 0, session.plannedSeconds * 1000);
    case 'paused':
      return session.remainingMilliseconds;
    default:
      return (session.plannedSeconds - session.elapsedSeconds) * 1000;
  }
}

/** Rounds up, so that 00:00 shows only at expiry. */
export function getRemainingSeconds(session: Session, now: Date): number {
  return Math.ceil(getRemainingMilliseconds(session, now) / 1000);
}

export function hasExpired(session: RunningSession, now: Date): boolean {
  return getRemainingMilliseconds(session, now) === 0;
}

/** Returns the timestamp that lies `milliseconds` after `date`. */
export function addToTimestamp(date: Date | string, milliseconds: number): string {
  return new Date(new Date(date).getTime() + milliseconds).toISOString();
}
