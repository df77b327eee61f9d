import type { Point } from '@/shared/utils/geometry';

// While it is drawn, a stroke is a chain of quadratic curves between the midpoints of consecutive
// touch samples, with the samples as control points.

/** The largest distance between the curve and `flattenSampleCurve`'s polyline, in layout points. */
const FLATTENING_TOLERANCE = 0.2;

function getMidpoint(a: Point, b: Point): Point {
  'worklet';
  return { x: (a.x + b.x) / 2, y: (a.y + b.y) / 2 };
}

export function formatPoint({ x, y }: Point): string {
  'worklet';
  return `${Math.round(x * 100) / 100} ${Math.round(y * 100) / 100}`;
}

/** The short line gives the round caps a direction, so that a tap draws a dot. */
export function createPathStart(point: Point): string {
  'worklet';
  return `M${formatPoint(point)}l0.01 0`;
}

/** Returns the path data that `sample` appends to the curve. */
export function createCurveSegment(previousSample: Point, sample: Point): string {
  'worklet';
  return `Q${formatPoint(previousSample)} ${formatPoint(getMidpoint(previousSample, sample))}`;
}

/** Appends the quadratic curve's points after `start`, as many as its curvature needs. */
function appendQuadraticCurve(polyline: Point[], start: Point, control: Point, end: Point): void {
  const deviation =
    Math.hypot(start.x - 2 * control.x + end.x, start.y - 2 * control.y + end.y) / 4;
  const stepCount = Math.ceil(Math.sqrt(deviation / FLATTENING_TOLERANCE));
  for (let step = 1; step < stepCount; step += 1) {
    const t = step / stepCount;
    const startWeight = (1 - t) * (1 - t);
    const controlWeight = 2 * (1 - t) * t;
    const endWeight = t * t;
    polyline.push({
      x: startWeight * start.x + controlWeight * control.x + endWeight * end.x,
      y: startWeight * start.y + controlWeight * control.y + endWeight * end.y,
    });
  }
  polyline.push(end);
}

/** Returns the curve through `samples` as a polyline from the first sample to the last. */
export function flattenSampleCurve(samples: Point[]): Point[] {
  const polyline: Point[] = [];
  samples.forEach((sample, index) => {
    const start = polyline.at(-1);
    const nextSample = samples[index + 1];
    const end = nextSample && getMidpoint(sample, nextSample);
    if (start && end) appendQuadraticCurve(polyline, start, sample, end);
    else polyline.push(...(end ? [sample, end] : [sample]));
  });
  return polyline;
}
