import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';

type DateInput = Date | string | number;

/** Returns "14:32" or "2:32 PM". */
export function formatTimeOfDay(date: DateInput, clock24h: boolean): string {
  return format(date, clock24h ? 'HH:mm' : 'h:mm a');
}

/** Returns "Today", "Yesterday", "6 Jan", or "6 Jan 2026" for a date in another year. */
function formatRelativeDay(date: DateInput, today: DateInput): string {
  const dayCount = differenceInCalendarDays(today, date);
  if (dayCount === 0) return 'Today';
  if (dayCount === 1) return 'Yesterday';
  return format(date, isSameYear(date, today) ? 'd MMM' : 'd MMM yyyy');
}

/** Returns "Today 09:40" or "6 Jan 3:12 PM". */
export function formatDayAndTime(date: DateInput, today: DateInput, clock24h: boolean): string {
  return `${formatRelativeDay(date, today)} ${formatTimeOfDay(date, clock24h)}`;
}

interface DurationParts {
  hours: number;
  minutes: number;
  seconds: number;
}

export function splitDuration(totalSeconds: number): DurationParts {
  return {
    hours: Math.floor(totalSeconds / 3600),
    minutes: Math.floor(totalSeconds / 60) % 60,
    seconds: totalSeconds % 60,
  };
}

export function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** Returns MM:SS, or H:MM:SS from one hour. */
export function formatCountdown(totalSeconds: number): string {
  const { hours, minutes, seconds } = splitDuration(totalSeconds);
  const minutesAndSeconds = `${padTwoDigits(minutes)}:${padTwoDigits(seconds)}`;
  return hours > 0 ? `${hours}:${minutesAndSeconds}` : minutesAndSeconds;
}

/** Returns "0 min", "<1 min", "25 min", "2 h" or "1 h 10 min". */
export function formatDuration(totalSeconds: number): string {
  const { hours, minutes } = splitDuration(totalSeconds);
  if (totalSeconds > 0 && totalSeconds < 60) return '<1 min';
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}
