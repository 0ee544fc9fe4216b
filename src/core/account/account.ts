import { z } from 'zod';
import { instantSchema } from '../fields';

export const PASSWORD_LENGTH = { min: 8, max: 128 };
export const MAILED_CODE = { digits: 6, lifeMinutes: 15, attempts: 5 };

export const emailSchema = z.string().trim().toLowerCase().max(254).pipe(z.email());
export const passwordSchema = z.string().min(PASSWORD_LENGTH.min).max(PASSWORD_LENGTH.max);
export const codeSchema = z.string().trim().length(MAILED_CODE.digits).regex(/^\d+$/);

export const accountSchema = z.object({
    id: z.uuid(),
    email: z.string(),
    plan: z.enum(['free', 'pro']),
    /** When Pro ends or ended; `null` for someone who has none to show. */
    proUntil: instantSchema.nullable(),
});
export type Account = z.infer<typeof accountSchema>;

export const signInSchema = z.object({ token: z.string(), account: accountSchema });
export type SignIn = z.infer<typeof signInSchema>;

/** What a store hands the app after a purchase. Only the server can tell whether it is true. */
export const receiptSchema = z.object({
    store: z.string().regex(/^\w{1,40}$/),
    proof: z.string().regex(/^[ -~]{1,32000}$/),
});
export type Receipt = z.infer<typeof receiptSchema>;
