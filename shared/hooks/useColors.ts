import { createContext, use } from 'react';

import {
  type ColorScheme,
  PEN_COLOR_VALUES,
  THEME_COLORS,
  type ThemeColors,
} from '@/shared/constants/colors';
import type { PenColor } from '@/shared/model/drawing';

export const ColorSchemeContext = createContext<ColorScheme>('light');

export function useColors(): ThemeColors {
  return THEME_COLORS[use(ColorSchemeContext)];
}

export function usePenColors(): Record<PenColor, string> {
  return PEN_COLOR_VALUES[use(ColorSchemeContext)];
}
