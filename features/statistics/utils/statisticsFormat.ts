import { addDays } from 'date-fns/addDays';
import { format } from 'date-fns/format';
import { isSameMonth } from 'date-fns/isSameMonth';
import { isSameYear } from 'date-fns/isSameYear';

import { formatDuration, padTwoDigits, splitDuration } from '@/shared/utils/timeFormat';

import { DAYS_PER_WEEK } from './weekStatistics';

/** Returns "Friday 8 January". */
export function formatFullDay(day: number): string {
  return format(day, 'EEEE d MMMM');
}

/** Returns "35 min" or "1 h 35". */
export function formatTileDuration(totalSeconds: number): string {
  const { hours, minutes } = splitDuration(totalSeconds);
  return hours === 0 ? formatDuration(totalSeconds) : `${hours} h ${padTwoDigits(minutes)}`;
}

/** Returns "0:35" or "2:10". */
export function formatBarDuration(totalSeconds: number): string {
  const { hours, minutes } = splitDuration(totalSeconds);
  return `${hours}:${padTwoDigits(minutes)}`;
}

/** Returns "4 – 10 January" or "28 Dec – 3 Jan", with the year unless it is the current one. */
export function formatWeekRange(weekStart: number, today: number): string {
  const lastDay = addDays(weekStart, DAYS_PER_WEEK - 1);
  const days = isSameMonth(weekStart, lastDay)
    ? `${format(weekStart, 'd')} – ${format(lastDay, 'd MMMM')}`
    : `${format(weekStart, 'd MMM')} – ${format(lastDay, 'd MMM')}`;
  return isSameYear(lastDay, today) ? days : `${days} ${format(lastDay, 'yyyy')}`;
}
