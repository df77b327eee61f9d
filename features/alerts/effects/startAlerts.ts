import { type Expiry, monitorExpiry } from '@/features/timer/effects/monitorExpiry';
import type { Runtime } from '@/shared/runtime/runtime';
import type { Unsubscribe } from '@/shared/services/services';

import { playAlertSound, startSoundPreloading } from './alertSound';
import { startNotificationSync } from './startNotificationSync';
import { startReminderTracking } from './startReminderTracking';
import { getTriggerTime } from '../store/expectedNotifications';

function handleExpiry(runtime: Runtime, { session, wasInBackground }: Expiry): void {
  const wasNotificationDue =
    wasInBackground && getTriggerTime(Date.parse(session.endsAt)) <= Date.now();
  if (!wasNotificationDue) {
    playAlertSound(runtime);
    runtime.services.hapticFeedback.playHaptic('expiry');
  }
  runtime.transientStore.setState({
    unannouncedExpiry: wasInBackground ? 'background' : 'foreground',
  });
}

/** Starts everything that ends a timer and makes its end heard. None of it depends on a screen. */
export function startAlerts(runtime: Runtime): Unsubscribe {
  const subscriptions = [
    startReminderTracking(runtime),
    monitorExpiry(runtime, (expiry) => handleExpiry(runtime, expiry)),
    startNotificationSync(runtime),
    startSoundPreloading(runtime),
  ];
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}
