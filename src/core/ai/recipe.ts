import { z } from 'zod';
import { integerIn } from '../fields';
import { languageSchema } from '../language';
import { momentSchema } from '../nutrition/records';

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

/** Splits `text` at commas, semicolons and line breaks. A decimal comma is not a separator. */
export const splitIngredients = (text: string): string[] =>
    text
        .split(/[;\n]|,(?!\d)|(?<!\d),/)
        .map((name) => name.trim())
        .filter((name) => name !== '');
