import { range, sumBy } from 'es-toolkit';
import fc from 'fast-check';
import { containsDate, getPeriod } from '@src/core/progress/periods';
import { DAY_MS, HOUR_MS, localDateOf } from '@src/core/time/localDate';
import { createHistoryService } from '@src/services/history';
import { createStatsService } from '@src/services/progress/stats';
import { createStreakService } from '@src/services/progress/streaks';
import { buildIntakeEntry } from '@test/support/progress';
import { aRoutine, aSession, createWaterLogs } from '@test/support/records';
import { testPhone } from '@test/support/testPhone';
import { restoreTimeZone, setTimeZone, TIME_ZONES } from '@test/support/timeZone';

const PROPERTY_OPTIONS = { seed: 8, numRuns: 30 };
const TIMEOUT_MS = 30_000;
/** Clock changes in `TIME_ZONES`, a leap day and a year end. */
const BOUNDARY_DATES = [
    '2027-03-14',
    '2027-03-28',
    '2027-04-04',
    '2027-09-05',
    '2027-10-03',
    '2027-10-31',
    '2028-02-29',
    '2027-12-31',
];

/** UTC arithmetic, which is independent of the code under test. */
const addDays = (date: string, dayCount: number) =>
    new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 10);

const timeZoneArbitrary = fc.constantFrom(...TIME_ZONES);
const todayArbitrary = fc
    .tuple(fc.constantFrom(...BOUNDARY_DATES), fc.nat(6))
    .map(([date, dayCount]) => addDays(date, dayCount));

const countWhile = (predicate: (index: number) => boolean) => {
    let count = 0;
    while (predicate(count)) count++;
    return count;
};

/** A day-by-day reference for weeks that start on Monday. */
const calculateExpectedStreaks = (dates: Set<string>, today: string, plannedDayCount: number) => {
    const countRun = (lastDate: string) =>
        countWhile((index) => dates.has(addDays(lastDate, -index)));
    const monday = addDays(today, -((new Date(today).getUTCDay() + 6) % 7));
    const isOnPlan = (weeksAgo: number) =>
        range(7).filter((index) => dates.has(addDays(monday, index - 7 * weeksAgo))).length >=
        plannedDayCount;
    return {
        currentDayCount: countRun(today) || countRun(addDays(today, -1)),
        bestDayCount: Math.max(0, ...[...dates].map(countRun)),
        weekCount: Number(isOnPlan(0)) + countWhile((index) => isOnPlan(index + 1)),
    };
};

afterEach(restoreTimeZone);

test(
    'streaks match a reference after any inserts, moves and deletions in any time zones',
    async () => {
        const editArbitrary = fc.record({
            index: fc.nat(29),
            daysAgo: fc.nat(23),
            state: fc.constantFrom('completed', 'abandoned', 'deleted'),
            timeZone: timeZoneArbitrary,
        });
        await fc.assert(
            fc.asyncProperty(
                todayArbitrary,
                fc.integer({ min: 1, max: 7 }),
                fc.array(editArbitrary),
                async (today, plannedDayCount, edits) => {
                    const phone = await testPhone();
                    const history = phone.resolve(createHistoryService);
                    const sessions = range(24).map((index) =>
                        aSession({ id: `session-${index}`, date: addDays(today, -index) }),
                    );
                    await phone.seed({
                        session: sessions,
                        routine: [aRoutine({ weekdays: range(plannedDayCount) })],
                    });
                    const trainedDates = new Map(sessions.map(({ id, date }) => [id, date]));

                    for (const { index, daysAgo, state, timeZone } of edits) {
                        setTimeZone(timeZone);
                        const id = `session-${index}`;
                        const date = addDays(today, -daysAgo);
                        if (state === 'deleted') await history.deleteSession(id);
                        else await history.saveSession(aSession({ id, date, state }));
                        if (state === 'completed') trainedDates.set(id, date);
                        else trainedDates.delete(id);
                    }

                    const { streaks } = await phone.resolve(createStreakService).getStreaks(today);
                    expect(streaks).toMatchObject(
                        calculateExpectedStreaks(
                            new Set(trainedDates.values()),
                            today,
                            plannedDayCount,
                        ),
                    );
                },
            ),
            PROPERTY_OPTIONS,
        );
    },
    TIMEOUT_MS,
);

test(
    'a streak keeps its length after travel to any time zone',
    async () => {
        await fc.assert(
            fc.asyncProperty(
                todayArbitrary,
                fc.constantFrom('00:30', '23:30'),
                timeZoneArbitrary,
                timeZoneArbitrary,
                async (today, time, origin, destination) => {
                    setTimeZone(origin);
                    const phone = await testPhone();
                    const now = new Date(`${today}T${time}`).getTime();
                    await phone.seed({
                        session: range(10).map((daysAgo) =>
                            aSession({ date: addDays(today, -daysAgo) }),
                        ),
                    });

                    setTimeZone(destination);
                    const { streaks } = await phone
                        .resolve(createStreakService)
                        .getStreaks(localDateOf(now));
                    expect(streaks).toMatchObject({ currentDayCount: 10, bestDayCount: 10 });
                },
            ),
            PROPERTY_OPTIONS,
        );
    },
    TIMEOUT_MS,
);

test.each(['week', 'month'] as const)(
    'day totals add up to the %s total after travel',
    async (unit) => {
        const dayOffsetsArbitrary = fc.array(fc.integer({ min: -10, max: 10 }), { minLength: 15 });
        await fc.assert(
            fc.asyncProperty(
                todayArbitrary,
                dayOffsetsArbitrary,
                timeZoneArbitrary,
                timeZoneArbitrary,
                async (today, dayOffsets, origin, destination) => {
                    setTimeZone(origin);
                    const phone = await testPhone();
                    const dates = dayOffsets.map((dayOffset) => addDays(today, dayOffset));
                    await phone.seed({
                        session: dates.map((date) => aSession({ date })),
                        foodEntry: dates.map((date) => buildIntakeEntry(date, 400)),
                        waterLog: dates.flatMap((date) => createWaterLogs(1, date)),
                        fast: dates.map((date, index) => ({
                            id: `fast-${index}`,
                            date,
                            startedAt: 0,
                            endedAt: HOUR_MS,
                            goalH: 16,
                        })),
                    });

                    setTimeZone(destination);
                    const stats = phone.resolve(createStatsService);
                    const period = getPeriod(unit, today, 1);
                    const { days } = await stats.getCalendar(period);
                    const { current } = await stats.getPeriodStats(period, today);
                    const recordCount = dates.filter((date) => containsDate(period, date)).length;
                    const valuesPerRecord = {
                        sessionCount: 1,
                        durationS: 1800,
                        volumeKg: 480,
                        kcal: 400,
                        waterMl: 250,
                        fastingS: 3600,
                    };
                    const flatDays = days.map((day) => ({ ...day, kcal: day.intake?.kcal ?? 0 }));
                    for (const [key, value] of Object.entries(valuesPerRecord)) {
                        expect(sumBy(flatDays, (day) => day[key])).toBe(recordCount * value);
                        expect(current[key]).toBe(recordCount * value);
                    }
                },
            ),
            PROPERTY_OPTIONS,
        );
    },
    TIMEOUT_MS,
);
