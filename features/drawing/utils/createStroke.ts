import { clamp } from 'es-toolkit';
import simplify from 'simplify-js';

import { MAX_STROKE_POINT_COUNT, type Stroke } from '@/shared/model/drawing';
import type { Point, Size } from '@/shared/utils/geometry';

import type { StrokeStyle } from './pen';
import { flattenSampleCurve } from './sampleCurve';

/** In layout points. It is below one pixel on every supported screen. */
const SIMPLIFICATION_TOLERANCE = 0.3;
const COORDINATE_SCALE = 10_000;

/** Simplification is quadratic for hatching, so it runs on sections of this many segments. */
const SECTION_SEGMENT_COUNT = 128;

function simplifyToLimit(polyline: Point[], tolerance: number): Point[] {
  const simplified = polyline.slice(0, 1);
  for (let start = 0; start < polyline.length - 1; start += SECTION_SEGMENT_COUNT) {
    const section = polyline.slice(start, start + SECTION_SEGMENT_COUNT + 1);
    simplified.push(...simplify(section, tolerance, true).slice(1));
  }
  return simplified.length <= MAX_STROKE_POINT_COUNT
    ? simplified
    : simplifyToLimit(simplified, tolerance * 2);
}

/** Returns `coordinate` as a fraction of `length`, within 0–1 and at four decimals. */
function normalizeCoordinate(coordinate: number, length: number): number {
  return Math.round(clamp(coordinate / length, 0, 1) * COORDINATE_SCALE) / COORDINATE_SCALE;
}

/** Converts at least one finite touch sample to the stroke that is stored. */
export function createStroke(samples: Point[], canvasSize: Size, style: StrokeStyle): Stroke {
  const points: number[] = [];
  for (const { x, y } of simplifyToLimit(flattenSampleCurve(samples), SIMPLIFICATION_TOLERANCE)) {
    points.push(
      normalizeCoordinate(x, canvasSize.width),
      normalizeCoordinate(y, canvasSize.height),
    );
  }
  return { ...style, points, aspectRatio: canvasSize.width / canvasSize.height };
}
