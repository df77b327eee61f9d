import { useSessionStart } from '@/features/timer/hooks/useSessionStart';
import { useRuntime } from '@/shared/runtime/runtimeContext';
import { getTask } from '@/shared/store/selectors';
import { openTimer } from '@/shared/utils/navigation';

import { deleteTask, discardUndoableDeletions, undoDeletions } from '../store/deletionReducers';
import {
  type DropTarget,
  markTaskDone,
  moveTask,
  reopenTask,
  startTaskSession,
} from '../store/taskReducers';
import { getTimerState, getTodoIndex } from '../store/taskSelectors';

interface TaskActions {
  /** Moves a task to History, and offers Undo. */
  completeTask: (taskId: string) => void;
  moveTaskToTodo: (taskId: string) => void;
  dropTask: (taskId: string, target: DropTarget) => void;
  /** Deletes a task, and offers one Undo for it and the deletions just before it. */
  deleteTaskWithUndo: (taskId: string) => void;
  /** Opens the task's timer, starting it unless it is active. `onOpen` runs before Timer opens. */
  startTaskTimer: (taskId: string, onOpen?: () => void) => Promise<void>;
}

export function useTaskActions(): TaskActions {
  const { rootStore, toastQueue, services } = useRuntime();
  const requestSessionStart = useSessionStart();

  function completeTask(taskId: string): void {
    const index = getTodoIndex(rootStore.getState(), taskId);
    if (index === null) return;
    rootStore.dispatch(markTaskDone, { taskId, now: new Date() });
    services.hapticFeedback.playHaptic('complete');

    const undoCompletion = (): void => {
      if (getTask(rootStore.getState(), taskId)?.status !== 'done') return;
      rootStore.dispatch(moveTask, { taskId, target: { status: 'todo', index }, now: new Date() });
    };
    toastQueue.showToast({
      message: 'Moved to History',
      action: { label: 'Undo', onPress: undoCompletion },
    });
  }

  function dropTask(taskId: string, target: DropTarget): void {
    rootStore.dispatch(moveTask, { taskId, target, now: new Date() });
    services.hapticFeedback.playHaptic('drop');
  }

  function deleteTaskWithUndo(taskId: string): void {
    if (!getTask(rootStore.getState(), taskId)) return;
    rootStore.dispatch(deleteTask, { taskId, now: new Date() });
    services.hapticFeedback.playHaptic('delete');
    const deletionCount = rootStore.getState().undoableDeletions.length;
    toastQueue.showToast({
      message: deletionCount === 1 ? 'Task deleted' : `${deletionCount} tasks deleted`,
      priority: 'deletionUndo',
      action: { label: 'Undo', onPress: () => rootStore.dispatch(undoDeletions) },
      onExpire: () => rootStore.dispatch(discardUndoableDeletions),
    });
  }

  async function startTaskTimer(taskId: string, onOpen?: () => void): Promise<void> {
    const isOnTimer =
      getTimerState(rootStore.getState(), taskId) !== null ||
      (await requestSessionStart((state, start) => startTaskSession(state, { ...start, taskId })));
    if (!isOnTimer) return;
    onOpen?.();
    openTimer();
  }

  return {
    completeTask,
    moveTaskToTodo: (taskId) => rootStore.dispatch(reopenTask, { taskId, now: new Date() }),
    dropTask,
    deleteTaskWithUndo,
    startTaskTimer,
  };
}
