import { bestsOf, volumeOf } from '@src/core/sessions/figures';
import { sessionSchema, type Session } from '@src/core/sessions/session';
import { isAmong, putRows } from '../bulk';
import type { Db } from '../database';
import { rebuildDayStreaks } from '../repositories/dayStreaks';
import { sessionExercises, sessions } from '../schema/training';
import type { RecordStore } from './store';

const buildExerciseRows = (session: Session) =>
    session.exercises.map(({ exerciseId, blockId, sets }, index) => ({
        sessionId: session.id,
        position: index,
        startedAt: session.startedAt,
        exerciseId,
        blockId,
        sets,
        workSets: sets.filter((set) => set.kind !== 'warmup').length,
        ...bestsOf(sets),
    }));

/** Returns the dates of the deleted sessions. */
const deleteSessionRows = async (db: Db, ids: readonly string[]) => {
    await db.delete(sessionExercises).where(isAmong(sessionExercises.sessionId, ids));
    const rows = await db
        .select({ date: sessions.date })
        .from(sessions)
        .where(isAmong(sessions.id, ids));
    await db.delete(sessions).where(isAmong(sessions.id, ids));
    return rows.map(({ date }) => date);
};

export const sessionStore: RecordStore<Session> = {
    schema: sessionSchema,
    table: sessions,

    read: async (db, ids) => {
        const { sessionId, exerciseId, blockId, sets, position } = sessionExercises;
        const sessionRows = await db.select().from(sessions).where(isAmong(sessions.id, ids));
        const exerciseRows = await db
            .select({ sessionId, exerciseId, blockId, sets })
            .from(sessionExercises)
            .where(isAmong(sessionId, ids))
            .orderBy(sessionId, position);

        const byId = new Map<string, Session>(
            sessionRows.map((row) => [
                row.id,
                { ...row, plannedDayCount: row.plannedDayCount ?? undefined, exercises: [] },
            ]),
        );
        for (const { sessionId: id, ...exercise } of exerciseRows)
            byId.get(id)?.exercises.push(exercise);
        return [...byId.values()];
    },

    put: async (db, records) => {
        const previousDates = await deleteSessionRows(
            db,
            records.map(({ id }) => id),
        );
        const sessionRows = records.map((session) => ({
            ...session,
            plannedDayCount: session.plannedDayCount ?? null,
            volumeKg: volumeOf(session.exercises),
        }));
        await putRows(db, sessions, sessionRows);
        await putRows(db, sessionExercises, records.flatMap(buildExerciseRows));
        await rebuildDayStreaks(db, [...previousDates, ...records.map(({ date }) => date)]);
    },

    remove: async (db, ids) => rebuildDayStreaks(db, await deleteSessionRows(db, ids)),
};
