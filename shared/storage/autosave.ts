import { debounce } from 'es-toolkit';

import type { AppLifecycle, Unsubscribe } from '@/shared/services/services';
import type { RootStore } from '@/shared/store/rootStore';

const SAVE_DEBOUNCE_MILLISECONDS = 300;
const MAX_SAVE_DELAY_MILLISECONDS = 2000;

/** Calls `saveChanges` now, shortly after each change, and whenever the app stops being active. */
export function scheduleSaves(
  rootStore: RootStore,
  appLifecycle: AppLifecycle,
  saveChanges: () => void,
): Unsubscribe {
  // The debounce option `maxWait` reads the wall clock, and stalls when the clock is set back.
  let maxDelayTimeout: ReturnType<typeof setTimeout> | undefined;
  const saveAfterDebounce = debounce(saveNow, SAVE_DEBOUNCE_MILLISECONDS);

  function cancelTimeouts(): void {
    saveAfterDebounce.cancel();
    clearTimeout(maxDelayTimeout);
    maxDelayTimeout = undefined;
  }

  function saveNow(): void {
    cancelTimeouts();
    saveChanges();
  }

  function scheduleSave(): void {
    // Timeouts may never run in an app that is not active.
    if (appLifecycle.getStatus() !== 'active') return saveNow();
    saveAfterDebounce();
    maxDelayTimeout ??= setTimeout(saveNow, MAX_SAVE_DELAY_MILLISECONDS);
  }

  const subscriptions = [rootStore.subscribe(scheduleSave), appLifecycle.subscribe(scheduleSave)];
  saveNow();
  return () => {
    subscriptions.forEach((unsubscribe) => unsubscribe());
    cancelTimeouts();
  };
}
