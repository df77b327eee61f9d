import type { GestureType } from 'react-native-gesture-handler';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { runAndSettle } from './app';

export function getGestureCallbacks(testId: string) {
  return (getByGestureTestId(testId) as GestureType).handlers;
}

/** Sends one gesture event. `fireGestureHandler` sends only whole gestures, without touch events. */
export async function callGestureCallback(
  testId: string,
  name: keyof GestureType['handlers'],
  ...args: unknown[]
) {
  const callback = getGestureCallbacks(testId)[name] as (...args: unknown[]) => void;
  await runAndSettle(() => callback(...args));
}
