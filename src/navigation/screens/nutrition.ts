import { AddFoodScreen } from '@src/screens/AddFood/AddFoodScreen';
import { BarcodeScreen } from '@src/screens/Barcode/BarcodeScreen';
import { FastingScreen } from '@src/screens/Fasting/FastingScreen';
import { FoodFormScreen } from '@src/screens/FoodForm/FoodFormScreen';
import { MealPlanScreen } from '@src/screens/MealPlan/MealPlanScreen';
import { MyFoodsScreen } from '@src/screens/MyFoods/MyFoodsScreen';
import { NutritionScreen } from '@src/screens/Nutrition/NutritionScreen';
import { RecipeEditorScreen } from '@src/screens/RecipeEditor/RecipeEditorScreen';
import { RemindersScreen } from '@src/screens/Reminders/RemindersScreen';
import { ShoppingListScreen } from '@src/screens/ShoppingList/ShoppingListScreen';
import { TargetsScreen } from '@src/screens/Targets/TargetsScreen';
import type { FeatureScreens } from './featureScreens';

export const nutritionScreens: FeatureScreens = {
    drawer: {
        Nutrition: () => NutritionScreen,
        MealPlan: () => MealPlanScreen,
        Fasting: () => FastingScreen,
    },
    stack: {
        AddFood: () => AddFoodScreen,
        Barcode: () => BarcodeScreen,
        FoodForm: () => FoodFormScreen,
        MyFoods: () => MyFoodsScreen,
        RecipeEditor: () => RecipeEditorScreen,
        Reminders: () => RemindersScreen,
        ShoppingList: () => ShoppingListScreen,
        Targets: () => TargetsScreen,
    },
};
