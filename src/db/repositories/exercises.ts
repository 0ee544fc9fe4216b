import { sql } from 'drizzle-orm';
import { uniq } from 'es-toolkit';
import type { CustomExercise } from '@src/core/exercises/customExercise';
import type { Db } from '../database';
import { customExercises, routines, sessionExercises } from '../schema/training';

export const listCustomExercises = (db: Db): Promise<CustomExercise[]> =>
    db.select().from(customExercises);

/** Seeks the index from one distinct id to the next, where `group by` would scan the whole history. */
const listPerformedExerciseIds = async (db: Db): Promise<string[]> => {
    const rows = await db.values<[string]>(sql`
        with recursive performed (id) as (
            select min(exerciseId) from ${sessionExercises}
            union all
            select (select min(exerciseId) from ${sessionExercises} where exerciseId > performed.id)
            from performed where id is not null
        )
        select id from performed where id is not null
        order by (select max(startedAt) from ${sessionExercises} where exerciseId = performed.id) desc`);
    return rows.map(([id]) => id);
};

/** Returns the exercise ids in the history, most recent first, then those only in routines. */
export const listUsedExerciseIds = async (db: Db): Promise<string[]> => {
    const performedIds = await listPerformedExerciseIds(db);
    const planned = await db.select({ items: routines.items }).from(routines);
    return uniq([
        ...performedIds,
        ...planned.flatMap(({ items }) => items.map(({ exerciseId }) => exerciseId)),
    ]);
};
