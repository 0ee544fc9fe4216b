import { groupBy, sortBy, sumBy } from 'es-toolkit';
import { AISLES, type Aisle } from '../foods/food';
import type { FoodTable } from '../foods/table';
import { foldText } from '../text/foldText';
import { amountOf, withAmount } from './portions';
import type { PlannedMeal, Portion, Recipe } from './records';

type Need = Pick<Portion, 'name' | 'grams' | 'serving' | 'foodId'>;

export interface ShoppingItem extends Omit<Need, 'foodId'> {
    key: string;
}

interface ShoppingSection {
    aisle: Aisle | 'other';
    items: ShoppingItem[];
}

const unmeasured = (name: string): Need => ({ name, grams: null, serving: null, foodId: null });

const needsOf = (meal: PlannedMeal, recipes: readonly Recipe[]): Need[] => {
    const recipe = recipes.find(({ id }) => id === meal.recipeId);
    const share = recipe ? (recipe.kcal > 0 ? meal.kcal / recipe.kcal : 1) / recipe.servings : 1;
    const ofRecipe = [
        ...(recipe?.portions ?? []).map((part) => {
            const { count, measure } = amountOf(part);
            return withAmount(part, count * share, measure);
        }),
        ...(recipe?.ingredients ?? []).map(unmeasured),
    ];
    return [ofRecipe, meal.portions].find((needs) => needs.length > 0) ?? [unmeasured(meal.text)];
};

/** Each food once, with its total for the meals, in the order of a walk through a shop. */
export const shoppingList = (
    meals: readonly PlannedMeal[],
    recipes: readonly Recipe[],
    { byId }: Pick<FoodTable, 'byId'>,
): ShoppingSection[] => {
    const byFood = groupBy(
        meals.flatMap((meal) => needsOf(meal, recipes)),
        ({ foodId, name }) =>
            foodId !== null && byId.has(foodId) ? foodId : `name:${foldText(name)}`,
    );
    const items = Object.entries(byFood).map(([key, needs]): ShoppingItem => {
        const unit = needs[0]?.serving?.unit;
        const isOneUnit =
            unit !== undefined && needs.every(({ serving }) => serving?.unit === unit);
        return {
            key,
            name: byId.get(key)?.name ?? needs[0]?.name ?? '',
            grams: sumBy(needs, ({ grams }) => grams ?? 0) || null,
            serving: isOneUnit
                ? { unit, count: sumBy(needs, ({ serving }) => serving?.count ?? 0) }
                : null,
        };
    });
    const sorted = sortBy(items, [({ name }) => foldText(name)]);
    return [...AISLES, 'other' as const]
        .map((aisle) => ({
            aisle,
            items: sorted.filter(({ key }) => (byId.get(key)?.aisle ?? 'other') === aisle),
        }))
        .filter((section) => section.items.length > 0);
};
