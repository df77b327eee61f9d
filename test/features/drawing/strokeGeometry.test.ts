import { chunk, range } from 'es-toolkit';

import { createStroke } from '@/features/drawing/utils/createStroke';
import { DEFAULT_PEN, getStrokeStyle } from '@/features/drawing/utils/pen';
import {
  createCurveSegment,
  createPathStart,
  formatPoint,
} from '@/features/drawing/utils/sampleCurve';
import { createStrokePath } from '@/features/drawing/utils/strokePath';
import { createCroppedViewport } from '@/features/drawing/utils/viewport';
import type { Point } from '@/shared/utils/geometry';
import { PROPERTY_SEED } from '@/test/support/propertySeed';
import { createNoisySamples, createRandom, RANDOM_CANVAS_SIZE } from '@/test/support/randomData';

const STYLE = getStrokeStyle(DEFAULT_PEN);

function getStoredPoints(samples: Point[]) {
  return createStroke(samples, RANDOM_CANVAS_SIZE, STYLE).points;
}

/** Converts path data with M, L and Q commands to a polyline. */
function tracePath(path: string) {
  const polyline: Point[] = [];
  for (const [, numbers] of path.matchAll(/[MLQ]([^A-Za-z]+)/g)) {
    const [control, end] = chunk(numbers!.split(' ').map(Number), 2).map(([x, y]) => ({
      x: x!,
      y: y!,
    }));
    const start = polyline.at(-1)!;
    const getCurveCoordinate = (t: number, axis: 'x' | 'y') =>
      (1 - t) ** 2 * start[axis] + 2 * t * (1 - t) * control![axis] + t ** 2 * end![axis];
    polyline.push(
      ...(end
        ? range(1, 17).map((step) => ({
            x: getCurveCoordinate(step / 16, 'x'),
            y: getCurveCoordinate(step / 16, 'y'),
          }))
        : [control!]),
    );
  }
  return polyline;
}

function getDistanceToPolyline({ x, y }: Point, polyline: Point[]) {
  const distances = polyline.slice(1).map((end, index) => {
    const start = polyline[index]!;
    const [dx, dy] = [end.x - start.x, end.y - start.y];
    const t = Math.min(
      1,
      Math.max(0, ((x - start.x) * dx + (y - start.y) * dy) / (dx * dx + dy * dy) || 0),
    );
    return Math.hypot(x - start.x - t * dx, y - start.y - t * dy);
  });
  return Math.min(...distances);
}

function createCircleSamples(sampleCount: number) {
  return range(sampleCount + 1).map((index) => {
    const angle = (2 * Math.PI * index) / sampleCount;
    return { x: 400 + 200 * Math.cos(angle), y: 400 + 200 * Math.sin(angle) };
  });
}

test.each([
  ['a slow circle', createCircleSamples(150)],
  ['a fast circle', createCircleSamples(10)],
  [
    'a sharp corner',
    range(100).map((index) => ({
      x: 100 + 2 * Math.min(index, 50),
      y: 100 + 2 * Math.max(index, 50),
    })),
  ],
  [
    'a line that doubles back',
    range(100).map((index) => ({ x: 300 - 3 * Math.abs(index - 60), y: 100 })),
  ],
  ['a noisy scribble', createNoisySamples(createRandom(PROPERTY_SEED), 100)],
])('committing %s moves no part of it by more than 1 point', (_shape, samples) => {
  const curves = samples
    .slice(1)
    .map((sample, index) => createCurveSegment(samples[index]!, sample));
  const activePath = `${createPathStart(samples[0]!)}${curves.join('')}L${formatPoint(samples.at(-1)!)}`;

  const committed = tracePath(createStrokePath(getStoredPoints(samples), RANDOM_CANVAS_SIZE));

  const distances = tracePath(activePath).map((point) => getDistanceToPolyline(point, committed));
  expect(Math.max(...distances)).toBeLessThan(1);
});

test('a straight line is stored as its two ends', () => {
  const samples = range(101).map((index) => ({ x: 118 + index * 4.72, y: 410 }));

  expect(getStoredPoints(samples)).toEqual([0.1, 0.5, 0.5, 0.5]);
});

test('a stroke is stored with at most 2,000 points', () => {
  const samples = createNoisySamples(createRandom(PROPERTY_SEED), 8000);

  expect(getStoredPoints(samples).length / 2).toBeLessThanOrEqual(2000);
});

test('a thumbnail is centered on the pen strokes and ignores eraser strokes', () => {
  const strokes = [
    { ...STYLE, aspectRatio: 2, points: [0.5, 0.25, 0.75, 0.25] },
    { ...STYLE, aspectRatio: 2, erase: true, points: [0, 0, 1, 1] },
  ];

  expect(createCroppedViewport(strokes, 2, { width: 100, height: 100 })).toMatchObject({
    canvasSize: { width: 320, height: 160 },
    origin: { x: 150, y: -10 },
  });
});
