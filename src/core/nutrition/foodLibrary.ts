import { differenceBy } from 'es-toolkit';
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

interface UserFoodRecords {
    /** Recent entries, newest first. */
    entries: FoodEntry[];
    ownFoods: OwnFood[];
    recipes: Recipe[];
    favouriteIds: string[];
}

/** The food table merged with the user's own foods, recipes and recent entries. */
export interface FoodLibrary extends FoodFinder {
    /** The lists to display while the search field is empty. */
    suggestions: Record<'recent' | 'favourite' | 'common', Portion[]>;
    /** `amount` defaults to the last logged amount, then to the food's default serving. */
    createPortion: (food: Edible, amount?: Amount) => Portion;
    findLastPortion: (food: Edible) => Portion | undefined;
    favouriteIds: string[];
}

const MAX_RECENT_COUNT = 15;
const MIN_SUGGESTION_COUNT = 12;

/** One serving, or 100 g if `food` has no serving weight. */
export const getDefaultPortion = (food: OwnFood): Portion => {
    const grams = food.basis === 'serving' ? null : (food.servingG ?? 100);
    return {
        name: food.name,
        grams,
        serving: grams === null || food.servingG !== null ? { count: 1, unit: 'serving' } : null,
        foodId: food.id,
        ...scaleMacros(food, (grams ?? 100) / 100),
    };
};

/** One serving of each manual entry that was not saved as an own food. */
const listUnsavedFoods = (entries: FoodEntry[], moment: Moment): Portion[] =>
    usualPortions(
        entries.filter(({ foodId, source }) => foodId === null && source === 'manual'),
        moment,
    ).map((portion) =>
        portion.serving ? withAmount(portion, 1, amountOf(portion).measure) : portion,
    );

/** Recent foods rank higher if they were logged at `moment`. */
export const createFoodLibrary = (
    table: FoodTable,
    records: UserFoodRecords,
    moment: Moment,
): FoodLibrary => {
    const { entries, ownFoods, recipes, favouriteIds } = records;
    const recentPortions = usualPortions(entries, moment);
    const recentPortionsByKey = new Map(
        recentPortions.map((portion) => [foodKeyOf(portion), portion]),
    );
    const unsavedFoods = listUnsavedFoods(entries, moment);
    const unsavedKeys = new Set(unsavedFoods.map(foodKeyOf));
    const finder = createFoodFinder(table, {
        own: [
            ...ownFoods.map(getDefaultPortion),
            ...recipes.map(servingOfRecipe),
            ...unsavedFoods,
        ].map((portion) => ownEdible({ ...portion, id: foodKeyOf(portion) }, table.language)),
        recentIds: [...recentPortionsByKey.keys()],
        favouriteIds,
    });

    const findLastPortion = (food: Edible) => {
        const lastPortion = recentPortionsByKey.get(food.id);
        if (!lastPortion || (lastPortion.grams !== null) !== food.isWeighed) return undefined;
        // Only the amount is reused: the food's name and macros may have changed since.
        const grams = lastPortion.grams ?? amountOf(lastPortion).count * food.servings[0].grams;
        return { ...lastPortion, name: food.name, ...scaleMacros(food.per100g, grams / 100) };
    };

    const createPortion: FoodLibrary['createPortion'] = (food, amount) => {
        const lastPortion = amount ? undefined : findLastPortion(food);
        const foodId = unsavedKeys.has(food.id) ? null : food.id;
        return lastPortion ?? { ...portionOf(food, amount), foodId };
    };

    const findPortionById = (foodId: string) => {
        const food = finder.byId(foodId);
        return food && createPortion(food);
    };

    const favourite = favouriteIds.flatMap((foodId) => findPortionById(foodId) ?? []);
    const availableRecents = recentPortions.flatMap((portion) =>
        portion.foodId === null ? portion : (findPortionById(portion.foodId) ?? []),
    );
    const recent = differenceBy(availableRecents, favourite, foodKeyOf).slice(0, MAX_RECENT_COUNT);
    const personalPortions = [...favourite, ...recent];
    const commonPortions = finder
        .search('', MIN_SUGGESTION_COUNT)
        .map((food) => createPortion(food));
    const common = differenceBy(commonPortions, personalPortions, foodKeyOf).slice(
        0,
        Math.max(0, MIN_SUGGESTION_COUNT - personalPortions.length),
    );

    return {
        ...finder,
        suggestions: { favourite, recent, common },
        createPortion,
        findLastPortion,
        favouriteIds,
    };
};
