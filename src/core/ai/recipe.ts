import { uniqBy } from 'es-toolkit';
import { z } from 'zod';
import { integerIn } from '../fields';
import { languageSchema } from '../language';
import { isMainMeal } from '../nutrition/moments';
import { momentSchema, type Moment } from '../nutrition/records';
import { foldText } from '../text/foldText';

export const RECIPE_GOALS = ['balanced', 'loseFat', 'buildMuscle'] as const;

export const RECIPE_LIMITS = {
    kcal: { min: 100, max: 2000 },
    maxIngredientCount: 30,
    maxIngredientLength: 60,
};

export const recipeInputSchema = z.object({
    language: languageSchema,
    ingredients: z
        .array(z.string().trim().min(1).max(RECIPE_LIMITS.maxIngredientLength))
        .min(1)
        .max(RECIPE_LIMITS.maxIngredientCount),
    goal: z.enum(RECIPE_GOALS),
    mealType: momentSchema,
    kcalLimit: integerIn(RECIPE_LIMITS.kcal),
});
export type RecipeInput = z.infer<typeof recipeInputSchema>;

export const getDefaultKcalLimit = (moment: Moment): number => (isMainMeal(moment) ? 600 : 300);

/** Splits `text` at commas, semicolons and line breaks. A decimal comma is not a separator. */
const splitIngredients = (text: string): string[] =>
    text
        .split(/[;\n]|,(?!\d)|(?<!\d),/)
        .map((name) => name.trim())
        .filter((name) => name !== '');

/** Appends the ingredients in `text` that `ingredients` does not contain yet. */
export const appendIngredients = (ingredients: readonly string[], text: string): string[] =>
    uniqBy([...ingredients, ...splitIngredients(text)], foldText);
