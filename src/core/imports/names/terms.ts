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

const stemsIn = (text: string) => wordsIn(text.replace(/['’´`]/g, '')).map(stemOf);

const spelt = (term: string, spellings: string) =>
    spellings.split(', ').map((spelling) => [stemsIn(spelling).join(' '), term] as const);

const vocabulary = once(
    () =>
        new Map([
            ...Object.entries(IMPLEMENTS).flatMap(([term, spellings]) => spelt(term, spellings)),
            ...SAME_MEANING.flatMap((spellings) => spelt(spellings.replace(/,.*/, ''), spellings)),
            ...spelt('', FILLER),
        ]),
);

/** What a name says, whatever its word order: "Curl (Dumbbell)" and "DB curls" say the same. */
export const termsIn = (name: string): string[] => {
    const stems = stemsIn(name);
    const terms: string[] = [];
    while (stems.length > 0) {
        let length = Math.min(LONGEST_PHRASE, stems.length);
        while (length > 1 && !vocabulary().has(stems.slice(0, length).join(' '))) length--;
        const phrase = stems.splice(0, length).join(' ');
        terms.push(vocabulary().get(phrase) ?? phrase);
    }
    return uniq(terms.filter(Boolean)).sort();
};

export const isImplement = (term: string): term is keyof typeof IMPLEMENTS =>
    Object.hasOwn(IMPLEMENTS, term);
