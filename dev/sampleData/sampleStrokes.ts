import { createStroke } from '@/features/drawing/utils/createStroke';
import { DEFAULT_PEN, getStrokeStyle } from '@/features/drawing/utils/pen';
import type { PenColor, Stroke } from '@/shared/model/drawing';
import type { Point } from '@/shared/utils/geometry';
import { range } from 'es-toolkit';

const SAMPLE_CANVAS_SIZE = { width: 1180, height: 820 };

function createCurve(color: PenColor, samples: Point[]): Stroke {
  return createStroke(samples, SAMPLE_CANVAS_SIZE, getStrokeStyle({ ...DEFAULT_PEN, color }));
}

/** Each corner is sampled twice, which keeps it sharp. */
function createPolyline(color: PenColor, corners: Point[]): Stroke {
  return createCurve(
    color,
    corners.flatMap((corner) => [corner, corner]),
  );
}

function createBox(top: number): Stroke {
  return createPolyline('blue', [
    { x: 80, y: top + 3 },
    { x: 250, y: top },
    { x: 253, y: top + 86 },
    { x: 78, y: top + 89 },
    { x: 81, y: top },
  ]);
}

export function createSampleStrokes(): Stroke[] {
  const starCorners = range(11).map((index) => {
    const radius = index % 2 === 0 ? 92 : 38;
    const angle = (index * Math.PI) / 5;
    return { x: 960 + radius * Math.sin(angle), y: 380 - radius * Math.cos(angle) };
  });
  const waveSamples = range(56).map((index) => ({
    x: 860 + index * 4,
    y: 580 - 24 * Math.sin(index / 4.4),
  }));
  return [
    createBox(216),
    createPolyline('blue', [
      { x: 165, y: 314 },
      { x: 167, y: 416 },
    ]),
    createPolyline('blue', [
      { x: 150, y: 396 },
      { x: 167, y: 418 },
      { x: 184, y: 394 },
    ]),
    createBox(430),
    createPolyline('amber', starCorners),
    createCurve('red', waveSamples),
  ];
}
