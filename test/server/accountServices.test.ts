import { createLocalBilling } from '@dev/billing';
import { grantPro } from '@server/billing/entitlements';
import { createHttpBackend } from '@src/adapters/account/httpBackend';
import { accountApi } from '@src/core/account/endpoints';
import { syncApi } from '@src/core/sync/endpoints';
import { DAY_MS } from '@src/core/time/localDate';
import { createPlanService } from '@src/services/account/plan';
import { createSignInService } from '@src/services/account/signIn';
import { createAccountStore } from '@src/services/account/store';
import { createSyncStore } from '@src/services/sync/activity';
import { createSyncService } from '@src/services/sync/autoSync';
import { memoryStorage } from '@test/stand-ins/memoryStorage';
import { createWaterLogs } from '@test/support/records';
import { startCloud, type Cloud, type CloudUser } from './support/cloud';
import { phoneAt } from './support/phone';

let cloud: Cloud;
beforeAll(async () => void (cloud = await startCloud()));
afterAll(() => cloud?.stop());

/** A phone with the session of a new user in its keychain, and one unsynced water log. */
const createSignedInPhone = async (plan: 'free' | 'pro') => {
    const user = await cloud.addUser(plan);
    const secrets = memoryStorage();
    const { body: account } = await user.call(accountApi.read);
    await secrets.setItem('signIn', JSON.stringify({ account, token: user.token }));

    const callBackend = jest.fn(createHttpBackend(cloud.url));
    const billing = createLocalBilling({ storage: memoryStorage(), now: Date.now });
    const phone = await phoneAt(cloud.url, { secrets, callBackend, billing });
    await phone.save('waterLog', ...createWaterLogs(1));
    return {
        ...phone,
        user,
        callBackend,
        failNextRequest: () => callBackend.mockResolvedValueOnce({ status: 'offline' }),
        getAccountState: phone.resolve(createAccountStore).getState,
        ...phone.resolve(createSignInService),
        ...phone.resolve(createPlanService),
        ...phone.resolve(createSyncService),
    };
};

type SignedInPhone = Awaited<ReturnType<typeof createSignedInPhone>>;

const countCloudRecords = async (user: CloudUser) =>
    (await user.call(syncApi.download)).body.records.length;

const waitForSyncEnd = (phone: SignedInPhone) =>
    new Promise<void>((resolve) =>
        phone.resolve(createSyncStore).subscribe((state, previous) => {
            if (previous.isRunning && !state.isRunning) resolve();
        }),
    );

describe('automatic sync', () => {
    let phone: SignedInPhone;
    let stopSync: () => void;
    beforeEach(async () => {
        phone = await createSignedInPhone('pro');
        stopSync = phone.start();
        await waitForSyncEnd(phone);
    });
    afterEach(() => stopSync());

    it('uploads after a change', async () => {
        await phone.save('waterLog', ...createWaterLogs(1));
        await waitForSyncEnd(phone);
        expect(await countCloudRecords(phone.user)).toBe(2);
    });

    it.each(['isOnline', 'isForeground'] as const)(
        'downloads when %s becomes true',
        async (name) => {
            phone.device[name].set(false);
            const [data] = createWaterLogs(1);
            const records = [{ kind: 'waterLog', id: data.id, updatedAt: 1, data }];
            await phone.user.call(syncApi.upload, { records });

            phone.device[name].set(true);
            await waitForSyncEnd(phone);
            expect(await phone.all('waterLog')).toContainEqual(data);
        },
    );
});

it('prompts for sign-in after a 401 and keeps the unsynced records', async () => {
    const phone = await createSignedInPhone('pro');
    await phone.user.call(accountApi.signOut);
    await phone.syncNow();

    expect(phone.getAccountState().prompt).toEqual({ screen: 'SignIn', isAwaited: false });
    expect((await phone.unsynced()).waiting).toBe(1);
});

it('uploads the changes made during a lapse once Pro is renewed', async () => {
    const phone = await createSignedInPhone('pro');
    await grantPro(cloud.db, phone.user.id, Date.now());
    await phone.syncNow();
    expect(phone.getAccountState().account?.plan).toBe('free');

    await grantPro(cloud.db, phone.user.id, Date.now() + DAY_MS);
    await phone.refreshPlan();
    await phone.syncNow();
    expect(await countCloudRecords(phone.user)).toBe(1);
});

it('redeems a purchase later if its receipt did not reach the server', async () => {
    const phone = await createSignedInPhone('free');
    phone.failNextRequest();
    const result = await phone.buyPro({ offerId: 'monthly', accountId: phone.user.id });
    expect(result.status).toBe('pending');

    await phone.refreshPlan();
    expect(phone.getAccountState().account?.plan).toBe('pro');
});

it('offers nothing for sale in a build without billing, as the release is', async () => {
    const phone = await phoneAt(cloud.url, { billing: null });
    expect(await phone.resolve(createPlanService).getOffers()).toEqual([]);
});

describe('a second account on the same phone', () => {
    const signInSecondUser = async () => {
        const phone = await createSignedInPhone('free');
        await phone.signOut();
        const user = await cloud.addUser('pro');
        const result = await phone.signIn({ email: user.email, password: user.password });
        return { phone, user, result };
    };

    it('receives no records before the user has chosen', async () => {
        const { phone, user, result } = await signInSecondUser();
        await phone.syncNow();
        expect(result.status).toBe('otherOwner');
        expect(await countCloudRecords(user)).toBe(0);
    });

    it.each([
        ['erase', 0],
        ['merge', 1],
    ] as const)('after %s holds %d records', async (data, expectedCount) => {
        const { phone, user, result } = await signInSecondUser();
        await phone.switchAccount({ signIn: result.signIn, data });
        await phone.syncNow();
        expect(await phone.all('waterLog')).toHaveLength(expectedCount);
        expect(await countCloudRecords(user)).toBe(expectedCount);
    });
});

describe('deleteAccount', () => {
    it('clears records, the session, settings, videos, caches and notifications', async () => {
        const phone = await createSignedInPhone('pro');
        const { videos, clips } = phone.files.folders;
        videos.set('own.mp4', new Uint8Array(1));
        clips.set('cached.mp4', new Uint8Array(1));
        await phone.storage.setItem('settings', '{}');
        await phone.notifier.schedule({ id: 'lunch', when: { daily: { hour: 13, minute: 0 } } });

        await phone.deleteAccount();

        expect(await phone.all('waterLog')).toEqual([]);
        expect(await phone.secrets.getItem('signIn')).toBeNull();
        expect(await phone.storage.getItem('settings')).toBeNull();
        expect([...videos, ...clips]).toEqual([]);
        expect(await phone.notifier.pendingIds()).toEqual([]);
    });

    it('clears the phone when a concurrent sync receives its 401 first', async () => {
        const phone = await createSignedInPhone('pro');
        phone.callBackend.mockImplementationOnce(async (...request) => {
            const result = await createHttpBackend(cloud.url)(...request);
            await phone.syncNow();
            return result;
        });

        await phone.deleteAccount();
        expect(await phone.all('waterLog')).toEqual([]);
    });

    it('deletes nothing while the server is unreachable', async () => {
        const phone = await createSignedInPhone('pro');
        phone.failNextRequest();

        expect(await phone.deleteAccount()).toEqual({ status: 'offline' });
        expect(await phone.all('waterLog')).toHaveLength(1);
        expect(phone.getAccountState().token).toBe(phone.user.token);
    });
});
