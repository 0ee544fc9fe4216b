import type { FoodDraft } from '@src/core/nutrition/foodDraft';
import type { MealSlot } from '@src/core/nutrition/moments';
import type { Recipe } from '@src/core/nutrition/records';

export interface NutritionParams {
    AddFood: MealSlot;
    Barcode: MealSlot;
    /** With `slot`, the food is logged there. Without it, the food is only saved. */
    FoodForm: { slot?: MealSlot; draft?: Partial<FoodDraft>; reason?: 'notFound' | 'incomplete' };
    /** `slot` is where the add buttons log. It defaults to the current one. */
    MyFoods: { slot?: MealSlot };
    /** A saved recipe, or the initial values of a new one. */
    RecipeEditor: Partial<Recipe>;
    Targets: undefined;
    ShoppingList: undefined;
    Reminders: undefined;
}
