import { useMemo } from 'react';

import type { Session } from '@/shared/model/session';
import type { Task } from '@/shared/model/task';
import { getCurrentSession, getCurrentTask } from '@/shared/store/selectors';
import { useRootSelector } from '@/shared/store/storeHooks';

export interface CurrentTimer {
  session: Session;
  task: Task;
}

/** Returns the same object until the current session or its task changes. */
export function useCurrentTimer(): CurrentTimer | undefined {
  const session = useRootSelector(getCurrentSession);
  const task = useRootSelector(getCurrentTask);
  return useMemo(() => session && task && { session, task }, [session, task]);
}
