import { z } from 'zod';
import { instantSchema } from '../fields';

/** Each reason that the server gives for saying no, with its HTTP status. */
export const REFUSAL_STATUS = {
    badRequest: 400,
    wrongCode: 400,
    invalidPurchase: 400,
    invalidAdReward: 400,
    wrongCredentials: 401,
    signedOut: 401,
    needsPro: 402,
    notFound: 404,
    purchaseTaken: 409,
    adUnavailable: 409,
    tooLarge: 413,
    planInfeasible: 422,
    tooManyRequests: 429,
    quotaSpent: 429,
    serverError: 500,
    mailFailed: 502,
    aiFailed: 502,
    storeUnavailable: 503,
    aiNotConfigured: 503,
    aiTimeout: 504,
} as const;

export type RefusalCode = keyof typeof REFUSAL_STATUS;

export const refusalSchema = z.object({
    code: z.enum(Object.keys(REFUSAL_STATUS) as RefusalCode[]),
    /** When a spent limit or quota starts afresh. */
    retryAt: instantSchema.optional(),
    /** For developers. The app words its own messages. */
    detail: z.string().optional(),
});

export type Refusal = z.infer<typeof refusalSchema>;
