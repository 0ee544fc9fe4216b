import { createHttpBackend } from '@src/adapters/account/httpBackend';
import { accountApi } from '@src/core/account/endpoints';
import { syncApi } from '@src/core/sync/endpoints';
import { FIXED_RETRY_AT, startFixedBackend } from '@test/stand-ins/backend';
import { startCloud, type Cloud } from './support/cloud';
import { newEmail } from './support/users';

let cloud: Cloud;
let fixed: Awaited<ReturnType<typeof startFixedBackend>>;
beforeAll(async () => {
    fixed = await startFixedBackend();
    cloud = await startCloud();
});
beforeEach(() => fixed.setMode('ok'));
afterAll(() => Promise.all([fixed.stop(), cloud?.stop()]));

it.each([
    ['the server', () => cloud.url],
    ['the stand-in', () => fixed.url],
])('%s obeys the contracts through an account’s whole life', async (_, urlOf) => {
    const call = createHttpBackend(`${urlOf()}/`);
    const login = { email: newEmail(), password: 'long enough', language: 'pt' };
    const ok = async (endpoint, input = {}, token?: string) => {
        const result = await call(endpoint, input, { token });
        expect([endpoint.path, result.status]).toEqual([endpoint.path, 'ok']);
        return result.value;
    };

    expect((await call(accountApi.read, {})).status).toBe('signedOut');
    expect((await call(accountApi.signUp, { ...login, password: '' })).status).toBe('badRequest');
    await ok(accountApi.signUp, login);
    await ok(accountApi.forgotPassword, login);
    const first = await ok(accountApi.confirm, {
        ...login,
        code: cloud.codeFor(login.email) ?? '000000',
    });
    await ok(accountApi.signOut, {}, first.token);

    const { token, account } = await ok(accountApi.signIn, login);
    await ok(
        accountApi.redeem,
        { store: 'local', proof: `${account.id}:${Date.now() + 1e9}` },
        token,
    );
    expect((await ok(accountApi.read, {}, token)).plan).toBe('pro');
    const records = [{ kind: 'routine', id: 'a', updatedAt: 1, data: null }];
    expect((await ok(syncApi.upload, { records }, token)).results).toEqual(['stored']);
    await ok(syncApi.download, { since: '' }, token);
    await ok(accountApi.remove, {}, token);
});

describe('the app’s client', () => {
    it.each([
        ['serverError', { status: 'serverError' }],
        ['quotaSpent', { status: 'quotaSpent', retryAt: FIXED_RETRY_AT }],
        ['tooManyRequests', { status: 'tooManyRequests', retryAt: FIXED_RETRY_AT }],
        [200, { status: 'offline' }],
        [401, { status: 'signedOut' }],
        [402, { status: 'needsPro' }],
        [403, { status: 'needsPro' }],
        [429, { status: 'tooManyRequests' }],
        [502, { status: 'serverError' }],
    ])('reads %s as %j', async (mode, expected) => {
        fixed.setMode(mode);
        expect(await createHttpBackend(fixed.url)(accountApi.read, {}, { token: 'any' })).toEqual(
            expected,
        );
    });

    it('gives up on a server that does not answer', async () => {
        fixed.setMode('timeOut');
        expect(await createHttpBackend(fixed.url, 20)(accountApi.read, {})).toEqual({
            status: 'offline',
        });
    });
});
