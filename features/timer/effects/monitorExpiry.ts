import type { RunningSession } from '@/shared/model/session';
import type { Runtime } from '@/shared/runtime/runtime';
import type { Unsubscribe } from '@/shared/services/services';
import { getActiveSession } from '@/shared/store/selectors';

import { syncSessionWithClock } from '../store/activeSessionReducers';
import { getRemainingMilliseconds, hasExpired } from '../utils/sessionTime';

/** A change of the device clock raises no event, so the clock is polled. */
const POLL_INTERVAL_MILLISECONDS = 1000;

export interface Expiry {
  /** The session as it was just before it finished. */
  session: RunningSession;
  /** True if the app was in the background or not running at `session.endsAt`. */
  wasInBackground: boolean;
}

/** Finishes the running session when it expires, whichever screen is open. */
export function monitorExpiry(
  { rootStore, services }: Runtime,
  onExpiry: (expiry: Expiry) => void,
): Unsubscribe {
  let timeout: ReturnType<typeof setTimeout> | undefined;
  let wasInBackground = true;

  // iOS runs timeouts in the background until it suspends the app. Finishing the session there
  // would cancel its notification, which is the only alert that can be heard.
  const isInBackground = (): boolean => services.appLifecycle.getStatus() === 'background';

  function scheduleCheck(): void {
    clearTimeout(timeout);
    const session = getActiveSession(rootStore.getState());
    if (session?.state !== 'running' || isInBackground()) return;
    const remainingMilliseconds = getRemainingMilliseconds(session, new Date());
    timeout = setTimeout(checkSession, Math.min(remainingMilliseconds, POLL_INTERVAL_MILLISECONDS));
  }

  function checkSession(): void {
    const session = getActiveSession(rootStore.getState());
    if (session?.state === 'running' && !isInBackground()) {
      const now = new Date();
      rootStore.dispatch(syncSessionWithClock, now);
      if (hasExpired(session, now)) onExpiry({ session, wasInBackground });
    }
    wasInBackground = isInBackground();
    scheduleCheck();
  }

  const unsubscribeFromStore = rootStore.subscribe(scheduleCheck);
  const unsubscribeFromLifecycle = services.appLifecycle.subscribe(checkSession);
  checkSession();
  return () => {
    unsubscribeFromStore();
    unsubscribeFromLifecycle();
    clearTimeout(timeout);
  };
}
