import { eraseExpired } from '@server/accounts/erase';
import { DEFAULT_LIMITS, setLimit } from '@server/limits/limits';
import { MAILED_CODE } from '@src/core/account/account';
import { accountApi } from '@src/core/account/endpoints';
import { startCloud, type Cloud } from './support/cloud';
import { callAt } from './support/http';
import { newEmail } from './support/users';

let cloud: Cloud;
beforeAll(async () => void (cloud = await startCloud()));
afterAll(() => cloud?.stop());

const password = 'correct horse';
const WRONG_CODE = { status: 400, body: { code: 'wrongCode' } };

const askToJoin = (email: string, rest = {}) =>
    cloud.call(accountApi.signUp, { email, password, language: 'en', ...rest });
const forget = (email: string) => cloud.call(accountApi.forgotPassword, { email, language: 'en' });
const confirm = (email: string, code = cloud.codeFor(email)) =>
    cloud.call(accountApi.confirm, { email, password, code });
const otherThan = (code: string) => String((Number(code) + 1) % 1e6).padStart(6, '0');

describe('signing up', () => {
    it('needs the mailed code, which works once', async () => {
        const email = newEmail();
        await askToJoin(email);
        const early = await cloud.call(accountApi.signIn, { email, password });
        expect(early).toEqual({ status: 401, body: { code: 'wrongCredentials' } });

        const { body } = await confirm(email);
        const account = await callAt(cloud.url, body.token)(accountApi.read);
        expect(account.body).toEqual({ id: body.account.id, email, plan: 'free', proUntil: null });
        expect(await confirm(email)).toEqual(WRONG_CODE);
    });

    it('takes an address in any case and with stray spaces', async () => {
        const user = await cloud.addUser();
        const typed = { email: ` ${user.email.toUpperCase()} `, password: user.password };
        expect((await cloud.call(accountApi.signIn, typed)).body.account.id).toBe(user.id);
    });

    it.each([
        ['en', 'Confirm your Repique account', 'Enter this code'],
        ['es', 'Confirma tu cuenta de Repique', 'Escribe este código'],
        ['pt', 'Confirme sua conta do Repique', 'Digite este código'],
    ])('mails in the language %s', async (language, subject, opening) => {
        const email = newEmail();
        await askToJoin(email, { language });
        expect(cloud.lastMailTo(email)).toEqual({
            to: email,
            subject,
            text: expect.stringContaining(opening),
        });
    });

    it('keeps the password of whoever holds the code, not of whoever asked last', async () => {
        const email = newEmail();
        await askToJoin(email);
        await askToJoin(email, { password: 'somebody else' });
        expect((await confirm(email)).status).toBe(200);
        const other = await cloud.call(accountApi.signIn, { email, password: 'somebody else' });
        expect(other.body.code).toBe('wrongCredentials');
    });

    it('says so when the mail cannot be sent', async () => {
        const url = await cloud.startCopy({ mailer: { send: () => Promise.reject(new Error()) } });
        const reply = await callAt(url)(accountApi.signUp, {
            email: newEmail(),
            password,
            language: 'en',
        });
        expect(reply).toEqual({ status: 502, body: { code: 'mailFailed' } });
    });

    it.each([
        ['email', { email: 'a@b.test\r\nBcc: c@d.test' }],
        ['password', { password: 'short' }],
        ['language', { language: 'xx' }],
    ])('names a bad %s', async (field, bad) => {
        const { status, body } = await askToJoin(newEmail(), bad);
        expect([status, body.code]).toEqual([400, 'badRequest']);
        expect(body.detail).toContain(field);
    });
});

describe('a code', () => {
    it('is void after too many wrong tries', async () => {
        const email = newEmail();
        await askToJoin(email);
        for (let count = 0; count < MAILED_CODE.attempts; count++)
            expect(await confirm(email, otherThan(cloud.codeFor(email)))).toEqual(WRONG_CODE);
        expect(await confirm(email)).toEqual(WRONG_CODE);

        await askToJoin(email);
        await confirm(email, otherThan(cloud.codeFor(email)));
        expect((await confirm(email)).status).toBe(200);
    });

    it('expires', async () => {
        const email = newEmail();
        await askToJoin(email);
        await cloud.db.execute(
            `update repique.mailed_codes set expires_at = expires_at - interval '${MAILED_CODE.lifeMinutes} minutes'`,
        );
        expect(await confirm(email)).toEqual(WRONG_CODE);
    });

    it('opens no other account', async () => {
        const [own, other] = [await cloud.addUser(), await cloud.addUser()];
        await forget(own.email);
        expect(await confirm(other.email, cloud.codeFor(own.email))).toEqual(WRONG_CODE);
    });
});

