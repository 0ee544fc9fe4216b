import { sortBy, sumBy } from 'es-toolkit';
import type { CustomExercise } from '../../exercises/customExercise';
import type { Measure, MuscleGroup } from '../../exercises/taxonomy';
import type { LoggedSet } from '../../sessions/session';
import { groupInMap } from '../../transfer/groupInMap';
import type { NamedExercise, Workout } from '../log';
import { fingerprint, glossary } from '../text';
import { nameMatcher, type Match, type NameIndex } from './match';
import { isImplement, termsIn } from './terms';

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
    equipment: termsIn(first.name).filter(isImplement),
    measure: measureOf(first.sets),
    oneSided: false,
    isArchived: false,
    locked: false,
});

export interface KnownExercises {
    index: NameIndex;
    customExercises: readonly CustomExercise[];
    /** From earlier imports. */
    choices: Choices;
}

/** The user's earlier choice wins, then their own exercise of that name, then a sure match. */
export const resolveNames = (
    workouts: readonly Workout[],
    known: KnownExercises,
): ResolvedName[] => {
    const matchOf = nameMatcher(known.index);
    const own = known.customExercises.filter(({ locked }) => !locked);
    const ownIds = new Map(own.map(({ id, name }) => [fingerprint(name), id]));
    const existingIds = new Set([...own, ...known.index.exercises].map(({ id }) => id));

    const byKey = groupInMap(
        workouts.flatMap(({ exercises }) => exercises),
        ({ exerciseId }) => exerciseId,
    );
    const resolved = [...byKey].map(([key, uses]): ResolvedName => {
        const [first] = uses;
        const match = matchOf(first.name);
        const custom = customFor(key, first, match);
        const earlierId = [known.choices[key], ownIds.get(key), custom.id].find(
            (id) => id && existingIds.has(id),
        );
        return {
            key,
            sets: sumBy(uses, ({ sets }) => sets.length),
            exerciseId: earlierId ?? (match?.isSure ? match.exercise.id : custom.id),
            suggestedId: match?.exercise.id ?? null,
            custom,
        };
    });
    return sortBy(resolved, [({ sets }) => -sets]);
};

export const chosenFor = (name: ResolvedName, choices: Choices): string =>
    choices[name.key] ?? name.exerciseId;

export const countMatchedSets = (names: readonly ResolvedName[], choices: Choices): number =>
    sumBy(names, (name) => (chosenFor(name, choices) === name.custom.id ? 0 : name.sets));
