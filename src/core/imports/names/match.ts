import { maxBy, minBy, sortBy, sumBy } from 'es-toolkit';
import type { ExerciseFacts } from '../../exercises/exercise';
import { plainly } from '../text';
import { isImplement, termsIn } from './terms';

export interface IndexedExercise extends Pick<ExerciseFacts, 'id' | 'muscleGroup' | 'commonness'> {
    /** Its name in each language, spelt plainly. */
    titles: string[];
    /** The terms of each of its names and synonyms. */
    names: string[][];
}

/** The catalogue's names in all languages, prepared when the app is built. */
export interface NameIndex {
    exercises: IndexedExercise[];
    /** For each term, the positions of the exercises that it is true of. */
    postings: [string, number[]][];
}

export interface Match {
    exercise: IndexedExercise;
    /** A doubtful match is only ever a suggestion. */
    isSure: boolean;
}

/** Below this share of meaning in common, a suggestion is noise. */
const LEAST_LIKENESS = 0.5;

/**
 * How fully a name accounts for an exercise that all its terms are true of: it may say just what
 * one of the exercise's names says, add true details, or leave out the implement.
 */
const fitOf = (exercise: IndexedExercise, title: string, terms: string[]) => {
    if (exercise.titles.includes(title)) return 300;
    const fits = exercise.names.map((name) => {
        const unsaid = name.filter((term) => !terms.includes(term));
        if (unsaid.length === 0) return name.length === terms.length ? 200 : 100 + name.length;
        return unsaid.every(isImplement) ? name.length - unsaid.length : 0;
    });
    return Math.max(...fits);
};

export const nameMatcher = ({ exercises, postings }: NameIndex) => {
    const positions = new Map(postings);
    const holders = (term: string) => positions.get(term) ?? [];
    const weightOf = (term: string) => Math.log(exercises.length / (holders(term).length + 20));

    const closest = (terms: string[]) => {
        const shared = new Map<number, number>();
        for (const term of terms) {
            const weight = weightOf(term);
            for (const at of holders(term)) shared.set(at, (shared.get(at) ?? 0) + weight);
        }
        const total = sumBy(terms, weightOf);
        const rated = [...shared].flatMap(([at, weight]) => {
            const exercise = exercises[at];
            if (!exercise || weight < total * LEAST_LIKENESS) return [];
            const unsaid = exercise.names.map((name) =>
                sumBy(name, (term) => (terms.includes(term) ? 0 : weightOf(term))),
            );
            return { exercise, likeness: weight / (total + Math.min(...unsaid)) };
        });
        return maxBy(
            rated.filter(({ likeness }) => likeness >= LEAST_LIKENESS),
            ({ exercise, likeness }) => likeness - exercise.commonness / 100,
        )?.exercise;
    };

    return (name: string): Match | null => {
        const title = plainly(name);
        const terms = termsIn(name);
        const fitting = (minBy(terms.map(holders), ({ length }) => length) ?? [])
            .filter((at) => terms.every((term) => holders(term).includes(at)))
            .flatMap((at) => exercises[at] ?? [])
            .map((exercise) => ({ exercise, fit: fitOf(exercise, title, terms) }))
            .filter(({ fit }) => fit > 0);
        const [best, next] = sortBy(fitting, [
            ({ fit }) => -fit,
            ({ exercise }) => exercise.commonness,
        ]);
        if (best) return { exercise: best.exercise, isSure: best.fit !== next?.fit };

        const exercise = closest(terms);
        return exercise ? { exercise, isSure: false } : null;
    };
};
