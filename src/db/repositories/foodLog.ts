import { and, asc, between, desc, eq, lte, sum } from 'drizzle-orm';
import { mapMacros } from '@src/core/nutrition/macros';
import type { FoodEntry, Macros, Moment, Targets, WaterLog } from '@src/core/nutrition/records';
import type { LocalDate } from '@src/core/time/localDate';
import type { Db } from '../database';
import { foodEntries, targets, waterLogs } from '../schema/nutrition';

/** About a month of meals: enough to know someone's habits, however long their history. */
const LATEST_ENTRIES = 400;

export const entriesOn = (db: Db, date: LocalDate): Promise<FoodEntry[]> =>
    db
        .select()
        .from(foodEntries)
        .where(eq(foodEntries.date, date))
        .orderBy(asc(foodEntries.createdAt));

/** Newest first. */
export const latestEntries = (db: Db, until: LocalDate): Promise<FoodEntry[]> =>
    db
        .select()
        .from(foodEntries)
        .where(lte(foodEntries.date, until))
        .orderBy(desc(foodEntries.date), desc(foodEntries.createdAt))
        .limit(LATEST_ENTRIES);

/** Newest first. `from` and `to` are inclusive. */
export const listMomentEntries = (
    db: Db,
    moment: Moment,
    from: LocalDate,
    to: LocalDate,
): Promise<FoodEntry[]> =>
    db
        .select()
        .from(foodEntries)
        .where(and(between(foodEntries.date, from, to), eq(foodEntries.moment, moment)))
        .orderBy(desc(foodEntries.date), desc(foodEntries.createdAt));

/** The days with something logged, oldest first. Both ends count. */
export const dailyTotals = (
    db: Db,
    from: LocalDate,
    to: LocalDate,
): Promise<(Macros & { date: LocalDate })[]> =>
    db
        .select({
            date: foodEntries.date,
            ...mapMacros((key) => sum(foodEntries[key]).mapWith(Number)),
        })
        .from(foodEntries)
        .where(between(foodEntries.date, from, to))
        .groupBy(foodEntries.date)
        .orderBy(asc(foodEntries.date));

export const drinksOn = (db: Db, date: LocalDate): Promise<WaterLog[]> =>
    db.select().from(waterLogs).where(eq(waterLogs.date, date)).orderBy(asc(waterLogs.createdAt));

/** Oldest first, as `targetsOn` takes them. */
export const targetsHistory = (db: Db): Promise<Targets[]> =>
    db.select().from(targets).orderBy(asc(targets.id));

/** The latest targets dated on or before `date`. */
export const findEffectiveTargets = async (db: Db, date: LocalDate): Promise<Targets | null> =>
    (
        await db
            .select()
            .from(targets)
            .where(lte(targets.id, date))
            .orderBy(desc(targets.id))
            .limit(1)
    )[0] ?? null;
