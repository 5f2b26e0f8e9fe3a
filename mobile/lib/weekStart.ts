import { getCalendars, Weekday } from 'expo-localization';

/** The day on which the phone's calendars start a week, from 0 for Sunday. */
export const weekStart = (): number =>
  (getCalendars()[0].firstWeekday ?? Weekday.MONDAY) - Weekday.SUNDAY;
