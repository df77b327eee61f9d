import { startShortcutSession } from '@/features/quickAdd/store/shortcutReducers';
import { clearHistory, deleteTask, undoDeletions } from '@/features/tasks/store/deletionReducers';
import { markTaskDone, reopenTask, updateTaskFields } from '@/features/tasks/store/taskReducers';
import {
  addSessionTime,
  pauseSession,
  resumeSession,
} from '@/features/timer/store/activeSessionReducers';
import { closeCurrentSession } from '@/features/timer/store/endSessionReducers';
import {
  startBreakSession,
  startExtensionSession,
} from '@/features/timer/store/startSessionReducers';
import type { RootState } from '@/shared/model/rootState';
import { SOUND_IDS } from '@/shared/model/settings';
import { getCurrentSession } from '@/shared/store/selectors';
import { updateSettings } from '@/shared/store/settingsReducers';

interface ActionInput {
  /** A random integer that selects the action's task or value. */
  choice: number;
  newId: string;
  now: Date;
}

function selectTask({ tasks }: RootState, { choice, now }: ActionInput) {
  return { taskId: tasks[choice % tasks.length]?.id ?? '', now };
}

/** Everything that a user can do to timers, tasks and alert settings, as reducers. */
export const USER_ACTIONS: Record<string, (state: RootState, input: ActionInput) => RootState> = {
  start: (state, { choice, newId, now }) =>
    startShortcutSession(state, {
      title: `task ${choice % 4}`,
      minutes: 1 + (choice % 3),
      newTaskId: newId,
      sessionId: newId,
      now,
    }),
  pause: (state, { now }) => pauseSession(state, now),
  resume: (state, { now }) => resumeSession(state, now),
  addMinute: (state) => addSessionTime(state, 60),
  stop: (state, { now }) => closeCurrentSession(state, now),
  answerBanner(state, { choice, newId, now }) {
    const finishedSession = getCurrentSession(state);
    if (finishedSession?.state !== 'finished' || finishedSession.kind !== 'focus') return state;
    const startNextSession = choice % 2 === 0 ? startExtensionSession : startBreakSession;
    return startNextSession(state, {
      sessionId: newId,
      now,
      finishedSession,
      taskId: finishedSession.taskId,
    });
  },
  complete: (state, input) => markTaskDone(state, selectTask(state, input)),
  reopen: (state, input) => reopenTask(state, selectTask(state, input)),
  delete: (state, input) => deleteTask(state, selectTask(state, input)),
  undo: undoDeletions,
  clearHistory: (state, { now }) => clearHistory(state, now),
  rename: (state, input) =>
    updateTaskFields(state, {
      ...selectTask(state, input),
      fields: { title: input.newId, note: '', defaultMinutes: 2 },
    }),
  changeSettings: (state, { choice }) =>
    updateSettings(state, {
      soundId: SOUND_IDS[choice % SOUND_IDS.length],
      reminderEnabled: choice % 5 > 0,
      reminderDelayMinutes: 1 + (choice % 7),
    }),
};
