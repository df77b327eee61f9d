import { useEffect } from 'react';

import type { Task } from '@/shared/model/task';

import { prepareSearchBatch, SEARCH_BATCH_SIZE, searchTasks } from '../utils/taskSearch';

/** Returns the tasks that match `query`, which is null outside a search. */
export function useTaskSearch(tasks: Task[], query: string | null): Task[] {
  const isSearchOpen = query !== null;

  // Normalizing a long History takes several frames, so it runs in batches before the first keystroke.
  useEffect(() => {
    let timeout: ReturnType<typeof setTimeout> | undefined;
    function scheduleBatch(startIndex: number): void {
      if (startIndex >= tasks.length) return;
      timeout = setTimeout(() => {
        prepareSearchBatch(tasks, startIndex);
        scheduleBatch(startIndex + SEARCH_BATCH_SIZE);
      });
    }
    if (isSearchOpen) scheduleBatch(0);
    return () => clearTimeout(timeout);
  }, [isSearchOpen, tasks]);

  return searchTasks(tasks, query ?? '');
}
