import { getAutoscrollOffset } from '@/features/tasks/utils/autoscroll';

const FRAME = { y: 300, listHeight: 600, contentHeight: 1000, offset: 200, frameMilliseconds: 10 };

test.each([
  ['stays still away from the edges', {}, 200],
  ['scrolls slowly near the top', { y: 28 }, 197],
  ['scrolls at full speed above the top', { y: -80 }, 188],
  ['scrolls at full speed at the bottom', { y: 600 }, 212],
  ['stops at the start', { y: 0, offset: 5 }, 0],
  ['stops at the end', { y: 600, offset: 395 }, 400],
  ['leaves a short list alone', { y: 600, offset: 0, contentHeight: 100 }, 0],
  ['limits the step after a stalled frame', { y: 0, frameMilliseconds: 900 }, 140],
])('%s', (_behavior, changes, expectedOffset) => {
  expect(getAutoscrollOffset({ ...FRAME, ...changes })).toBe(expectedOffset);
});
