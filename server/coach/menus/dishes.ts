import { compact, range, uniq, uniqBy } from 'es-toolkit';
import type { Dish } from '@src/core/coach/plan';
import type { Questionnaire } from '@src/core/coach/questionnaire';
import { FOOD_ROLES, STAPLES, type FoodRole, type StapleKey } from '@src/core/coach/staples';
import { calculateMealKcal } from '@src/core/coach/targets';
import { DIETS } from '@src/core/foods/food';
import type { Language } from '@src/core/language';
import { isMainMeal } from '@src/core/nutrition/moments';
import { MOMENTS, type Moment } from '@src/core/nutrition/records';
import { getFood } from '../catalogue';
import { listDishFormats, type DishFormat } from './dishFormats';

export type FoodsByRole = Record<FoodRole, StapleKey[]>;

/** A smaller snack has no room for a portion of starch. */
const MIN_KCAL_FOR_STARCH = 280;
/** Keeps moments that share formats, such as lunch and dinner, from getting the same dishes. */
const ROTATION_OFFSET_PER_MOMENT = 11;

export const isFoodAllowed = (
    foodId: string,
    { diet, allergens, excludedFoods, language }: Questionnaire,
): boolean => {
    const food = getFood(foodId, language);
    return (
        DIETS.indexOf(food.diet) <= DIETS.indexOf(diet) &&
        !food.allergens.some((allergen) => allergens.includes(allergen)) &&
        !excludedFoods.some((key) => STAPLES[key].foodId === foodId)
    );
};

/** The staples that suit `moment` and that the user eats. */
export const buildFoodShortlists = (moment: Moment, questionnaire: Questionnaire): FoodsByRole => {
    const listAllowed = (role: FoodRole) =>
        uniq(listDishFormats(moment).flatMap((format) => format[role].flat())).filter((key) =>
            isFoodAllowed(STAPLES[key].foodId, questionnaire),
        );
    const hasStarch =
        isMainMeal(moment) ||
        calculateMealKcal(moment, questionnaire.kcalTarget) >= MIN_KCAL_FOR_STARCH;
    return {
        protein: listAllowed('protein'),
        starch: hasStarch ? listAllowed('starch') : [],
        produce: listAllowed('produce'),
        fat: listAllowed('fat'),
    };
};

export const createDish = (
    moment: Moment,
    name: string,
    keys: StapleKey[],
    language: Language,
): Dish => ({
    moment,
    name,
    foods: keys.map((key) => {
        const { foodId, portionG, unit } = STAPLES[key];
        const food = getFood(foodId, language);
        return { foodId, name: food.name, per100g: food.per100g, portionG, unit };
    }),
});

/** Up to `count` distinct food combinations for `moment`, made by rotating through its formats. */
export const combineFoods = (
    moment: Moment,
    shortlists: FoodsByRole,
    count: number,
): StapleKey[][] => {
    const useCounts = new Map<DishFormat, number>();
    const takeCombination = (format: DishFormat): StapleKey[] | null => {
        const useCount = useCounts.get(format) ?? 0;
        useCounts.set(format, useCount + 1);
        const rotation = useCount + MOMENTS.indexOf(moment) * ROTATION_OFFSET_PER_MOMENT;
        const keys: StapleKey[] = [];
        for (const role of FOOD_ROLES) {
            if (format[role].length === 0 || shortlists[role].length === 0) continue;
            const options = format[role]
                .map((option) => [option].flat())
                .filter((option) => option.every((key) => shortlists[role].includes(key)));
            const option = options[rotation % options.length];
            if (!option) return null;
            keys.push(...option);
        }
        return keys.length > 0 ? keys : null;
    };
    const combinations = range(count).flatMap(() => listDishFormats(moment).map(takeCombination));
    return uniqBy(compact(combinations), (keys) => keys.join()).slice(0, count);
};
