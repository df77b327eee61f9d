import { startOfDay } from 'date-fns/startOfDay';

import { useTimeSelector } from './useTimeSelector';

/** Returns the start of the local day in epoch milliseconds, and renders again at midnight. */
export function useToday(): number {
  return useTimeSelector((now) => startOfDay(now).getTime());
}
