import type { RootState } from '@/shared/model/rootState';
import type { Runtime } from '@/shared/runtime/runtime';
import type { Unsubscribe } from '@/shared/services/services';

import { getTriggerTime } from '../store/expectedNotifications';
import { closeReminders, getPendingReminders } from '../store/reminders';

/**
 * Closes each reminder whose trigger time has passed. Otherwise a longer reminder delay would
 * move a delivered reminder into the future, and the session would get a second one.
 */
export function startReminderTracking({ rootStore, services }: Runtime): Unsubscribe {
  let lastCheckTime = -Infinity;

  /** `state` is the state that was in effect from `lastCheckTime` until now. */
  function closeDeliveredReminders(state: RootState): void {
    const now = Date.now();
    const sessionIds = getPendingReminders(state)
      .filter(({ dueAt }) => getTriggerTime(dueAt) > lastCheckTime && getTriggerTime(dueAt) <= now)
      .map(({ session }) => session.id);
    lastCheckTime = now;
    rootStore.dispatch(closeReminders, sessionIds);
  }

  const subscriptions = [
    rootStore.subscribe((_state, previousState) => closeDeliveredReminders(previousState)),
    services.appLifecycle.subscribe(() => closeDeliveredReminders(rootStore.getState())),
  ];
  closeDeliveredReminders(rootStore.getState());
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}
