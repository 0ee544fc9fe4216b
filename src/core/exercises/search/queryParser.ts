import { memoize, range, uniqBy } from 'es-toolkit';
import type MiniSearch from 'minisearch';
import type { SearchOptions } from 'minisearch';
import { parsePhrases, type Phrase } from '../../imports/names/terms';
import { FILLER } from '../../imports/names/vocabulary';
import { expandAbbreviations } from './abbreviations';

/** The canonical terms that one query word can stand for, each with a weight from 0 to 1. */
export type Token = ReadonlyMap<string, number>;

const MAX_PHRASE_COUNT = 12;
/** The weight of "pullup" for "pull", one whole word of its spelling. */
const WORD_WEIGHT = 0.9;
/** The weight of "pullup" for "pul". */
const PREFIX_WEIGHT = 0.75;
const MIN_TYPO_LENGTH = 3;
const MIN_TWO_TYPOS_LENGTH = 6;
const COMPOUND_PART_LENGTH = { min: 3, max: 16 };
const STOP_WORDS = FILLER.split(', ');

const createToken = (terms: string[], weight: number) =>
    new Map(terms.map((term) => [term, weight]));

const listTranspositions = (word: string) =>
    range(1, word.length).map(
        (index) =>
            word.slice(0, index - 1) +
            word.charAt(index) +
            word.charAt(index - 1) +
            word.slice(index + 1),
    );

/** Drops stop words, unless nothing else remains: "de" is also the start of "deadlift". */
const selectPhrases = (query: string) => {
    const phrases = parsePhrases(expandAbbreviations(query));
    const significant = uniqBy(
        phrases.filter(({ term }) => term !== ''),
        ({ term }) => term,
    );
    return (significant.length > 0 ? significant : phrases).slice(0, MAX_PHRASE_COUNT);
};

/** Lookups are memoized, so a keystroke recomputes only the word that it changes. */
export const createQueryParser = (vocabularies: MiniSearch[]) => {
    const hasTerm = (term: string) => vocabularies.some((vocabulary) => vocabulary.has(term));
    const findTerms = (text: string, options?: SearchOptions) =>
        vocabularies
            .flatMap((vocabulary) => vocabulary.search(text, { combineWith: 'AND', ...options }))
            .map(({ id }) => id as string);

    const matchSpelling = memoize(
        (text: string): Token =>
            new Map([
                ...createToken(findTerms(text, { prefix: true }), PREFIX_WEIGHT),
                ...createToken(findTerms(text), WORD_WEIGHT),
            ]),
    );

    // A leading stop word is skipped, because "de pe" (standing) also starts "de pecho".
    const matchPhrase = ({ term, stems }: Phrase): Token => {
        const startsWithStopWord = stems.length > 1 && STOP_WORDS.includes(stems[0] ?? '');
        const token = matchSpelling(stems.slice(startsWithStopWord ? 1 : 0).join(' '));
        return hasTerm(term) ? new Map(token).set(term, 1) : token;
    };

    // MiniSearch counts two swapped letters as two edits, so transpositions are looked up separately.
    const matchTypo = memoize((word: string): Token => {
        if (word.length < MIN_TYPO_LENGTH) return new Map();
        const terms = [
            ...findTerms(word, { fuzzy: 1 }),
            ...findTerms(listTranspositions(word).join(' '), { combineWith: 'OR' }),
        ];
        const allowsTwoTypos = terms.length === 0 && word.length >= MIN_TWO_TYPOS_LENGTH;
        return createToken(allowsTwoTypos ? findTerms(word, { fuzzy: 2 }) : terms, 1);
    });

    /** Splits a word whose space is missing ("benchpress") or mistyped ("benchnpress"). */
    const matchCompound = (word: string) => {
        const { min, max } = COMPOUND_PART_LENGTH;
        return range(min, Math.min(max, word.length - min) + 1)
            .filter((index) => parsePhrases(word.slice(0, index)).some(({ term }) => hasTerm(term)))
            .flatMap((index) =>
                [index, index + 1].map(
                    (tailIndex) => `${word.slice(0, index)} ${word.slice(tailIndex)}`,
                ),
            )
            .map((text) => parsePhrases(text).map(matchPhrase))
            .find((tokens) => tokens.every(({ size }) => size > 0));
    };

    return {
        /**
         * Returns one token per word; that of an unknown word is empty. `requiredTokens` omits a
         * last word that may be an unfinished stop word, as in "remo co".
         */
        parse: (query: string) => {
            const phrases = selectPhrases(query);
            const tokens = phrases.map(matchPhrase);
            const lastTerm = phrases.at(-1)?.term ?? '';
            const isLastOptional =
                tokens.length > 1 && STOP_WORDS.some((word) => word.startsWith(lastTerm));
            return { tokens, requiredTokens: isLastOptional ? tokens.slice(0, -1) : tokens };
        },

        /** Reads each unknown word as a compound or a typo. */
        correctUnknownWords: (query: string): Token[] =>
            selectPhrases(query).flatMap((phrase) => {
                const token = matchPhrase(phrase);
                const word = phrase.stems.join('');
                return token.size > 0 ? [token] : (matchCompound(word) ?? [matchTypo(word)]);
            }),

        /** Reads known words as possible typos too, as in "calf rise". */
        correctAllWords: (query: string): Token[] =>
            selectPhrases(query).map(
                (phrase) => new Map([...matchPhrase(phrase), ...matchTypo(phrase.stems.join(''))]),
            ),
    };
};
