import { useEffect } from 'react';

import { useServices } from '@/shared/runtime/runtimeContext';
import { getActiveSession } from '@/shared/store/selectors';
import { useRootSelector } from '@/shared/store/storeHooks';

/** Keeps the screen on while a timer runs. */
export function useWakeLock(): void {
  const { wakeLock } = useServices();
  const isRunning = useRootSelector((state) => getActiveSession(state)?.state === 'running');
  useEffect(() => (isRunning ? wakeLock.acquire() : undefined), [isRunning, wakeLock]);
}
