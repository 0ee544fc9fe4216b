import { sortBy, sumBy } from 'es-toolkit';
import type { CustomExercise } from '../../exercises/customExercise';
import type { Measure, MuscleGroup } from '../../exercises/taxonomy';
import { INTERVAL_EXERCISE_ID } from '../../routines/quickTimer';
import type { LoggedSet } from '../../sessions/session';
import { groupInMap } from '../../transfer/groupInMap';
import type { NamedExercise, Workout } from '../log';
import { fingerprint, glossary } from '../text';
import { createNameMatcher, type Match, type NameIndex } from './match';
import { isImplement, extractNameTerms } from './terms';

/** Exercise ids that the user chose, by the fingerprint of the name. */
export type Choices = Record<string, string>;

/** One exercise of a log, under all its spellings. */
export interface ResolvedName {
    key: string;
    sets: number;
    /** What it becomes unless the user chooses otherwise: a known exercise, or `custom`. */
    exerciseId: string;
    /** A catalogue exercise that it may be. */
    suggestedId: string | null;
    /** The exercise to create if it is kept as the user's own. */
    custom: CustomExercise;
}

const groupNamed = glossary<MuscleGroup>([
    ['chest', 'chest'],
    ['back', 'back'],
    ['shoulders', 'shoulders'],
    ['biceps', 'biceps'],
    ['triceps', 'triceps'],
    ['core', 'abs, core'],
    ['cardio', 'cardio'],
]);

const measureOf = (sets: readonly LoggedSet[]): Measure => {
    if (sets.some(({ reps }) => reps)) return 'reps';
    if (sets.some(({ distanceM }) => distanceM)) return 'distance';
    return sets.some(({ durationS }) => durationS) ? 'time' : 'reps';
};

const customFor = (key: string, first: NamedExercise, match: Match | null): CustomExercise => ({
    id: `import-${key}`,
    name: first.name,
    instructions: '',
    muscleGroup: groupNamed(first.category) ?? match?.exercise.muscleGroup ?? 'fullBody',
    equipment: extractNameTerms(first.name).filter(isImplement),
    measure: measureOf(first.sets),
    oneSided: false,
    isArchived: false,
    locked: false,
});

interface KnownExercises {
    index: NameIndex;
    customExercises: readonly CustomExercise[];
    /** From earlier imports. */
    choices: Choices;
}

/** The user's earlier choice wins, then their own exercise of that name, then a confident match. */
export const resolveNames = (
    workouts: readonly Workout[],
    known: KnownExercises,
): ResolvedName[] => {
    const matchName = createNameMatcher(known.index);
    const ownExercises = [
        // The CSV export writes this id as the name of a quick timer's sets.
        { id: INTERVAL_EXERCISE_ID, name: INTERVAL_EXERCISE_ID },
        ...known.customExercises.filter(({ locked }) => !locked),
    ];
    const ownIdsByKey = new Map(ownExercises.map(({ id, name }) => [fingerprint(name), id]));
    const existingIds = new Set([...ownExercises, ...known.index.exercises].map(({ id }) => id));

    const entriesByKey = groupInMap(
        workouts.flatMap(({ exercises }) => exercises),
        ({ exerciseId }) => exerciseId,
    );
    const resolvedNames = [...entriesByKey].map(([key, entries]): ResolvedName => {
        const [firstEntry] = entries;
        const hasLoad = entries.some(({ sets }) => sets.some((set) => set.weightKg && set.reps));
        const match = matchName(firstEntry.name, hasLoad);
        const custom = customFor(key, firstEntry, match);
        const earlierId = [known.choices[key], ownIdsByKey.get(key), custom.id].find(
            (id) => id && existingIds.has(id),
        );
        return {
            key,
            sets: sumBy(entries, ({ sets }) => sets.length),
            exerciseId: earlierId ?? (match?.isConfident ? match.exercise.id : custom.id),
            suggestedId: match?.exercise.id ?? null,
            custom,
        };
    });
    return sortBy(resolvedNames, [({ sets }) => -sets]);
};

export const chosenFor = (name: ResolvedName, choices: Choices): string =>
    choices[name.key] ?? name.exerciseId;

export const countMatchedSets = (names: readonly ResolvedName[], choices: Choices): number =>
    sumBy(names, (name) => (chosenFor(name, choices) === name.custom.id ? 0 : name.sets));
