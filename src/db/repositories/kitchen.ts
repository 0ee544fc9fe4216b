import { desc, sql } from 'drizzle-orm';
import type { MealPlan, OwnFood, Recipe } from '@src/core/nutrition/records';
import type { Db } from '../database';
import { favouriteFoods, mealPlans, ownFoods, recipes } from '../schema/nutrition';

export const allOwnFoods = (db: Db): Promise<OwnFood[]> =>
    db
        .select()
        .from(ownFoods)
        .orderBy(sql`${ownFoods.name} collate nocase`);

export const allRecipes = (db: Db): Promise<Recipe[]> =>
    db
        .select()
        .from(recipes)
        .orderBy(sql`${recipes.title} collate nocase`);

export const favouriteFoodIds = async (db: Db): Promise<string[]> =>
    (await db.select().from(favouriteFoods)).map(({ id }) => id);

const ACTIVE_PLAN_FIRST = [desc(mealPlans.chosenAt), desc(mealPlans.id)];

export const listMealPlans = (db: Db): Promise<MealPlan[]> =>
    db
        .select()
        .from(mealPlans)
        .orderBy(...ACTIVE_PLAN_FIRST);

export const findActiveMealPlan = async (db: Db): Promise<MealPlan | null> => {
    const [plan] = await db
        .select()
        .from(mealPlans)
        .orderBy(...ACTIVE_PLAN_FIRST)
        .limit(1);
    return plan ?? null;
};
