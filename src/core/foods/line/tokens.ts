import { foldText } from '../../text/foldText';
import type { Phrasebook } from './phrasebook';

export interface Token {
    /** Without case or accents. Every mark that ends an item is a comma. */
    word: string;
    start: number;
    end: number;
}

/** What some tokens meant, and the position after them. */
export interface Read<T> {
    meaning: T;
    next: number;
}

// A minus sign counts only where it is neither a bullet nor a hyphen.
const TOKEN =
    /\d+(?:[-–]| (?:or|to|o|ou|a) )\d+(?![\d/⁄.,])|\d+ ?[/⁄] ?\d+|(?:\B[-.])?\d+(?:[.,]\d+)*|[\p{L}\p{M}]+(?:['’]\p{L}+)?|[\u{1f300}-\u{1faff}¼-¾⅓-⅞%&×*,;+|•./\n]/gu;

const SEPARATOR = /^[;+|•./\n]$/;
/** A full stop or slash after one of these is not a separator: "2 tbsp. oil", "toast w/ jam". */
const ABBREVIATION =
    /^([a-z]{1,2}|[\d.,]+|(gr|gm|kg|lb|ml|lt|pc|ud|tsp|tbsp?|cda|cdi?ta|pza)s?|tbl|med|app?rox|col|xic|uni?d)$/;

const LIST_MARKER = /(^|\s)\d{1,2}[.)](?=\s)/g;

/** Replaces the markers of "1. eggs 2. toast" with commas of equal length, preserving offsets. */
const replaceListMarkers = (line: string): string =>
    /^\s*1[.)]\s/.test(line)
        ? line.replace(LIST_MARKER, (marker) => ','.padEnd(marker.length))
        : line;

export const tokeniseLine = (line: string): Token[] => {
    const tokens: Token[] = [];
    for (const { 0: text, index } of replaceListMarkers(line).matchAll(TOKEN)) {
        const endsAbbreviation =
            (text === '.' || text === '/') &&
            ABBREVIATION.test(tokens.at(-1)?.word ?? '') &&
            tokens.at(-1)?.end === index;
        if (endsAbbreviation) continue;
        const word = SEPARATOR.test(text) ? ',' : foldText(text);
        tokens.push({ word, start: index, end: index + text.length });
    }
    return tokens;
};

export const wordsOf = (tokens: Token[]): string => tokens.map(({ word }) => word).join(' ');

export const phraseAt = <T>(tokens: Token[], at: number, book: Phrasebook<T>): Read<T> | null => {
    const phrase = book
        .get(tokens[at]?.word ?? ' ')
        ?.find(({ words }) => words.every((word, place) => tokens[at + place]?.word === word));
    return phrase ? { meaning: phrase.meaning, next: at + phrase.words.length } : null;
};

export const withIdiomsSpelledOut = (tokens: Token[], idioms: Phrasebook<string[]>): Token[] => {
    const words = new Map<number, string>();
    tokens.forEach((_, at) => {
        phraseAt(tokens, at, idioms)?.meaning.forEach((word, place) => words.set(at + place, word));
    });
    return tokens.map((token, at) => ({ ...token, word: words.get(at) ?? token.word }));
};

/** The position after any phrases at `at` that have this meaning. */
export const skip = <T>(
    tokens: Token[],
    at: number,
    book: Phrasebook<T>,
    meaning: NoInfer<T>,
): number => {
    const phrase = phraseAt(tokens, at, book);
    return phrase?.meaning === meaning ? skip(tokens, phrase.next, book, meaning) : at;
};
