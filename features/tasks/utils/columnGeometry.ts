import type { TaskStatus } from '@/shared/model/task';
import type { Point } from '@/shared/utils/geometry';

// Points are relative to the view that holds both columns. Every function runs on the UI thread.

export const COLUMN_GAP = 24;

export interface ColumnGeometry {
  columnWidth: number;
  listTop: number;
  listHeight: number;
  rowHeight: number;
  rowCounts: Record<TaskStatus, number>;
}

export type ScrollOffsets = Record<TaskStatus, number>;

export interface RowLocation {
  status: TaskStatus;
  index: number;
}

/** Where a dragged row came from, and where it would be dropped now. */
export interface RowMove {
  source: RowLocation;
  target: RowLocation;
}

export function getColumnAtPoint(geometry: ColumnGeometry, point: Point): TaskStatus {
  'worklet';
  return point.x < geometry.columnWidth + COLUMN_GAP / 2 ? 'todo' : 'done';
}

export function findRowAtPoint(
  geometry: ColumnGeometry,
  scrollOffsets: ScrollOffsets,
  point: Point,
): RowLocation | null {
  'worklet';
  const status = getColumnAtPoint(geometry, point);
  const index = Math.floor(
    (point.y - geometry.listTop + scrollOffsets[status]) / geometry.rowHeight,
  );
  const isOnRow = point.y >= geometry.listTop && index >= 0 && index < geometry.rowCounts[status];
  return isOnRow ? { status, index } : null;
}

/** Returns the top left corner of a row, or the nearest point next to the visible list. */
export function getRowOrigin(
  { columnWidth, listTop, listHeight, rowHeight }: ColumnGeometry,
  scrollOffsets: ScrollOffsets,
  { status, index }: RowLocation,
): Point {
  'worklet';
  const offset = index * rowHeight - scrollOffsets[status];
  return {
    x: status === 'todo' ? 0 : columnWidth + COLUMN_GAP,
    y: listTop + Math.min(Math.max(offset, -rowHeight), listHeight),
  };
}

/** The pointer chooses the column, and the dragged row's top edge at `rowY` chooses the index. */
export function getDropLocation(
  geometry: ColumnGeometry,
  scrollOffsets: ScrollOffsets,
  { source, pointer, rowY }: { source: RowLocation; pointer: Point; rowY: number },
): RowLocation {
  'worklet';
  if (getColumnAtPoint(geometry, pointer) === 'done') {
    return source.status === 'done' ? source : { status: 'done', index: 0 };
  }
  const maxIndex = geometry.rowCounts.todo - (source.status === 'todo' ? 1 : 0);
  const index = Math.round((rowY - geometry.listTop + scrollOffsets.todo) / geometry.rowHeight);
  return { status: 'todo', index: Math.min(Math.max(index, 0), maxIndex) };
}

/** Returns the index at which the To-Do row at `index` is drawn while `move` is previewed. */
export function getPreviewIndex({ source, target }: RowMove, index: number): number {
  'worklet';
  if (target.status === 'done') return index;
  if (source.status === 'todo' && index === source.index) return target.index;
  const indexWithoutSource = source.status === 'todo' && index > source.index ? index - 1 : index;
  return indexWithoutSource >= target.index ? indexWithoutSource + 1 : indexWithoutSource;
}
