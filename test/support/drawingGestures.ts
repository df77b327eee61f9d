import { screen } from '@testing-library/react-native';
import { PointerType } from 'react-native-gesture-handler';

import { callGestureCallback } from './gestureCallbacks';

type Coordinates = [x: number, y: number];

export async function sendTouch(
  phase: 'Down' | 'Move' | 'Up' | 'Cancelled',
  [x, y]: Coordinates,
  { id = 0, pointerType = PointerType.TOUCH } = {},
) {
  await callGestureCallback('stroke', `onTouches${phase}`, {
    changedTouches: [{ id, x, y }],
    pointerType,
  });
}

export async function drawLine(
  from: Coordinates = [100, 200],
  to: Coordinates = [300, 400],
  pointerType = PointerType.TOUCH,
) {
  await sendTouch('Down', from, { pointerType });
  await sendTouch('Move', to, { pointerType });
  await sendTouch('Up', to, { pointerType });
}

/** Returns the path data of each committed stroke on the visible screen. */
export function getStrokePaths(): string[] {
  return screen.queryAllByTestId('stroke').map((path) => path.props.d);
}
