import { between, desc, sql } from 'drizzle-orm';
import { range } from 'es-toolkit';
import type { DateRange } from '@src/core/progress/periods';
import type { WeightLog } from '@src/core/progress/records';
import { TREND_DAY_COUNT, type TrendPoint } from '@src/core/progress/weightTrend';
import { daysBetween, type LocalDate } from '@src/core/time/localDate';
import type { Db } from '../database';
import { weightLogs } from '../schema/progress';

/** Oldest first. */
export const listWeighIns = (db: Db, { from, to }: DateRange): Promise<WeightLog[]> =>
    db
        .select()
        .from(weightLogs)
        .where(between(weightLogs.date, from, to))
        .orderBy(weightLogs.date);

/** Newest first. */
export const listLatestWeighIns = (db: Db, limit: number): Promise<WeightLog[]> =>
    db.select().from(weightLogs).orderBy(desc(weightLogs.date)).limit(limit);

export const findFirstWeighIn = async (db: Db): Promise<WeightLog | null> =>
    (await db.select().from(weightLogs).orderBy(weightLogs.date).limit(1))[0] ?? null;

/**
 * The latest weigh-in at each of up to `maxPointCount` evenly spaced dates, oldest first. Each point
 * is an index lookup, so the cost does not depend on the length of the range.
 */
export const sampleTrendPoints = async (
    db: Db,
    { from, to }: DateRange,
    maxPointCount: number,
): Promise<TrendPoint[]> => {
    const lastOffset = daysBetween(from, to);
    const step = Math.max(1, Math.ceil(lastOffset / (maxPointCount - 1)));
    const dayOffsets = [...range(0, lastOffset, step), lastOffset];
    const rows = await db.values<[date: LocalDate, kg: number, trendKg: number]>(sql`
        select point.date, point.kg, (
            select avg(kg) from ${weightLogs}
            where date between date(point.date, ${`${1 - TREND_DAY_COUNT} days`}) and point.date
        )
        from ${weightLogs} as point
        where point.date in (
            select (
                select max(date) from ${weightLogs}
                where date between ${from} and date(${from}, value || ' days')
            )
            from json_each(${JSON.stringify(dayOffsets)})
        )
        order by point.date`);
    return rows.map(([date, kg, trendKg]) => ({ date, kg, trendKg }));
};
