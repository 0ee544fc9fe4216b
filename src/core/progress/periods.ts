import { endOfMonth } from 'date-fns/endOfMonth';
import { startOfMonth } from 'date-fns/startOfMonth';
import { range } from 'es-toolkit';
import {
    daysBetween,
    localDateOf,
    noonOf,
    shiftDate,
    weekdayOf,
    type LocalDate,
} from '../time/localDate';

export const PERIOD_UNITS = ['day', 'week', 'month'] as const;
export type PeriodUnit = (typeof PERIOD_UNITS)[number];

/** `from` and `to` are inclusive. */
export interface DateRange {
    from: LocalDate;
    to: LocalDate;
}

export interface Period extends DateRange {
    unit: PeriodUnit;
}

/** The index of `date`, from 0 to 6, in a week that starts on `firstWeekday`. */
export const getWeekdayIndex = (date: LocalDate, firstWeekday: number): number =>
    (weekdayOf(date) - firstWeekday + 7) % 7;

/** The day, week or month that contains `date`. */
export const getPeriod = (unit: PeriodUnit, date: LocalDate, firstWeekday: number): Period => {
    switch (unit) {
        case 'day':
            return { unit, from: date, to: date };
        case 'week': {
            const from = shiftDate(date, -getWeekdayIndex(date, firstWeekday));
            return { unit, from, to: shiftDate(from, 6) };
        }
        case 'month':
            return {
                unit,
                from: localDateOf(startOfMonth(noonOf(date))),
                to: localDateOf(endOfMonth(noonOf(date))),
            };
    }
};

export const getPreviousPeriod = ({ unit, from }: Period): Period =>
    getPeriod(unit, shiftDate(from, -1), weekdayOf(from));

/** The `dayCount` days that end on `to`. */
export const getTrailingRange = (to: LocalDate, dayCount: number): DateRange => ({
    from: shiftDate(to, 1 - dayCount),
    to,
});

export const containsDate = ({ from, to }: DateRange, date: LocalDate): boolean =>
    from <= date && date <= to;

export const listDates = ({ from, to }: DateRange): LocalDate[] =>
    range(daysBetween(from, to) + 1).map((offset) => shiftDate(from, offset));
