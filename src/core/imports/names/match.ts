import { difference, intersection, memoize, sortBy, sumBy } from 'es-toolkit';
import type { ExerciseFacts } from '../../exercises/exercise';
import { plainly } from '../text';
import { isImplement, extractNameTerms } from './terms';
import { GENERIC_NAMES } from './vocabulary';

interface IndexedExercise extends Pick<ExerciseFacts, 'id' | 'muscleGroup' | 'commonness'> {
    /** Normalised: its name in each language, and synonyms whose terms another exercise shares. */
    titles: string[];
    /** The terms of each of its names and synonyms. */
    names: string[][];
    /** False for stretches, mobility drills and cardio. */
    isLoadable: boolean;
}

/** The catalogue's names in all languages, prepared at build time. */
export interface NameIndex {
    exercises: IndexedExercise[];
    /** For each term, the indexes of the exercises that it describes. */
    postings: [string, number[]][];
}

export interface Match {
    exercise: IndexedExercise;
    /** If false, the match is only suggested to the user. */
    isConfident: boolean;
}

const MIN_SIMILARITY = 0.5;
const PENALTY_PER_COMMONNESS_LEVEL = 0.02;
/** Added to each term's frequency, so that a typo cannot outweigh the other terms. */
const FREQUENCY_SMOOTHING = 20;

const BASE_SCORE = { sameTitle: 300, sameTerms: 200, extraTerms: 100, missingImplement: 0 };

/** An implement counts less, so "Seated Leg Press (Machine)" prefers "seated" to "machine". */
const scoreTerms = (terms: string[]) => sumBy(terms, (term) => (isImplement(term) ? 1 : 2));

/** Scores an exercise that every one of `terms` describes. Returns 0 for no match. */
const scoreCandidate = (exercise: IndexedExercise, title: string, terms: string[]) => {
    if (exercise.titles.includes(title)) return BASE_SCORE.sameTitle;
    const scores = exercise.names.map((nameTerms) => {
        const missingTerms = difference(nameTerms, terms);
        if (!missingTerms.every(isImplement)) return 0;
        const termScore = scoreTerms(nameTerms) - scoreTerms(missingTerms);
        if (missingTerms.length > 0) return BASE_SCORE.missingImplement + termScore;
        if (nameTerms.length === terms.length) return BASE_SCORE.sameTerms;
        return BASE_SCORE.extraTerms + termScore;
    });
    return Math.max(...scores);
};

export const createNameMatcher = ({ exercises, postings }: NameIndex) => {
    const postingsByTerm = new Map(postings);
    const getPostings = (term: string) => postingsByTerm.get(term) ?? [];
    /** Inverse document frequency. */
    const getTermWeight = memoize((term: string) =>
        Math.log(exercises.length / (getPostings(term).length + FREQUENCY_SMOOTHING)),
    );
    const genericTerms = extractNameTerms(GENERIC_NAMES);

    const findMostSimilar = (terms: string[]): Match | null => {
        const sharedWeights = new Map<number, number>();
        for (const term of terms) {
            const weight = getTermWeight(term);
            for (const index of getPostings(term)) {
                sharedWeights.set(index, (sharedWeights.get(index) ?? 0) + weight);
            }
        }
        const totalWeight = sumBy(terms, getTermWeight);
        // The same movement with another implement is another exercise, with other weights.
        const sameImplementIndexes = new Set(terms.filter(isImplement).flatMap(getPostings));

        let bestMatch: Match | null = null;
        let bestSimilarity = MIN_SIMILARITY;
        for (const [index, sharedWeight] of sharedWeights) {
            const exercise = exercises[index];
            if (!exercise || sharedWeight < totalWeight * MIN_SIMILARITY) continue;
            if (sameImplementIndexes.size > 0 && !sameImplementIndexes.has(index)) continue;
            const missingWeights = exercise.names.map((nameTerms) =>
                sumBy(difference(nameTerms, terms), getTermWeight),
            );
            const similarity =
                sharedWeight / (totalWeight + Math.min(...missingWeights)) -
                (exercise.commonness - 1) * PENALTY_PER_COMMONNESS_LEVEL;
            if (similarity <= bestSimilarity) continue;
            bestSimilarity = similarity;
            bestMatch = { exercise, isConfident: false };
        }
        return bestMatch;
    };

    /** `hasLoad` tells a "Torso Rotation" on a machine from the warm-up drill of that name. */
    return (name: string, hasLoad: boolean): Match | null => {
        const title = plainly(name);
        const terms = extractNameTerms(name);
        if (terms.length === 0) return null;

        const candidates = terms
            .map(getPostings)
            .reduce((commonIndexes, indexes) => intersection(commonIndexes, indexes))
            .flatMap((index) => exercises[index] ?? [])
            .map((exercise) => ({ exercise, score: scoreCandidate(exercise, title, terms) }))
            .filter(({ score }) => score > 0)
            .filter(
                ({ exercise, score }) =>
                    !hasLoad || exercise.isLoadable || score === BASE_SCORE.sameTitle,
            );
        const [best, secondBest] = sortBy(candidates, [
            ({ score }) => -score,
            ({ exercise }) => exercise.commonness,
        ]);
        if (!best) return terms.length > 1 ? findMostSimilar(terms) : null;

        const isUnambiguous =
            best.score > BASE_SCORE.extraTerms && best.score !== secondBest?.score;
        const isGeneric =
            best.score < BASE_SCORE.sameTitle && difference(terms, genericTerms).length === 0;
        return { exercise: best.exercise, isConfident: isUnambiguous && !isGeneric };
    };
};
