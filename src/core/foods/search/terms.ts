import type { Language } from '../../language';
import { foldText } from '../../text/foldText';

const AND = '&';
const WITH = '+';
const COOKED = '#cooked';
const RAW = '#raw';

interface Wording {
    and: string;
    with: string;
    /** Words that say nothing about which food it is. */
    filler: string;
    /** Ways of cooking that add no fat, so that one may stand for another. */
    cooked: string;
    raw: string;
    /** Brings a word's singular and plural to one form. */
    stem: (word: string) => string;
}

const WORDING: Record<Language, Wording> = {
    en: {
        and: 'and n &',
        with: 'with w',
        filler: 'a an the of some my fresh homemade organic ripe sliced chopped diced regular leftover weight',
        cooked: 'cooked boiled steamed grilled baked roasted roast broiled poached seared',
        raw: 'raw uncooked dry',
        stem: (word) =>
            word
                .replace(/^yogh/, 'yog')
                .replace(/e?s$|e$/, '')
                .replace(/(..)y/g, '$1i'),
    },
    es: {
        and: 'y e &',
        with: 'con c',
        filler: 'de del el la los las al a en mi unos unas casero casera organico organica ecologico picado troceado troceada pesado pesada',
        cooked: 'cocido cocida cocinado cocinada hervido hervida vapor plancha parrilla horno horneado horneada asado asada',
        raw: 'crudo cruda',
        stem: (word) =>
            word
                .replace(/^yogh?urth?/, 'yogur')
                .replace(/(ue|i)ces$/, '$1z')
                .replace(/(es)+$|[se]$/, ''),
    },
    pt: {
        and: 'e &',
        with: 'com c',
        filler: 'de do da dos das o a os as ao em no na meu minha uns umas caseiro caseira organico organica picado picada fatiado fatiada amassado amassada pesado',
        cooked: 'cozido cozida vapor grelhado grelhada forno assado assada',
        raw: 'cru crua',
        stem: (word) =>
            word
                .replace(/[ao]es$/, 'ao')
                .replace(/([ae])is$/, '$1l')
                .replace(/ns$/, 'm')
                .replace(/(es)+$|[se]$/, ''),
    },
};

const SHORTEST_STEM = 3;
const LONGEST_SMALL_WORD = 4;

/** Turns names and typed words alike into the terms by which they are compared. */
export const createTermReader = (language: Language) => {
    const wording = WORDING[language];
    const stem = (word: string) => {
        const stemmed = wording.stem(word);
        return stemmed.length >= SHORTEST_STEM ? stemmed : word.replace(/es$/, 'e');
    };
    const standingFor = (words: string, term: string) =>
        words.split(' ').map((word) => [stem(word), term] as const);
    const special = new Map([
        ...standingFor(wording.filler, ''),
        ...standingFor(wording.and, AND),
        ...standingFor(wording.with, WITH),
    ]);
    const states = new Map([
        ...standingFor(wording.cooked, COOKED),
        ...standingFor(wording.raw, RAW),
    ]);
    return {
        termsOf: (text: string): string[] =>
            (
                foldText(text)
                    .replace(/['’]/g, '')
                    .match(/[\p{L}]+|\d+|[&%,]/gu) ?? []
            )
                .map(stem)
                .map((term) => special.get(term) ?? term)
                .filter((term) => term !== ''),
        /** The "d" of "pan d" is most likely an unfinished "de". */
        startsSmallWord: (term: string) =>
            [...special.keys()].some(
                (word) => word.length <= LONGEST_SMALL_WORD && word.startsWith(term),
            ),
        /** With "boiled", "grilled" and their like all as `COOKED`. */
        generalise: (terms: string[]): string[] => [
            ...new Set(terms.map((term) => states.get(term) ?? term)),
        ],
    };
};

export type TermReader = ReturnType<typeof createTermReader>;

export const isWord = (term: string): boolean => term !== AND && term !== WITH && term !== ',';

export const isState = (term: string): boolean => term === COOKED || term === RAW;

export const withoutState = (generalised: string[]): string[] =>
    generalised.filter((term) => !isState(term));
