import type { FoodEntry, Portion } from '@src/core/nutrition/records';

let entryCount = 0;

export const createPortion = (fields: Partial<Portion> = {}): Portion => ({
    name: 'Stew',
    grams: 200,
    serving: null,
    foodId: null,
    kcal: 400,
    proteinG: 20,
    carbsG: 35,
    fatG: 20,
    ...fields,
});

export const createFoodEntry = (fields: Partial<FoodEntry> = {}): FoodEntry => ({
    ...createPortion(),
    id: `entry-${++entryCount}`,
    date: '2027-01-07',
    moment: 'lunch',
    source: 'manual',
    barcode: null,
    createdAt: entryCount,
    ...fields,
});
