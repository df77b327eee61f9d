import * as v from 'valibot';

import { createIntegerSchema, type IntegerRange } from './fieldSchemas';
import { TIMER_MINUTES_RANGE } from './task';

export const SOUND_IDS = ['bell', 'chime', 'beep'] as const;
export const REMINDER_DELAY_MINUTES_RANGE: IntegerRange = { min: 1, max: 30 };
export const BREAK_MINUTES_RANGE: IntegerRange = { min: 1, max: 60 };

export const settingsSchema = v.object({
  theme: v.picklist(['system', 'light', 'dark']),
  soundId: v.picklist(SOUND_IDS),
  volume: v.pipe(v.number(), v.minValue(0), v.maxValue(1)),
  defaultMinutes: createIntegerSchema(TIMER_MINUTES_RANGE),
  breakMinutes: createIntegerSchema(BREAK_MINUTES_RANGE),
  shakeEnabled: v.boolean(),
  shakeSensitivity: v.picklist(['low', 'medium', 'high']),
  reminderEnabled: v.boolean(),
  reminderDelayMinutes: createIntegerSchema(REMINDER_DELAY_MINUTES_RANGE),
  clock24h: v.boolean(),
  keepDrawing: v.boolean(),
  stylusOnly: v.boolean(),
});

export type Settings = v.InferOutput<typeof settingsSchema>;
export type ThemeSetting = Settings['theme'];
export type SoundId = Settings['soundId'];
export type ShakeSensitivity = Settings['shakeSensitivity'];

export function createDefaultSettings({ clock24h }: Pick<Settings, 'clock24h'>): Settings {
  return {
    theme: 'system',
    soundId: 'bell',
    volume: 0.8,
    defaultMinutes: 25,
    breakMinutes: 5,
    shakeEnabled: true,
    shakeSensitivity: 'medium',
    reminderEnabled: true,
    reminderDelayMinutes: 5,
    clock24h,
    keepDrawing: true,
    stylusOnly: false,
  };
}
