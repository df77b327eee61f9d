import { chunk } from 'es-toolkit';

import type { Point, Size } from '@/shared/utils/geometry';

import { createPathStart, formatPoint } from './sampleCurve';

/** How far the rounded path may pass from a stored point, in layout points. */
const MAX_ROUNDING_DEVIATION = 0.45;

function movePointToward(point: Point, target: Point, fraction: number): Point {
  return {
    x: point.x + (target.x - point.x) * fraction,
    y: point.y + (target.y - point.y) * fraction,
  };
}

/** Rounds a shallow corner over half of each side, and a sharp one only at its tip. */
function createCorner(previous: Point, corner: Point, next: Point): string {
  const deviationAtFullLength =
    Math.hypot(previous.x - 2 * corner.x + next.x, previous.y - 2 * corner.y + next.y) / 4;
  const fraction = Math.min(0.5, MAX_ROUNDING_DEVIATION / deviationAtFullLength);
  const curveStart = movePointToward(corner, previous, fraction);
  const curveEnd = movePointToward(corner, next, fraction);
  return `L${formatPoint(curveStart)}Q${formatPoint(corner)} ${formatPoint(curveEnd)}`;
}

/** Returns SVG path data for a stroke's stored `points` on a canvas of `canvasSize`. */
export function createStrokePath(points: number[], canvasSize: Size): string {
  const vertices = chunk(points, 2).map(([x = 0, y = 0]) => ({
    x: x * canvasSize.width,
    y: y * canvasSize.height,
  }));
  const segments = vertices.map((vertex, index) => {
    const previous = vertices[index - 1];
    const next = vertices[index + 1];
    if (!previous) return createPathStart(vertex);
    return next ? createCorner(previous, vertex, next) : `L${formatPoint(vertex)}`;
  });
  return segments.join('');
}
