import { isEqual } from 'es-toolkit';

import {
  MAX_NOTE_LENGTH,
  MAX_TITLE_LENGTH,
  type Task,
  TIMER_MINUTES_RANGE,
} from '@/shared/model/task';
import { formatMinutesError, parseMinutes } from '@/shared/utils/minutesInput';
import { collapseWhitespace, countCharacters } from '@/shared/utils/text';

import type { EditableTaskFields } from '../store/taskReducers';

/** The editor's fields, as typed. */
export interface TaskForm {
  title: string;
  note: string;
  minutes: string;
}

export type TaskFormErrors = Partial<Record<keyof TaskForm, string>>;

/** `title` must already have its white space collapsed. */
export function getTitleError(title: string): string | undefined {
  if (title === '') return 'Enter a title';
  if (countCharacters(title) <= MAX_TITLE_LENGTH) return undefined;
  return `Titles can have up to ${MAX_TITLE_LENGTH} characters`;
}

function getNoteError(note: string): string | undefined {
  if (countCharacters(note) <= MAX_NOTE_LENGTH) return undefined;
  return `Notes can have up to ${MAX_NOTE_LENGTH} characters`;
}

export function createTaskForm(task: Task): TaskForm {
  return { title: task.title, note: task.note, minutes: String(task.defaultMinutes) };
}

export function hasFormChanges(form: TaskForm, task: Task): boolean {
  return !isEqual(form, createTaskForm(task));
}

/** `fields` is undefined if there is any error. */
export function parseTaskForm(form: TaskForm): {
  fields?: EditableTaskFields;
  errors: TaskFormErrors;
} {
  const title = collapseWhitespace(form.title);
  const defaultMinutes = parseMinutes(form.minutes, TIMER_MINUTES_RANGE);
  const errors = {
    title: getTitleError(title),
    note: getNoteError(form.note),
    minutes: defaultMinutes === null ? formatMinutesError(TIMER_MINUTES_RANGE) : undefined,
  };
  if (errors.title || errors.note || defaultMinutes === null) return { errors };
  return { fields: { title, note: form.note, defaultMinutes }, errors };
}
