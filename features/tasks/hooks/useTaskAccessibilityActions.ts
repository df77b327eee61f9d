import type { AccessibilityActionEvent, AccessibilityActionInfo } from 'react-native';

import type { Task, TaskStatus } from '@/shared/model/task';
import { useRootStore } from '@/shared/store/storeHooks';

import { useTaskActions } from './useTaskActions';
import { getTodoIndex } from '../store/taskSelectors';

const REORDER_ACTIONS = [
  { name: 'moveUp', label: 'Move up' },
  { name: 'moveDown', label: 'Move down' },
];
const DELETE_ACTION = { name: 'delete', label: 'Delete' };
const LIST_ACTIONS: Record<TaskStatus, AccessibilityActionInfo[]> = {
  todo: [{ name: 'moveToHistory', label: 'Move to History' }, DELETE_ACTION],
  done: [{ name: 'moveToTodo', label: 'Move to To-Do' }, DELETE_ACTION],
};

interface AccessibilityActionProps {
  accessibilityActions: AccessibilityActionInfo[];
  onAccessibilityAction: (event: AccessibilityActionEvent) => void;
}

/** Returns the props that give a screen reader an action for each gesture on a task's row. */
export function useTaskAccessibilityActions(
  task: Task,
  canReorder: boolean,
): AccessibilityActionProps {
  const rootStore = useRootStore();
  const { completeTask, moveTaskToTodo, dropTask, deleteTaskWithUndo } = useTaskActions();

  function moveByOffset(offset: number): void {
    const index = getTodoIndex(rootStore.getState(), task.id);
    if (index !== null) dropTask(task.id, { status: 'todo', index: index + offset });
  }

  function handleAction({ nativeEvent }: AccessibilityActionEvent): void {
    switch (nativeEvent.actionName) {
      case 'moveUp':
        return moveByOffset(-1);
      case 'moveDown':
        return moveByOffset(1);
      case 'moveToHistory':
        return completeTask(task.id);
      case 'moveToTodo':
        return moveTaskToTodo(task.id);
      case 'delete':
        return deleteTaskWithUndo(task.id);
    }
  }

  const reorderActions = canReorder && task.status === 'todo' ? REORDER_ACTIONS : [];
  return {
    accessibilityActions: [...reorderActions, ...LIST_ACTIONS[task.status]],
    onAccessibilityAction: handleAction,
  };
}
