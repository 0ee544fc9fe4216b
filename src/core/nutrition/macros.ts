import { sumBy } from 'es-toolkit';
import type { Macros } from './records';

export const NUTRIENTS = ['proteinG', 'carbsG', 'fatG'] as const;
export type Nutrient = (typeof NUTRIENTS)[number];

export const KCAL_PER_GRAM: Record<Nutrient, number> = { proteinG: 4, carbsG: 4, fatG: 9 };

export const mapMacros = <T>(valueOf: (key: keyof Macros) => T): Record<keyof Macros, T> => ({
    kcal: valueOf('kcal'),
    proteinG: valueOf('proteinG'),
    carbsG: valueOf('carbsG'),
    fatG: valueOf('fatG'),
});

/** Unrounded, so that scaling there and back changes nothing. Screens round. */
export const scaleMacros = (macros: Macros, factor: number): Macros =>
    mapMacros((key) => macros[key] * factor);

export const sumMacros = (items: readonly Macros[]): Macros =>
    mapMacros((key) => sumBy(items, (item) => item[key]));

export const kcalOfNutrients = (grams: Record<Nutrient, number>): number =>
    sumBy(NUTRIENTS, (nutrient) => grams[nutrient] * KCAL_PER_GRAM[nutrient]);
