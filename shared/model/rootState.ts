import type { Drawing } from './drawing';
import type { Session } from './session';
import type { Settings } from './settings';
import type { Task } from './task';

/** Everything that Undo needs to restore one deleted task. */
export interface TaskDeletion {
  task: Task;
  /** The task's index in To-Do, or null if it was in History. */
  todoIndex: number | null;
  sessions: Session[];
  drawings: Drawing[];
}

export interface RootState {
  tasks: Task[];
  sessions: Session[];
  drawings: Drawing[];
  settings: Settings;
  /** The session that is running, paused, or finished with its banner still open. */
  currentSessionId: string | null;
  /** Android reports the same permission status before the first prompt and after a refusal. */
  hasRequestedNotificationPermission: boolean;
  /** Oldest first. This is the only field that is not persisted. */
  undoableDeletions: TaskDeletion[];
}

export function createEmptyState(settings: Settings): RootState {
  return {
    tasks: [],
    sessions: [],
    drawings: [],
    settings,
    currentSessionId: null,
    hasRequestedNotificationPermission: false,
    undoableDeletions: [],
  };
}
