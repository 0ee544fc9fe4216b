export type NutritionParams = object;
