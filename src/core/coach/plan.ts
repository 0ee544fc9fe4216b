import { z } from 'zod';
import { idSchema, integerIn, nameSchema } from '../fields';
import { SERVING_UNITS } from '../foods/servingUnits';
import { macrosSchema, momentSchema } from '../nutrition/records';
import { programmeSchema, routineSchema, type Programme } from '../routines/routine';
import { SECOND_MS } from '../time/localDate';
import { planOf } from '../timer/plan';
import { questionnaireSchema } from './questionnaire';

const sessionSchema = routineSchema
    .pick({ id: true, name: true, items: true, blocks: true })
    .extend({
        weekday: integerIn({ min: 0, max: 6 }),
        tip: z.string(),
        /** Whether the first block is a general warm-up. */
        hasWarmup: z.boolean(),
        /** By item id, the same prescription for each exercise that can fill the item's slot. */
        alternatives: z.record(idSchema, z.array(programmeSchema.shape.items.element)),
    });
export type CoachSession = z.infer<typeof sessionSchema>;

const menuFoodSchema = z.object({
    foodId: idSchema,
    name: nameSchema,
    per100g: macrosSchema,
    portionG: z.object({ min: z.number(), max: z.number(), step: z.number() }),
    /** For counted foods, the unit of one `portionG.step`. */
    unit: z.enum(SERVING_UNITS).nullable(),
});
export type MenuFood = z.infer<typeof menuFoodSchema>;

const dishSchema = z.object({
    moment: momentSchema,
    name: nameSchema,
    foods: z.array(menuFoodSchema).min(1),
});
export type Dish = z.infer<typeof dishSchema>;

/** A dish with its portions. */
const mealSchema = dishSchema.extend({
    foods: z.array(menuFoodSchema.extend({ grams: z.number() })).min(1),
});
export type Meal = z.infer<typeof mealSchema>;

/** Ways in which a plan departs from what its style normally prescribes. */
const adaptationSchema = z.enum(['recoveryDays', 'substitutes', 'noPullEquipment', 'injuries']);
export type Adaptation = z.infer<typeof adaptationSchema>;

export const coachPlanSchema = z.object({
    id: idSchema,
    isSample: z.boolean(),
    questionnaire: questionnaireSchema,
    targets: macrosSchema,
    adaptations: z.array(adaptationSchema),
    sessions: z.array(sessionSchema).min(1).max(7),
    /** By weekday; 0 is Sunday. */
    menus: z.array(z.array(mealSchema)).length(7),
    /** Dishes that no menu uses, offered as swaps. */
    spareDishes: z.array(dishSchema),
});
export type CoachPlan = z.infer<typeof coachPlanSchema>;

export const calculateDurationS = (programme: Programme): number =>
    planOf(programme).totalMs / SECOND_MS;

export const fitsInMinutes = (programme: Programme, minutes: number): boolean =>
    calculateDurationS(programme) <= minutes * 60;
