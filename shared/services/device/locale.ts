import { getCalendars, Weekday } from 'expo-localization';

import type { DeviceLocale } from '../services';

export const deviceLocale: DeviceLocale = {
  uses24HourClock: () => getCalendars()[0].uses24hourClock ?? true,
  getFirstWeekday: () => (getCalendars()[0].firstWeekday ?? Weekday.MONDAY) - Weekday.SUNDAY,
};
