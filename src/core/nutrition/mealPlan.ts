import { sortBy } from 'es-toolkit';
import { mapMacros } from './macros';
import { scalePortion, sizeRatio } from './portions';
import {
    MOMENTS,
    type FoodEntry,
    type MealPlan,
    type Moment,
    type PlannedMeal,
    type Portion,
} from './records';

export const withDay = (plan: MealPlan, weekday: number, meals: PlannedMeal[]): MealPlan => ({
    ...plan,
    days: plan.days.map((day, position) =>
        position === weekday ? sortBy(meals, [({ moment }) => MOMENTS.indexOf(moment)]) : day,
    ),
});

export const plannedMealOf = (
    portion: Portion,
    moment: Moment,
    isRecipe: boolean,
): PlannedMeal => ({
    moment,
    text: portion.name,
    recipeId: isRecipe ? portion.foodId : null,
    portions: [isRecipe ? { ...portion, foodId: null } : portion],
    ...mapMacros((key) => portion[key]),
});

/** The meal as one thing to log. A dish of several foods is one serving. */
export const portionOfMeal = (meal: PlannedMeal): Portion => {
    const only = meal.portions.length === 1 ? meal.portions[0] : undefined;
    return {
        name: meal.text,
        grams: only?.grams ?? null,
        serving: only ? only.serving : { count: 1, unit: 'serving' },
        foodId: meal.recipeId ?? only?.foodId ?? null,
        ...mapMacros((key) => meal[key]),
    };
};

/** Takes the meal's portion in a new amount. */
export const resizeMeal = (meal: PlannedMeal, resized: Portion): PlannedMeal => ({
    ...meal,
    ...mapMacros((key) => resized[key]),
    portions: meal.portions.map((part) =>
        meal.portions.length === 1
            ? { ...resized, name: part.name, foodId: part.foodId }
            : scalePortion(part, sizeRatio(portionOfMeal(meal), resized)),
    ),
});

/** Each entry of the same name settles one meal: that of its own moment if it can, as it may have been moved. */
export const mealsLeft = (
    meals: readonly PlannedMeal[],
    entries: readonly FoodEntry[],
): PlannedMeal[] => {
    const unmatched = new Set(entries);
    const settle = (matches: (entry: FoodEntry) => boolean) => {
        const entry = [...unmatched].find(matches);
        return entry !== undefined && unmatched.delete(entry);
    };
    return meals
        .filter(
            (meal) => !settle(({ name, moment }) => name === meal.text && moment === meal.moment),
        )
        .filter((meal) => !settle(({ name, source }) => name === meal.text && source === 'recipe'));
};
