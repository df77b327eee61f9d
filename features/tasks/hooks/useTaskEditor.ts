import { useState } from 'react';
import { Keyboard } from 'react-native';

import { useCloseScreen } from '@/shared/hooks/useCloseScreen';
import { useConfirmation } from '@/shared/hooks/useConfirmation';
import { useDiscardConfirmation } from '@/shared/hooks/useDiscardConfirmation';
import type { Task } from '@/shared/model/task';
import { useRuntime } from '@/shared/runtime/runtimeContext';

import { useTaskActions } from './useTaskActions';
import { updateTaskFields } from '../store/taskReducers';
import {
  createTaskForm,
  hasFormChanges,
  parseTaskForm,
  type TaskForm,
  type TaskFormErrors,
} from '../utils/taskForm';

interface TaskEditorState {
  form: TaskForm;
  /** Empty until the first attempt to save. */
  errors: TaskFormErrors;
  updateForm: (changes: Partial<TaskForm>) => void;
  saveAndClose: () => void;
  saveAndStartTimer: () => void;
  confirmDeletion: () => Promise<void>;
}

export function useTaskEditor(task: Task): TaskEditorState {
  const { rootStore, toastQueue } = useRuntime();
  const closeScreen = useCloseScreen();
  const requestConfirmation = useConfirmation();
  const { startTaskTimer, deleteTaskWithUndo } = useTaskActions();
  const [form, setForm] = useState(() => createTaskForm(task));
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const hasChanges = hasFormChanges(form, task);
  const skipDiscardConfirmation = useDiscardConfirmation(hasChanges);
  const { fields, errors } = parseTaskForm(form);

  /** Returns false, with nothing saved, if any field is invalid. */
  function saveForm(): boolean {
    setHasSubmitted(true);
    Keyboard.dismiss();
    // The field that shows the error may be scrolled out of view.
    const error = errors.title ?? errors.note ?? errors.minutes;
    if (error) toastQueue.showToast({ message: `Not saved. ${error}.` });
    if (!fields) return false;
    if (hasChanges) {
      rootStore.dispatch(updateTaskFields, { taskId: task.id, fields, now: new Date() });
    }
    setForm(createTaskForm({ ...task, ...fields }));
    return true;
  }

  return {
    form,
    errors: hasSubmitted ? errors : {},
    updateForm: (changes) => setForm((currentForm) => ({ ...currentForm, ...changes })),

    saveAndClose: () => {
      if (!saveForm()) return;
      skipDiscardConfirmation();
      closeScreen();
    },

    saveAndStartTimer: () => {
      if (saveForm()) void startTaskTimer(task.id, skipDiscardConfirmation);
    },

    confirmDeletion: async () => {
      const isConfirmed = await requestConfirmation({
        title: 'Delete task?',
        message: `“${task.title}” is deleted with its focus time and drawings.`,
        confirmLabel: 'Delete',
        cancelLabel: 'Cancel',
      });
      if (!isConfirmed) return;
      skipDiscardConfirmation();
      deleteTaskWithUndo(task.id);
    },
  };
}
