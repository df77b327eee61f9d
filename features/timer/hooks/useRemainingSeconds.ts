import { useTimeSelector } from '@/shared/hooks/useTimeSelector';
import type { Session } from '@/shared/model/session';

import { getRemainingSeconds } from '../utils/sessionTime';

/** Renders the calling component every second while `session` runs, so call it only in a leaf. */
export function useRemainingSeconds(session: Session): number {
  const phaseMilliseconds = session.state === 'running' ? Date.parse(session.endsAt) % 1000 : 0;
  return useTimeSelector((now) => getRemainingSeconds(session, now), phaseMilliseconds);
}
