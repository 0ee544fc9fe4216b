import { and, eq, inArray, notInArray } from 'drizzle-orm';
import type { Db } from '../database';
import { foodEntries } from '../schema/nutrition';
import { weightLogs } from '../schema/progress';
import { customExercises, sessionExercises, sessions } from '../schema/training';

const sessionsWithLockedExercise = (db: Db) =>
    db
        .select({ id: sessionExercises.sessionId })
        .from(sessionExercises)
        .where(
            inArray(
                sessionExercises.exerciseId,
                db
                    .select({ id: customExercises.id })
                    .from(customExercises)
                    .where(eq(customExercises.locked, true)),
            ),
        );

/** The ids of what may leave in a readable file, oldest first. */
export const EXPORTABLE = {
    session: (db: Db) =>
        db
            .select({ id: sessions.id })
            .from(sessions)
            .where(
                and(
                    eq(sessions.locked, false),
                    notInArray(sessions.id, sessionsWithLockedExercise(db)),
                ),
            )
            .orderBy(sessions.startedAt, sessions.id),
    foodEntry: (db: Db) =>
        db
            .select({ id: foodEntries.id })
            .from(foodEntries)
            .orderBy(foodEntries.date, foodEntries.createdAt),
    weightLog: (db: Db) =>
        db.select({ id: weightLogs.id }).from(weightLogs).orderBy(weightLogs.date),
};
