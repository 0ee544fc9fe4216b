import { upperFirst } from 'es-toolkit';
import { z } from 'zod';
import { integerIn } from '@src/core/fields';
import { kcalOfNutrients } from '@src/core/nutrition/macros';
import type { Portion } from '@src/core/nutrition/records';
import { ModelError } from './model/model';
import { createTextSchema } from './model/queryModel';

/** Integers, because llama.cpp enforces bounds on no other number type. */
export const nutrientGramsSchema = integerIn({ min: 0, max: 500 });

/** The model gives no calories. They are calculated, so they always agree with the macros. */
export const estimatedFoodSchema = z.object({
    name: createTextSchema(60),
    grams: integerIn({ min: 1, max: 2000 }),
    proteinG: nutrientGramsSchema,
    carbsG: nutrientGramsSchema,
    fatG: nutrientGramsSchema,
});

type EstimatedFood = z.infer<typeof estimatedFoodSchema> & { alcoholG?: number };

const ALCOHOL_KCAL_PER_GRAM = 7;
const ROUNDING_TOLERANCE_G = 1;

/** Throws a `ModelError` if the nutrients weigh more than the food. */
export const convertToPortion = ({
    name,
    grams,
    alcoholG = 0,
    ...nutrients
}: EstimatedFood): Portion => {
    const nutrientGrams = nutrients.proteinG + nutrients.carbsG + nutrients.fatG + alcoholG;
    if (nutrientGrams > grams + ROUNDING_TOLERANCE_G)
        throw new ModelError(
            'invalidOutput',
            `A food of ${grams} g cannot contain ${nutrientGrams} g of nutrients.`,
        );
    return {
        name: upperFirst(name),
        grams,
        serving: null,
        foodId: null,
        kcal: kcalOfNutrients(nutrients) + alcoholG * ALCOHOL_KCAL_PER_GRAM,
        ...nutrients,
    };
};
