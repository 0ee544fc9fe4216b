import { millisecondsInDay as DAY } from 'date-fns/constants';
import { randomUUID } from 'node:crypto';
import { commandFrom } from '@server/admin/commands';
import { accountApi } from '@src/core/account/endpoints';
import { DEFAULT_PLAN_QUOTAS } from '@src/core/account/planQuotas';
import { syncApi } from '@src/core/sync/endpoints';
import { startCloud, type Cloud } from './support/cloud';
import { callAt } from './support/http';
import { newEmail } from './support/users';

let now = Date.now();
const verify = jest.fn();
let cloud: Cloud;
beforeAll(async () => {
    cloud = await startCloud({ now: () => now, purchaseVerifier: { verify } });
});
beforeEach(() => {
    now = Date.now();
    verify.mockReset();
});
afterAll(() => cloud?.stop());

const receipt = { store: 'apple', proof: 'signed' };
const admin = (...words: string[]) => commandFrom(words)(cloud.db);
const planOf = async (user) => (await user.call(accountApi.read)).body.plan;

const subscriber = async () => {
    const user = await cloud.addUser();
    const verdict = {
        status: 'valid',
        purchaseId: randomUUID(),
        accountId: user.id,
        expiresAt: now + 30 * DAY,
    };
    verify.mockResolvedValue(verdict);
    const { body } = await user.call(accountApi.redeem, receipt);
    expect(body).toMatchObject({ plan: 'pro', proUntil: verdict.expiresAt });
    return { user, verdict };
};

describe('a client', () => {
    it('cannot claim Pro', async () => {
        const claim = { email: newEmail(), password: 'long enough', language: 'en', plan: 'pro' };
        await cloud.call(accountApi.signUp, claim);
        const { body } = await cloud.call(accountApi.confirm, {
            ...claim,
            code: cloud.codeFor(claim.email),
        });
        const call = callAt(cloud.url, body.token);
        verify.mockResolvedValue({ status: 'invalid' });

        expect((await call(accountApi.redeem, receipt)).body.code).toBe('invalidPurchase');
        const needsPro = { status: 402, body: { code: 'needsPro' } };
        expect(await call(syncApi.download, claim)).toEqual(needsPro);
        expect(await call(syncApi.upload, { ...claim, records: [] })).toEqual(needsPro);
    });

    it('has every receipt refused by a server with no verifier', async () => {
        const user = await cloud.addUser();
        const call = callAt(await cloud.startCopy({ purchaseVerifier: null }), user.token);
        const reply = await call(accountApi.redeem, {
            store: 'local',
            proof: `${user.id}:${now + DAY}`,
        });
        expect(reply).toEqual({ status: 503, body: { code: 'storeUnavailable' } });
    });
});

describe('a purchase', () => {
    it('serves one account, and moves on only when that account is deleted', async () => {
        const { user } = await subscriber();
        const [heir, third] = [await cloud.addUser(), await cloud.addUser()];
        expect((await heir.call(accountApi.redeem, receipt)).body.code).toBe('purchaseTaken');
        expect((await user.call(accountApi.redeem, receipt)).body.plan).toBe('pro');

        await user.call(accountApi.remove);
        expect((await heir.call(accountApi.redeem, receipt)).body.plan).toBe('pro');
        expect((await third.call(accountApi.redeem, receipt)).body.code).toBe('purchaseTaken');
    });

    it('renews without the app doing anything', async () => {
        const { user, verdict } = await subscriber();
        now += 30 * DAY;
        verify.mockResolvedValue({ ...verdict, expiresAt: now + 30 * DAY });
        expect(await planOf(user)).toBe('pro');
    });

    it('ends within a day of a refund, and the store is asked no oftener', async () => {
        const { user } = await subscriber();
        verify.mockReset().mockResolvedValue({ status: 'invalid' });
        now += DAY - 1;
        expect(await planOf(user)).toBe('pro');
        expect(verify).not.toHaveBeenCalled();
        now += 1;
        expect(await planOf(user)).toBe('free');
    });

    it('is neither revoked nor extended while the store is down', async () => {
        const { user } = await subscriber();
        verify.mockRejectedValue(new Error('down'));
        now += 29 * DAY;
        expect(await planOf(user)).toBe('pro');
        now += DAY;
        expect(await planOf(user)).toBe('free');
    });

    it('stops sync when it lapses, and the cloud copy waits', async () => {
        const { user, verdict } = await subscriber();
        const record = { kind: 'routine', id: 'a', updatedAt: 1, data: {} };
        await user.call(syncApi.upload, { records: [record] });
        now += 31 * DAY;
        expect((await user.call(syncApi.download)).status).toBe(402);
        expect((await user.call(accountApi.redeem, receipt)).body.code).toBe('invalidPurchase');

        verify.mockResolvedValue({ ...verdict, expiresAt: now + DAY });
        await user.call(accountApi.redeem, receipt);
        expect((await user.call(syncApi.download)).body.records).toEqual([record]);
    });
});

describe('an operator', () => {
    it('grants Pro and takes it back', async () => {
        const user = await cloud.addUser();
        await admin('grant', user.email.toUpperCase(), '7');
        expect(await planOf(user)).toBe('pro');
        await admin('revoke', user.email);
        expect(await planOf(user)).toBe('free');
        expect(verify).not.toHaveBeenCalled();
    });

    it('changes a limit under a running server', async () => {
        const { user } = await subscriber();
        expect(await admin('limits')).toMatch(/freePhotosPerWeek +3\n/);
        await admin('set', 'receiptsPerHour', '1');
        expect((await user.call(accountApi.redeem, receipt)).status).toBe(429);
        await admin('set', 'receiptsPerHour', '20');
        expect((await user.call(accountApi.redeem, receipt)).status).toBe(200);
    });

    it('changes the quotas that the paywall shows', async () => {
        await admin('set', 'proPhotosPerDay', '50');
        const { body } = await cloud.call(accountApi.readPlanQuotas);
        expect(body).toEqual({ ...DEFAULT_PLAN_QUOTAS, proPhotosPerDay: 50 });
    });

    it('is told what was wrong with a command', async () => {
        expect(() => commandFrom(['grant'])).toThrow('grant EMAIL DAYS');
        await expect(admin('grant', 'nobody@repique.test', '7')).rejects.toThrow(
            'No confirmed account',
        );
        await expect(admin('set', 'photos', '7')).rejects.toThrow('freePhotosPerWeek');
        await expect(admin('set', 'adsPerDay', '-1')).rejects.toThrow('whole number');
    });
});
