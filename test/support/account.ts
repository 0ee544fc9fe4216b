import { expect, type Page } from '@playwright/test';
import { addYears } from 'date-fns/addYears';
import { chunk, once } from 'es-toolkit';
import { grantPro } from '@server/billing/entitlements';
import { connectPostgres } from '@server/database/connect';
import type { Account } from '@src/core/account/account';
import type { Language } from '@src/core/language';
import { SYNC_LIMITS, syncApi } from '@src/core/sync/endpoints';
import type { RecordSet } from '@src/db/records/kinds';
import { translatorFor } from '@src/i18n/translator';
import { callAt } from '../server/support/http';
import { seedUser } from '../server/support/users';
import { button, field } from './browser';
import { convertToSyncRecords } from './records';

/** The database of the server that `globalSetup.ts` started. */
export const getServerDatabase = once(() => connectPostgres(process.env.TEST_DATABASE_URL!));

/** Inserts a verified user with a session. `call` sends plain HTTP requests with its token. */
export const createUser = async (plan: Account['plan']) => {
    const user = await seedUser(getServerDatabase(), process.env.TEST_AUTH_SECRET!);
    const proUntil = plan === 'pro' ? addYears(Date.now(), 1).getTime() : null;
    if (proUntil) await grantPro(getServerDatabase(), user.id, proUntil);
    return { ...user, plan, proUntil, call: callAt(process.env.TEST_SERVER_URL!, user.token) };
};

export type TestUser = Awaited<ReturnType<typeof createUser>>;

/** Stores the user's session for the first page load. Call it before `openApp` or a tour's `open`. */
const signInAs = (page: Page, { token, id, email, plan, proUntil }: TestUser) =>
    page.addInitScript(
        (session) => {
            // Init scripts also run on reload, which must not undo a sign-out.
            if (sessionStorage.getItem('isSessionSeeded')) return;
            sessionStorage.setItem('isSessionSeeded', 'true');
            localStorage.setItem('signIn', session);
        },
        JSON.stringify({ token, account: { id, email, plan, proUntil } }),
    );

/** Creates a user and signs the page in. Call it before `openApp` or a tour's `open`. */
export const signInAsNewUser = async (page: Page, plan: Account['plan']) => {
    const user = await createUser(plan);
    await signInAs(page, user);
    return user;
};

/** The code in the last mail that the SMTP catcher received for `email`. */
export const readMailedCode = async (email: string): Promise<string> => {
    const response = await fetch(`${process.env.TEST_INBOX_URL}/${encodeURIComponent(email)}`);
    const { code } = await response.json();
    if (!code) throw new Error(`The last mail to ${email} contains no code.`);
    return code;
};

/** Fills and submits the SignIn screen, which must be open. */
export const submitSignInForm = async (
    page: Page,
    { email, password }: { email: string; password: string },
    language: Language = 'en',
) => {
    const { t } = translatorFor(language);
    await field(page, t('account.signIn.email')).fill(email);
    await field(page, t('transfer.password.label')).fill(password);
    await button(page, t('account.signIn.submit.signIn')).click();
};

/** Adds `recordSet` to a Pro user's cloud copy, as another phone would. */
export const uploadRecords = async (user: TestUser, recordSet: RecordSet) => {
    for (const batch of chunk(convertToSyncRecords(recordSet), SYNC_LIMITS.pageRecords))
        expect((await user.call(syncApi.upload, { records: batch })).status).toBe(200);
};
