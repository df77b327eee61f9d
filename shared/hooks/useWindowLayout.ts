import { useWindowDimensions } from 'react-native';

import { SPACING } from '@/shared/constants/tokens';
import { MAX_FONT_SCALE } from '@/shared/constants/typography';

const TWO_COLUMN_MIN_WIDTH = 640;
const TABLET_MIN_SIDE = 500;

interface WindowLayout {
  width: number;
  height: number;
  /** The system text scale, limited as `AppText` limits it. */
  fontScale: number;
  isLandscape: boolean;
  hasTwoColumns: boolean;
  /** A phone in landscape, or a window of that size. */
  isCompactHeight: boolean;
  /** The margin between the window's left or right edge and the content. */
  horizontalMargin: number;
}

/** Layouts depend on the window, not on the device, so that split view works. */
export function useWindowLayout(): WindowLayout {
  const { width, height, fontScale } = useWindowDimensions();
  const isLandscape = width > height;
  return {
    width,
    height,
    fontScale: Math.min(fontScale, MAX_FONT_SCALE.default),
    isLandscape,
    hasTwoColumns: isLandscape && width >= TWO_COLUMN_MIN_WIDTH,
    isCompactHeight: isLandscape && height < TABLET_MIN_SIDE,
    horizontalMargin: Math.min(width, height) < TABLET_MIN_SIDE ? SPACING.lg : SPACING.xxl,
  };
}
