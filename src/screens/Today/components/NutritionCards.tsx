export const NutritionCards = () => null;
