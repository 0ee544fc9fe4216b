import { and, desc, eq, gt, gte, lt, max, min, sql, type Column } from 'drizzle-orm';
import { orderBy } from 'es-toolkit';
import { bestsOf, type Bests, type RecordMetric } from '@src/core/sessions/figures';
import type { Session } from '@src/core/sessions/session';
import type { Db } from '../database';
import { sessionStore } from '../records/sessionStore';
import { sessionExercises, sessions } from '../schema/training';

export type SessionCursor = Pick<Session, 'startedAt' | 'id'>;

const readNewestFirst = async (db: Db, rows: { id: string }[]) => {
    const records = await sessionStore.read(
        db,
        rows.map(({ id }) => id),
    );
    return orderBy(records, ['startedAt', 'id'], ['desc', 'desc']);
};

/** Keyset pagination, so that the cost of a page does not depend on its depth. */
export const listSessionsBefore = async (db: Db, cursor: SessionCursor | null, limit: number) => {
    const { id, startedAt } = sessions;
    const rows = await db
        .select({ id })
        .from(sessions)
        .where(
            cursor ? sql`(${startedAt}, ${id}) < (${cursor.startedAt}, ${cursor.id})` : undefined,
        )
        .orderBy(desc(startedAt), desc(id))
        .limit(limit);
    return readNewestFirst(db, rows);
};

export const listSessionsWithExercise = async (db: Db, exerciseId: string, limit: number) => {
    const rows = await db
        .select({ id: sessionExercises.sessionId })
        .from(sessionExercises)
        .where(eq(sessionExercises.exerciseId, exerciseId))
        .orderBy(desc(sessionExercises.startedAt))
        .limit(limit);
    return readNewestFirst(db, rows);
};

/** The exercise's bests in sessions that started before `before`, or in all if it is omitted. */
export const readBests = async (db: Db, exerciseId: string, before?: number): Promise<Bests> => {
    const selectMax = (column: Column) => sql<number>`coalesce(max(${column}), 0)`;
    const [bests] = await db
        .select({
            oneRepMaxKg: selectMax(sessionExercises.oneRepMaxKg),
            topWeightKg: selectMax(sessionExercises.topWeightKg),
            topReps: selectMax(sessionExercises.topReps),
            topDistanceM: selectMax(sessionExercises.topDistanceM),
            topHoldS: selectMax(sessionExercises.topHoldS),
        })
        .from(sessionExercises)
        .where(
            and(
                eq(sessionExercises.exerciseId, exerciseId),
                before === undefined ? undefined : lt(sessionExercises.startedAt, before),
            ),
        );
    return bests ?? bestsOf([]);
};

export interface MetricSeriesRequest {
    exerciseId: string;
    metric: RecordMetric;
    since: number;
}

/** Divides the trained span into `bucketCount` equal buckets, and returns the best value of each. */
export const listMetricSeries = async (
    db: Db,
    { exerciseId, metric, since }: MetricSeriesRequest,
    bucketCount: number,
) => {
    const { startedAt } = sessionExercises;
    const column = sessionExercises[metric];
    const condition = and(
        eq(sessionExercises.exerciseId, exerciseId),
        gte(startedAt, since),
        gt(column, 0),
    );
    const [span] = await db
        .select({ first: min(startedAt), last: max(startedAt) })
        .from(sessionExercises)
        .where(condition);
    const first = span?.first ?? 0;
    const bucketMs = ((span?.last ?? 0) - first + 1) / bucketCount;
    // With a single max(), SQLite takes the other columns from the row that holds the maximum.
    return db
        .select({ at: startedAt, value: sql<number>`max(${column})` })
        .from(sessionExercises)
        .where(condition)
        .groupBy(sql`cast((${startedAt} - ${first}) / ${bucketMs} as integer)`)
        .orderBy(startedAt);
};
