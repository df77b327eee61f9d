import {
  type ColumnGeometry,
  findRowAtPoint,
  getPreviewIndex,
  type RowLocation,
} from '@/features/tasks/utils/columnGeometry';

const geometry: ColumnGeometry = {
  columnWidth: 500,
  listTop: 40,
  listHeight: 600,
  rowHeight: 60,
  rowCounts: { todo: 50, done: 2 },
};

test.each([
  [
    { x: 100, y: 45 },
    { status: 'todo', index: 10 },
  ],
  [
    { x: 700, y: 110 },
    { status: 'done', index: 1 },
  ],
  [{ x: 100, y: 30 }, null],
  [{ x: 700, y: 170 }, null],
])('with To-Do scrolled by ten rows, %j is on row %j', (point, expectedRow) => {
  expect(findRowAtPoint(geometry, { todo: 600, done: 0 }, point)).toEqual(expectedRow);
});

test.each<[RowLocation, RowLocation, number[]]>([
  [{ status: 'todo', index: 0 }, { status: 'todo', index: 2 }, [2, 0, 1, 3]],
  [{ status: 'todo', index: 3 }, { status: 'todo', index: 1 }, [0, 2, 3, 1]],
  [{ status: 'done', index: 0 }, { status: 'todo', index: 2 }, [0, 1, 3, 4]],
  [{ status: 'todo', index: 1 }, { status: 'done', index: 0 }, [0, 1, 2, 3]],
])('a drag from %j to %j draws the To-Do rows at %j', (source, target, expectedIndexes) => {
  expect([0, 1, 2, 3].map((index) => getPreviewIndex({ source, target }, index))).toEqual(
    expectedIndexes,
  );
});
