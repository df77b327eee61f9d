import {
  isShownInForeground,
  type LocalNotification,
  NOTIFICATION_BUTTONS,
  type NotificationResponse,
  type Notifier,
} from '@/shared/services/notifier';

import { createButton, createElement } from './elements';

/** Shows each notification as a card at its trigger time. "System settings" grants the permission. */
export function createFakeNotifier(options: { isPermissionGranted: boolean }): Notifier {
  let { isPermissionGranted } = options;
  const scheduled = new Map<string, { notification: LocalNotification; timeout: number }>();
  const presented = new Map<string, { notification: LocalNotification; card: HTMLElement }>();
  const listeners = new Set<(response: NotificationResponse) => void>();
  const cardList = createElement('div', { className: 'preview-notifications' });
  document.body.append(cardList);

  function cancelNotification(id: string): void {
    clearTimeout(scheduled.get(id)?.timeout);
    scheduled.delete(id);
  }

  function dismissNotification(id: string): void {
    presented.get(id)?.card.remove();
    presented.delete(id);
  }

  function presentNotification(notification: LocalNotification): void {
    if (!document.hidden && !isShownInForeground(notification.kind)) return;
    function sendResponse(action: NotificationResponse['action']): void {
      dismissNotification(notification.id);
      listeners.forEach((listener) => listener({ notification, action }));
    }
    const buttons = (NOTIFICATION_BUTTONS[notification.kind] ?? []).map(({ label, action }) =>
      createButton(label, () => sendResponse(action)),
    );
    const card = createElement(
      'article',
      { onclick: () => sendResponse('open') },
      createElement('strong', {}, notification.title),
      createElement('p', {}, notification.body),
      createElement(
        'footer',
        {},
        ...buttons,
        createButton('Dismiss', () => dismissNotification(notification.id)),
      ),
    );
    dismissNotification(notification.id);
    presented.set(notification.id, { notification, card });
    cardList.append(card);
  }

  return {
    isPermissionGranted: async () => isPermissionGranted,
    requestPermission: async () => isPermissionGranted,
    async openSystemSettings() {
      isPermissionGranted = true;
      document.dispatchEvent(new Event('visibilitychange'));
    },

    getScheduledNotifications: async () => [...scheduled.values()].map((item) => item.notification),
    async scheduleNotification(notification) {
      cancelNotification(notification.id);
      const timeout = window.setTimeout(() => {
        scheduled.delete(notification.id);
        presentNotification(notification);
      }, notification.triggerAt - Date.now());
      scheduled.set(notification.id, { notification, timeout });
    },
    cancelNotification: async (id) => cancelNotification(id),

    getPresentedNotifications: async () => [...presented.values()].map((item) => item.notification),
    presentNotification: async (notification) => presentNotification(notification),
    dismissNotification: async (id) => dismissNotification(id),

    subscribeToResponses(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
