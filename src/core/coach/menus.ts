import { KCAL_PER_GRAM, scaleMacros, sumMacros } from '../nutrition/macros';
import type { Macros, PlannedMeal, Portion } from '../nutrition/records';
import type { Dish, Meal } from './plan';

const KCAL_TOLERANCE = 0.05;
const PROTEIN_TOLERANCE = 0.1;
const FAT_SHARE_RANGE = { min: 0.18, max: 0.4 };

export const toPlannedMeal = ({ moment, name, foods }: Meal): PlannedMeal => {
    const portions = foods.map((food): Portion => ({
        name: food.name,
        foodId: food.foodId,
        grams: food.grams,
        serving: food.unit && { unit: food.unit, count: food.grams / food.portionG.step },
        ...scaleMacros(food.per100g, food.grams / 100),
    }));
    return { moment, text: name, recipeId: null, portions, ...sumMacros(portions) };
};

export const sumMenuMacros = (menu: readonly Meal[]): Macros => sumMacros(menu.map(toPlannedMeal));

/** How far `menu` lies outside the energy, protein and fat tolerances. 0 means valid. */
export const measureMenuError = (menu: readonly Meal[], targets: Macros): number => {
    const { kcal, proteinG, fatG } = sumMenuMacros(menu);
    const fatShare = (fatG * KCAL_PER_GRAM.fatG) / kcal;
    return (
        Math.max(0, Math.abs(kcal / targets.kcal - 1) - KCAL_TOLERANCE) +
        Math.max(0, Math.abs(proteinG / targets.proteinG - 1) - PROTEIN_TOLERANCE) +
        Math.max(0, FAT_SHARE_RANGE.min - fatShare, fatShare - FAT_SHARE_RANGE.max)
    );
};

/** Dishes with the same foods have the same key, whatever their names and portions. */
export const getDishKey = ({ foods }: Dish): string =>
    foods
        .map(({ foodId }) => foodId)
        .sort()
        .join('+');

export const getMenuKey = (menu: readonly Dish[]): string => menu.map(getDishKey).join();

export const areMenusDistinct = (menus: readonly (readonly Dish[])[]): boolean =>
    new Set(menus.map(getMenuKey)).size === menus.length;
