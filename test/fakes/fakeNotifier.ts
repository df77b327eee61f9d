import {
  isShownInForeground,
  type LocalNotification,
  type NotificationKind,
  type NotificationResponse,
  type Notifier,
} from '@/shared/services/notifier';
import type { AppLifecycle } from '@/shared/services/services';

import { waitForLatency } from './latency';

/** Models the system's notification service, which keeps running while the app does not. */
export class FakeNotifier implements Notifier {
  isGranted = false;
  /** How the user answers the permission prompt. */
  promptAnswer: 'granted' | 'denied' = 'granted';
  latencyMilliseconds = 0;
  isScheduleFailing = false;
  readonly calls: (keyof Notifier)[] = [];
  readonly presented = new Map<string, LocalNotification>();
  /** Every notification that the system has shown with a sound, oldest first. */
  readonly audibleDeliveries: LocalNotification[] = [];

  private readonly scheduled = new Map<string, LocalNotification>();
  private readonly appLifecycle: AppLifecycle;
  private responseListener?: (response: NotificationResponse) => void;
  private launchResponse?: NotificationResponse;

  constructor(appLifecycle: AppLifecycle) {
    this.appLifecycle = appLifecycle;
  }

  /** Returns the scheduled notifications, soonest first. */
  listScheduled() {
    return [...this.scheduled.values()].sort((a, b) => a.triggerAt - b.triggerAt);
  }

  listScheduledKinds() {
    return this.listScheduled().map(({ kind }) => kind);
  }

  listPresentedKinds() {
    return [...this.presented.values()].map(({ kind }) => kind);
  }

  /** Taps the last delivered notification of `kind`. If no app is running, the next launch gets it. */
  sendResponse(kind: NotificationKind, action: NotificationResponse['action']) {
    const delivered = [...this.audibleDeliveries, ...this.presented.values()];
    const notification = delivered.findLast((candidate) => candidate.kind === kind);
    if (!notification) throw new Error(`No notification of kind ${kind} has been delivered`);
    if (this.responseListener) this.responseListener({ notification, action });
    else this.launchResponse = { notification, action };
  }

  async isPermissionGranted() {
    await this.beginCall('isPermissionGranted');
    return this.isGranted;
  }

  async requestPermission() {
    await this.beginCall('requestPermission');
    this.isGranted = this.promptAnswer === 'granted';
    return this.isGranted;
  }

  openSystemSettings() {
    return this.beginCall('openSystemSettings');
  }

  async getScheduledNotifications() {
    await this.beginCall('getScheduledNotifications');
    return this.listScheduled();
  }

  async scheduleNotification(notification: LocalNotification) {
    await this.beginCall('scheduleNotification');
    if (this.isScheduleFailing || notification.triggerAt <= Date.now()) {
      throw new Error(`Cannot schedule ${notification.id} at ${notification.triggerAt}`);
    }
    this.scheduled.set(notification.id, notification);
    setTimeout(() => {
      if (this.scheduled.get(notification.id) !== notification) return;
      this.scheduled.delete(notification.id);
      this.deliverNotification(notification);
    }, notification.triggerAt - Date.now());
  }

  async cancelNotification(id: string) {
    await this.beginCall('cancelNotification');
    this.scheduled.delete(id);
  }

  async getPresentedNotifications() {
    await this.beginCall('getPresentedNotifications');
    return [...this.presented.values()];
  }

  async presentNotification(notification: LocalNotification) {
    await this.beginCall('presentNotification');
    this.deliverNotification(notification);
  }

  async dismissNotification(id: string) {
    await this.beginCall('dismissNotification');
    this.presented.delete(id);
  }

  subscribeToResponses(listener: (response: NotificationResponse) => void) {
    this.responseListener = listener;
    if (this.launchResponse) listener(this.launchResponse);
    this.launchResponse = undefined;
    return () => {
      this.responseListener = undefined;
    };
  }

  private deliverNotification(notification: LocalNotification) {
    const isInBackground = this.appLifecycle.getStatus() === 'background';
    if (!this.isGranted || !(isInBackground || isShownInForeground(notification.kind))) return;
    this.presented.set(notification.id, notification);
    if (notification.soundId !== null) this.audibleDeliveries.push(notification);
  }

  private beginCall(method: keyof Notifier) {
    this.calls.push(method);
    return waitForLatency(this.latencyMilliseconds);
  }
}
