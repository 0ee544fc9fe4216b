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

/** The one in use comes first. */
export const allMealPlans = (db: Db): Promise<MealPlan[]> =>
    db.select().from(mealPlans).orderBy(desc(mealPlans.chosenAt), desc(mealPlans.id));

/** Sorted by `chosenAt`, descending, so the active plan is first. */
export const listMealPlans = (db: Db): Promise<MealPlan[]> =>
    db.select().from(mealPlans).orderBy(desc(mealPlans.chosenAt), desc(mealPlans.id));
