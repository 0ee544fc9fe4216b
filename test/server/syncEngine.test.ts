import { range } from 'es-toolkit';
import { DEFAULT_LIMITS, setLimit } from '@server/limits/limits';
import { voidCursors } from '@server/sync/head';
import { syncApi } from '@src/core/sync/endpoints';
import { recordStores } from '@src/db/records/kinds';
import { storeUnread } from '@src/db/repositories/syncInbox';
import { createProfileService } from '@src/services/profile';
import { aProfile, aSession, aSet } from '@test/support/records';
import { startCloud, type Cloud, type CloudUser } from './support/cloud';
import { startPhone, type Phone } from './support/phone';

let cloud: Cloud;
let user: CloudUser;
let a: Phone;
let b: Phone;

beforeAll(async () => {
    cloud = await startCloud();
    user = await cloud.addUser('pro');
});
beforeEach(async () => {
    await cloud.db.execute('delete from repique.sync_heads');
    [a, b] = [await startPhone(cloud.url, user), await startPhone(cloud.url, user)];
});
afterAll(() => cloud?.stop());

const date = '2026-05-02';
const water = (id: string, ml = 250) => ({ id, ml, date, createdAt: 0 });
const session = (id: string, sets = [aSet()]) =>
    aSession({ id, locked: true, exercises: [{ exerciseId: 'squat', blockId: null, sets }] });
const inTurn = async (...phones: Phone[]) => {
    for (const phone of phones) expect(await phone.sync()).toEqual({ status: 'ok' });
};

it('adds up what two phones did offline, locks included', async () => {
    await a.save('waterLog', water('a', 500));
    await a.save('session', session('a'));
    await b.save('waterLog', water('b', 250));
    await b.save('session', session('b'));
    await inTurn(a, b, a);

    for (const phone of [a, b]) {
        expect(await phone.all('waterLog')).toEqual([water('a', 500), water('b', 250)]);
        expect(await phone.all('session')).toEqual([session('a'), session('b')]);
    }
});

describe('a new phone', () => {
    const fresh = aProfile();

    it('keeps the account’s profile over the one from onboarding, and fills its blanks', async () => {
        const real = { ...fresh, units: 'lb', heightCm: 181, goalWeightKg: 75 };
        await a.save('profile', real);
        await inTurn(a);
        await b.save('profile', { ...fresh, heightCm: 170, birthYear: 1990 });
        await inTurn(b, a);
        for (const phone of [a, b])
            expect(await phone.all('profile')).toEqual([{ ...real, birthYear: 1990 }]);

        await b.save('profile', fresh);
        await inTurn(b, a);
        expect(await a.all('profile')).toEqual([fresh]);
    });

    it('keeps the account’s targets over those that onboarding proposed, but not over chosen ones', async () => {
        const onboard = async (phone: Phone) => {
            const body = { sex: 'male', heightCm: 180, birthYear: 1990, weightKg: 80 };
            await phone.resolve(createProfileService).update({ ...body, disclaimerAccepted: true });
            await phone.join(user.id);
            return (await phone.all('targets'))[0];
        };
        const proposed = await onboard(b);
        const real = { ...proposed, id: '2020-01-01', kcalTarget: 1900 };
        await a.save('targets', real);
        await inTurn(a, b, a);
        expect([await a.all('targets'), await b.all('targets')]).toEqual([[real], [real]]);

        const c = await startPhone(cloud.url, user);
        const chosen = { ...(await onboard(c)), kcalTarget: 2100 };
        await c.save('targets', chosen);
        await c.join(user.id);
        await inTurn(c, a);
        expect(await a.all('targets')).toEqual([real, chosen]);
    });

    it('keeps the account’s targets when onboarding finishes after sign-in', async () => {
        const body = { sex: 'male', heightCm: 180, birthYear: 1990, weightKg: 80 };
        await b.resolve(createProfileService).update({ ...body, disclaimerAccepted: true });
        const [proposed] = await b.all('targets');
        const expected = { ...proposed, id: '2020-01-01', kcalTarget: 1900 };
        await a.save('targets', expected);

        await inTurn(a, b);
        expect(await b.all('targets')).toEqual([expected]);
    });

    it('does not delete the account’s weigh-in for a day it had tried out', async () => {
        const weight = { id: date, date, kg: 80 };
        await a.save('weightLog', weight);
        await inTurn(a);
        await b.save('weightLog', { ...weight, kg: 99 });
        await b.remove('weightLog', date);
        await b.join(user.id);
        await inTurn(b);
        expect(await b.all('weightLog')).toEqual([weight]);
    });

    it('restores with progress, and goes on from where it was cut off', async () => {
        await a.save('waterLog', ...range(2500).map((n) => water(`${n}`)));
        await inTurn(a);

        const onProgress = jest.fn();
        const flaky = jest
            .fn()
            .mockImplementationOnce(b.call)
            .mockResolvedValue({ status: 'offline' });
        expect(await b.sync(flaky, onProgress)).toEqual({ status: 'offline' });
        await b.sync(b.call, onProgress);

        expect(onProgress.mock.calls.map(([{ share }]) => share)).toEqual([0.8, 1]);
        expect(await b.all('waterLog')).toEqual(await a.all('waterLog'));
    });
});

