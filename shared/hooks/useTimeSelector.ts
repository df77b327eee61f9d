import { useCallback, useSyncExternalStore } from 'react';

import { useServices } from '@/shared/runtime/runtimeContext';

/**
 * Returns `selector(now)`, evaluated each second and on return to the foreground. The component
 * renders only when the result changes. Ticks occur `phaseMilliseconds` after each whole second.
 */
export function useTimeSelector<Value extends string | number>(
  selector: (now: Date) => Value,
  phaseMilliseconds = 0,
): Value {
  const { appLifecycle } = useServices();

  const subscribe = useCallback(
    (notify: () => void) => {
      let timeout: ReturnType<typeof setTimeout>;
      function handleTick(): void {
        notify();
        timeout = setTimeout(handleTick, 1000 - ((Date.now() - phaseMilliseconds) % 1000));
      }
      handleTick();
      const unsubscribeFromLifecycle = appLifecycle.subscribe(notify);
      return () => {
        clearTimeout(timeout);
        unsubscribeFromLifecycle();
      };
    },
    [appLifecycle, phaseMilliseconds],
  );

  return useSyncExternalStore(subscribe, () => selector(new Date()));
}
