import { uniq } from 'es-toolkit';
import type { Edible } from './food';
import type { LineItem } from './line/item';
import { createLineReader } from './line/readLine';
import { createVocabulary } from './line/vocabulary';
import { createMatcher } from './search/matcher';
import { createShelves, type PersonalFoods } from './search/shelves';
import { createTermReader } from './search/terms';
import type { FoodTable } from './table';

export interface FoodFinder {
    /** Foods for a name as far as it is typed. With no text, the user's foods and then staples. */
    search: (text: string, limit?: number) => Edible[];
    readLine: (line: string) => LineItem[];
    byId: (id: string) => Edible | undefined;
}

const NOTHING_PERSONAL: PersonalFoods = { own: [], recentIds: [], favouriteIds: [] };

/** Make one for each visit to the food field: it keeps what it has worked out for earlier keys. */
export const createFoodFinder = (table: FoodTable, personal = NOTHING_PERSONAL): FoodFinder => {
    const reader = createTermReader(table.language);
    const shelves = createShelves(table, personal, reader);
    const matcher = createMatcher(shelves, reader);
    return {
        search: (text, limit = 30) =>
            (text.trim() === ''
                ? uniq([...shelves.personal, ...table.foods.slice(0, limit)])
                : matcher.search(text)
            ).slice(0, limit),
        readLine: createLineReader(matcher, createVocabulary(table.language)),
        byId: shelves.byId,
    };
};
