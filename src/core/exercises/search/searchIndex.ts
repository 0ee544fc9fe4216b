import { memoize, sortBy, uniq, uniqBy } from 'es-toolkit';
import MiniSearch, { type AsPlainObject, type Options } from 'minisearch';
import { parsePhrases } from '../../imports/names/terms';
import type { Language } from '../../language';
import { foldText } from '../../text/foldText';
import type { Commonness, Exercise } from '../exercise';
import { expandAbbreviations } from './abbreviations';
import { listKeywords } from './keywords';
import type { Token } from './queryParser';

/** An exercise as canonical terms. */
export interface SearchDocument {
    id: string;
    /** The display name after `foldText`. */
    foldedName: string;
    commonness: Commonness;
    /** The display name first, then synonyms and English names. */
    names: string[][];
    keywords: string[];
}

export interface SearchIndex {
    documents: SearchDocument[];
    /** One entry per canonical term, found by any of its spellings. */
    vocabulary: MiniSearch;
    /** For each canonical term, the indexes in `documents` that contain it. */
    postings: Map<string, number[]>;
}

export interface SerializedSearchIndex extends Pick<SearchIndex, 'documents'> {
    vocabulary: AsPlainObject;
    postings: [term: string, documentIndexes: number[]][];
}

const VOCABULARY_OPTIONS: Options = { fields: ['spellings'] };

export const buildSearchIndex = (
    exercises: readonly Exercise[],
    language: Language,
): SearchIndex => {
    const spellingsByTerm = new Map<string, string[]>();
    const indexText = memoize((text: string) => {
        const phrases = parsePhrases(text).filter(({ term }) => term !== '');
        for (const { term, stems } of phrases) {
            spellingsByTerm.set(term, uniq([...(spellingsByTerm.get(term) ?? [term]), ...stems]));
        }
        return uniq(phrases.map(({ term }) => term));
    });
    const documents = sortBy(exercises, ['commonness']).map((exercise) => {
        const names = [exercise.name, ...exercise.synonyms, ...exercise.englishNames];
        return {
            id: exercise.id,
            foldedName: foldText(exercise.name),
            commonness: exercise.commonness,
            names: uniqBy(
                [...names, ...names.map(expandAbbreviations)].map((name) => indexText(name)),
                String,
            ),
            keywords: uniq(
                listKeywords(exercise, language).flatMap((keyword) => indexText(keyword)),
            ),
        };
    });
    const vocabulary = new MiniSearch(VOCABULARY_OPTIONS);
    for (const [term, spellings] of spellingsByTerm) {
        vocabulary.add({ id: term, spellings: spellings.join(' ') });
    }
    const postings = new Map([...spellingsByTerm.keys()].map((term) => [term, [] as number[]]));
    documents.forEach(({ names, keywords }, index) => {
        for (const term of new Set([...names.flat(), ...keywords])) postings.get(term)?.push(index);
    });
    return { documents, vocabulary, postings };
};

export const serializeSearchIndex = ({
    documents,
    vocabulary,
    postings,
}: SearchIndex): SerializedSearchIndex => ({
    documents,
    vocabulary: vocabulary.toJSON(),
    postings: [...postings],
});

export const loadSearchIndex = ({
    documents,
    vocabulary,
    postings,
}: SerializedSearchIndex): SearchIndex => ({
    documents,
    vocabulary: MiniSearch.loadJS(vocabulary, VOCABULARY_OPTIONS),
    postings: new Map(postings),
});

/** Returns the documents that match at least `minTokenCount` of `tokens`, most common first. */
export const findDocuments = (
    { documents, postings }: SearchIndex,
    tokens: Token[],
    minTokenCount: number,
): SearchDocument[] => {
    if (tokens.filter(({ size }) => size > 0).length < Math.max(1, minTokenCount)) return [];
    const tokenCounts = new Uint8Array(documents.length);
    for (const token of tokens) {
        const postingLists = [...token.keys()].map((term) => postings.get(term) ?? []);
        for (const index of new Set(postingLists.flat()))
            tokenCounts[index] = (tokenCounts[index] ?? 0) + 1;
    }
    return documents.filter((_, index) => (tokenCounts[index] ?? 0) >= minTokenCount);
};
