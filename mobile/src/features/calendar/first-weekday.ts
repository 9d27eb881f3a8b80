import { useCalendars, Weekday } from 'expo-localization';

/** As set on the phone; 0 is Sunday. */
export const useFirstWeekday = () => (useCalendars()[0].firstWeekday ?? Weekday.MONDAY) - Weekday.SUNDAY;
