import type { Stroke } from '@/shared/model/drawing';
import type { Point, Size } from '@/shared/utils/geometry';

/** The part of a thumbnail that its strokes may fill. */
const THUMBNAIL_FILL_FRACTION = 0.8;
/** Stops a dot or a very small drawing from being magnified. */
const MAX_THUMBNAIL_CANVAS_HEIGHT = 600;

/** The visible rectangle of a canvas that is drawn at `canvasSize`. */
export interface Viewport {
  canvasSize: Size;
  origin: Point;
  size: Size;
}

export function createFullViewport(size: Size): Viewport {
  return { canvasSize: size, origin: { x: 0, y: 0 }, size };
}

/** Shows the whole canvas at the largest size within `maxSize` that has `aspectRatio`. */
export function createFittedViewport(aspectRatio: number, maxSize: Size): Viewport {
  const width = Math.min(maxSize.width, maxSize.height * aspectRatio);
  return createFullViewport({ width, height: width / aspectRatio });
}

/** Returns the extent of the pen strokes along x (`axis` 0) or y (`axis` 1), within 0–1. */
function getExtent(strokes: Stroke[], axis: 0 | 1): { center: number; length: number } {
  let min = 1;
  let max = 0;
  for (const { points } of strokes.filter((stroke) => !stroke.erase)) {
    points.forEach((value, index) => {
      if (index % 2 !== axis) return;
      if (value < min) min = value;
      if (value > max) max = value;
    });
  }
  return { center: (min + max) / 2, length: Math.abs(max - min) };
}

/** Centers the strokes in `size` without distorting them, and leaves out the blank canvas. */
export function createCroppedViewport(
  strokes: Stroke[],
  aspectRatio: number,
  size: Size,
): Viewport {
  const horizontal = getExtent(strokes, 0);
  const vertical = getExtent(strokes, 1);
  const height = Math.min(
    (size.width * THUMBNAIL_FILL_FRACTION) / (horizontal.length * aspectRatio),
    (size.height * THUMBNAIL_FILL_FRACTION) / vertical.length,
    MAX_THUMBNAIL_CANVAS_HEIGHT,
  );
  const width = height * aspectRatio;
  return {
    canvasSize: { width, height },
    origin: {
      x: horizontal.center * width - size.width / 2,
      y: vertical.center * height - size.height / 2,
    },
    size,
  };
}