it('does not download what it has just uploaded', async () => {
    await a.save('waterLog', water('a'));
    const call = jest.fn(a.call);
    await a.sync(call);
    await a.sync(call);
    expect(call.mock.calls.map(([{ method }]) => method)).toEqual(['GET', 'PUT', 'GET']);
    expect((await call.mock.results[2].value).value.records).toEqual([]);
});

it('drops a reply that arrives after the phone has changed hands', async () => {
    await a.save('waterLog', water('a'));
    await inTurn(a);
    await b.save('waterLog', water('b'));

    const outcome = await b.sync(async (...request) => {
        await b.join('somebody else');
        return b.call(...request);
    });
    expect([outcome, await b.sync()]).toEqual([{ status: 'disowned' }, { status: 'disowned' }]);
    await inTurn(a);
    expect([await a.all('waterLog'), await b.all('waterLog')]).toEqual([
        [water('a')],
        [water('b')],
    ]);
});

it('refills a server that was restored from an older backup', async () => {
    await a.save('waterLog', water('kept'), water('lost'));
    await inTurn(a);
    await cloud.db.execute("delete from repique.sync_records where id = 'lost'");
    await voidCursors(cloud.db);

    const call = jest.fn(a.call);
    await a.sync(call);
    await inTurn(b);
    expect(call.mock.lastCall[1].records.map(({ id }) => id)).toEqual(['lost']);
    expect(await b.all('waterLog')).toEqual([water('kept'), water('lost')]);
});

it('keeps what the server will not take, counts it and syncs the rest', async () => {
    await a.save('session', session('huge', Array(1000).fill(aSet({ note: 'x'.repeat(5000) }))));
    await a.save('waterLog', water('a'));
    await setLimit(cloud.db, 'syncMegabytes', 0);
    await inTurn(a);
    expect(await a.unsynced()).toEqual({ waiting: 0, refused: 2, unread: 0 });

    await setLimit(cloud.db, 'syncMegabytes', DEFAULT_LIMITS.syncMegabytes);
    await inTurn(a, b);
    expect(await a.unsynced()).toEqual({ waiting: 0, refused: 1, unread: 0 });
    expect(await b.all('waterLog')).toEqual([water('a')]);
});

it('sets aside what it cannot read, until a version that can', async () => {
    const records = [
        { kind: 'sleepLog', id: 'new kind', data: {} },
        { kind: 'constructor', id: 'odd kind', data: {} },
        { kind: 'waterLog', id: 'two ids', data: water('good', 1) },
        { kind: 'waterLog', id: 'bucket', data: water('bucket', 20_000) },
        { kind: 'waterLog', id: 'good', data: water('good') },
    ].map((record) => ({ ...record, updatedAt: 1 }));
    await user.call(syncApi.upload, { records });
    await inTurn(a);
    expect(await a.all('waterLog')).toEqual([water('good')]);
    expect((await a.unsynced()).unread).toBe(4);

    const { schema } = recordStores.waterLog;
    const update = jest.replaceProperty(
        recordStores.waterLog,
        'schema',
        schema.extend({ ml: schema.shape.createdAt }),
    );
    await a.database.write(storeUnread);
    update.restore();
    expect(await a.all('waterLog')).toEqual([water('bucket', 20_000), water('good')]);
    expect((await a.unsynced()).unread).toBe(3);
});
