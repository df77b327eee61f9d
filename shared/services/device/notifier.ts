import * as Notifications from 'expo-notifications';
import { Linking } from 'react-native';

import {
  isShownInForeground,
  type LocalNotification,
  NOTIFICATION_BUTTONS,
  type NotificationResponse,
  type Notifier,
} from '../notifier';
import { deviceAppLifecycle } from './appLifecycle';
import { createContent, parseRequest } from './notificationContent';
import { getChannelId, registerChannelsAndCategories } from './notificationSetup';

function parseRequests(requests: Notifications.NotificationRequest[]): LocalNotification[] {
  return requests.map(parseRequest).filter((notification) => notification !== undefined);
}

function parseResponse(
  response: Notifications.NotificationResponse,
): NotificationResponse | undefined {
  const notification = parseRequest(response.notification.request);
  if (!notification) return undefined;
  const button = NOTIFICATION_BUTTONS[notification.kind]?.find(
    ({ action }) => action === response.actionIdentifier,
  );
  return { notification, action: button?.action ?? 'open' };
}

async function getForegroundBehavior({
  request,
}: Notifications.Notification): Promise<Notifications.NotificationBehavior> {
  const notification = parseRequest(request);
  // Android still calls this for a moment after the app has left, when the `Player` stays silent.
  const hasLeftForeground = deviceAppLifecycle.getStatus() === 'background';
  const isShown =
    notification !== undefined && (hasLeftForeground || isShownInForeground(notification.kind));
  const isAudible = isShown && notification.soundId !== null;
  return {
    shouldShowList: isShown,
    shouldShowBanner: isAudible,
    shouldPlaySound: isAudible,
    shouldSetBadge: false,
  };
}

export function createDeviceNotifier(): Notifier {
  Notifications.setNotificationHandler({ handleNotification: getForegroundBehavior });

  let isRegistered = false;
  async function ensureRegistered(): Promise<void> {
    if (!isRegistered) await registerChannelsAndCategories();
    isRegistered = true;
  }

  async function submitRequest(
    notification: LocalNotification,
    trigger: Notifications.NotificationTriggerInput,
  ): Promise<void> {
    await ensureRegistered();
    await Notifications.scheduleNotificationAsync({
      identifier: notification.id,
      content: createContent(notification),
      trigger,
    });
  }

  return {
    isPermissionGranted: async () => (await Notifications.getPermissionsAsync()).granted,

    async requestPermission() {
      await ensureRegistered();
      const { granted } = await Notifications.requestPermissionsAsync({
        ios: { allowAlert: true, allowSound: true, allowBadge: false },
      });
      return granted;
    },

    openSystemSettings: () => Linking.openSettings(),

    getScheduledNotifications: async () =>
      parseRequests(await Notifications.getAllScheduledNotificationsAsync()),

    scheduleNotification: (notification) =>
      submitRequest(notification, {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: notification.triggerAt,
        channelId: getChannelId(notification.soundId),
      }),

    cancelNotification: (id) => Notifications.cancelScheduledNotificationAsync(id),

    async getPresentedNotifications() {
      const notifications = await Notifications.getPresentedNotificationsAsync();
      return parseRequests(notifications.map(({ request }) => request));
    },

    presentNotification: (notification) =>
      submitRequest(notification, { channelId: getChannelId(notification.soundId) }),

    dismissNotification: (id) => Notifications.dismissNotificationAsync(id),

    subscribeToResponses(listener) {
      function handleResponse(nativeResponse: Notifications.NotificationResponse): void {
        Notifications.clearLastNotificationResponse();
        const response = parseResponse(nativeResponse);
        if (response) listener(response);
      }

      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      // The response that launched the app was emitted before any listener existed.
      const launchResponse = Notifications.getLastNotificationResponse();
      if (launchResponse) handleResponse(launchResponse);
      return () => subscription.remove();
    },
  };
}
