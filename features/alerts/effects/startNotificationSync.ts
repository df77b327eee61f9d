import { createEmptyState, type RootState } from '@/shared/model/rootState';
import type { Runtime } from '@/shared/runtime/runtime';
import type { Unsubscribe } from '@/shared/services/services';
import { getActiveSession } from '@/shared/store/selectors';
import { serializeCalls } from '@/shared/utils/serializeCalls';

import { reconcileNotifications } from './reconcileNotifications';
import { getTestNotification, TEST_ALERT_DELAY_SECONDS } from '../store/expectedNotifications';
import { markPermissionRequested } from '../store/permissionReducers';

/** Prompts when the first timer or test alert needs the permission, and never again. */
async function resolvePermission({
  rootStore,
  transientStore,
  services,
}: Runtime): Promise<boolean> {
  const state = rootStore.getState();
  const isNeeded = getActiveSession(state) || transientStore.getState().isTestAlertRequested;
  if (state.hasRequestedNotificationPermission || !isNeeded) {
    return services.notifier.isPermissionGranted();
  }
  const isGranted = await services.notifier.requestPermission();
  rootStore.dispatch(markPermissionRequested);
  return isGranted;
}

async function sendRequestedTestAlert(runtime: Runtime, isGranted: boolean): Promise<void> {
  const { rootStore, transientStore, toastQueue, services } = runtime;
  const state = rootStore.getState();
  // A request that arrived after `resolvePermission` waits for the next run, which prompts.
  if (
    !transientStore.getState().isTestAlertRequested ||
    !state.hasRequestedNotificationPermission
  ) {
    return;
  }
  transientStore.setState({ isTestAlertRequested: false });
  if (isGranted) {
    await services.notifier.scheduleNotification(getTestNotification(state, new Date()));
  }
  toastQueue.showToast({
    message: isGranted
      ? `Test alert in ${TEST_ALERT_DELAY_SECONDS} seconds. Try locking the screen.`
      : 'Allow notifications in system settings first',
  });
}

function canAffectNotifications(state: RootState, previousState: RootState): boolean {
  const fields = ['tasks', 'sessions', 'settings', 'currentSessionId'] as const;
  return fields.some((field) => state[field] !== previousState[field]);
}

/** Keeps the permission status and the system's notifications in step with the state. */
export function startNotificationSync(runtime: Runtime): Unsubscribe {
  const { rootStore, transientStore, toastQueue, services } = runtime;
  let hasReportedFailure = false;

  const syncNotifications = serializeCalls(async () => {
    try {
      const isGranted = await resolvePermission(runtime);
      transientStore.setState({ isNotificationPermissionGranted: isGranted });
      // Requests outlive a revoked permission, and would fire if it were granted again.
      await reconcileNotifications(services.notifier, () =>
        isGranted ? rootStore.getState() : createEmptyState(rootStore.getState().settings),
      );
      await sendRequestedTestAlert(runtime, isGranted);
      hasReportedFailure = false;
    } catch {
      if (!hasReportedFailure) {
        toastQueue.showToast({
          message: 'Alerts could not be set. Keep the app open to hear them.',
          priority: 'failure',
        });
      }
      hasReportedFailure = true;
    }
  });

  const subscriptions = [
    rootStore.subscribe((state, previousState) => {
      if (canAffectNotifications(state, previousState)) void syncNotifications();
    }),
    transientStore.subscribe((state, previousState) => {
      if (state.isTestAlertRequested && !previousState.isTestAlertRequested) {
        void syncNotifications();
      }
    }),
    // Leaving the app retries a failed call. Returning finds a permission changed in the meantime.
    services.appLifecycle.subscribe(() => void syncNotifications()),
  ];
  void syncNotifications();
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}
