import type { NotificationContentInput, NotificationRequest } from 'expo-notifications';
import * as v from 'valibot';

import { SOUND_IDS, type SoundId } from '@/shared/model/settings';

import { type LocalNotification, NOTIFICATION_BUTTONS, NOTIFICATION_KINDS } from '../notifier';

// iOS returns a pending trigger as relative seconds and omits the sound's name, so `content.data`
// repeats every field that is needed to compare a request with the expected notification.
const contentDataSchema = v.object({
  kind: v.picklist(NOTIFICATION_KINDS),
  triggerAt: v.number(),
  soundId: v.nullish(v.picklist(SOUND_IDS), null),
  sessionId: v.nullish(v.string(), null),
});

export function getSoundFileName(soundId: SoundId): string {
  return `${soundId}.wav`;
}

export function createContent(notification: LocalNotification): NotificationContentInput {
  const { kind, title, body, triggerAt, soundId, sessionId } = notification;
  return {
    title,
    body,
    // iOS stores `data` as a property list, which has no null.
    data: { kind, triggerAt, ...(soundId && { soundId }), ...(sessionId && { sessionId }) },
    sound: soundId === null ? false : getSoundFileName(soundId),
    // An iOS Focus mode holds back notifications that are not time-sensitive.
    interruptionLevel: 'timeSensitive',
    ...(NOTIFICATION_BUTTONS[kind] && { categoryIdentifier: kind }),
  };
}

/** Returns undefined for a request that `createContent` did not build, such as a group summary. */
export function parseRequest({
  identifier,
  content,
}: NotificationRequest): LocalNotification | undefined {
  const data = v.safeParse(contentDataSchema, content.data);
  if (!data.success) return undefined;
  return { id: identifier, title: content.title ?? '', body: content.body ?? '', ...data.output };
}
