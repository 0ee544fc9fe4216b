import { z } from 'zod';
import { integerIn, numberIn } from '../fields';
import { languageSchema } from '../language';
import { WEIGHT_UNITS } from '../units';

/** Fixed, so that every phone of one account edits the same record. */
export const PROFILE_ID = '00000000-0000-4000-8000-000000000001';

export const SEXES = ['female', 'male'] as const;

export const BODY_LIMITS = {
    heightCm: { min: 90, max: 250 },
    birthYear: { min: 1900, max: 2100 },
    weightKg: { min: 20, max: 500 },
};

export const profileSchema = z.object({
    id: z.literal(PROFILE_ID),
    language: languageSchema,
    units: z.enum(WEIGHT_UNITS),
    heightCm: numberIn(BODY_LIMITS.heightCm).nullable(),
    sex: z.enum(SEXES).nullable(),
    birthYear: integerIn(BODY_LIMITS.birthYear).nullable(),
    goalWeightKg: numberIn(BODY_LIMITS.weightKg).nullable(),
    /** The weight when `goalWeightKg` was set. If `null`, the first weigh-in is used. */
    goalStartKg: numberIn(BODY_LIMITS.weightKg).nullable(),
    disclaimerAccepted: z.boolean(),
});

export type Profile = z.infer<typeof profileSchema>;
