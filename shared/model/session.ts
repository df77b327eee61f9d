import * as v from 'valibot';

import { nonNegativeIntegerSchema, timestampSchema } from './fieldSchemas';

const pauseIntervalSchema = v.object({ startedAt: timestampSchema, endedAt: timestampSchema });

const commonEntries = {
  id: v.string(),
  taskId: v.string(),
  /** A break credits no focus time. Its `taskId` is the task that it offers afterwards. */
  kind: v.picklist(['focus', 'break']),
  plannedSeconds: nonNegativeIntegerSchema,
  /** 0 until the session ends. */
  elapsedSeconds: nonNegativeIntegerSchema,
  startedAt: timestampSchema,
  /** The pauses that have ended, oldest first. */
  pauseIntervals: v.array(pauseIntervalSchema),
  /** True until the session's one completion reminder is due or obsolete. */
  isReminderPending: v.boolean(),
};

const runningSessionSchema = v.object({
  ...commonEntries,
  state: v.literal('running'),
  endsAt: timestampSchema,
  notificationId: v.string(),
  pausedAt: v.null(),
  remainingMilliseconds: v.null(),
  endedAt: v.null(),
});

const pausedSessionSchema = v.object({
  ...commonEntries,
  state: v.literal('paused'),
  endsAt: v.null(),
  notificationId: v.null(),
  pausedAt: timestampSchema,
  remainingMilliseconds: nonNegativeIntegerSchema,
  endedAt: v.null(),
});

const endedSessionSchema = v.object({
  ...commonEntries,
  state: v.picklist(['finished', 'stopped']),
  endsAt: v.null(),
  notificationId: v.null(),
  pausedAt: v.null(),
  remainingMilliseconds: v.null(),
  endedAt: timestampSchema,
});

/** Nearly every stored session has ended, so that schema is tried first. */
export const sessionSchemas = [endedSessionSchema, runningSessionSchema, pausedSessionSchema];

export type PauseInterval = v.InferOutput<typeof pauseIntervalSchema>;
export type RunningSession = v.InferOutput<typeof runningSessionSchema>;
export type PausedSession = v.InferOutput<typeof pausedSessionSchema>;
export type EndedSession = v.InferOutput<typeof endedSessionSchema>;
export type ActiveSession = RunningSession | PausedSession;
export type Session = ActiveSession | EndedSession;
export type SessionKind = Session['kind'];

export function isActiveSession(session: Session | undefined): session is ActiveSession {
  return session?.state === 'running' || session?.state === 'paused';
}
