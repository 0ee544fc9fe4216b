import { exerciseFromCustom, type CustomExercise } from './customExercise';
import type { Exercise } from './exercise';

/** The catalogue and the user's own exercises, in one language. */
export interface ExerciseLibrary {
    /** What can be picked: deleted custom exercises are left out. */
    all: readonly Exercise[];
    /** Finds deleted ones too. An id from a newer catalogue is unknown. */
    byId: ReadonlyMap<string, Exercise>;
}

export const libraryOf = (
    catalogue: readonly Exercise[],
    custom: readonly CustomExercise[],
): ExerciseLibrary => {
    const own = custom.map(exerciseFromCustom);
    return {
        all: [...own.filter((_, position) => !custom[position]?.isArchived), ...catalogue],
        byId: new Map([...own, ...catalogue].map((exercise) => [exercise.id, exercise])),
    };
};

/** Finds the selectable exercise whose display name is `name`, ignoring case and outer whitespace. */
export const findExerciseByName = (
    { all }: ExerciseLibrary,
    name: string,
): Exercise | undefined => {
    const lowerCaseName = name.trim().toLowerCase();
    return all.find((exercise) => exercise.name.toLowerCase() === lowerCaseName);
};
