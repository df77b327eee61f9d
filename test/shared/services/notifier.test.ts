import * as Notifications from 'expo-notifications';
import { AppState, Linking, Platform } from 'react-native';

import { createDeviceNotifier } from '@/shared/services/device/notifier';
import type { LocalNotification } from '@/shared/services/notifier';

jest.mock('expo-notifications', () => ({
  ...jest.requireActual('expo-notifications/build/Notifications.types'),
  ...jest.requireActual('expo-notifications/build/NotificationChannelManager.types'),
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationCategoryAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  getPresentedNotificationsAsync: jest.fn(),
  dismissNotificationAsync: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
}));

const library = jest.mocked(Notifications);

const END_ALERT: LocalNotification = {
  id: 'timer-1',
  kind: 'focusEnd',
  title: 'tea',
  body: 'Time’s up',
  triggerAt: 1_800_000_000_000,
  soundId: 'chime',
  sessionId: '1',
};
const STATUS: LocalNotification = { ...END_ALERT, kind: 'status', soundId: null };

/** Returns the request that the library reports after `notification` has been scheduled. */
async function createNativeRequest(notification: LocalNotification) {
  await createDeviceNotifier().scheduleNotification(notification);
  return library.scheduleNotificationAsync.mock.lastCall![0] as Notifications.NotificationRequest;
}

async function createNativeResponse(actionIdentifier: string) {
  return {
    actionIdentifier,
    notification: { date: 0, request: await createNativeRequest(END_ALERT) },
  };
}

function createPermissionStatus(granted: boolean) {
  return { granted } as Notifications.NotificationPermissionsStatus;
}

beforeEach(() => {
  jest.clearAllMocks();
  AppState.currentState = 'active';
  library.requestPermissionsAsync.mockResolvedValue(createPermissionStatus(true));
  library.getLastNotificationResponse.mockReturnValue(null);
});

test('schedules an alert with its sound, channel, category and comparison data', async () => {
  await createDeviceNotifier().scheduleNotification(END_ALERT);

  expect(library.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'timer-1',
    content: {
      title: 'tea',
      body: 'Time’s up',
      sound: 'chime.wav',
      interruptionLevel: 'timeSensitive',
      categoryIdentifier: 'focusEnd',
      data: { kind: 'focusEnd', triggerAt: 1_800_000_000_000, soundId: 'chime', sessionId: '1' },
    },
    trigger: { type: 'date', date: 1_800_000_000_000, channelId: 'alert-chime-v1' },
  });
});

test('presents the status at once, silent and not sticky', async () => {
  await createDeviceNotifier().presentNotification(STATUS);

  expect(library.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'timer-1',
    content: {
      title: 'tea',
      body: 'Time’s up',
      sound: false,
      interruptionLevel: 'timeSensitive',
      data: { kind: 'status', triggerAt: 1_800_000_000_000, sessionId: '1' },
    },
    trigger: { channelId: 'status-v1' },
  });
});

test('creates a channel per sound and a silent one, on Android only', async () => {
  await createDeviceNotifier().requestPermission();

  const { HIGH, DEFAULT } = Notifications.AndroidImportance;
  const channels = [
    ...['bell', 'chime', 'beep'].map((sound) => [
      `alert-${sound}-v1`,
      {
        name: `Timer alerts (${sound})`,
        importance: HIGH,
        sound: `${sound}.wav`,
        enableVibrate: true,
      },
    ]),
    [
      'status-v1',
      {
        name: 'Running timer',
        importance: DEFAULT,
        sound: null,
        enableVibrate: false,
        showBadge: false,
      },
    ],
  ];
  expect(library.setNotificationChannelAsync.mock.calls).toEqual(
    Platform.OS === 'android' ? channels : [],
  );
});

test('registers buttons that open the app', async () => {
  await createDeviceNotifier().requestPermission();

  const options = { opensAppToForeground: true };
  const markDone = { identifier: 'markDone', buttonTitle: 'Mark done', options };
  expect(library.setNotificationCategoryAsync.mock.calls).toEqual([
    ['focusEnd', [markDone, { identifier: 'extend', buttonTitle: '+5 min', options }]],
    ['reminder', [markDone]],
  ]);
});

