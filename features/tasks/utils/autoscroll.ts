const EDGE_HEIGHT = 56;
const MAX_POINTS_PER_MILLISECOND = 1.2;
/** A stalled frame must not make the list jump. */
const MAX_FRAME_MILLISECONDS = 50;

interface AutoscrollFrame {
  /** The dragged point, measured from the top of the visible list. */
  y: number;
  listHeight: number;
  contentHeight: number;
  offset: number;
  frameMilliseconds: number;
}

/** Returns the scroll offset after one frame. The list scrolls faster the nearer `y` is to an edge. */
export function getAutoscrollOffset({
  y,
  listHeight,
  contentHeight,
  offset,
  frameMilliseconds,
}: AutoscrollFrame): number {
  'worklet';
  const topDepth = Math.max(0, EDGE_HEIGHT - y);
  const bottomDepth = Math.max(0, y - (listHeight - EDGE_HEIGHT));
  const fraction = Math.min(Math.max((bottomDepth - topDepth) / EDGE_HEIGHT, -1), 1);
  const speed = fraction * Math.abs(fraction) * MAX_POINTS_PER_MILLISECOND;
  const distance = speed * Math.min(frameMilliseconds, MAX_FRAME_MILLISECONDS);
  return Math.max(0, Math.min(offset + distance, contentHeight - listHeight));
}
