import { createEmptyPlan, withDay } from '@src/core/nutrition/mealPlan';
import type { MealPlan, Recipe } from '@src/core/nutrition/records';
import type { RecordSet } from '@src/db/records/kinds';
import { buildCustomExercise } from './customExercise';
import { anItem, aRoutine } from './records';

const MACROS = { kcal: 420, proteinG: 20, carbsG: 60, fatG: 11 };
const OATS = { ...MACROS, name: 'Oats', grams: 110, serving: null, foodId: 'own-food-1' };

export const buildRecipe = (fields: Partial<Recipe> = {}): Recipe => ({
    ...MACROS,
    id: 'recipe-1',
    title: 'Overnight oats',
    ingredients: [],
    portions: [OATS],
    steps: ['Soak overnight.'],
    servings: 1,
    mealType: 'breakfast',
    locked: false,
    ...fields,
});

export const buildMealPlan = (recipeId = 'recipe-1', fields: Partial<MealPlan> = {}): MealPlan =>
    withDay({ ...createEmptyPlan('plan-1', 'Lean week'), chosenAt: 1, ...fields }, 1, [
        { ...MACROS, moment: 'breakfast', recipeId, text: 'Overnight oats', portions: [] },
    ]);

/** A routine with the bench press and a custom exercise, and a meal plan with a recipe. */
export const buildShareableRecords = (): RecordSet => ({
    customExercise: [buildCustomExercise()],
    routine: [
        aRoutine({
            name: 'Garage push',
            weekdays: [1, 4],
            items: [anItem(), anItem({ exerciseId: 'custom-1' })],
        }),
    ],
    recipe: [buildRecipe()],
    mealPlan: [buildMealPlan()],
});
