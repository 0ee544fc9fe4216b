import { partition, uniq } from 'es-toolkit';
import type { Language } from '../../language';
import { foldText } from '../../text/foldText';
import type { Exercise } from '../exercise';
import type { ExerciseLibrary } from '../library';
import { createQueryParser, type Token } from './queryParser';
import { scoreMatch } from './scoring';
import {
    buildSearchIndex,
    findDocuments,
    type SearchDocument,
    type SearchIndex,
} from './searchIndex';

/** Bounds the cost of a one-letter query. Further matches follow in order of commonness. */
const MAX_SCORED_COUNT = 150;
const MAX_IGNORED_WORD_COUNT = 3;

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
    const customExercises = library.all.filter(({ isCustom }) => isCustom);
    const availableExercises = new Set(library.all);
    const usedExercises = usedIds
        .flatMap((id) => library.byId.get(id) ?? [])
        .filter((exercise) => availableExercises.has(exercise));
    const ownExercises = new Set([...usedExercises, ...customExercises]);
    const indexes = [buildSearchIndex(customExercises, language), catalogueIndex];
    const parser = createQueryParser(indexes.map(({ vocabulary }) => vocabulary));
    const ownIds = new Set([...ownExercises].map(({ id }) => id));
    const documentsByName = new Map(
        indexes
            .flatMap(({ documents }) => documents)
            .reverse()
            .map((document) => [document.foldedName, document]),
    );

    const findMatches = (tokens: Token[], minTokenCount = tokens.length) =>
        indexes.flatMap((index) => findDocuments(index, tokens, minTokenCount));

    const rankMatches = (tokens: Token[], matches: SearchDocument[]) => {
        const [scored, unscored] = partition(
            matches,
            ({ id }, index) => index < MAX_SCORED_COUNT || ownIds.has(id),
        );
        return scored
            .map((document) => ({
                document,
                score: scoreMatch(tokens, document, ownIds.has(document.id)),
            }))
            .sort((a, b) => b.score - a.score)
            .map(({ document }) => document)
            .concat(unscored);
    };

    /** Corrects typos first, then ignores up to half of the words. */
    const findClosestMatches = (query: string) => {
        const tokens = parser.correctUnknownWords(query);
        let matches = findMatches(tokens);
        if (matches.length > 0) return rankMatches(tokens, matches);

        const lenientTokens = parser.correctAllWords(query);
        matches = findMatches(lenientTokens);
        if (matches.length > 0) return rankMatches(lenientTokens, matches);

        const maxIgnoredCount = Math.min(MAX_IGNORED_WORD_COUNT, tokens.length / 2);
        for (let count = 1; count <= maxIgnoredCount && matches.length === 0; count++) {
            matches = findMatches(tokens, tokens.length - count);
        }
        return rankMatches(tokens, matches);
    };

    const getExercises = (documents: SearchDocument[]) =>
        documents.map(({ id }) => library.byId.get(id)).filter((exercise) => !!exercise);

    const listAll = (): ExerciseSection[] => [
        { kind: 'own', exercises: [...ownExercises] },
        {
            kind: 'catalogue',
            exercises: getExercises(catalogueIndex.documents.filter(({ id }) => !ownIds.has(id))),
        },
    ];

    const search = (query: string): ExerciseSection[] => {
        if (query.trim() === '') return listAll();
        const { tokens, requiredTokens } = parser.parse(query);
        const ranked = rankMatches(tokens, findMatches(requiredTokens));
        const exactMatch = documentsByName.get(foldText(query.trim()));
        const matches = exactMatch ? uniq([exactMatch, ...ranked]) : ranked;
        return matches.length > 0
            ? [{ kind: 'matches', exercises: getExercises(matches) }]
            : [{ kind: 'closestMatches', exercises: getExercises(findClosestMatches(query)) }];
    };

    return { library, search };
};
