import type { Language } from '../../language';
import type { Exercise } from '../exercise';
import type { ExerciseLibrary } from '../library';
import { correctAllWords, correctUnknownWords, parseQuery, type Token } from './parseQuery';
import { scoreMatch, scorePrior } from './scoring';
import { buildSearchIndex, findDocuments, type SearchIndex } from './searchIndex';

export interface ExerciseSection {
    kind: 'alternatives' | 'own' | 'catalogue' | 'matches' | 'closestMatches';
    exercises: readonly Exercise[];
}

export interface ExerciseSearch {
    library: ExerciseLibrary;
    /** Returns ranked results. A blank `query` lists the user's own exercises, then the catalogue. */
    search: (query: string) => ExerciseSection[];
}

interface ExerciseSearchOptions {
    library: ExerciseLibrary;
    catalogueIndex: SearchIndex;
    language: Language;
    /** Exercises in the user's history and routines, most recent first. */
    usedIds: readonly string[];
}

export const createExerciseSearch = ({
    library,
    catalogueIndex,
    language,
    usedIds,
}: ExerciseSearchOptions): ExerciseSearch => {
    const custom = library.all.filter(({ isCustom }) => isCustom);
    const available = new Set(library.all);
    const used = usedIds
        .flatMap((id) => library.byId.get(id) ?? [])
        .filter((exercise) => available.has(exercise));
    const own = new Set([...used, ...custom]);
    const indexes = [buildSearchIndex(custom, language), catalogueIndex];
    const vocabularies = indexes.map(({ vocabulary }) => vocabulary);

    const findMatches = (tokens: Token[], minTokenCount = tokens.length) =>
        indexes
            .flatMap((index) => findDocuments(index, tokens, minTokenCount))
            .flatMap((document) => {
                const exercise = library.byId.get(document.id);
                if (!exercise) return [];
                return {
                    exercise,
                    score:
                        scoreMatch(tokens, document) +
                        scorePrior(exercise.commonness, own.has(exercise)),
                };
            })
            .sort((a, b) => b.score - a.score)
            .map(({ exercise }) => exercise);

    const listAll = (): ExerciseSection[] => [
        { kind: 'own', exercises: [...own] },
        {
            kind: 'catalogue',
            exercises: library.all
                .filter((exercise) => !own.has(exercise))
                .sort((a, b) => a.commonness - b.commonness),
        },
    ];

    /** Corrects typos first, then ignores up to half of the words. */
    const findClosestMatches = (query: string) => {
        const tokens = correctUnknownWords(vocabularies, query);
        let exercises = findMatches(tokens);
        if (exercises.length === 0) exercises = findMatches(correctAllWords(vocabularies, query));
        for (
            let ignoredCount = 1;
            exercises.length === 0 && ignoredCount <= tokens.length / 2;
            ignoredCount++
        ) {
            exercises = findMatches(tokens, tokens.length - ignoredCount);
        }
        return exercises;
    };

    const search = (query: string): ExerciseSection[] => {
        if (query.trim() === '') return listAll();
        const exercises = findMatches(parseQuery(vocabularies, query));
        return exercises.length > 0
            ? [{ kind: 'matches', exercises }]
            : [{ kind: 'closestMatches', exercises: findClosestMatches(query) }];
    };

    return { library, search };
};
