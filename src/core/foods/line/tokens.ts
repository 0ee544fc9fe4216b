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
    /\d+(?:[-–]| (?:or|to|o|ou|a) )\d+(?![\d/⁄.,])|\d+ ?[/⁄] ?\d+|(?:\B[-.])?\d+(?:[.,]\d+)*|[\p{L}\p{M}]+(?:['’]\p{L}+)?|[\u{1f300}-\u{1faff}¼-¾⅓-⅞%&×*,;+\n]/gu;

export const tokenise = (line: string): Token[] =>
    [...line.matchAll(TOKEN)].map(({ 0: text, index }) => ({
        word: /^[;+\n]$/.test(text) ? ',' : foldText(text),
        start: index,
        end: index + text.length,
    }));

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
