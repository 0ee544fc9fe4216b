import { memoize, sumBy, uniq } from 'es-toolkit';
import { listFoods } from '@catalogue/foods/foods';
import type { PhotoInput } from '@src/core/ai/photo';
import type { RecipeInput } from '@src/core/ai/recipe';
import { createFoodFinder } from '@src/core/foods/finder';
import { openFoodTable, packFoods } from '@src/core/foods/table';
import { inLanguage, type Language, type Translated } from '@src/core/language';

/** The hint that makes the stand-in report a photo without food. */
const NO_FOOD_HINT = 'empty';
const MAX_INGREDIENT_COUNT = 8;

const CHICKEN: Translated = ['Grilled chicken', 'Pollo a la plancha', 'Frango grelhado'];
const RICE: Translated = ['White rice', 'Arroz blanco', 'Arroz branco'];
const TITLE: Translated = ['One-pan bowl', 'Salteado en una sartén', 'Refogado de uma panela só'];
const STEPS: Translated[] = [
    [
        'Cut everything into bite-sized pieces.',
        'Corta todo en trozos pequeños.',
        'Corte tudo em pedaços pequenos.',
    ],
    [
        'Cook over medium heat, starting with what takes longest, until cooked through.',
        'Cocina a fuego medio, empezando por lo que más tarda, hasta que esté bien hecho.',
        'Cozinhe em fogo médio, começando pelo que demora mais, até ficar bem cozido.',
    ],
    ['Season to taste and serve.', 'Sazona al gusto y sirve.', 'Tempere a gosto e sirva.'],
];

const getFoodFinder = memoize((language: Language) =>
    createFoodFinder(openFoodTable(packFoods(listFoods(language), language))),
);

/** The same 500 kcal plate for every photo. */
export const createSamplePlate = ({ language, hint }: PhotoInput) => {
    const items = [
        {
            name: inLanguage(CHICKEN, language),
            grams: 150,
            proteinG: 44,
            carbsG: 0,
            fatG: 8,
            alcoholG: 0,
        },
        {
            name: inLanguage(RICE, language),
            grams: 200,
            proteinG: 6,
            carbsG: 57,
            fatG: 0,
            alcoholG: 0,
        },
    ];
    return { items: hint.toLowerCase() === NO_FOOD_HINT ? [] : items };
};

/** One serving of each ingredient that the food table knows, reduced to fit `kcalLimit`. */
export const createSampleRecipe = ({ language, ingredients, kcalLimit }: RecipeInput) => {
    const foods = uniq(
        ingredients.flatMap((name) => getFoodFinder(language).search(name, 1)),
    ).slice(0, MAX_INGREDIENT_COUNT);
    const totalKcal = sumBy(
        foods,
        ({ per100g, servings }) => (per100g.kcal * servings[0].grams) / 100,
    );
    const factor = Math.min(1, kcalLimit / totalKcal);
    return {
        title: inLanguage(TITLE, language),
        steps: STEPS.map((step) => inLanguage(step, language)),
        ingredients: foods.map(({ name, per100g, servings }) => {
            const grams = Math.ceil(servings[0].grams * factor);
            const scaleNutrient = (gramsPer100: number) => Math.round((gramsPer100 * grams) / 100);
            return {
                name,
                grams,
                proteinG: scaleNutrient(per100g.proteinG),
                carbsG: scaleNutrient(per100g.carbsG),
                fatG: scaleNutrient(per100g.fatG),
            };
        }),
    };
};
