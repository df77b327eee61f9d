import { EXPIRY_MESSAGES, getSessionTitle } from '@/features/timer/utils/sessionAppearance';
import type { RootState } from '@/shared/model/rootState';
import type { LocalNotification } from '@/shared/services/notifier';
import { getActiveSession, getCurrentTask, getTask } from '@/shared/store/selectors';
import { formatDuration, formatTimeOfDay } from '@/shared/utils/timeFormat';

import { getPendingReminders, type Reminder } from './reminders';

export const TEST_ALERT_DELAY_SECONDS = 5;

/** iOS truncates a date trigger to whole seconds, so round up to avoid firing before `time`. */
export function getTriggerTime(time: number): number {
  return Math.ceil(time / 1000) * 1000;
}

function getEndNotification(state: RootState): LocalNotification | undefined {
  const session = getActiveSession(state);
  const task = getCurrentTask(state);
  if (session?.state !== 'running' || !task) return undefined;
  const text =
    session.kind === 'focus'
      ? {
          title: task.title,
          body: `${EXPIRY_MESSAGES.focus} · ${formatDuration(session.plannedSeconds)} focused`,
        }
      : { title: EXPIRY_MESSAGES.break, body: `Next: ${task.title}` };
  return {
    id: session.notificationId,
    kind: session.kind === 'focus' ? 'focusEnd' : 'breakEnd',
    ...text,
    triggerAt: getTriggerTime(Date.parse(session.endsAt)),
    soundId: state.settings.soundId,
    sessionId: session.id,
  };
}

function getReminderNotification(
  state: RootState,
  { session, dueAt }: Reminder,
): LocalNotification | undefined {
  const task = getTask(state, session.taskId);
  if (!state.settings.reminderEnabled || task?.status !== 'todo' || dueAt === Infinity) {
    return undefined;
  }
  return {
    id: `reminder-${session.id}`,
    kind: 'reminder',
    title: `Did you finish '${task.title}'?`,
    body: 'It is still in your To-Do list.',
    triggerAt: getTriggerTime(dueAt),
    soundId: state.settings.soundId,
    sessionId: session.id,
  };
}

/**
 * Returns the notifications that `state` calls for. The reminder of a running session is among
 * them, because the app may be suspended when the session ends.
 */
export function getExpectedNotifications(state: RootState): LocalNotification[] {
  return [
    getEndNotification(state),
    ...getPendingReminders(state).map((reminder) => getReminderNotification(state, reminder)),
  ].filter((notification) => notification !== undefined);
}

/** It has the end notification's id, so that the end notification replaces it when delivered. */
export function getStatusNotification(state: RootState): LocalNotification | undefined {
  const session = getActiveSession(state);
  const task = getCurrentTask(state);
  if (session?.state !== 'running' || !task) return undefined;
  return {
    id: session.notificationId,
    kind: 'status',
    title: getSessionTitle(session, task),
    body: `Ends ${formatTimeOfDay(session.endsAt, state.settings.clock24h)}`,
    triggerAt: getTriggerTime(Date.parse(session.endsAt)),
    soundId: null,
    sessionId: session.id,
  };
}

export function getTestNotification(state: RootState, now: Date): LocalNotification {
  return {
    id: 'test-alert',
    kind: 'test',
    title: 'Test alert',
    body: 'This is how the end of a timer sounds.',
    triggerAt: getTriggerTime(now.getTime() + TEST_ALERT_DELAY_SECONDS * 1000),
    soundId: state.settings.soundId,
    sessionId: null,
  };
}
