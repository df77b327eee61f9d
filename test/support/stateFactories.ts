import { range } from 'es-toolkit';

import { startTaskSession } from '@/features/tasks/store/taskReducers';
import type { Drawing, Stroke } from '@/shared/model/drawing';
import { createEmptyState, type RootState } from '@/shared/model/rootState';
import type { EndedSession } from '@/shared/model/session';
import { createDefaultSettings, type Settings } from '@/shared/model/settings';
import type { Task } from '@/shared/model/task';

/** A Friday. Tests with fake timers start at this time. */
export const NOW = new Date('2027-01-08T14:32:07.000Z');

export const DEFAULT_SETTINGS = createDefaultSettings({ clock24h: true });

export function getTimeAfter(seconds: number) {
  return new Date(NOW.getTime() + seconds * 1000);
}

/** The task's id is its title, unless `fields` gives another. */
export function buildTask(title: string, fields: Partial<Task> = {}): Task {
  return {
    id: title,
    title,
    note: '',
    status: 'todo',
    position: 0,
    defaultMinutes: 25,
    focusedSeconds: 0,
    createdAt: '2027-01-01T09:00:00.000Z',
    completedAt: null,
    updatedAt: '2027-01-01T09:00:00.000Z',
    ...fields,
  };
}

export function buildDoneTask(title: string, completedAt = '2027-01-08T09:40:00.000Z') {
  return buildTask(title, { status: 'done', completedAt });
}

/** Returns To-Do tasks in the order of `titles`. */
export function buildTodoTasks(...titles: string[]) {
  return titles.map((title, position) => buildTask(title, { position }));
}

/** Returns "Task 1" to "Task <count>". */
export function createTitles(count: number) {
  return range(count).map((index) => `Task ${index + 1}`);
}

/** Returns a finished focus session without pauses. A `start` without an offset is local time. */
export function buildSession(
  taskId: string,
  start: string,
  minutes: number,
  fields: Partial<EndedSession> = {},
): EndedSession {
  const startedAt = new Date(start);
  return {
    id: `session-${startedAt.getTime()}`,
    taskId,
    kind: 'focus',
    state: 'finished',
    plannedSeconds: minutes * 60,
    elapsedSeconds: minutes * 60,
    startedAt: startedAt.toISOString(),
    endedAt: new Date(startedAt.getTime() + minutes * 60_000).toISOString(),
    endsAt: null,
    pausedAt: null,
    remainingMilliseconds: null,
    pauseIntervals: [],
    notificationId: null,
    isReminderPending: false,
    ...fields,
  };
}

/** Returns distinct two-point strokes. */
export function buildStrokes(count: number): Stroke[] {
  return range(count).map((index) => ({
    color: 'red',
    width: 4,
    points: [0.25, index / 1000, 0.75, 0.5],
    erase: false,
    aspectRatio: 2,
  }));
}

export function buildDrawing(sessionId: string, strokes = buildStrokes(2)): Drawing {
  return { id: `drawing-${sessionId}`, sessionId, aspectRatio: 2, strokes };
}

export type StateFields = Partial<Omit<RootState, 'settings'>> & { settings?: Partial<Settings> };

export function buildState({ settings, ...fields }: StateFields = {}): RootState {
  return { ...createEmptyState({ ...DEFAULT_SETTINGS, ...settings }), ...fields };
}

/** Returns the records of one task that has a 25-minute session with a two-stroke drawing. */
export function buildTaskWithDrawing(title: string) {
  const session = buildSession(title, '2027-01-08T11:20Z', 25);
  return {
    tasks: [buildTask(title, { focusedSeconds: session.elapsedSeconds })],
    sessions: [session],
    drawings: [buildDrawing(session.id)],
  };
}

/** Returns a state whose timer started at `NOW`, with `strokes` on its canvas. */
export function buildRunningState(strokes: Stroke[]) {
  const state = buildState({
    tasks: buildTodoTasks('sketch'),
    drawings: [buildDrawing('running-session', strokes)],
    hasRequestedNotificationPermission: true,
  });
  return startTaskSession(state, { taskId: 'sketch', sessionId: 'running-session', now: NOW });
}
