import type { Nutrient } from '@src/core/nutrition/macros';
import type { ColorName } from '@src/theme/colors';

export const NUTRIENT_COLORS: Record<Nutrient, ColorName> = {
    proteinG: 'protein',
    carbsG: 'carbs',
    fatG: 'fat',
};
