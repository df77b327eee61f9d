import { type IntegerRange, isIntegerInRange } from '@/shared/model/fieldSchemas';

import { normalizeDigits } from './text';

/** Returns the number of minutes in `text`, or null unless it is a whole number within `range`. */
export function parseMinutes(text: string, range: IntegerRange): number | null {
  const digits = normalizeDigits(text).trim();
  const minutes = Number(digits);
  return /^\d+$/.test(digits) && isIntegerInRange(minutes, range) ? minutes : null;
}

export function formatMinutesError(range: IntegerRange): string {
  return `Minutes must be ${range.min}–${range.max}`;
}
