import { range } from 'es-toolkit';
import fc from 'fast-check';
import { setLimit } from '@server/limits/limits';
import { isSettled, SYNC_LIMITS, syncApi } from '@src/core/sync/endpoints';
import { startCloud, type Cloud, type CloudUser } from './support/cloud';
import { signedInCall, startPhone } from './support/phone';

const IDS = ['a', 'b', 'c', 'd'];
const DAY = 86_400_000;

let trueTime = Date.now();
let cloud: Cloud;
let user: CloudUser;
let copies: ReturnType<typeof signedInCall>[];

beforeAll(async () => {
    cloud = await startCloud({ now: () => trueTime });
    user = await cloud.addUser('pro');
    copies = [cloud.url, await cloud.startCopy()].map((url) => signedInCall(url, user.token));
    await setLimit(cloud.db, 'callsPerMinute', 1e6);
});
afterAll(() => cloud?.stop());

const phone = fc.nat(2);
const skew = fc.constantFrom(0, 900, -900, 240_000, -240_000, 400 * DAY, -400 * DAY);
const edit = fc.record({ id: fc.constantFrom(...IDS), isDelete: fc.nat(3).map((n) => n === 0) });
/** What befalls one request. A repeated one reaches the server again later. */
const trip = fc.record({
    copy: fc.nat(1),
    lost: fc.constantFrom('nothing', 'nothing', 'nothing', 'request', 'reply'),
    isRepeated: fc.boolean(),
    editMeanwhile: fc.option(edit, { freq: 2 }),
});
const usualSteps = [
    { weight: 4, arbitrary: fc.record({ phone, edit }) },
    {
        weight: 3,
        arbitrary: fc.record({ phone, trips: fc.array(trip, { minLength: 3, maxLength: 3 }) }),
    },
    { weight: 1, arbitrary: fc.constant({ isRepeat: true }) },
];
const clockJump = { weight: 1, arbitrary: fc.record({ phone, skew }) };

/** Plays the steps, lets every phone sync in peace, and checks what must hold whatever the clocks. */
const play = async (startingSkews: number[], steps) => {
    await cloud.db.execute('delete from repique.sync_heads');
    const skews = [...startingSkews];
    const phones = await Promise.all(
        range(3).map((n) => startPhone(cloud.url, user, () => trueTime + skews[n])),
    );
    const lastWritten = new Map<string, number | undefined>();
    const overwritten = new Set<number>();
    const acknowledged = [];
    const repeats = [];
    let ml = 0;

    const write = async (own, { id, isDelete }) => {
        trueTime += 50;
        const seen = (await own.all('waterLog')).find((log) => log.id === id);
        if (isDelete && !seen) return;
        overwritten.add(seen?.ml);
        lastWritten.set(id, isDelete ? undefined : ++ml);
        await (isDelete
            ? own.remove('waterLog', id)
            : own.save('waterLog', { id, ml, date: '2026-01-01', createdAt: 0 }));
    };

    const unreliable = (own, trips) => async (endpoint, input) => {
        const { copy, lost, isRepeated, editMeanwhile } = trips.shift();
        if (isRepeated && endpoint === syncApi.upload)
            repeats.push(() => copies[1 - copy](endpoint, input));
        if (lost === 'request') return { status: 'offline' };
        const result = await copies[copy](endpoint, input);
        expect(result.status).toBe('ok');
        if (endpoint === syncApi.upload) {
            expect(result.value.results.every(isSettled)).toBe(true);
            const latest = trueTime + SYNC_LIMITS.aheadMs;
            acknowledged.push(
                ...input.records.map(({ id, updatedAt }) => ({
                    id,
                    at: Math.min(updatedAt, latest),
                })),
            );
            if (editMeanwhile) await write(own, editMeanwhile);
        }
        return lost === 'reply' ? { status: 'offline' } : result;
    };

    for (const step of steps) {
        trueTime += 50;
        const own = phones[step.phone];
        if (step.edit) await write(own, step.edit);
        else if (step.trips) await own.sync(unreliable(own, [...step.trips]));
        else if (step.isRepeat) await repeats.shift()?.();
        else skews[step.phone] = step.skew;
    }

    trueTime += 50;
    for (const own of phones) await own.sync();
    for (const repeat of repeats) await repeat();
    await Promise.all(phones.map((own, n) => own.sync(copies[n % 2])));

    const { records } = (await user.call(syncApi.download)).body;
    const held = new Map(records.map((record) => [record.id, record]));
    const logs = IDS.flatMap((id) => held.get(id)?.data ?? []);
    for (const own of phones) {
        expect(await own.all('waterLog')).toEqual(logs);
        expect(await own.unsynced()).toEqual({ waiting: 0, refused: 0, unread: 0 });
    }
    expect([...held.keys()].sort()).toEqual([...lastWritten.keys()].sort());
    for (const { id, at } of acknowledged)
        expect(held.get(id).updatedAt).toBeGreaterThanOrEqual(at);
    expect(logs.filter((log) => overwritten.has(log.ml))).toEqual([]);
    return { held, lastWritten };
};

const stories = (...steps) => [
    fc.tuple(skew, skew, skew),
    fc.array(fc.oneof(...steps), { minLength: 12, maxLength: 24 }),
];
const RUNS = { seed: 5, numRuns: Number(process.env.SYNC_RUNS ?? 15) };

it('three phones with wrong clocks end with the edits that were truly made last', () =>
    fc.assert(
        fc.asyncProperty(...stories(...usualSteps), async (skews, steps) => {
            const { held, lastWritten } = await play(skews, steps);
            for (const [id, ml] of lastWritten) expect(held.get(id).data?.ml).toBe(ml);
        }),
        RUNS,
    ));

it('with clocks that jump, they still converge and nothing overwritten comes back', () =>
    fc.assert(
        fc.asyncProperty(...stories(...usualSteps, clockJump), async (skews, steps) => {
            await play(skews, steps);
        }),
        RUNS,
    ));
