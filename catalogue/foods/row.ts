import { partition, sumBy } from 'es-toolkit';
import { z } from 'zod';
import { AISLES, ALLERGENS, DIETS, SOURCES, type Food } from '@src/core/foods/food';
import { SERVING_UNITS, unitLabels } from '@src/core/foods/servingUnits';
import { inLanguage, type Language } from '@src/core/language';
import { mapMacros } from '@src/core/nutrition/macros';
import type { Macros } from '@src/core/nutrition/records';
import { roundTo } from '@src/core/units';

const split = (separator: string | RegExp) =>
    z.string().transform((text): unknown => text.split(separator));
const figure = z
    .string()
    .regex(/^\d+(\.\d+)?$/)
    .transform(Number);
const name = z.string().min(1);
const names = split('; ').pipe(z.tuple([name], name));
const serving = split(/[=~]/).pipe(z.tuple([z.enum(SERVING_UNITS), figure]));
const macros = split(' ')
    .pipe(z.tuple([figure, figure, figure, figure]))
    .transform(([kcal, proteinG, carbsG, fatG]): Macros => ({ kcal, proteinG, carbsG, fatG }));
const ingredient = split('=').pipe(z.tuple([name, figure]));

/** docs/foods.md explains the columns. */
const rowSchema = split(' | ').pipe(
    z.tuple([
        names,
        names,
        names,
        split(' ').pipe(z.tuple([z.enum(SOURCES), name])),
        z.union([macros, split(' ').pipe(z.array(ingredient))]),
        split(' ').pipe(z.tuple([serving], serving)),
        z.union([figure, z.literal('-').transform(() => null)]),
        split(' ').pipe(z.tuple([figure, z.enum(AISLES), z.enum(DIETS)], z.enum(ALLERGENS))),
    ]),
);

/** The macros per 100 g of a mixture of `ingredients`. */
const calculateMixture = (
    ingredients: z.infer<typeof ingredient>[],
    sourceFoods: readonly Food[],
): Macros => {
    const totalGrams = sumBy(ingredients, ([, grams]) => grams);
    const components = ingredients.map(([foodId, grams]) => {
        const food = sourceFoods.find(({ id }) => id === foodId);
        if (!food) throw new Error(`Unknown ingredient id: ${foodId}`);
        return { per100g: food.per100g, fraction: grams / totalGrams };
    });
    return mapMacros((key) => {
        const value = sumBy(components, ({ per100g, fraction }) => per100g[key] * fraction);
        return roundTo(value, 2);
    });
};

/** `sourceFoods` are the foods that `row` may list as ingredients. */
export const parseRow = (
    row: string,
    language: Language,
    sourceFoods: readonly Food[] = [],
): Food => {
    const parsed = rowSchema.safeParse(row);
    if (!parsed.success) throw new Error(`${row}\n${z.prettifyError(parsed.error)}`);
    const [
        en,
        es,
        pt,
        [source, sourceId],
        composition,
        [defaultServing, ...otherServings],
        gramsPerMl,
        tags,
    ] = parsed.data;
    const [name, ...otherNames] = inLanguage([en, es, pt], language);
    const [near, synonyms] = partition(otherNames, (other) => other.startsWith('~'));
    const [commonness, aisle, diet, ...allergens] = tags;
    const toServing = ([unit, grams]: typeof defaultServing) => ({
        unit,
        grams,
        ...unitLabels(unit, language),
    });
    return {
        id: `${source}-${sourceId}`,
        name,
        synonyms,
        nearNames: near.map((marked) => marked.slice(1)),
        per100g: Array.isArray(composition)
            ? calculateMixture(composition, sourceFoods)
            : composition,
        servings: [toServing(defaultServing), ...otherServings.map(toServing)],
        gramsPerMl,
        isWeighed: true,
        aisle,
        diet,
        allergens,
        commonness,
        source,
    };
};
