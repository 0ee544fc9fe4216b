import { getCalendars } from 'expo-localization';

/** Expo counts from 1 for Sunday. */
export const firstWeekday = (): number => (getCalendars()[0].firstWeekday ?? 2) - 1;
