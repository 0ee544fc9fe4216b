import { openFoodTable, type FoodTable } from '@src/core/foods/table';
import type { Language } from '@src/core/language';
import { applyRecipeUpdate } from '@src/core/nutrition/mealPlan';
import type { OwnFood, Recipe } from '@src/core/nutrition/records';
import { saveRecords } from '@src/db/records/changes';
import { recordStores } from '@src/db/records/kinds';
import {
    allOwnFoods,
    allRecipes,
    favouriteFoodIds,
    listMealPlans,
} from '@src/db/repositories/kitchen';
import type { ServiceContext } from '../context';
import { editRecords, type RecordEdit } from './editRecords';

/** The food table, and the user's own foods, recipes and favourites. */
export const createFoodService = ({ database, change, packs }: ServiceContext) => {
    let cachedTable: FoodTable | undefined;

    return {
        getFoodTable: async (language: Language) => {
            if (cachedTable?.language !== language)
                cachedTable = openFoodTable(await packs.read(`foods-${language}`));
            return cachedTable;
        },

        getUserFoods: () =>
            database.read(async (db) => ({
                ownFoods: await allOwnFoods(db),
                recipes: await allRecipes(db),
                favouriteIds: await favouriteFoodIds(db),
            })),

        editOwnFoods: (edit: RecordEdit<OwnFood>) =>
            change((tx) => editRecords(tx, 'ownFood', edit)),

        setFavourite: ({ id, isFavourite }: { id: string; isFavourite: boolean }) =>
            change((tx) =>
                editRecords(
                    tx,
                    'favouriteFood',
                    isFavourite ? { save: [{ id }] } : { remove: [id] },
                ),
            ),

        /** Also updates the planned meals that reference `recipe`. Logged entries are unchanged. */
        saveRecipe: (recipe: Recipe) =>
            change(async (tx) => {
                const [previousRecipe] = await recordStores.recipe.read(tx.db, [recipe.id]);
                await saveRecords(tx, 'recipe', [recipe]);
                if (!previousRecipe) return;
                const updatedPlans = (await listMealPlans(tx.db))
                    .filter(({ days }) => days.flat().some((meal) => meal.recipeId === recipe.id))
                    .map((plan) => applyRecipeUpdate(plan, previousRecipe, recipe));
                await saveRecords(tx, 'mealPlan', updatedPlans);
            }),

        deleteRecipe: (id: string) => change((tx) => editRecords(tx, 'recipe', { remove: [id] })),
    };
};
