import { z } from 'zod';
import { idSchema, localDateSchema, numberIn } from '../fields';
import { BODY_LIMITS } from '../profile/profile';

/** One a day: its id is its date. */
export const weightLogSchema = z.object({
    id: idSchema,
    date: localDateSchema,
    kg: numberIn(BODY_LIMITS.weightKg),
});
export type WeightLog = z.infer<typeof weightLogSchema>;

/** A milestone that has been celebrated. Its id names it, such as `days-7`. */
export const milestoneSchema = z.object({ id: idSchema, date: localDateSchema });
