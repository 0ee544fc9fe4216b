import { sortBy } from 'es-toolkit';
import { mapMacros, scaleMacros } from './macros';
import { scalePortion, sizeRatio } from './portions';
import {
    MOMENTS,
    type FoodEntry,
    type MealPlan,
    type Moment,
    type PlannedMeal,
    type Portion,
    type Recipe,
} from './records';

export const createEmptyPlan = (id: string, name: string): Omit<MealPlan, 'chosenAt'> => ({
    id,
    name,
    days: Array.from({ length: 7 }, () => []),
    locked: false,
});

export const getPlannedMeals = (
    plan: MealPlan | null | undefined,
    weekday: number,
): PlannedMeal[] => plan?.days[weekday] ?? [];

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

/** Replaces the meals of each of `targetWeekdays`: all of them, or only those at `moment`. */
export const copyPlannedMeals = (
    plan: MealPlan,
    sourceWeekday: number,
    targetWeekdays: readonly number[],
    moment?: Moment,
): MealPlan => {
    const isCopied = (meal: PlannedMeal) => moment === undefined || meal.moment === moment;
    const copiedMeals = getPlannedMeals(plan, sourceWeekday).filter(isCopied);
    let updatedPlan = plan;
    for (const weekday of targetWeekdays) {
        const keptMeals = getPlannedMeals(plan, weekday).filter((meal) => !isCopied(meal));
        updatedPlan = withDay(updatedPlan, weekday, [...keptMeals, ...copiedMeals]);
    }
    return updatedPlan;
};

/** Updates the name and macros of the meals that reference `recipe`, keeping their serving counts. */
export const applyRecipeUpdate = (
    plan: MealPlan,
    previousRecipe: Recipe,
    recipe: Recipe,
): MealPlan => {
    const updateMeal = (meal: PlannedMeal): PlannedMeal => {
        if (meal.recipeId !== recipe.id) return meal;
        const servingCount = previousRecipe.kcal > 0 ? meal.kcal / previousRecipe.kcal : 1;
        return { ...meal, text: recipe.title, ...scaleMacros(recipe, servingCount) };
    };
    return { ...plan, days: plan.days.map((meals) => meals.map(updateMeal)) };
};

/** The uneaten meals at `moment`. Empty if an unplanned food was logged there instead. */
export const listPendingMeals = (
    dayMeals: readonly PlannedMeal[],
    entries: readonly FoodEntry[],
    moment: Moment,
): PlannedMeal[] => {
    const plannedNames = new Set(dayMeals.map(({ text }) => text));
    const hasUnplannedEntry = entries.some(
        (entry) => entry.moment === moment && !plannedNames.has(entry.name),
    );
    return hasUnplannedEntry
        ? []
        : mealsLeft(dayMeals, entries).filter((meal) => meal.moment === moment);
};
