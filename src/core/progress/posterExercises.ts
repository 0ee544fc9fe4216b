import { uniq } from 'es-toolkit';
import { bestsOf } from '../sessions/figures';
import type { Session } from '../sessions/session';

/** One row for each distinct exercise. A locked session has none: they would reveal its routine. */
export const listPosterExercises = ({ locked, exercises }: Session) => {
    if (locked) return [];
    return uniq(exercises.map(({ exerciseId }) => exerciseId)).map((exerciseId) => {
        const sets = exercises.flatMap((exercise) =>
            exercise.exerciseId === exerciseId ? exercise.sets : [],
        );
        return { exerciseId, setCount: sets.length, topWeightKg: bestsOf(sets).topWeightKg };
    });
};
