import { getCalendars } from 'expo-localization';

import { deviceLocale } from '@/shared/services/device/locale';

jest.mock('expo-localization');

const getCalendarsMock = getCalendars as jest.Mock;

test.each([
  [1, 0],
  [2, 1],
  [7, 6],
])('converts the library’s first weekday %i to %i', (firstWeekday, expectedWeekday) => {
  getCalendarsMock.mockReturnValue([{ firstWeekday }]);

  expect(deviceLocale.getFirstWeekday()).toBe(expectedWeekday);
});

test.each([true, false])('reports a 24-hour clock preference of %s', (uses24hourClock) => {
  getCalendarsMock.mockReturnValue([{ uses24hourClock }]);

  expect(deviceLocale.uses24HourClock()).toBe(uses24hourClock);
});
