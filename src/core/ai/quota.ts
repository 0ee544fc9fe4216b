import { z } from 'zod';
import { instantSchema } from '../fields';

export const AI_FEATURES = ['photo', 'recipe', 'coach'] as const;
export type AiFeature = (typeof AI_FEATURES)[number];
export const aiFeatureSchema = z.enum(AI_FEATURES);

const countSchema = z.number().int().nonnegative();

const quotaSchema = z.object({
    periodStart: instantSchema,
    resetsAt: instantSchema,
    limit: countSchema,
    /** Uses counted against `limit`, including requests in progress. */
    used: countSchema,
    /** Unspent uses earned with ads in this period. */
    adCredits: countSchema,
    canWatchAd: z.boolean(),
});
export type AiQuota = z.infer<typeof quotaSchema>;

export const aiStatusSchema = z.object({
    /** `false` when the server has no model. */
    isConfigured: z.boolean(),
    quotas: z.record(aiFeatureSchema, quotaSchema),
});
export type AiStatus = z.infer<typeof aiStatusSchema>;

export const countRemainingUses = ({ limit, used, adCredits }: AiQuota): number =>
    Math.max(0, limit - used) + adCredits;
