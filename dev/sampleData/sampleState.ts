import { setStrokes } from '@/features/drawing/store/drawingReducers';
import {
  createTask,
  markTaskDone,
  startTaskSession,
  updateTaskFields,
} from '@/features/tasks/store/taskReducers';
import { closeCurrentSession } from '@/features/timer/store/endSessionReducers';
import { createEmptyState, type RootState } from '@/shared/model/rootState';
import { createDefaultSettings } from '@/shared/model/settings';
import { createRootStore } from '@/shared/store/rootStore';
import { addMinutes } from 'date-fns/addMinutes';
import { subHours } from 'date-fns/subHours';

import { createSampleStrokes } from './sampleStrokes';

interface SampleTask {
  title: string;
  note?: string;
  /** The minutes of each session, by how many hours ago it started. */
  sessions: Record<number, number>;
  hasDrawing?: boolean;
  completedHoursAgo?: number;
}

/** From the bottom of the list to the top. */
const SAMPLE_TASKS: SampleTask[] = [
  {
    title: 'Thesis outline',
    sessions: { 75: 85, 98: 130, 170: 50, 220: 95 },
    completedHoursAgo: 72,
  },
  { title: 'Color study', sessions: { 50: 90 }, hasDrawing: true, completedHoursAgo: 48 },
  { title: 'Reply to the editor', sessions: { 24: 10 }, completedHoursAgo: 23.4 },
  { title: 'Plan the week', sessions: { 3: 20 }, completedHoursAgo: 2.6 },
  { title: 'Review pull request', sessions: {} },
  { title: 'Read chapter 4', sessions: {} },
  { title: 'Sketch onboarding flow', sessions: { 26: 70 }, hasDrawing: true },
  { title: 'Write report', sessions: { 2: 25 } },
  {
    title: 'Fix login bug',
    note: 'Token refresh fails after the app has been idle overnight.',
    sessions: { 1: 50 },
    hasDrawing: true,
  },
];

/** Returns the state that using the app for the ten days before `now` could have produced. */
export function createSampleState(now: Date): RootState {
  const { dispatch, getState } = createRootStore(
    createEmptyState(createDefaultSettings({ clock24h: true })),
  );

  for (const [index, sample] of SAMPLE_TASKS.entries()) {
    const { title, note = '', sessions, hasDrawing, completedHoursAgo } = sample;
    const taskId = `sample-task-${index}`;
    const createdAt = subHours(now, 240);
    dispatch(createTask, { taskId, title, now: createdAt });
    dispatch(updateTaskFields, {
      taskId,
      fields: { title, note, defaultMinutes: 25 },
      now: createdAt,
    });

    for (const [hoursAgo, minutes] of Object.entries(sessions).reverse()) {
      const sessionId = `sample-session-${hoursAgo}`;
      const startedAt = subHours(now, Number(hoursAgo));
      dispatch(startTaskSession, { taskId, sessionId, minutes, now: startedAt });
      dispatch(setStrokes, {
        sessionId,
        strokes: hasDrawing ? createSampleStrokes() : [],
        newDrawingId: `sample-drawing-${hoursAgo}`,
      });
      dispatch(closeCurrentSession, addMinutes(startedAt, minutes));
    }

    if (completedHoursAgo) {
      dispatch(markTaskDone, { taskId, now: subHours(now, completedHoursAgo) });
    }
  }
  return getState();
}
