import { getCalendars, Weekday } from 'expo-localization';

export const phoneFirstWeekday = (): number =>
  (getCalendars()[0].firstWeekday ?? Weekday.MONDAY) - Weekday.SUNDAY;
