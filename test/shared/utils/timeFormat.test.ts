import { formatCountdown, formatDuration } from '@/shared/utils/timeFormat';

test.each([
  [0, '00:00'],
  [61, '01:01'],
  [3599, '59:59'],
  [3600, '1:00:00'],
  [999 * 60, '16:39:00'],
])('formatCountdown(%i) is %j', (seconds, expectedText) => {
  expect(formatCountdown(seconds)).toBe(expectedText);
});

test.each([
  [0, '0 min'],
  [1, '<1 min'],
  [59, '<1 min'],
  [119, '1 min'],
  [3600, '1 h'],
  [4200, '1 h 10 min'],
])('formatDuration(%i) is %j', (seconds, expectedText) => {
  expect(formatDuration(seconds)).toBe(expectedText);
});
