import { desc, max } from 'drizzle-orm';
import { uniq } from 'es-toolkit';
import type { CustomExercise } from '@src/core/exercises/customExercise';
import type { Db } from '../database';
import { customExercises, routines, sessionExercises } from '../schema/training';

export const listCustomExercises = (db: Db): Promise<CustomExercise[]> =>
    db.select().from(customExercises);

/** Returns the exercise ids in the history, most recent first, then those only in routines. */
export const listUsedExerciseIds = async (db: Db): Promise<string[]> => {
    const performed = await db
        .select({ exerciseId: sessionExercises.exerciseId })
        .from(sessionExercises)
        .groupBy(sessionExercises.exerciseId)
        .orderBy(desc(max(sessionExercises.startedAt)));
    const planned = await db.select({ items: routines.items }).from(routines);
    return uniq(
        [...performed, ...planned.flatMap(({ items }) => items)].map(
            ({ exerciseId }) => exerciseId,
        ),
    );
};
