export const nutritionStandIns = () => ({});
