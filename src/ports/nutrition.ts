export type NutritionPorts = object;
