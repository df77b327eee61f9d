import { useEffect } from 'react';

import { useRuntime } from '@/shared/runtime/runtimeContext';

/** Calls `listener` each time quick add puts a task at the top of To-Do. */
export function useTaskAddedListener(listener: () => void): void {
  const { transientStore } = useRuntime();
  useEffect(
    () =>
      transientStore.subscribe((state, previousState) => {
        if (state.lastAddedTaskId !== previousState.lastAddedTaskId) listener();
      }),
    [listener, transientStore],
  );
}
