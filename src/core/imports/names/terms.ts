import { once, uniq } from 'es-toolkit';
import { wordsIn } from '../text';
import { FILLER, IMPLEMENTS, SAME_MEANING } from './vocabulary';

const LONGEST_PHRASE = 4;

/** Singular and plural get one stem in all three languages. It need not be a word. */
const stemOf = (word: string) =>
    word
        .replace(/oes$/, 'ao')
        .replace(/(..)ais$/, '$1al')
        .replace(/(.[^s])s$/, '$1')
        .replace(/(...)e$/, '$1');

const extractStems = (text: string) => wordsIn(text.replace(/['’´`＇]/g, '')).map(stemOf);

const spelt = (term: string, spellings: string) =>
    spellings.split(', ').map((spelling) => [extractStems(spelling).join(' '), term] as const);

const vocabulary = once(
    () =>
        new Map([
            ...Object.entries(IMPLEMENTS).flatMap(([term, spellings]) => spelt(term, spellings)),
            ...SAME_MEANING.flatMap((spellings) => spelt(spellings.replace(/,.*/, ''), spellings)),
            ...spelt('', FILLER),
        ]),
);

/** One word of a name, or several that the vocabulary lists together ("pull up"). */
export interface Phrase {
    /** The canonical form that all spellings share; empty for a stop word. */
    term: string;
    stems: string[];
}

export const parsePhrases = (name: string): Phrase[] => {
    const remaining = extractStems(name);
    const phrases: Phrase[] = [];
    while (remaining.length > 0) {
        let length = Math.min(LONGEST_PHRASE, remaining.length);
        while (length > 1 && !vocabulary().has(remaining.slice(0, length).join(' '))) length--;
        const stems = remaining.splice(0, length);
        phrases.push({ term: vocabulary().get(stems.join(' ')) ?? stems.join(' '), stems });
    }
    return phrases;
};

/** Returns the sorted canonical terms of `name`: "Curl (Dumbbell)" and "DB curls" give the same. */
export const extractNameTerms = (name: string): string[] =>
    uniq(
        parsePhrases(name)
            .map(({ term }) => term)
            .filter(Boolean),
    ).sort();

export const isImplement = (term: string): term is keyof typeof IMPLEMENTS =>
    Object.hasOwn(IMPLEMENTS, term);
