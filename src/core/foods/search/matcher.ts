import { memoize, uniq } from 'es-toolkit';
import type { SearchOptions } from 'minisearch';
import type { Edible } from '../food';
import type { FoodTable } from '../table';
import { exactKey, indexNames, looseKey } from './nameIndex';
import { createTermReader, isWord, withoutState } from './terms';

export interface PersonalFoods {
    /** The user's own foods and recipes. */
    own: Edible[];
    /** The latest first. */
    recentIds: string[];
    favouriteIds: string[];
}

export interface Match {
    food: Edible;
    /** Why it may not be the food that was meant. */
    doubt: 'respelled' | 'closestFood' | null;
}

const SHORTEST_RESPELLED = 4;
const SHORTEST_WITH_TWO_SLIPS = 8;
const MOST_WORDS = 12;

const sortedLetters = (word: string) => word.split('').sort().join('');

/** Finds foods by name alone. It remembers its answers, as a line is read anew at each key. */
export const createMatcher = (
    table: FoodTable,
    { own, recentIds, favouriteIds }: PersonalFoods,
) => {
    const reader = createTermReader(table.language);
    const shelves = [{ foods: own, index: indexNames(own, reader) }, table];
    const personalIds = uniq([...recentIds, ...favouriteIds, ...own.map(({ id }) => id)]);
    // Below zero, and so ahead of every position in the table.
    const personalRanks = new Map(personalIds.map((id, place) => [id, place - personalIds.length]));

    const ranked = (positionsIn: (index: FoodTable['index']) => number[]): Edible[] =>
        shelves
            .flatMap(({ foods, index }) =>
                positionsIn(index).map((position) => {
                    const food = foods[position] as Edible;
                    return { food, rank: personalRanks.get(food.id) ?? position };
                }),
            )
            .sort((a, b) => a.rank - b.rank)
            .map(({ food }) => food);

    const named = (terms: string[]): Edible[] => {
        if (terms.length === 0) return [];
        const exact = ranked(({ names }) => names[exactKey(terms)] ?? []);
        return exact.length > 0
            ? exact
            : ranked(({ names }) => names[looseKey(reader.generalise(terms))] ?? []);
    };

    const holding = (words: string, options: SearchOptions) =>
        ranked((index) => index.words.search(words, options).map(({ id }) => id as number));

    const starting = memoize((word: string) => holding(word, { prefix: true }));

    const holdingAll = (terms: string[]): Edible[] => {
        const [first = [], ...others] = terms.filter(isWord).map(starting);
        const sets = others.map((foods) => new Set(foods));
        return first.filter((food) => sets.every((set) => set.has(food)));
    };

    /** Known words within so many slips of the word, those of the commonest foods first. */
    const near = (word: string, slips: number) =>
        shelves.flatMap(({ index }) =>
            index.words
                .search(word, { fuzzy: slips })
                .sort((a, b) => a.id - b.id)
                .flatMap(({ terms }) => terms),
        );

    const respell = memoize((word: string): string => {
        if (word.length < SHORTEST_RESPELLED || starting(word).length > 0) return word;
        const [oneSlipAway] = near(word, 1);
        const isPlausible = (known: string) =>
            word.length >= SHORTEST_WITH_TWO_SLIPS || sortedLetters(known) === sortedLetters(word);
        return oneSlipAway ?? near(word, 2).find(isPlausible) ?? word;
    });

    const termsOf = memoize((text: string) => reader.termsOf(text));
    const respelled = (text: string) =>
        termsOf(text).length > MOST_WORDS ? [] : termsOf(text).map(respell);

    const firstOf = ([food]: Edible[], doubt: Match['doubt']): Match | null =>
        food ? { food, doubt } : null;
    const matchExactly = (text: string) => firstOf(named(termsOf(text)), null);
    const matchRespelled = (text: string) => firstOf(named(respelled(text)), 'respelled');

    /** Foods with all of these words: the user's first, then those of this very name. */
    const search = memoize((text: string): Edible[] => {
        const terms = respelled(text);
        const found = uniq([...named(termsOf(text)), ...named(terms), ...holdingAll(terms)]);
        return uniq([...found.filter(({ id }) => personalRanks.has(id)), ...found]);
    });

    const matchLoosely = (text: string) =>
        matchExactly(text) ??
        firstOf(search(text), 'closestFood') ??
        firstOf(named(withoutState(reader.generalise(respelled(text)))), 'closestFood');

    /** Foods that share a word with a name that matched nothing. */
    const suggest = (text: string): Edible[] => {
        const words = withoutState(reader.generalise(respelled(text))).filter(isWord);
        return uniq([...words.flatMap((word) => named([word])), ...words.flatMap(starting)]);
    };

    const ownById = new Map(own.map((food) => [food.id, food]));
    const byId = (id: string): Edible | undefined => ownById.get(id) ?? table.byId.get(id);
    const personal = personalIds.flatMap((id) => byId(id) ?? []);

    return { termsOf, matchExactly, matchRespelled, matchLoosely, search, suggest, byId, personal };
};

export type Matcher = ReturnType<typeof createMatcher>;
