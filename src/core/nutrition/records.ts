import { z } from 'zod';
import {
    idSchema,
    instantSchema,
    integerIn,
    localDateSchema,
    nameSchema,
    noteSchema,
    numberIn,
} from '../fields';
import { SERVING_UNITS } from '../foods/servingUnits';

export const MOMENTS = [
    'breakfast',
    'midMorning',
    'lunch',
    'afternoonSnack',
    'preWorkout',
    'postWorkout',
    'dinner',
    'lateSnack',
] as const;
export type Moment = (typeof MOMENTS)[number];
export const momentSchema = z.enum(MOMENTS);

export const FOOD_LIMITS = {
    grams: { min: 1, max: 5000 },
    kcal: { min: 0, max: 50_000 },
    macroG: { min: 0, max: 5000 },
    servings: { min: 1, max: 100 },
    servingCount: { min: 0.01, max: 5000 },
    kcalTarget: { min: 800, max: 10_000 },
    paceKgPerWeek: { min: -1, max: 1 },
    waterMl: { min: 1, max: 10_000 },
    fastH: { min: 1, max: 23 },
};

/** The most ingredients or steps in one dish. */
export const DISH_PARTS_MAX = 100;
export const PLANNED_MEALS_PER_DAY_MAX = 80;

export const NUTRI_GRADES = ['a', 'b', 'c', 'd', 'e'] as const;
export type NutriGrade = (typeof NUTRI_GRADES)[number];

const barcodeSchema = z.string().max(20).nullable();

export const macrosSchema = z.object({
    kcal: numberIn(FOOD_LIMITS.kcal),
    proteinG: numberIn(FOOD_LIMITS.macroG),
    carbsG: numberIn(FOOD_LIMITS.macroG),
    fatG: numberIn(FOOD_LIMITS.macroG),
});
export type Macros = z.infer<typeof macrosSchema>;

/** An amount of one food, with the macros of that amount. */
export const portionSchema = macrosSchema.extend({
    name: nameSchema,
    /** `null` where nothing was weighed, as in a quick add. */
    grams: numberIn(FOOD_LIMITS.grams).nullable(),
    /** The household measure it was given in, as in 2 × egg, where that was not grams. */
    serving: z
        .object({
            count: numberIn(FOOD_LIMITS.servingCount),
            unit: z.enum([...SERVING_UNITS, 'ml', 'oz']),
        })
        .nullable(),
    /** A food of the table, an own food or a recipe. It may be gone: the portion stands alone. */
    foodId: idSchema.nullable(),
});
export type Portion = z.infer<typeof portionSchema>;

export const foodEntrySchema = portionSchema.extend({
    id: idSchema,
    date: localDateSchema,
    moment: momentSchema,
    source: z.enum(['manual', 'barcode', 'photo', 'recipe']),
    barcode: barcodeSchema,
    createdAt: instantSchema,
});
export type FoodEntry = z.infer<typeof foodEntrySchema>;

/** A food the user typed in or scanned. A scanned one's id comes from its barcode. */
export const ownFoodSchema = macrosSchema.extend({
    id: idSchema,
    name: nameSchema,
    barcode: barcodeSchema,
    /** What the macros are of. `serving` is for a food whose weight is not known. */
    basis: z.enum(['100g', '100gPrepared', 'serving']),
    servingG: numberIn(FOOD_LIMITS.grams).nullable(),
    grade: z.enum(NUTRI_GRADES).nullable(),
});
export type OwnFood = z.infer<typeof ownFoodSchema>;

/** Its id is the food's. */
export const favouriteFoodSchema = z.object({ id: idSchema });

/** Macros are per serving. */
export const recipeSchema = macrosSchema.extend({
    id: idSchema,
    title: nameSchema,
    /** Ingredients known only as text. */
    ingredients: z.array(nameSchema).max(DISH_PARTS_MAX),
    /** Weighed ingredients, for the whole recipe. */
    portions: z.array(portionSchema).max(DISH_PARTS_MAX),
    steps: z.array(noteSchema).max(DISH_PARTS_MAX),
    servings: integerIn(FOOD_LIMITS.servings),
    mealType: momentSchema,
    locked: z.boolean(),
});
export type Recipe = z.infer<typeof recipeSchema>;

export const plannedMealSchema = macrosSchema.extend({
    moment: momentSchema,
    recipeId: idSchema.nullable(),
    /** The dish's name. */
    text: nameSchema,
    /**
     * What goes into it, for the shopping list. A recipe's ingredients are never copied here, so
     * those of a locked one cannot leave inside a plan.
     */
    portions: z.array(portionSchema).max(DISH_PARTS_MAX),
});
export type PlannedMeal = z.infer<typeof plannedMealSchema>;

export const mealPlanSchema = z.object({
    id: idSchema,
    name: nameSchema,
    /** By weekday; 0 is Sunday. */
    days: z.array(z.array(plannedMealSchema).max(PLANNED_MEALS_PER_DAY_MAX)).length(7),
    /** The plan chosen last is the one in use, so adopting or importing one overwrites nothing. */
    chosenAt: instantSchema,
    locked: z.boolean(),
});
export type MealPlan = z.infer<typeof mealPlanSchema>;

/** In force from the date that is its id until the next one. */
export const targetsSchema = z.object({
    id: localDateSchema,
    kcalTarget: integerIn(FOOD_LIMITS.kcalTarget),
    proteinG: integerIn(FOOD_LIMITS.macroG),
    carbsG: integerIn(FOOD_LIMITS.macroG),
    fatG: integerIn(FOOD_LIMITS.macroG),
    waterMl: integerIn(FOOD_LIMITS.waterMl),
    /** The change of weight they aim at: below 0 to lose, 0 to keep it. */
    paceKgPerWeek: numberIn(FOOD_LIMITS.paceKgPerWeek),
});
export type Targets = z.infer<typeof targetsSchema>;

export const waterLogSchema = z.object({
    id: idSchema,
    date: localDateSchema,
    ml: integerIn(FOOD_LIMITS.waterMl),
    createdAt: instantSchema,
});
export type WaterLog = z.infer<typeof waterLogSchema>;

/** There is one, with a fixed id. `startedAt` is when its current state began. */
export const fastingPlanSchema = z.object({
    id: idSchema,
    fastH: integerIn(FOOD_LIMITS.fastH),
    eatH: integerIn(FOOD_LIMITS.fastH),
    startedAt: instantSchema.nullable(),
    state: z.enum(['idle', 'fasting', 'eating']),
});
export type FastingPlan = z.infer<typeof fastingPlanSchema>;

/** A finished fast, on the date it ended. */
export const fastSchema = z.object({
    id: idSchema,
    date: localDateSchema,
    startedAt: instantSchema,
    endedAt: instantSchema,
    goalH: integerIn(FOOD_LIMITS.fastH),
});
export type Fast = z.infer<typeof fastSchema>;

/** Its id is its moment. */
export const reminderSchema = z.object({
    id: idSchema,
    moment: momentSchema,
    time: z.iso.time({ precision: -1 }),
    enabled: z.boolean(),
});
export type Reminder = z.infer<typeof reminderSchema>;
