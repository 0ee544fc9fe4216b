import { memoize, partition, uniq } from 'es-toolkit';
import type { Edible } from '../food';
import type { FoodTable } from '../table';
import { indexNames, type NameIndex } from './nameIndex';
import type { TermReader } from './terms';

export interface PersonalFoods {
    /** The user's own foods and recipes. */
    own: Edible[];
    /** The latest first. */
    recentIds: string[];
    favouriteIds: string[];
}

/** Looks terms up in the user's foods and the table at once, and puts the user's first. */
export const createShelves = (
    table: FoodTable,
    { own, recentIds, favouriteIds }: PersonalFoods,
    reader: TermReader,
) => {
    const shelves = [{ foods: own, index: indexNames(own, reader) }, table];
    const ownById = new Map(own.map((food) => [food.id, food]));
    const byId = (id: string): Edible | undefined => ownById.get(id) ?? table.byId.get(id);
    const personal = uniq([...recentIds, ...favouriteIds, ...ownById.keys()]).flatMap(
        (id) => byId(id) ?? [],
    );
    // Below zero, and so ahead of every position in the table.
    const personalRanks = new Map(personal.map((food, place) => [food, place - personal.length]));

    const ranked = (positionsIn: (index: NameIndex) => number[]): Edible[] =>
        shelves
            .flatMap(({ foods, index }) =>
                positionsIn(index).map((position) => {
                    const food = foods[position] as Edible;
                    return { food, rank: personalRanks.get(food) ?? position };
                }),
            )
            .sort((a, b) => a.rank - b.rank)
            .map(({ food }) => food);

    /** Habit picks among kinds of milk, but a recent baked apple is not what "apple" means. */
    const under = memoize((key: string): Edible[] => {
        const usualAisle = table.foods[table.index.names[key]?.[0] ?? -1]?.aisle;
        const isOfUsualKind = ({ id }: Edible) =>
            (table.byId.get(id)?.aisle ?? usualAisle) === usualAisle;
        return partition(
            ranked(({ names }) => names[key] ?? []),
            isOfUsualKind,
        ).flat();
    });

    const starting = memoize((word: string): Edible[] =>
        ranked(({ words }) => words.search(word, { prefix: true }).map(({ id }) => id as number)),
    );

    const findByWholeWord = memoize((word: string): Edible[] =>
        ranked(({ words }) => words.search(word).map(({ id }) => id as number)),
    );

    /** Known words within so many slips of the word, those of the commonest foods first. */
    const spelledLike = (word: string, slips: number): string[] =>
        shelves.flatMap(({ index }) =>
            index.words
                .search(word, { fuzzy: slips })
                .sort((a, b) => a.id - b.id)
                .flatMap(({ terms }) => terms),
        );

    const isPersonal = (food: Edible) => personalRanks.has(food);

    return { byId, personal, isPersonal, under, starting, findByWholeWord, spelledLike };
};

export type Shelves = ReturnType<typeof createShelves>;
