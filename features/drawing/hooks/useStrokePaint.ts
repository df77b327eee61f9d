import type { PathProps } from 'react-native-svg';

import type { ColorName } from '@/shared/constants/colors';
import { useColors, usePenColors } from '@/shared/hooks/useColors';

import type { StrokeStyle } from '../utils/pen';

/** An eraser paints the `background` color, because an SVG mask allocates full-size buffers. */
export function useStrokePaint(
  { color, width, erase }: StrokeStyle,
  background: ColorName,
): PathProps {
  const colors = useColors();
  const penColors = usePenColors();
  return {
    fill: 'none',
    stroke: erase ? colors[background] : penColors[color],
    strokeWidth: width,
    strokeLinecap: 'round',
    strokeLinejoin: 'round',
  };
}
