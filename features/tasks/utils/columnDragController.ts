import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { type FrameInfo, type SharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { Point } from '@/shared/utils/geometry';

import { getAutoscrollOffset } from './autoscroll';
import {
  type ColumnGeometry,
  findRowAtPoint,
  getColumnAtPoint,
  getDropLocation,
  getRowOrigin,
  type RowLocation,
  type RowMove,
  type ScrollOffsets,
} from './columnGeometry';
import {
  LONG_PRESS_MILLISECONDS,
  ROW_ANIMATION,
  TOUCH_SLOP,
  UNREACHABLE_DISTANCE,
} from './gestureConstants';

/** Exists from the lift until the release. */
export interface DragPointer {
  start: Point;
  current: Point;
  /** The lifted row's top left corner at `start`. */
  rowOrigin: Point;
}

interface ColumnDragOptions {
  geometry: ColumnGeometry;
  isEnabled: boolean;
  scrollOffsets: SharedValue<ScrollOffsets>;
  pointer: SharedValue<DragPointer | null>;
  /** Set at the lift. The caller clears it once it has rendered the drop. */
  move: SharedValue<RowMove | null>;
  overlayPosition: SharedValue<Point>;
  /** Must be a worklet. */
  scrollTodoList: (offset: number) => void;
  onLift: (source: RowLocation) => void;
  /** A cancelled drag is dropped at its source. */
  onDrop: (target: RowLocation) => void;
}

interface ColumnDragController {
  gesture: PanGesture;
  /** Scrolls To-Do while the pointer is near its top or bottom edge. */
  handleFrame: (frame: FrameInfo) => void;
}

/** Creates the UI-thread side of a drag within and between two columns. */
export function createColumnDragController(options: ColumnDragOptions): ColumnDragController {
  const { geometry, scrollOffsets, pointer, move, overlayPosition } = options;
  const { isEnabled, scrollTodoList, onLift, onDrop } = options;

  function updateTarget(point: Point): void {
    'worklet';
    const currentMove = move.get();
    if (currentMove === null) return;
    const { source } = currentMove;
    const rowY = overlayPosition.get().y;
    const target = getDropLocation(geometry, scrollOffsets.get(), { source, pointer: point, rowY });
    if (target.status !== currentMove.target.status || target.index !== currentMove.target.index) {
      move.set({ source, target });
    }
  }

  function handleFrame({ timeSincePreviousFrame }: FrameInfo): void {
    'worklet';
    const dragPointer = pointer.get();
    if (dragPointer === null || getColumnAtPoint(geometry, dragPointer.current) !== 'todo') return;
    const { start, current } = dragPointer;
    // Lifting a row that is near an edge does not scroll until the pointer moves.
    if (Math.hypot(current.x - start.x, current.y - start.y) < TOUCH_SLOP) return;

    const rowCount = geometry.rowCounts.todo + (move.get()?.source.status === 'done' ? 1 : 0);
    const { todo, done } = scrollOffsets.get();
    const offset = getAutoscrollOffset({
      y: current.y - geometry.listTop,
      listHeight: geometry.listHeight,
      contentHeight: rowCount * geometry.rowHeight,
      offset: todo,
      frameMilliseconds: timeSincePreviousFrame ?? 0,
    });
    if (offset === todo) return;
    scrollOffsets.set({ todo: offset, done });
    scrollTodoList(offset);
    updateTarget(current);
  }

  const gesture = Gesture.Pan()
    .withTestId('column-drag')
    .enabled(isEnabled)
    .maxPointers(1)
    .activateAfterLongPress(LONG_PRESS_MILLISECONDS)
    // By default, a movement of exactly the touch slop starts the pan without a long press.
    .minDistance(UNREACHABLE_DISTANCE)
    .onStart(({ x, y }) => {
      const source = findRowAtPoint(geometry, scrollOffsets.get(), { x, y });
      if (source === null || move.get() !== null) return;
      const rowOrigin = getRowOrigin(geometry, scrollOffsets.get(), source);
      pointer.set({ start: { x, y }, current: { x, y }, rowOrigin });
      overlayPosition.set({ x: rowOrigin.x, y: rowOrigin.y });
      move.set({ source, target: source });
      scheduleOnRN(onLift, source);
    })
    .onUpdate(({ x, y }) => {
      const dragPointer = pointer.get();
      if (dragPointer === null) return;
      const { start, rowOrigin } = dragPointer;
      pointer.set({ start, current: { x, y }, rowOrigin });
      overlayPosition.set({ x: rowOrigin.x + x - start.x, y: rowOrigin.y + y - start.y });
      updateTarget({ x, y });
    })
    .onEnd((_event, isReleased) => {
      const finalMove = move.get();
      if (finalMove === null || pointer.get() === null) return;
      const target = isReleased ? finalMove.target : finalMove.source;
      const targetOrigin = getRowOrigin(geometry, scrollOffsets.get(), target);
      pointer.set(null);
      move.set({ source: finalMove.source, target });
      overlayPosition.set(
        withTiming(targetOrigin, ROW_ANIMATION, () => scheduleOnRN(onDrop, target)),
      );
    });

  return { gesture, handleFrame };
}
