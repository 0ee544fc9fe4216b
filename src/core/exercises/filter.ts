import type { ExerciseFacts } from './exercise';
import type { Equipment, MuscleGroup } from './taxonomy';

/** `null` matches every exercise. */
export interface ExerciseFilter {
    muscleGroup: MuscleGroup | null;
    equipment: Equipment | null;
}

export const EMPTY_FILTER: ExerciseFilter = { muscleGroup: null, equipment: null };

export const matchesFilter = (
    exercise: ExerciseFacts,
    { muscleGroup, equipment }: ExerciseFilter,
): boolean =>
    (muscleGroup === null || exercise.muscleGroup === muscleGroup) &&
    (equipment === null || exercise.equipment.includes(equipment));
