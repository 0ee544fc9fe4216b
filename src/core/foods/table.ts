import { memoize } from 'es-toolkit';
import type { Language } from '../language';
import type { Food } from './food';
import {
    indexNames,
    unpackNameIndex,
    type NameIndex,
    type PackedNameIndex,
} from './search/nameIndex';
import { createTermReader } from './search/terms';
import { unitLabels, type ServingUnit } from './servingUnits';

export interface FoodTable {
    language: Language;
    /** The commonest first. */
    foods: Food[];
    byId: Map<string, Food>;
    index: NameIndex;
}

interface FoodPack {
    language: Language;
    foods: (Omit<Food, 'servings'> & { servings: [ServingUnit, grams: number][] })[];
    index: PackedNameIndex;
}

/** The index ships ready-made, since building it is most of the work of opening a table. */
export const packFoods = (unsorted: Food[], language: Language): FoodPack => {
    const foods = [...unsorted].sort((a, b) => b.commonness - a.commonness);
    const { names, words } = indexNames(foods, createTermReader(language));
    return {
        language,
        foods: foods.map((food) => ({
            ...food,
            servings: food.servings.map(({ unit, grams }) => [unit, grams]),
        })),
        index: { names, words: words.toJSON() },
    };
};

/** Takes the JSON of the pack `foods-LANGUAGE`. */
export const openFoodTable = (json: unknown): FoodTable => {
    const { language, index, foods: packed } = json as FoodPack;
    const labelsOf = memoize((unit: ServingUnit) => unitLabels(unit, language));
    const foods = packed.map((food) => ({
        ...food,
        servings: food.servings.map(([unit, grams]) => ({
            ...labelsOf(unit),
            unit,
            grams,
        })) as Food['servings'],
    }));
    return {
        language,
        foods,
        byId: new Map(foods.map((food) => [food.id, food])),
        index: unpackNameIndex(index),
    };
};
