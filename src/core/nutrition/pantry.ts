import { partition, uniqBy } from 'es-toolkit';
import { createFoodFinder, type FoodFinder } from '../foods/finder';
import type { Edible } from '../foods/food';
import type { Amount } from '../foods/line/weigh';
import { ownEdible } from '../foods/ownEdible';
import type { FoodTable } from '../foods/table';
import { scaleMacros } from './macros';
import { amountOf, portionOf, withAmount } from './portions';
import { foodKeyOf, usualPortions } from './recents';
import { servingOfRecipe } from './recipes';
import type { FoodEntry, Moment, OwnFood, Portion, Recipe } from './records';

export interface PantryRecords {
    /** The latest, newest first. */
    entries: FoodEntry[];
    ownFoods: OwnFood[];
    recipes: Recipe[];
    favouriteIds: string[];
}

/** All that this user can log: the food table, and their own foods, recipes and habits. */
export interface Pantry extends FoodFinder {
    /** What to offer before anything is typed. */
    shelves: Record<'recent' | 'favourite' | 'common', Portion[]>;
    /** Without an amount, the one that the user last had, or else the food's usual serving. */
    portionOf: (food: Edible, amount?: Amount) => Portion;
}

const RECENTS_SHOWN = 12;
const LEAST_OFFERED = 16;

/** One serving, or 100 g of a food that has none. */
export const servingOfOwnFood = (food: OwnFood): Portion => {
    const grams = food.basis === 'serving' ? null : (food.servingG ?? 100);
    return {
        name: food.name,
        grams,
        serving: grams === null || food.servingG !== null ? { count: 1, unit: 'serving' } : null,
        foodId: food.id,
        ...scaleMacros(food, (grams ?? 100) / 100),
    };
};

export const createPantry = (table: FoodTable, records: PantryRecords, moment: Moment): Pantry => {
    const usual = usualPortions(records.entries, moment);
    const usualByKey = new Map(usual.map((portion) => [foodKeyOf(portion), portion]));
    const typedByHand = usualPortions(
        records.entries.filter(({ foodId, source }) => foodId === null && source === 'manual'),
        moment,
    ).map((portion) =>
        portion.serving ? withAmount(portion, 1, amountOf(portion).measure) : portion,
    );
    const unsavedKeys = new Set(typedByHand.map(foodKeyOf));

    const finder = createFoodFinder(table, {
        own: [
            ...records.ownFoods.map(servingOfOwnFood),
            ...records.recipes.map(servingOfRecipe),
            ...typedByHand,
        ].map((portion) => ownEdible({ ...portion, id: foodKeyOf(portion) }, table.language)),
        recentIds: [...usualByKey.keys()],
        favouriteIds: records.favouriteIds,
    });

    const portionOfFood: Pantry['portionOf'] = (food, amount) =>
        (amount ? undefined : usualByKey.get(food.id)) ?? {
            ...portionOf(food, amount),
            foodId: unsavedKeys.has(food.id) ? null : food.id,
        };

    const favourite = records.favouriteIds
        .flatMap((id) => finder.byId(id) ?? [])
        .map((food) => portionOfFood(food));
    const favouriteKeys = new Set(records.favouriteIds);
    const stillKnown = usual
        .filter((portion) => !favouriteKeys.has(foodKeyOf(portion)))
        .filter(({ foodId }) => foodId === null || finder.byId(foodId))
        .slice(0, RECENTS_SHOWN);
    const staples = finder.search('', LEAST_OFFERED).map((food) => portionOfFood(food));
    const [recent, common] = partition(
        uniqBy([...favourite, ...stillKnown, ...staples], foodKeyOf).slice(favourite.length),
        (portion) => usualByKey.has(foodKeyOf(portion)),
    );

    return { ...finder, shelves: { favourite, recent, common }, portionOf: portionOfFood };
};
