import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';

/** YYYY-MM-DD on the user's own calendar. Unlike an instant, it does not move when they travel. */
export type LocalDate = string;

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export const localDateOf = (instant: number | Date): LocalDate =>
    formatISO(instant, { representation: 'date' });

/** `time` is HH:mm. For a time without a date, pass today: Hermes and `Intl` disagree on past UTC offsets. */
export const parseLocalTime = (date: LocalDate, time: string): Date => parseISO(`${date}T${time}`);

/** Noon, because some clock changes skip midnight. */
export const noonOf = (date: LocalDate): Date => parseLocalTime(date, '12:00');

export const shiftDate = (date: LocalDate, days: number): LocalDate =>
    localDateOf(addDays(noonOf(date), days));

export const daysBetween = (from: LocalDate, to: LocalDate): number =>
    differenceInCalendarDays(noonOf(to), noonOf(from));

/** 0 is Sunday. */
export const weekdayOf = (date: LocalDate): number => noonOf(date).getDay();

export const weekdaysFrom = (firstWeekday: number): number[] =>
    Array.from({ length: 7 }, (_, offset) => (firstWeekday + offset) % 7);
