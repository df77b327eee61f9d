import {
  Gesture,
  type GestureTouchEvent,
  type PanGesture,
  PointerType,
} from 'react-native-gesture-handler';
import type { SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { MAX_STROKE_POINT_COUNT } from '@/shared/model/drawing';
import type { Point } from '@/shared/utils/geometry';

import { createCurveSegment, createPathStart, formatPoint } from './sampleCurve';

const STYLUS_POINTER_TYPE = PointerType.STYLUS;
/** A resting finger reports movements below this distance, in layout points. */
const MIN_SAMPLE_DISTANCE = 0.5;
/** A touch that the system cancels within this distance was an edge swipe or a palm. */
const MIN_CANCELLED_STROKE_EXTENT = 64;

export interface ActiveStroke {
  touchId: number;
  samples: Point[];
  lastSample: Point;
  /** Path data up to the midpoint of the last two samples. */
  curvePath: string;
}

interface StrokeGestureOptions {
  isStylusOnly: boolean;
  activeStroke: SharedValue<ActiveStroke | null>;
  /** The paths of finished strokes, oldest first. The caller removes each once React has drawn it. */
  finishedPaths: SharedValue<string[]>;
  onStrokeEnd: (samples: Point[]) => void;
}

export function getActivePath(stroke: ActiveStroke): string {
  'worklet';
  return `${stroke.curvePath}L${formatPoint(stroke.lastSample)}`;
}

function isDeliberateStroke({ samples, lastSample }: ActiveStroke): boolean {
  'worklet';
  return samples.some(
    ({ x, y }) => Math.hypot(x - lastSample.x, y - lastSample.y) >= MIN_CANCELLED_STROKE_EXTENT,
  );
}

/** Returns the gesture that draws. Everything but `onStrokeEnd` runs on the UI thread. */
export function createStrokeGesture({
  isStylusOnly,
  activeStroke,
  finishedPaths,
  onStrokeEnd,
}: StrokeGestureOptions): PanGesture {
  function beginStroke(touchId: number, sample: Point): void {
    'worklet';
    activeStroke.set({
      touchId,
      samples: [sample],
      lastSample: sample,
      curvePath: createPathStart(sample),
    });
  }

  function finishStroke(): void {
    'worklet';
    const stroke = activeStroke.get();
    if (stroke === null) return;
    finishedPaths.set(finishedPaths.get().concat(getActivePath(stroke)));
    activeStroke.set(null);
    scheduleOnRN(onStrokeEnd, stroke.samples);
  }

  function handleTouchesDown({ changedTouches, pointerType }: GestureTouchEvent): void {
    'worklet';
    const touch = changedTouches[0];
    if (activeStroke.get() !== null || (isStylusOnly && pointerType !== STYLUS_POINTER_TYPE)) {
      return;
    }
    // Path data with a non-finite number throws in native code.
    if (touch && Number.isFinite(touch.x + touch.y)) {
      beginStroke(touch.id, { x: touch.x, y: touch.y });
    }
  }

  function handleTouchesMove({ changedTouches }: GestureTouchEvent): void {
    'worklet';
    const stroke = activeStroke.get();
    const touch = changedTouches.find(({ id }) => id === stroke?.touchId);
    if (!stroke || !touch) return;
    const { touchId, samples, lastSample, curvePath } = stroke;
    const sample = { x: touch.x, y: touch.y };
    const distance = Math.hypot(sample.x - lastSample.x, sample.y - lastSample.y);
    if (!Number.isFinite(distance) || distance < MIN_SAMPLE_DISTANCE) return;

    samples.push(sample);
    activeStroke.set({
      touchId,
      samples,
      lastSample: sample,
      curvePath: curvePath + createCurveSegment(lastSample, sample),
    });
    // The whole path is parsed again on every frame, so a very long line continues as a new stroke.
    if (samples.length >= MAX_STROKE_POINT_COUNT) {
      finishStroke();
      beginStroke(touchId, sample);
    }
  }

  function handleTouchesUp(event: GestureTouchEvent): void {
    'worklet';
    handleTouchesMove(event);
    if (event.changedTouches.some(({ id }) => id === activeStroke.get()?.touchId)) finishStroke();
  }

  function handleTouchesCancelled({ changedTouches }: GestureTouchEvent): void {
    'worklet';
    const stroke = activeStroke.get();
    if (!stroke || !changedTouches.some(({ id }) => id === stroke.touchId)) return;
    if (isDeliberateStroke(stroke)) finishStroke();
    else activeStroke.set(null);
  }

  // The touch callbacks start at the first contact. A pan's own callbacks start after it has moved.
  return Gesture.Pan()
    .withTestId('stroke')
    .minDistance(0)
    .onTouchesDown(handleTouchesDown)
    .onTouchesMove(handleTouchesMove)
    .onTouchesUp(handleTouchesUp)
    .onTouchesCancelled(handleTouchesCancelled)
    .onFinalize(finishStroke);
}
