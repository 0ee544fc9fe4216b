import { z } from 'zod';
import type { Endpoint } from '../backend/endpoint';
import { languageSchema as language } from '../language';
import {
    accountSchema,
    codeSchema as code,
    emailSchema as email,
    PASSWORD_LENGTH,
    passwordSchema as password,
    receiptSchema,
    signInSchema,
} from './account';
import { planQuotasSchema } from './planQuotas';

const nothing = z.object({});

export const accountApi = {
    /** Mails a code. Calling it again mails a new one. */
    signUp: {
        method: 'POST',
        path: '/auth/sign-up',
        access: 'public',
        request: z.object({ email, password, language }),
        reply: nothing,
    },
    forgotPassword: {
        method: 'POST',
        path: '/auth/forgot-password',
        access: 'public',
        request: z.object({ email, language }),
        reply: nothing,
    },
    /**
     * Ends a sign-up or a reset. The holder of the code sets the password, so signing up first
     * with somebody else's address gains nothing.
     */
    confirm: {
        method: 'POST',
        path: '/auth/confirm',
        access: 'public',
        request: z.object({ email, code, password }),
        reply: signInSchema,
    },
    signIn: {
        method: 'POST',
        path: '/auth/sign-in',
        access: 'public',
        request: z.object({ email, password: z.string().min(1).max(PASSWORD_LENGTH.max) }),
        reply: signInSchema,
    },
    signOut: {
        method: 'POST',
        path: '/auth/sign-out',
        access: 'account',
        request: nothing,
        reply: nothing,
    },
    read: {
        method: 'GET',
        path: '/account',
        access: 'account',
        request: nothing,
        reply: accountSchema,
    },
    remove: {
        method: 'DELETE',
        path: '/account',
        access: 'account',
        request: nothing,
        reply: nothing,
    },
    readPlanQuotas: {
        method: 'GET',
        path: '/plans',
        access: 'public',
        request: nothing,
        reply: planQuotasSchema,
    },
    redeem: {
        method: 'POST',
        path: '/account/purchases',
        access: 'account',
        request: receiptSchema,
        reply: accountSchema,
    },
} as const satisfies Record<string, Endpoint>;
