import type { PenColor, Stroke } from '@/shared/model/drawing';

export const PEN_WIDTHS = { thin: 2, medium: 4, thick: 9 } as const;

const ERASER_WIDTH_FACTOR = 6;

export type PenSize = keyof typeof PEN_WIDTHS;

/** The tool that is selected in the toolbar. */
export interface Pen {
  color: PenColor;
  size: PenSize;
  isEraser: boolean;
}

export const DEFAULT_PEN: Pen = { color: 'blue', size: 'medium', isEraser: false };

export type StrokeStyle = Pick<Stroke, 'color' | 'width' | 'erase'>;

export function getStrokeStyle({ color, size, isEraser }: Pen): StrokeStyle {
  return { color, width: PEN_WIDTHS[size] * (isEraser ? ERASER_WIDTH_FACTOR : 1), erase: isEraser };
}
