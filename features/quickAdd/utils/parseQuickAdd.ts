import { getTitleError } from '@/features/tasks/utils/taskForm';
import { TIMER_MINUTES_RANGE } from '@/shared/model/task';
import { formatMinutesError, parseMinutes } from '@/shared/utils/minutesInput';
import { collapseWhitespace, normalizeDigits } from '@/shared/utils/text';

/** The second colon is the full-width one that Chinese and Japanese keyboards type. */
const SHORTCUT_PATTERN = /^[:：](\d{1,3})(?:\s+(.+))?$/;
const DEFAULT_SHORTCUT_TITLE = 'Focus';

export type QuickAddCommand =
  | { type: 'empty' }
  | { type: 'invalid'; message: string }
  | { type: 'task'; title: string }
  | { type: 'timer'; title: string; minutes: number };

function validateTitle(command: QuickAddCommand & { title: string }): QuickAddCommand {
  const message = getTitleError(command.title);
  return message === undefined ? command : { type: 'invalid', message };
}

export function parseQuickAdd(input: string): QuickAddCommand {
  const text = collapseWhitespace(input);
  if (text === '') return { type: 'empty' };

  const digits = SHORTCUT_PATTERN.exec(normalizeDigits(text))?.[1];
  if (digits === undefined) return validateTitle({ type: 'task', title: text });

  const minutes = parseMinutes(digits, TIMER_MINUTES_RANGE);
  if (minutes === null) {
    return { type: 'invalid', message: formatMinutesError(TIMER_MINUTES_RANGE) };
  }

  // The title comes from `text`, so that its own digits stay as they were typed.
  const title = text.slice(':'.length + digits.length).trim() || DEFAULT_SHORTCUT_TITLE;
  return validateTitle({ type: 'timer', title, minutes });
}
