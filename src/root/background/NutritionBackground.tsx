export const NutritionBackground = () => null;
