import type { SoundId } from '@/shared/model/settings';

/** `status` is the silent notification that Android shows while a timer runs. */
export const NOTIFICATION_KINDS = ['focusEnd', 'breakEnd', 'reminder', 'test', 'status'] as const;

export type NotificationKind = (typeof NOTIFICATION_KINDS)[number];

export interface LocalNotification {
  /** Scheduling or presenting an `id` again replaces the earlier notification. */
  id: string;
  kind: NotificationKind;
  title: string;
  body: string;
  /** Epoch milliseconds on a whole second. For `status`, the time at which the timer ends. */
  triggerAt: number;
  /** Null for a silent notification. */
  soundId: SoundId | null;
  /** Null for the test alert. */
  sessionId: string | null;
}

export interface NotificationButton {
  action: 'markDone' | 'extend';
  label: string;
}

const MARK_DONE_BUTTON: NotificationButton = { action: 'markDone', label: 'Mark done' };
const EXTEND_BUTTON: NotificationButton = { action: 'extend', label: '+5 min' };

export const NOTIFICATION_BUTTONS: Partial<Record<NotificationKind, NotificationButton[]>> = {
  focusEnd: [MARK_DONE_BUTTON, EXTEND_BUTTON],
  reminder: [MARK_DONE_BUTTON],
};

export interface NotificationResponse {
  notification: LocalNotification;
  /** `open` is a tap on the notification itself. */
  action: NotificationButton['action'] | 'open';
}

/** In the foreground the `Player` sounds the end of a timer, so the system must not. */
export function isShownInForeground(kind: NotificationKind): boolean {
  return kind !== 'focusEnd' && kind !== 'breakEnd';
}

export interface Notifier {
  isPermissionGranted(): Promise<boolean>;
  /** Shows the system prompt, and resolves to true if the user allows notifications. */
  requestPermission(): Promise<boolean>;
  openSystemSettings(): Promise<void>;

  getScheduledNotifications(): Promise<LocalNotification[]>;
  /** `triggerAt` must be in the future. */
  scheduleNotification(notification: LocalNotification): Promise<void>;
  cancelNotification(id: string): Promise<void>;

  /** Returns the delivered notifications that are still in the system's list. */
  getPresentedNotifications(): Promise<LocalNotification[]>;
  /** Delivers `notification` now. A scheduled notification with the same `id` stays scheduled. */
  presentNotification(notification: LocalNotification): Promise<void>;
  dismissNotification(id: string): Promise<void>;

  /** Also delivers the response that launched the app. A response can arrive twice. */
  subscribeToResponses(listener: (response: NotificationResponse) => void): () => void;
}
