import { z } from 'zod';

const count = z.number().int().min(0);

export const planQuotasSchema = z.object({
    freePhotosPerWeek: count,
    freeRecipesPerWeek: count,
    proPhotosPerDay: count,
    proRecipesPerDay: count,
    proCoachPlansPerMonth: count,
});

/** An operator can override each value on the server. */
export const DEFAULT_PLAN_QUOTAS: z.infer<typeof planQuotasSchema> = {
    freePhotosPerWeek: 3,
    freeRecipesPerWeek: 3,
    proPhotosPerDay: 30,
    proRecipesPerDay: 30,
    proCoachPlansPerMonth: 4,
};
