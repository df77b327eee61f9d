import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { SOUND_IDS, type SoundId } from '@/shared/model/settings';

import { NOTIFICATION_BUTTONS } from '../notifier';
import { getSoundFileName } from './notificationContent';

/** Android never changes an existing channel's sound or importance. Increment this to change one. */
const CHANNEL_VERSION = 1;

export function getChannelId(soundId: SoundId | null): string {
  return `${soundId === null ? 'status' : `alert-${soundId}`}-v${CHANNEL_VERSION}`;
}

async function createChannels(): Promise<void> {
  await Promise.all([
    ...SOUND_IDS.map((soundId) =>
      Notifications.setNotificationChannelAsync(getChannelId(soundId), {
        name: `Timer alerts (${soundId})`,
        importance: Notifications.AndroidImportance.HIGH,
        sound: getSoundFileName(soundId),
        enableVibrate: true,
      }),
    ),
    // Lock screens hide channels below the default importance, so this one only drops the sound.
    Notifications.setNotificationChannelAsync(getChannelId(null), {
      name: 'Running timer',
      importance: Notifications.AndroidImportance.DEFAULT,
      sound: null,
      enableVibrate: false,
      showBadge: false,
    }),
  ]);
}

async function createCategories(): Promise<void> {
  // iOS replaces the whole set of categories on each call, so the calls must not overlap.
  for (const [kind, buttons] of Object.entries(NOTIFICATION_BUTTONS)) {
    await Notifications.setNotificationCategoryAsync(
      kind,
      buttons.map(({ action, label }) => ({
        identifier: action,
        buttonTitle: label,
        options: { opensAppToForeground: true },
      })),
    );
  }
}

/** Must resolve before the permission prompt, and before a notification is scheduled. */
export async function registerChannelsAndCategories(): Promise<void> {
  if (Platform.OS === 'android') await createChannels();
  await createCategories();
}
