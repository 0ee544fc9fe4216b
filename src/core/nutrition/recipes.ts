import { mapMacros, scaleMacros, sumMacros } from './macros';
import type { Portion, Recipe } from './records';

/** It has no weight, because cooking changes what the ingredients weighed. */
export const servingOfRecipe = (recipe: Recipe): Portion => ({
    name: recipe.title,
    grams: null,
    serving: { count: 1, unit: 'serving' },
    foodId: recipe.id,
    ...mapMacros((key) => recipe[key]),
});

/** Works the macros out again. Ingredients known only as text keep the share that they had. */
export const reviseRecipe = (recipe: Recipe, portions: Portion[], servings: number): Recipe => {
    const [before, after] = [sumMacros(recipe.portions), sumMacros(portions)];
    const ofText = mapMacros((key) => Math.max(0, recipe[key] * recipe.servings - before[key]));
    return {
        ...recipe,
        portions,
        servings,
        ...mapMacros((key) => (ofText[key] + after[key]) / servings),
    };
};

/** Completes `initialValues` with defaults. If it has no macros, they are summed from `portions`. */
export const createRecipeDraft = (
    initialValues: Partial<Recipe>,
    createId: () => string,
): Recipe => ({
    id: createId(),
    title: '',
    ingredients: [],
    portions: [],
    steps: [],
    servings: 1,
    mealType: 'lunch',
    locked: false,
    ...scaleMacros(sumMacros(initialValues.portions ?? []), 1 / (initialValues.servings ?? 1)),
    ...initialValues,
});
