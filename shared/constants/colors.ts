import brandColors from '@/assets/brandColors.json';
import type { PenColor } from '@/shared/model/drawing';

export type ColorScheme = 'light' | 'dark';

const LIGHT_COLORS = {
  background: brandColors.light.background,
  surface: '#FFFFFF',
  controlBackground: '#E9E9EE',
  controlBorder: '#85858F',
  separator: '#DEDEE3',
  text: '#18181B',
  secondaryText: '#5B5B66',
  accent: brandColors.light.accent,
  accentForeground: '#FFFFFF',
  accentBackground: '#D7F2ED',
  /** Replaces `accent` on the timer during a break. */
  breakAccent: '#A14A08',
  destructive: '#B91C1C',
  backdrop: '#09090B66',
  switchThumb: '#FFFFFF',
};

export type ThemeColors = typeof LIGHT_COLORS;
export type ColorName = keyof ThemeColors;

export const THEME_COLORS: Record<ColorScheme, ThemeColors> = {
  light: LIGHT_COLORS,
  dark: {
    background: brandColors.dark.background,
    surface: '#1C1C22',
    controlBackground: '#2A2A32',
    controlBorder: '#7C7C87',
    separator: '#34343C',
    text: '#F4F4F5',
    secondaryText: '#A6A6B0',
    accent: brandColors.dark.accent,
    accentForeground: '#04211D',
    accentBackground: '#10332F',
    breakAccent: '#FBBF24',
    destructive: '#F87171',
    backdrop: '#000000A6',
    switchThumb: '#FFFFFF',
  },
};

export const PEN_COLOR_VALUES: Record<ColorScheme, Record<PenColor, string>> = {
  light: {
    neutral: '#18181B',
    red: '#DC2626',
    amber: '#B45309',
    green: '#15803D',
    blue: '#2563EB',
    purple: '#9333EA',
  },
  dark: {
    neutral: '#F4F4F5',
    red: '#F87171',
    amber: '#FBBF24',
    green: '#4ADE80',
    blue: '#60A5FA',
    purple: '#C084FC',
  },
};

/** A toast is dark in both themes, so that it stands out from either background. */
export const TOAST_COLORS = {
  background: THEME_COLORS.dark.separator,
  text: THEME_COLORS.dark.text,
  action: THEME_COLORS.dark.accent,
};
