import { between, count, eq, sql, sum } from 'drizzle-orm';
import { compact, keyBy } from 'es-toolkit';
import { targetsOn } from '@src/core/nutrition/targets';
import type { DayTotals } from '@src/core/progress/dayTotals';
import { listDates, type DateRange } from '@src/core/progress/periods';
import { SECOND_MS, type LocalDate } from '@src/core/time/localDate';
import type { Db } from '../database';
import { fasts, targets, waterLogs } from '../schema/nutrition';
import { sessionExercises, sessions } from '../schema/training';
import { dailyTotals, findEffectiveTargets } from './foodLog';

const keyByDate = <Row extends { date: LocalDate }>(rows: Row[]) => keyBy(rows, ({ date }) => date);

const sumTrainingByDate = (db: Db, { from, to }: DateRange) =>
    db
        .select({
            date: sessions.date,
            isTrained: sql`max(${eq(sessions.state, 'completed')})`.mapWith(Boolean),
            sessionCount: count(),
            durationS: sum(sessions.durationS).mapWith(Number),
            volumeKg: sum(sessions.volumeKg).mapWith(Number),
        })
        .from(sessions)
        .where(between(sessions.date, from, to))
        .groupBy(sessions.date);

const sumWaterByDate = (db: Db, { from, to }: DateRange) =>
    db
        .select({ date: waterLogs.date, ml: sum(waterLogs.ml).mapWith(Number) })
        .from(waterLogs)
        .where(between(waterLogs.date, from, to))
        .groupBy(waterLogs.date);

const sumFastingByDate = (db: Db, { from, to }: DateRange) =>
    db
        .select({
            date: fasts.date,
            fastCount: count(),
            durationMs: sum(sql`${fasts.endedAt} - ${fasts.startedAt}`).mapWith(Number),
        })
        .from(fasts)
        .where(between(fasts.date, from, to))
        .groupBy(fasts.date);

/** The targets in force at any time in the range, oldest first. */
const listEffectiveTargets = async (db: Db, { from, to }: DateRange) =>
    compact([
        await findEffectiveTargets(db, from),
        ...(await db
            .select()
            .from(targets)
            .where(between(targets.id, from, to))
            .orderBy(targets.id)),
    ]);

/** One element for every date of `dateRange`, including dates without records. */
export const listDayTotals = async (db: Db, dateRange: DateRange): Promise<DayTotals[]> => {
    const training = keyByDate(await sumTrainingByDate(db, dateRange));
    const intake = keyByDate(await dailyTotals(db, dateRange.from, dateRange.to));
    const water = keyByDate(await sumWaterByDate(db, dateRange));
    const fasting = keyByDate(await sumFastingByDate(db, dateRange));
    const effectiveTargets = await listEffectiveTargets(db, dateRange);
    return listDates(dateRange).map((date) => ({
        date,
        isTrained: training[date]?.isTrained ?? false,
        sessionCount: training[date]?.sessionCount ?? 0,
        durationS: training[date]?.durationS ?? 0,
        volumeKg: training[date]?.volumeKg ?? 0,
        intake: intake[date] ?? null,
        targets: targetsOn(effectiveTargets, date),
        waterMl: water[date]?.ml ?? 0,
        fastCount: fasting[date]?.fastCount ?? 0,
        fastingS: (fasting[date]?.durationMs ?? 0) / SECOND_MS,
    }));
};

export const sumSetsByExercise = (db: Db, { from, to }: DateRange) =>
    db
        .select({
            exerciseId: sessionExercises.exerciseId,
            setCount: sum(sessionExercises.workSets).mapWith(Number),
        })
        .from(sessions)
        .innerJoin(sessionExercises, eq(sessionExercises.sessionId, sessions.id))
        .where(between(sessions.date, from, to))
        .groupBy(sessionExercises.exerciseId);

export const listSessionsOnDate = (db: Db, date: LocalDate) => {
    const { id, name, state, durationS, volumeKg } = sessions;
    return db
        .select({ id, name, state, durationS, volumeKg })
        .from(sessions)
        .where(eq(sessions.date, date))
        .orderBy(sessions.startedAt);
};

export const listFastsOnDate = (db: Db, date: LocalDate) =>
    db.select().from(fasts).where(eq(fasts.date, date)).orderBy(fasts.endedAt);
