import { range, uniqBy } from 'es-toolkit';
import type MiniSearch from 'minisearch';
import type { SearchOptions } from 'minisearch';
import { parsePhrases, type Phrase } from '../../imports/names/terms';
import { expandAbbreviations } from './abbreviations';

/** The canonical terms that one query word can stand for, each with a weight from 0 to 1. */
export type Token = ReadonlyMap<string, number>;

const MAX_PHRASE_COUNT = 16;
/** The weight of "pullup" for "pull", one whole word of its spelling. */
const WORD_WEIGHT = 0.9;
/** The weight of "pullup" for "pul". */
const PREFIX_WEIGHT = 0.75;
const MIN_TYPO_LENGTH = 3;
const MIN_TWO_TYPOS_LENGTH = 6;
const MIN_COMPOUND_PART_LENGTH = 3;

const findTerms = (vocabularies: MiniSearch[], text: string, options?: SearchOptions) =>
    vocabularies
        .flatMap((vocabulary) => vocabulary.search(text, { combineWith: 'AND', ...options }))
        .map(({ id }) => id as string);

const createToken = (terms: string[], weight: number) =>
    new Map(terms.map((term) => [term, weight]));

const matchPhrase = (vocabularies: MiniSearch[], { term, stems }: Phrase): Token => {
    const text = stems.join(' ');
    const token = createToken(findTerms(vocabularies, text, { prefix: true }), PREFIX_WEIGHT);
    for (const wordTerm of findTerms(vocabularies, text)) token.set(wordTerm, WORD_WEIGHT);
    if (vocabularies.some((vocabulary) => vocabulary.has(term))) token.set(term, 1);
    return token;
};

const listTranspositions = (word: string) =>
    range(1, word.length).map(
        (index) =>
            word.slice(0, index - 1) +
            word.charAt(index) +
            word.charAt(index - 1) +
            word.slice(index + 1),
    );

/** MiniSearch counts two swapped letters as two edits, so transpositions are looked up separately. */
const matchTypo = (vocabularies: MiniSearch[], word: string): Token => {
    if (word.length < MIN_TYPO_LENGTH) return new Map();
    const terms = [
        ...findTerms(vocabularies, word, { fuzzy: 1 }),
        ...listTranspositions(word)
            .flatMap(parsePhrases)
            .flatMap(({ stems }) => findTerms(vocabularies, stems.join(' '))),
    ];
    const allowsTwoTypos = terms.length === 0 && word.length >= MIN_TWO_TYPOS_LENGTH;
    return createToken(allowsTwoTypos ? findTerms(vocabularies, word, { fuzzy: 2 }) : terms, 1);
};

/** Splits a word such as "benchpress" into two known words, if possible. */
const matchCompound = (vocabularies: MiniSearch[], word: string): Token[] | undefined => {
    for (
        let index = MIN_COMPOUND_PART_LENGTH;
        index <= word.length - MIN_COMPOUND_PART_LENGTH;
        index++
    ) {
        if (!vocabularies.some((vocabulary) => vocabulary.has(word.slice(0, index)))) continue;
        const tokens = parsePhrases(`${word.slice(0, index)} ${word.slice(index)}`).map((phrase) =>
            matchPhrase(vocabularies, phrase),
        );
        if (tokens.every(({ size }) => size > 0)) return tokens;
    }
    return undefined;
};

/** Drops stop words, unless nothing else remains: "de" is also the start of "deadlift". */
const selectPhrases = (query: string) => {
    const phrases = parsePhrases(expandAbbreviations(query)).slice(0, MAX_PHRASE_COUNT);
    const significant = phrases.filter(({ term }) => term !== '');
    return significant.length > 0 ? uniqBy(significant, ({ term }) => term) : phrases;
};

/** Returns one token per word of `query`. The token of an unknown word is empty. */
export const parseQuery = (vocabularies: MiniSearch[], query: string): Token[] =>
    selectPhrases(query).map((phrase) => matchPhrase(vocabularies, phrase));

/** Like `parseQuery`, but reads each unknown word as a compound or a typo. */
export const correctUnknownWords = (vocabularies: MiniSearch[], query: string): Token[] =>
    selectPhrases(query).flatMap((phrase) => {
        const token = matchPhrase(vocabularies, phrase);
        if (token.size > 0) return [token];
        const word = phrase.stems.join('');
        return matchCompound(vocabularies, word) ?? [matchTypo(vocabularies, word)];
    });

/** Like `parseQuery`, but reads known words as possible typos too, as in "calf rise". */
export const correctAllWords = (vocabularies: MiniSearch[], query: string): Token[] =>
    selectPhrases(query).map(
        (phrase) =>
            new Map([
                ...matchPhrase(vocabularies, phrase),
                ...matchTypo(vocabularies, phrase.stems.join('')),
            ]),
    );
