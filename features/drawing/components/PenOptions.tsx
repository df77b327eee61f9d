import { capitalize } from 'es-toolkit';
import type { ReactNode } from 'react';

import { useColors, usePenColors } from '@/shared/hooks/useColors';
import { PEN_COLORS } from '@/shared/model/drawing';

import { DotButton } from './DotButton';
import type { Pen, PenSize } from '../utils/pen';

export const COLOR_DOT_DIAMETER = 22;
export const SIZE_DOT_DIAMETERS: Record<PenSize, number> = { thin: 4, medium: 8, thick: 14 };
const PEN_SIZES: PenSize[] = ['thin', 'medium', 'thick'];

export interface PenProps {
  pen: Pen;
  onChangePen: (pen: Pen) => void;
}

export function PenColorOptions({ pen, onChangePen }: PenProps): ReactNode {
  const penColors = usePenColors();
  return PEN_COLORS.map((color) => (
    <DotButton
      key={color}
      label={`${capitalize(color)} pen`}
      color={penColors[color]}
      diameter={COLOR_DOT_DIAMETER}
      isSelected={color === pen.color && !pen.isEraser}
      onPress={() => onChangePen({ ...pen, color, isEraser: false })}
    />
  ));
}

export function PenSizeOptions({ pen, onChangePen }: PenProps): ReactNode {
  const colors = useColors();
  return PEN_SIZES.map((size) => (
    <DotButton
      key={size}
      label={`${capitalize(size)} line`}
      color={colors.text}
      diameter={SIZE_DOT_DIAMETERS[size]}
      isSelected={size === pen.size}
      onPress={() => onChangePen({ ...pen, size })}
    />
  ));
}
