import { isAPIError } from 'better-auth/api';
import { and, eq } from 'drizzle-orm';
import type { SignIn } from '@src/core/account/account';
import { accountApi } from '@src/core/account/endpoints';
import type { RefusalCode } from '@src/core/backend/refusal';
import { accountOf } from '../billing/entitlements';
import { bearerHeaders } from '../http/guard';
import { Refused } from '../http/refused';
import type { Routes } from '../http/serve';
import { spendIpRate, spendRate } from '../limits/rates';
import { composeMail } from '../mail/letters';
import { users } from './tables';

const REFUSALS: Record<string, RefusalCode> = {
    INVALID_EMAIL_OR_PASSWORD: 'wrongCredentials',
    // A distinct code would show that a sign-up created the user, so the address had no account.
    EMAIL_NOT_VERIFIED: 'wrongCredentials',
    // One answer for all four, or it would tell who has an account.
    INVALID_OTP: 'wrongCode',
    OTP_EXPIRED: 'wrongCode',
    TOO_MANY_ATTEMPTS: 'wrongCode',
    USER_NOT_FOUND: 'wrongCode',
};

const refuse = (error: unknown): never => {
    const code = isAPIError(error) && REFUSALS[error.body?.code ?? ''];
    throw code ? new Refused({ code }) : error;
};

export const authRoutes: Routes = (serve, context) => {
    const { db, auth, mailer } = context;

    const findUser = async (email: string) =>
        (await db.select().from(users).where(eq(users.email, email))).at(0);

    const allowMail = async (email: string, ip: string) => {
        await spendIpRate(context, ip);
        await spendRate(context, 'mailsPerHour', email);
        await spendRate(context, 'mailsPerDay', email);
    };

    // A reset also verifies the address, so sign-up uses the same kind of code.
    const newCode = (email: string) =>
        auth.createVerificationOTP({ body: { email, type: 'forget-password' } });

    // Every address gets some mail, so neither the reply nor its delay tells who has an account.
    const send = async (...letter: Parameters<typeof composeMail>) => {
        await mailer.send(composeMail(...letter)).catch((cause: unknown) => {
            throw new Refused({ code: 'mailFailed' }, cause);
        });
        return {};
    };

    const signIn = async (email: string, password: string): Promise<SignIn> => {
        const { headers, response } = await auth
            .signInEmail({ body: { email, password }, returnHeaders: true })
            .catch(refuse);
        const token = headers.get('set-auth-token');
        if (!token) throw new Error('No token was issued.');
        return { token, account: await accountOf(context, response.user) };
    };

    serve(accountApi.signUp, async ({ input: { email, password, language }, request }) => {
        await allowMail(email, request.ip);
        await db.delete(users).where(and(eq(users.email, email), eq(users.emailVerified, false)));
        await auth
            .signUpEmail({ body: { email, password, name: '' } })
            .catch(async (error: unknown) => {
                // A second request for the same address may have got there first.
                if (!(await findUser(email))) throw error;
            });
        return (await findUser(email))?.emailVerified
            ? send(email, language, 'alreadyRegistered')
            : send(email, language, 'verify', await newCode(email));
    });

    serve(accountApi.forgotPassword, async ({ input: { email, language }, request }) => {
        await allowMail(email, request.ip);
        return (await findUser(email))
            ? send(email, language, 'reset', await newCode(email))
            : send(email, language, 'notRegistered');
    });

    serve(accountApi.confirm, async ({ input: { email, code, password }, request }) => {
        await spendIpRate(context, request.ip);
        await auth.resetPasswordEmailOTP({ body: { email, otp: code, password } }).catch(refuse);
        return signIn(email, password);
    });

    serve(accountApi.signIn, async ({ input: { email, password }, request }) => {
        await spendIpRate(context, request.ip);
        await spendRate(context, 'signInsPerQuarterHour', email);
        return signIn(email, password);
    });

    serve(accountApi.signOut, async ({ request }) => {
        await auth.signOut({ headers: bearerHeaders(request) });
        return {};
    });
};
