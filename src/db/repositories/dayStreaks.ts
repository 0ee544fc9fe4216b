import { between, desc, lte, max, sql } from 'drizzle-orm';
import { shiftDate, type LocalDate } from '@src/core/time/localDate';
import type { Db } from '../database';
import { dayStreaks } from '../schema/progress';
import { sessions } from '../schema/training';

/** The latest streak that overlaps the inclusive range from `from` to `to`. */
const findOverlappingStreak = async (db: Db, from: LocalDate, to: LocalDate) => {
    const [streak] = await db
        .select()
        .from(dayStreaks)
        .where(lte(dayStreaks.firstDate, to))
        .orderBy(desc(dayStreaks.firstDate))
        .limit(1);
    return streak && streak.lastDate >= from ? streak : null;
};

/** Includes tomorrow, on which a session is dated after westward travel. */
export const readCurrentDayStreak = async (db: Db, today: LocalDate): Promise<number> =>
    (await findOverlappingStreak(db, shiftDate(today, -1), shiftDate(today, 1)))?.dayCount ?? 0;

export const readBestDayStreak = async (db: Db): Promise<number> => {
    const [best] = await db.select({ dayCount: max(dayStreaks.dayCount) }).from(dayStreaks);
    return best?.dayCount ?? 0;
};

/** Rebuilds the streaks that a change to the sessions on `changedDates` can split, join or resize. */
export const rebuildDayStreaks = async (db: Db, changedDates: readonly LocalDate[]) => {
    const sortedDates = [...changedDates].sort();
    const earliestDate = sortedDates[0];
    const latestDate = sortedDates.at(-1);
    if (earliestDate === undefined || latestDate === undefined) return;

    const dayBefore = shiftDate(earliestDate, -1);
    const dayAfter = shiftDate(latestDate, 1);
    const from = (await findOverlappingStreak(db, dayBefore, dayBefore))?.firstDate ?? earliestDate;
    const to = (await findOverlappingStreak(db, dayAfter, dayAfter))?.lastDate ?? latestDate;

    await db.delete(dayStreaks).where(between(dayStreaks.firstDate, from, to));
    // The day number minus the row number is constant within a run of consecutive dates.
    await db.run(sql`insert into ${dayStreaks} (firstDate, lastDate, dayCount)
        select min(date), max(date), count(*)
        from (
            select date, julianday(date) - row_number() over (order by date) as streakKey
            from ${sessions}
            where state = 'completed' and date between ${from} and ${to}
            group by date
        )
        group by streakKey`);
};
