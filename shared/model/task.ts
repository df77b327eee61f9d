import * as v from 'valibot';

import {
  createIntegerSchema,
  type IntegerRange,
  nonNegativeIntegerSchema,
  timestampSchema,
} from './fieldSchemas';

export const MAX_TITLE_LENGTH = 200;
export const MAX_NOTE_LENGTH = 1000;
export const TIMER_MINUTES_RANGE: IntegerRange = { min: 1, max: 999 };

export const taskSchema = v.object({
  id: v.string(),
  title: v.string(),
  note: v.string(),
  status: v.picklist(['todo', 'done']),
  /** The ascending sort key in To-Do. History sorts by `completedAt`. */
  position: v.number(),
  defaultMinutes: createIntegerSchema(TIMER_MINUTES_RANGE),
  focusedSeconds: nonNegativeIntegerSchema,
  createdAt: timestampSchema,
  completedAt: v.nullable(timestampSchema),
  updatedAt: timestampSchema,
});

export type Task = v.InferOutput<typeof taskSchema>;
export type TaskStatus = Task['status'];