describe('signing in and out', () => {
    it('answers alike for an address with an account and one without', async () => {
        const repliesFor = async (email: string) => [
            await cloud.call(accountApi.signIn, { email, password }),
            await forget(email),
            await confirm(email, otherThan(cloud.codeFor(email) ?? '0')),
            await askToJoin(email),
        ];
        const user = await cloud.addUser();
        expect(await repliesFor(user.email)).toEqual(await repliesFor(newEmail()));
        expect(cloud.lastMailTo(user.email).subject).toBe('You already have a Repique account');
        expect((await cloud.call(accountApi.signIn, user)).status).toBe(200);
    });

    it('answers alike after a sign-up with a registered address and with a new one', async () => {
        const signInAfterSignUp = async (email: string) => {
            await cloud.call(accountApi.signUp, { email, password, language: 'en' });
            return cloud.call(accountApi.signIn, { email, password });
        };
        const user = await cloud.addUser();
        expect(await signInAfterSignUp(user.email)).toEqual(await signInAfterSignUp(newEmail()));
    });

    it('ends other sign-ins and the old password on a reset', async () => {
        const user = await cloud.addUser();
        await forget(user.email);
        expect((await user.call(accountApi.read)).status).toBe(200);

        expect((await confirm(user.email)).body.account.id).toBe(user.id);
        expect(await user.call(accountApi.read)).toEqual({
            status: 401,
            body: { code: 'signedOut' },
        });
        expect((await cloud.call(accountApi.signIn, user)).body.code).toBe('wrongCredentials');
    });

    it('signs one phone out and leaves the other in', async () => {
        const user = await cloud.addUser();
        const second = callAt(cloud.url, (await cloud.call(accountApi.signIn, user)).body.token);
        await user.call(accountApi.signOut);
        expect((await user.call(accountApi.read)).status).toBe(401);
        expect((await second(accountApi.read)).status).toBe(200);
    });

    it('does not accept a token as the database stores it', async () => {
        await cloud.addUser();
        const { rows } = await cloud.db.execute('select token from repique.sign_ins limit 1');
        expect((await callAt(cloud.url, rows[0].token)(accountApi.read)).status).toBe(401);
    });
});

describe('rate limits', () => {
    it('count across copies, and start afresh at the time they name', async () => {
        let now = Date.now();
        const copies = [
            await cloud.startCopy({ now: () => now }),
            await cloud.startCopy({ now: () => now }),
        ];
        const request = { email: newEmail(), language: 'en' };
        const replies = await Promise.all(
            Array.from({ length: 9 }, (_, turn) =>
                callAt(copies[turn % 2])(accountApi.forgotPassword, request),
            ),
        );
        const refused = replies.filter(({ status }) => status === 429);
        expect(refused).toHaveLength(9 - DEFAULT_LIMITS.mailsPerHour);
        expect(refused[0].body).toEqual({ code: 'tooManyRequests', retryAt: now + 3_600_000 });

        now += 3_600_000;
        expect((await callAt(copies[0])(accountApi.forgotPassword, request)).status).toBe(200);
    });

    it('stop sign-ins after many tries, but let the owner in by mail', async () => {
        const { email } = await cloud.addUser();
        await setLimit(cloud.db, 'signInsPerQuarterHour', 1);
        expect((await cloud.call(accountApi.signIn, { email, password })).status).toBe(401);
        expect((await cloud.call(accountApi.signIn, { email, password })).status).toBe(429);
        await forget(email);
        expect((await confirm(email)).status).toBe(200);
    });
});

it('forgets an address that nobody confirmed, and keeps the accounts', async () => {
    const user = await cloud.addUser();
    await askToJoin(newEmail());
    await eraseExpired(cloud.db, Date.now() + 8 * 86_400_000);
    const { rows } = await cloud.db.execute(`
        select email from repique.users where not email_verified
        union all select identifier from repique.mailed_codes
        union all select subject from repique.rate_counts`);
    expect(rows).toEqual([]);
    expect((await user.call(accountApi.read)).status).toBe(200);
});
