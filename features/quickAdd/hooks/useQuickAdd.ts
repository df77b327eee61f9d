import { useState } from 'react';

import { createTask } from '@/features/tasks/store/taskReducers';
import { useSessionStart } from '@/features/timer/hooks/useSessionStart';
import { useRuntime } from '@/shared/runtime/runtimeContext';

import { startShortcutSession } from '../store/shortcutReducers';
import { parseQuickAdd, type QuickAddCommand } from '../utils/parseQuickAdd';

type SubmitResult = 'taskAdded' | 'timerStarted' | 'rejected';

interface QuickAddState {
  text: string;
  setText: (text: string) => void;
  /** Runs the command in `submittedText`. The text stays in the field if it is rejected. */
  submitText: (submittedText: string) => Promise<SubmitResult>;
}

export function useQuickAdd(): QuickAddState {
  const { rootStore, transientStore, toastQueue, services } = useRuntime();
  const requestSessionStart = useSessionStart();
  const [text, setText] = useState('');

  async function runCommand(command: QuickAddCommand): Promise<SubmitResult> {
    const newTaskId = services.idGenerator.generateId();
    switch (command.type) {
      case 'empty':
        return 'rejected';
      case 'invalid':
        toastQueue.showToast({ message: command.message });
        return 'rejected';
      case 'task':
        rootStore.dispatch(createTask, {
          taskId: newTaskId,
          title: command.title,
          now: new Date(),
        });
        transientStore.setState({ lastAddedTaskId: newTaskId });
        setText('');
        return 'taskAdded';
      case 'timer': {
        const { title, minutes } = command;
        const hasStarted = await requestSessionStart((state, start) =>
          startShortcutSession(state, { ...start, title, minutes, newTaskId }),
        );
        if (!hasStarted) return 'rejected';
        setText('');
        return 'timerStarted';
      }
    }
  }

  return {
    text,
    setText: (typedText) => setText(typedText.replace(/[\r\n]+/g, ' ')),
    // A second Return can carry the old text, because the native field is cleared a frame later.
    submitText: (submittedText) => runCommand(parseQuickAdd(text === '' ? '' : submittedText)),
  };
}
