import { and, between, countDistinct, eq, min, sql } from 'drizzle-orm';
import { getPeriod, type DateRange } from '@src/core/progress/periods';
import { countPlannedDays, type Streaks } from '@src/core/progress/streak';
import type { LocalDate } from '@src/core/time/localDate';
import type { Db } from '../database';
import { routines, sessions } from '../schema/training';
import { readBestDayStreak, readCurrentDayStreak } from './dayStreaks';

export const readPlannedDayCount = async (db: Db): Promise<number> =>
    countPlannedDays(await db.select({ weekdays: routines.weekdays }).from(routines));

/** A week's plan is the lowest `plannedDayCount` of its sessions, or else `defaultDayCount`. */
const readWeekProgress = async (db: Db, { from, to }: DateRange, defaultDayCount: number) => {
    const [week] = await db
        .select({
            trainedDayCount: countDistinct(sessions.date),
            plannedDayCount: min(sessions.plannedDayCount),
        })
        .from(sessions)
        .where(and(between(sessions.date, from, to), eq(sessions.state, 'completed')));
    return {
        trainedDayCount: week?.trainedDayCount ?? 0,
        plannedDayCount: week?.plannedDayCount ?? defaultDayCount,
    };
};

/** Steps back from `weekStart` and stops at the first week off plan, so it reads no older session. */
const countPastWeeksOnPlan = async (db: Db, weekStart: LocalDate, defaultDayCount: number) => {
    const [row] = await db.values<[weekCount: number]>(sql`
        with recursive weeks(weekStart) as (
            select ${weekStart}
            union all
            select date(weekStart, '-7 days') from weeks
            where (
                select count(distinct date) >= coalesce(min(plannedDayCount), ${defaultDayCount})
                from ${sessions}
                where state = 'completed' and date >= date(weekStart, '-7 days') and date < weekStart
            )
        )
        select count(*) - 1 from weeks`);
    return row?.[0] ?? 0;
};

export const readStreaks = async (
    db: Db,
    today: LocalDate,
    firstWeekday: number,
): Promise<Streaks> => {
    const week = getPeriod('week', today, firstWeekday);
    const defaultDayCount = await readPlannedDayCount(db);
    const currentWeek = await readWeekProgress(db, week, defaultDayCount);
    const pastWeekCount = await countPastWeeksOnPlan(db, week.from, defaultDayCount);
    const isCurrentWeekOnPlan = currentWeek.trainedDayCount >= currentWeek.plannedDayCount;
    return {
        currentDayCount: await readCurrentDayStreak(db, today),
        bestDayCount: await readBestDayStreak(db),
        weekCount: isCurrentWeekOnPlan ? pastWeekCount + 1 : pastWeekCount,
        currentWeek,
    };
};
