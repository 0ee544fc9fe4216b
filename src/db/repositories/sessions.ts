import { and, desc, eq, sql } from 'drizzle-orm';
import type { ExerciseEntries } from '@src/core/lifting/lastTime';
import type { LocalDate } from '@src/core/time/localDate';
import type { Db } from '../database';
import { sessionExercises, sessions } from '../schema/training';

const isCompleted = eq(sessions.state, 'completed');

export const listCompletedOn = (db: Db, day: LocalDate) => {
    const { id, routineId, name, durationS, volumeKg, date, startedAt } = sessions;
    return db
        .select({ id, routineId, name, durationS, volumeKg })
        .from(sessions)
        .where(and(eq(date, day), isCompleted))
        .orderBy(startedAt);
};

/** The exercise's entries in each of its latest `workoutCount` workouts, newest first. */
export const listRecentSets = async (
    db: Db,
    id: string,
    workoutCount: number,
): Promise<ExerciseEntries[]> => {
    const { exerciseId, startedAt, position, sets } = sessionExercises;
    const latest = db
        .selectDistinct({ startedAt })
        .from(sessionExercises)
        .where(eq(exerciseId, id))
        .orderBy(desc(startedAt))
        .limit(workoutCount);
    const rows = await db
        .select({ startedAt, sets })
        .from(sessionExercises)
        .where(and(eq(exerciseId, id), sql`${startedAt} in ${latest}`))
        .orderBy(desc(startedAt), position);
    const starts = [...new Set(rows.map((row) => row.startedAt))];
    return starts.map((start) =>
        rows.filter((row) => row.startedAt === start).map((row) => row.sets),
    );
};
