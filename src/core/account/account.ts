import { z } from 'zod';
import type { BackendFailure } from '../backend/result';
import { instantSchema } from '../fields';

export const EMAIL_MAX_LENGTH = 254;
export const PASSWORD_LENGTH = { min: 8, max: 128 };
export const MAILED_CODE = { digits: 6, lifeMinutes: 15, attempts: 5 };

export const emailSchema = z.string().trim().toLowerCase().max(EMAIL_MAX_LENGTH).pipe(z.email());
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

/** `otherOwner`: the local data belongs to another account, so `signIn` is not stored yet. */
export type SignInResult =
    { status: 'ok' } | { status: 'otherOwner'; signIn: SignIn } | BackendFailure;

/** What a store hands the app after a purchase. Only the server can tell whether it is true. */
export const receiptSchema = z.object({
    store: z.string().regex(/^\w{1,40}$/),
    proof: z.string().regex(/^[ -~]{1,32000}$/),
});
export type Receipt = z.infer<typeof receiptSchema>;
