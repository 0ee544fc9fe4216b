import { bestsOf, volumeOf } from '@src/core/sessions/figures';
import { sessionSchema, type Session } from '@src/core/sessions/session';
import { isAmong, putRows } from '../bulk';
import type { Db } from '../database';
import { sessionExercises, sessions } from '../schema/training';
import type { RecordStore } from './store';

const exerciseRowsOf = (session: Session) =>
    session.exercises.map((exercise, position) => ({
        ...exercise,
        ...bestsOf(exercise.sets),
        sessionId: session.id,
        position,
        startedAt: session.startedAt,
        workSets: exercise.sets.filter((set) => set.kind !== 'warmup').length,
    }));

const removeExercises = (db: Db, ids: readonly string[]) =>
    db.delete(sessionExercises).where(isAmong(sessionExercises.sessionId, ids));

export const sessionStore: RecordStore<Session> = {
    schema: sessionSchema,
    table: sessions,

    read: async (db, ids) => {
        const { sessionId, exerciseId, blockId, sets, position } = sessionExercises;
        const heads = await db.select().from(sessions).where(isAmong(sessions.id, ids));
        const parts = await db
            .select({ sessionId, exerciseId, blockId, sets })
            .from(sessionExercises)
            .where(isAmong(sessionId, ids))
            .orderBy(sessionId, position);
        const byId = new Map<string, Session>(
            heads.map((head) => [head.id, { ...head, exercises: [] }]),
        );
        for (const { sessionId: id, ...exercise } of parts) byId.get(id)?.exercises.push(exercise);
        return [...byId.values()];
    },

    put: async (db, records) => {
        await removeExercises(
            db,
            records.map(({ id }) => id),
        );
        const heads = records.map((session) => ({
            ...session,
            volumeKg: volumeOf(session.exercises),
        }));
        await putRows(db, sessions, heads);
        await putRows(db, sessionExercises, records.flatMap(exerciseRowsOf));
    },

    remove: async (db, ids) => {
        await removeExercises(db, ids);
        await db.delete(sessions).where(isAmong(sessions.id, ids));
    },
};
