import { intersection, memoize, partition, uniq } from 'es-toolkit';
import type { Edible } from '../food';
import { foldText } from '../../text/foldText';
import { bareKey, exactKey, looseKey, nearKey } from './nameIndex';
import type { Shelves } from './shelves';
import { isState, isWord, withoutState, type TermReader } from './terms';

export interface Match {
    food: Edible;
    /** Why it may not be the food that was meant. */
    doubt: 'respelled' | 'closestFood' | null;
}

const SHORTEST_RESPELLED = 4;
const SHORTEST_WITH_TWO_SLIPS = 8;
const LONGEST_WORD = 24;
const MOST_WORDS = 10;

const sortedLetters = (word: string) => word.split('').sort().join('');

const asMatches = (foods: Edible[], doubt: Match['doubt']): Match[] =>
    foods.map((food) => ({ food, doubt }));

/** Finds foods by name alone. It remembers its answers, as a line is read anew at each key. */
export const createMatcher = (
    { under, starting, findByWholeWord, spelledLike, isPersonal }: Shelves,
    reader: TermReader,
) => {
    const termsOf = memoize((text: string) => reader.termsOf(text));

    const spellingsOf = memoize((word: string): string[] => {
        if (
            word.length < SHORTEST_RESPELLED ||
            word.length > LONGEST_WORD ||
            starting(word).length > 0
        )
            return [];
        const isPlausible = (known: string) =>
            word.length >= SHORTEST_WITH_TWO_SLIPS || sortedLetters(known) === sortedLetters(word);
        const oneSlipAway = spelledLike(word, 1);
        return uniq(
            oneSlipAway.length > 0 ? oneSlipAway : spelledLike(word, 2).filter(isPlausible),
        );
    });

    const named = (terms: string[]) => [...under(exactKey(terms)), ...under(bareKey(terms))];

    /** In another order, or cooked in another way. */
    const reworded = (terms: string[]): Edible[] => {
        const general = reader.generalise(terms);
        if (general.every(isState)) return [];
        const isInSameState = ({ name }: Edible) =>
            intersection(general, reader.generalise(termsOf(name))).some(isState);
        return [...under(looseKey(general)), ...named(withoutState(general)).filter(isInSameState)];
    };

    const nearest = (terms: string[]) => under(nearKey(withoutState(reader.generalise(terms))));

    const intersectResults = (
        terms: string[],
        findByTerm: (term: string) => Edible[],
    ): Edible[] => {
        const [first = [], ...others] = uniq(terms).filter(isWord).map(findByTerm);
        return others.reduce((results, foods) => intersection(results, foods), first);
    };
    const findByPrefixes = (terms: string[]) => intersectResults(terms, starting);
    const findByWholeWords = (terms: string[]) => intersectResults(terms, findByWholeWord);

    /** Prefers the spelling that goes with the other words. */
    const respelled = memoize((text: string): string[] => {
        const terms = termsOf(text);
        if (terms.length > MOST_WORDS) return terms;
        const known = terms.filter((term) => starting(term).length > 0);
        return terms.map((term) => {
            const spellings = spellingsOf(term);
            return (
                spellings.find((word) => findByPrefixes([word, ...known]).length > 0) ??
                spellings[0] ??
                term
            );
        });
    });

    /** Foods with all of these words: the user's first, then those of this very name. */
    const search = memoize((text: string): Edible[] => {
        const terms = respelled(text);
        // The "la" of "lasaña" is no article yet.
        if (!terms.some(isWord)) return starting(foldText(text).trim());
        const isUnfinished = reader.startsSmallWord(terms.at(-1) ?? '');
        const found = uniq([
            ...[named, reworded, nearest, findByWholeWords, findByPrefixes].flatMap((find) =>
                find(terms),
            ),
            ...(isUnfinished ? findByPrefixes(terms.slice(0, -1)) : []),
        ]);
        return partition(found, isPersonal).flat();
    });

    const plainWordsOf = (text: string) => withoutState(reader.generalise(respelled(text)));

    return {
        termsOf,
        search,
        saysOnlyCooking: (text: string) =>
            termsOf(text).length > 0 &&
            reader.generalise(termsOf(text)).every(isState) &&
            named(termsOf(text)).length === 0,
        exactly: (text: string) => asMatches(named(termsOf(text)), null),
        nearly: (text: string) => asMatches(nearest(termsOf(text)), 'closestFood'),
        reworded: (text: string) => asMatches(reworded(termsOf(text)), null),
        respelled: (text: string) =>
            asMatches([...named(respelled(text)), ...reworded(respelled(text))], 'respelled'),
        closest: (text: string): Match[] =>
            plainWordsOf(text).length === 0
                ? []
                : asMatches(
                      [...search(text).slice(0, 1), ...named(plainWordsOf(text))],
                      'closestFood',
                  ),
        /** Foods that share a word with a name that matched nothing. */
        suggest: (text: string): Edible[] => {
            const words = plainWordsOf(text).filter((word) => word.length > 2);
            return uniq([...words.flatMap((word) => named([word])), ...words.flatMap(starting)]);
        },
    };
};

export type Matcher = ReturnType<typeof createMatcher>;
