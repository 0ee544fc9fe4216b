import { inLanguage, type Language, type Translated } from '../../language';

/** A meaning and the phrases for it, without accents and separated by commas. */
export type Entry<T> = [meaning: T, ...phrases: Translated];

/** The phrases that start with each word, the longest first. */
export type Phrasebook<T> = Map<string, { words: string[]; meaning: T }[]>;

export const createPhrasebook = <T>(entries: Entry<T>[], language: Language): Phrasebook<T> => {
    const phrases = entries.flatMap(([meaning, ...lists]) =>
        inLanguage(lists, language)
            .split(',')
            .map((phrase) => ({ words: phrase.split(' '), meaning })),
    );
    const book: Phrasebook<T> = new Map();
    for (const phrase of phrases.sort((a, b) => b.words.length - a.words.length)) {
        const [first = ''] = phrase.words;
        book.set(first, [...(book.get(first) ?? []), phrase]);
    }
    return book;
};
