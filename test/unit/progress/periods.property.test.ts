import fc from 'fast-check';
import {
    containsDate,
    getPeriod,
    getPreviousPeriod,
    listDates,
    PERIOD_UNITS,
} from '@src/core/progress/periods';
import { DAY_MS } from '@src/core/time/localDate';
import { restoreTimeZone, setTimeZone, TIME_ZONES } from '@test/support/timeZone';

const formatUtcDate = (instant: number) => new Date(instant).toISOString().slice(0, 10);

const assertForAllPeriods = (assertion) =>
    fc.assert(
        fc.property(
            fc.constantFrom(...TIME_ZONES),
            fc.constantFrom(...PERIOD_UNITS),
            fc.integer({ min: 0, max: 3000 }),
            fc.constantFrom(0, 1, 6),
            (timeZone, unit, dayOffset, firstWeekday) => {
                setTimeZone(timeZone);
                const date = formatUtcDate(Date.UTC(2022, 0, 1 + dayOffset));
                assertion(getPeriod(unit, date, firstWeekday), date);
            },
        ),
        { seed: 8, numRuns: 400 },
    );

afterEach(restoreTimeZone);

test('setTimeZone changes the offset of Date', () => {
    setTimeZone('Pacific/Auckland');
    expect(new Date('2027-01-07T00:00:00Z').getHours()).toBe(13);
});

test('a period contains its date', () => {
    assertForAllPeriods((period, date) => expect(containsDate(period, date)).toBe(true));
});

test('a period and the previous one list consecutive dates', () => {
    assertForAllPeriods((period) => {
        const dates = [...listDates(getPreviousPeriod(period)), ...listDates(period)];
        expect(dates).toEqual(
            dates.map((_, index) => formatUtcDate(Date.parse(dates[0]) + index * DAY_MS)),
        );
    });
});

test.each([
    ['month', '2028-02-10', 1, '2028-02-01', '2028-02-29'],
    ['week', '2027-01-03', 1, '2026-12-28', '2027-01-03'],
    ['week', '2027-01-03', 0, '2027-01-03', '2027-01-09'],
] as const)(
    'the %s of %s with first weekday %d is %s to %s',
    (unit, date, firstWeekday, from, to) => {
        expect(getPeriod(unit, date, firstWeekday)).toEqual({ unit, from, to });
    },
);
