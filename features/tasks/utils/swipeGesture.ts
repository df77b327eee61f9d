import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { type SharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { ROW_ANIMATION, TOUCH_SLOP } from './gestureConstants';

const DELETE_DISTANCE = 130;
/** A released row is projected this far ahead at its velocity, so that a short flick deletes. */
const PROJECTION_SECONDS = 0.06;

interface SwipeGestureOptions {
  translateX: SharedValue<number>;
  /** How far the row slides to leave the window. */
  exitDistance: number;
  onDelete: () => void;
}

/** Returns the leftward swipe that deletes a row. Its callbacks run on the UI thread. */
export function createSwipeGesture({
  translateX,
  exitDistance,
  onDelete,
}: SwipeGestureOptions): PanGesture {
  return Gesture.Pan()
    .activeOffsetX(-TOUCH_SLOP)
    .failOffsetY([-TOUCH_SLOP, TOUCH_SLOP])
    .onUpdate(({ translationX }) => {
      translateX.set(Math.min(0, translationX));
    })
    .onEnd(({ translationX, velocityX }, isReleased) => {
      if (isReleased && translationX + velocityX * PROJECTION_SECONDS < -DELETE_DISTANCE) {
        translateX.set(withTiming(-exitDistance, ROW_ANIMATION, () => scheduleOnRN(onDelete)));
      } else {
        translateX.set(withTiming(0, ROW_ANIMATION));
      }
    });
}
