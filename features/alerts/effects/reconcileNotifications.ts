import { isEqual } from 'es-toolkit';
import { Platform } from 'react-native';

import type { RootState } from '@/shared/model/rootState';
import type { LocalNotification, Notifier } from '@/shared/services/notifier';

import { getExpectedNotifications, getStatusNotification } from '../store/expectedNotifications';
import { isNotificationStale } from '../store/notificationRelevance';

/** A status posted closer to the end than this could arrive after the end alert and replace it. */
const STATUS_CUTOFF_MILLISECONDS = 2000;

function includesNotification(list: LocalNotification[], notification: LocalNotification): boolean {
  return list.some((listed) => isEqual(listed, notification));
}

function updateScheduled(
  notifier: Notifier,
  state: RootState,
  scheduled: LocalNotification[],
): Promise<void>[] {
  const expected = getExpectedNotifications(state);
  // One that is expected but overdue is left alone: the system may be about to deliver it.
  const obsolete = scheduled.filter(
    (notification) => notification.kind !== 'test' && !includesNotification(expected, notification),
  );
  const missing = expected.filter(
    (notification) =>
      notification.triggerAt > Date.now() && !includesNotification(scheduled, notification),
  );
  const missingIds = missing.map(({ id }) => id);
  return [
    ...missing.map((notification) => notifier.scheduleNotification(notification)),
    ...obsolete
      .filter(({ id }) => !missingIds.includes(id))
      .map(({ id }) => notifier.cancelNotification(id)),
  ];
}

function updatePresented(
  notifier: Notifier,
  state: RootState,
  presented: LocalNotification[],
): Promise<void>[] {
  const dismissals = presented
    .filter((notification) => isNotificationStale(state, notification))
    .map(({ id }) => notifier.dismissNotification(id));
  const status = Platform.OS === 'android' ? getStatusNotification(state) : undefined;
  const isStatusMissing =
    status !== undefined &&
    status.triggerAt - Date.now() > STATUS_CUTOFF_MILLISECONDS &&
    !includesNotification(presented, status);
  return isStatusMissing ? [...dismissals, notifier.presentNotification(status)] : dismissals;
}

/**
 * Makes the system's scheduled and presented notifications match the state. Calls must not overlap.
 * Rejects if a `notifier` call does, but only after every other call has settled.
 */
export async function reconcileNotifications(
  notifier: Notifier,
  getState: () => RootState,
): Promise<void> {
  const [scheduled, presented] = await Promise.all([
    notifier.getScheduledNotifications(),
    notifier.getPresentedNotifications(),
  ]);
  const calls = [
    ...updateScheduled(notifier, getState(), scheduled),
    ...updatePresented(notifier, getState(), presented),
  ];
  await Promise.allSettled(calls);
  await Promise.all(calls);
}
