import type { Macros } from '../nutrition/records';
import type { ServingUnit } from './servingUnits';

/** In the order of a walk through a shop. */
export const AISLES = [
    'produce',
    'bakery',
    'meat',
    'fish',
    'dairy',
    'grains',
    'pantry',
    'snacks',
    'frozen',
    'prepared',
    'drinks',
] as const;
export type Aisle = (typeof AISLES)[number];

/** From strictest to widest: each diet allows the foods of those before it. */
export const DIETS = ['vegan', 'vegetarian', 'pescatarian', 'meat'] as const;

export const ALLERGENS = [
    'gluten',
    'dairy',
    'egg',
    'nuts',
    'peanut',
    'soy',
    'fish',
    'shellfish',
    'sesame',
] as const;

/** docs/foods.md describes each. */
export const SOURCES = ['fndds', 'sr28', 'taco', 'composed', 'noncaloric'] as const;

export interface Serving {
    unit: ServingUnit;
    grams: number;
    singular: string;
    plural: string;
}

/** Anything that can be found and logged: a food of the table, the user's own, or a recipe. */
export interface Edible {
    id: string;
    name: string;
    synonyms: string[];
    per100g: Macros;
    /** The first is the default. */
    servings: [Serving, ...Serving[]];
    gramsPerMl: number | null;
    /** A dish of unknown weight counts its serving as 100 g, and shows and logs no grams. */
    isWeighed: boolean;
}

/** A food of the table, in one language. */
export interface Food extends Edible {
    /** Foods that the sources lack and this one comes closest to. They match with a doubt. */
    nearNames: string[];
    aisle: Aisle;
    /** The strictest diet that allows it. */
    diet: (typeof DIETS)[number];
    /** Those that it holds in any usual recipe or brand. */
    allergens: (typeof ALLERGENS)[number][];
    /** From 0, seldom eaten, to 3, a staple. */
    commonness: number;
    source: (typeof SOURCES)[number];
}
