import { drizzleAdapter } from 'better-auth/adapters/drizzle';
import { betterAuth } from 'better-auth/minimal';
import { bearer } from 'better-auth/plugins/bearer';
import { emailOTP } from 'better-auth/plugins/email-otp';
import { secondsInDay } from 'date-fns/constants';
import { asyncNoop } from 'es-toolkit';
import { MAILED_CODE, PASSWORD_LENGTH } from '@src/core/account/account';
import type { Postgres } from '../database/connect';
import { credentials, mailedCodes, signIns, users } from './tables';

const IDLE_SIGN_IN_DAYS = 180;

/** better-auth is only called as a library: none of its own routes is served. */
export const createAuth = (db: Postgres, secret: string) =>
    betterAuth({
        secret,
        database: drizzleAdapter(db, {
            provider: 'pg',
            schema: {
                user: users,
                session: signIns,
                account: credentials,
                verification: mailedCodes,
            },
        }),
        emailAndPassword: {
            enabled: true,
            requireEmailVerification: true,
            revokeSessionsOnPasswordReset: true,
            minPasswordLength: PASSWORD_LENGTH.min,
            maxPasswordLength: PASSWORD_LENGTH.max,
        },
        session: { expiresIn: IDLE_SIGN_IN_DAYS * secondsInDay },
        plugins: [
            // With the signature required, a copy of the database holds no usable token.
            bearer({ requireSignature: true }),
            emailOTP({
                otpLength: MAILED_CODE.digits,
                expiresIn: MAILED_CODE.lifeMinutes * 60,
                allowedAttempts: MAILED_CODE.attempts,
                storeOTP: 'encrypted',
                // Our routes ask for a code and mail it themselves, in the user's language.
                sendVerificationOTP: asyncNoop,
            }),
        ],
        advanced: { database: { generateId: 'uuid' } },
        // Its messages name addresses.
        logger: { disabled: true },
        telemetry: { enabled: false },
    }).api;

export type Auth = ReturnType<typeof createAuth>;