test('prompts for alerts and sounds after the registration', async () => {
  await createDeviceNotifier().requestPermission();

  expect(library.requestPermissionsAsync).toHaveBeenCalledWith({
    ios: { allowAlert: true, allowSound: true, allowBadge: false },
  });
  expect(library.requestPermissionsAsync.mock.invocationCallOrder[0]).toBeGreaterThan(
    library.setNotificationCategoryAsync.mock.invocationCallOrder.at(-1)!,
  );
});

test.each([true, false])('reports a permission whose granted field is %s', async (granted) => {
  library.getPermissionsAsync.mockResolvedValue(createPermissionStatus(granted));

  expect(await createDeviceNotifier().isPermissionGranted()).toBe(granted);
});

test('reads a scheduled notification back unchanged', async () => {
  library.getAllScheduledNotificationsAsync.mockResolvedValue([
    await createNativeRequest(END_ALERT),
  ]);

  expect(await createDeviceNotifier().getScheduledNotifications()).toEqual([END_ALERT]);
});

test('reads presented notifications back without those that the system added', async () => {
  const request = await createNativeRequest(STATUS);
  const groupSummary = { ...request, content: { ...request.content, data: {} } };
  library.getPresentedNotificationsAsync.mockResolvedValue([
    { date: 0, request },
    { date: 0, request: groupSummary },
  ]);

  expect(await createDeviceNotifier().getPresentedNotifications()).toEqual([STATUS]);
});

test.each([
  ['cancelNotification', 'cancelScheduledNotificationAsync'],
  ['dismissNotification', 'dismissNotificationAsync'],
] as const)('%s passes the identifier to %s', async (method, libraryFunction) => {
  await createDeviceNotifier()[method]('timer-1');

  expect(library[libraryFunction]).toHaveBeenCalledWith('timer-1');
});

test('opens the system settings', async () => {
  await createDeviceNotifier().openSystemSettings();

  expect(Linking.openSettings).toHaveBeenCalledWith();
});

test.each([
  ['focusEnd', 'bell', false, false],
  ['breakEnd', 'bell', false, false],
  ['reminder', 'bell', true, true],
  ['test', 'bell', true, true],
  ['status', null, true, false],
] as const)(
  'in the foreground, %s with sound %s is listed: %s, and alerts: %s',
  async (kind, soundId, isListed, isAlert) => {
    const request = await createNativeRequest({ ...END_ALERT, kind, soundId });
    const handler = library.setNotificationHandler.mock.lastCall![0]!;

    expect(await handler.handleNotification({ date: 0, request })).toEqual({
      shouldShowList: isListed,
      shouldShowBanner: isAlert,
      shouldPlaySound: isAlert,
      shouldSetBadge: false,
    });
  },
);

test('the foreground handler sounds the end alert if the app has just left the foreground', async () => {
  const request = await createNativeRequest(END_ALERT);
  const handler = library.setNotificationHandler.mock.lastCall![0]!;

  AppState.currentState = 'background';

  expect(await handler.handleNotification({ date: 0, request })).toMatchObject({
    shouldShowBanner: true,
    shouldPlaySound: true,
  });
});

test('delivers and clears the response that launched the app', async () => {
  library.getLastNotificationResponse.mockReturnValue(await createNativeResponse('extend'));
  const listener = jest.fn();

  createDeviceNotifier().subscribeToResponses(listener);

  expect(listener.mock.calls).toEqual([[{ notification: END_ALERT, action: 'extend' }]]);
  expect(library.clearLastNotificationResponse).toHaveBeenCalledTimes(1);
});

test('delivers a later tap as the action "open"', async () => {
  const response = await createNativeResponse('expo.modules.notifications.actions.DEFAULT');
  const listener = jest.fn();
  createDeviceNotifier().subscribeToResponses(listener);

  library.addNotificationResponseReceivedListener.mock.lastCall![0](response);

  expect(listener.mock.calls).toEqual([[{ notification: END_ALERT, action: 'open' }]]);
});
