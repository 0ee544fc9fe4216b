export const NutritionSection = () => null;
