import { useToday } from '@/shared/hooks/useToday';
import { getSession } from '@/shared/store/selectors';
import { useRootSelector, useSetting } from '@/shared/store/storeHooks';
import { formatDayAndTime } from '@/shared/utils/timeFormat';

/** Returns the text that names a drawing: the day and time at which its session started. */
export function useDrawingDate(sessionId: string): string {
  const today = useToday();
  const clock24h = useSetting('clock24h');
  const session = useRootSelector((state) => getSession(state, sessionId));
  return session ? formatDayAndTime(session.startedAt, today, clock24h) : '';
}
