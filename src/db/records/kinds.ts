import { customExerciseSchema } from '@src/core/exercises/customExercise';
import * as food from '@src/core/nutrition/records';
import { profileSchema } from '@src/core/profile/profile';
import { milestoneSchema, weightLogSchema } from '@src/core/progress/records';
import { routineSchema } from '@src/core/routines/routine';
import * as foodTables from '../schema/nutrition';
import { profiles } from '../schema/profile';
import { milestones, weightLogs } from '../schema/progress';
import { customExercises, routines } from '../schema/training';
import { sessionStore } from './sessionStore';
import { rowStore, type RecordStore } from './store';

/** Every kind of record that is synced and backed up. A line here is all that a new one needs. */
const stores = {
    profile: rowStore(profileSchema, profiles),
    customExercise: rowStore(customExerciseSchema, customExercises),
    routine: rowStore(routineSchema, routines),
    session: sessionStore,
    weightLog: rowStore(weightLogSchema, weightLogs),
    milestone: rowStore(milestoneSchema, milestones),
    targets: rowStore(food.targetsSchema, foodTables.targets),
    foodEntry: rowStore(food.foodEntrySchema, foodTables.foodEntries),
    ownFood: rowStore(food.ownFoodSchema, foodTables.ownFoods),
    favouriteFood: rowStore(food.favouriteFoodSchema, foodTables.favouriteFoods),
    recipe: rowStore(food.recipeSchema, foodTables.recipes),
    mealPlan: rowStore(food.mealPlanSchema, foodTables.mealPlans),
    waterLog: rowStore(food.waterLogSchema, foodTables.waterLogs),
    fastingPlan: rowStore(food.fastingPlanSchema, foodTables.fastingPlans),
    fast: rowStore(food.fastSchema, foodTables.fasts),
    reminder: rowStore(food.reminderSchema, foodTables.reminders),
};

export type RecordKind = keyof typeof stores;

type Records = { [Kind in RecordKind]: Awaited<ReturnType<(typeof stores)[Kind]['read']>>[number] };
export type RecordOf<Kind extends RecordKind> = Records[Kind];

export const recordStores: { [Kind in RecordKind]: RecordStore<RecordOf<Kind>> } = stores;

export const RECORD_KINDS = Object.keys(stores) as RecordKind[];

export type RecordSet = { [Kind in RecordKind]?: RecordOf<Kind>[] };
