import { partition } from 'es-toolkit';
import { z } from 'zod';
import { AISLES, ALLERGENS, DIETS, SOURCES, type Food } from '@src/core/foods/food';
import { SERVING_UNITS, unitLabels } from '@src/core/foods/servingUnits';
import { inLanguage, type Language } from '@src/core/language';

const split = (separator: string | RegExp) =>
    z.string().transform((text): unknown => text.split(separator));
const figure = z
    .string()
    .regex(/^\d+(\.\d+)?$/)
    .transform(Number);
const name = z.string().min(1);
const names = split('; ').pipe(z.tuple([name], name));
const serving = split(/[=~]/).pipe(z.tuple([z.enum(SERVING_UNITS), figure]));

/** docs/foods.md explains the columns. */
const rowSchema = split(' | ').pipe(
    z.tuple([
        names,
        names,
        names,
        split(' ').pipe(z.tuple([z.enum(SOURCES), name])),
        split(' ').pipe(z.tuple([figure, figure, figure, figure])),
        split(' ').pipe(z.tuple([serving], serving)),
        z.union([figure, z.literal('-').transform(() => null)]),
        split(' ').pipe(z.tuple([figure, z.enum(AISLES), z.enum(DIETS)], z.enum(ALLERGENS))),
    ]),
);

export const parseRow = (row: string, language: Language): Food => {
    const parsed = rowSchema.safeParse(row);
    if (!parsed.success) throw new Error(`${row}\n${z.prettifyError(parsed.error)}`);
    const [en, es, pt, [source, sourceId], macros, [usual, ...others], gramsPerMl, tags] =
        parsed.data;
    const [name, ...otherNames] = inLanguage([en, es, pt], language);
    const [near, synonyms] = partition(otherNames, (other) => other.startsWith('~'));
    const [kcal, proteinG, carbsG, fatG] = macros;
    const [commonness, aisle, diet, ...allergens] = tags;
    const labelled = ([unit, grams]: typeof usual) => ({
        unit,
        grams,
        ...unitLabels(unit, language),
    });
    return {
        id: `${source}-${sourceId}`,
        name,
        synonyms,
        nearNames: near.map((marked) => marked.slice(1)),
        per100g: { kcal, proteinG, carbsG, fatG },
        servings: [labelled(usual), ...others.map(labelled)],
        gramsPerMl,
        isWeighed: true,
        aisle,
        diet,
        allergens,
        commonness,
        source,
    };
};
