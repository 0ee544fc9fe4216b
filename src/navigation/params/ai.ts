import type { MealSlot } from '@src/core/nutrition/moments';

export interface AiParams {
    PhotoEstimate: MealSlot;
    RecipeMaker: MealSlot;
}
