import { chunk, range } from 'es-toolkit';
import { voidCursors } from '@server/sync/head';
import { SYNC_LIMITS, syncApi } from '@src/core/sync/endpoints';
import { startCloud, type Cloud, type CloudUser } from './support/cloud';
import { callAt } from './support/http';

const now = Date.now();
let cloud: Cloud;
let user: CloudUser;
beforeAll(async () => {
    cloud = await startCloud({ now: () => now });
    user = await cloud.addUser('pro');
});
beforeEach(() => cloud.db.execute('delete from repique.sync_heads'));
afterAll(() => cloud?.stop());

const record = (id: unknown, updatedAt = 1, data: unknown = { id }) => ({
    kind: 'routine',
    id,
    updatedAt,
    data,
});
const put = async (...records: unknown[]) => (await user.call(syncApi.upload, { records })).body;
const get = async (since = '') =>
    syncApi.download.reply.parse((await user.call(syncApi.download, { since })).body);

const pagesSince = async (since = '') => {
    const pages = [await get(since)];
    while (pages.at(-1).hasMore) pages.push(await get(pages.at(-1).next));
    return pages;
};

describe('conflicts', () => {
    it('keeps the latest stamp whatever the order of arrival', async () => {
        await put(record('a', 20, { by: 'later' }), record('b', 10, { by: 'earlier' }));
        const { results } = await put(
            record('a', 10, { by: 'earlier' }),
            record('b', 20, { by: 'later' }),
        );
        expect(results).toEqual(['superseded', 'stored']);
        expect((await get()).records.map(({ data }) => data)).toEqual([
            { by: 'later' },
            { by: 'later' },
        ]);
    });

    it('keeps the first of a tie, and sends it again to the phone that lost', async () => {
        await put(record('a', 5, { by: 'first' }));
        const { next } = await get();
        expect(await put(record('a', 5, { by: 'second' }))).toEqual({
            results: ['superseded'],
            echo: null,
        });
        expect((await get(next)).records).toEqual([record('a', 5, { by: 'first' })]);
    });

    it('treats a repeated upload as stored and as no news', async () => {
        const { echo } = await put(record('a'));
        expect((await put(record('a'))).results).toEqual(['stored']);
        expect((await get(echo.to)).records).toEqual([]);
    });

    it('takes the latest of two versions in one upload', async () => {
        expect((await put(record('a', 1), record('a', 2))).results).toEqual([
            'superseded',
            'stored',
        ]);
        expect((await get()).records).toEqual([record('a', 2)]);
    });

    it('keeps a tombstone, so an older copy cannot bring the record back', async () => {
        await put(record('a', 1));
        await put(record('a', 2, null));
        await put(record('a', 1));
        expect((await get()).records).toEqual([record('a', 2, null)]);
    });

    it('clamps a stamp from the future', async () => {
        expect((await put(record('a', now + 1e10))).results).toEqual(['clamped']);
        expect((await get()).records).toEqual([record('a', now + SYNC_LIMITS.aheadMs)]);
    });
});

describe('the cursor', () => {
    it('brings an old edit that was uploaded late', async () => {
        await put(record('friday', now));
        const { next } = await get();
        await put(record('monday', now - 4e8));
        expect((await get(next)).records).toEqual([record('monday', now - 4e8)]);
    });

    it('pages by count and by size, skipping and repeating nothing', async () => {
        const smallRecords = range(2500).map((n) => record(`small${n}`));
        const large = range(6).map((n) => record(`large${n}`, 1, { text: 'x'.repeat(300_000) }));
        for (const batch of [...chunk(smallRecords, 1000), large]) await put(...batch);

        const pages = await pagesSince();
        expect(pages.map(({ records }) => records.length)).toEqual([2000, 504, 2]);
        expect(pages.flatMap(({ records }) => records)).toEqual([...smallRecords, ...large]);
        expect(pages.map(({ progress }) => progress)).toEqual([2000 / 2506, 2504 / 2506, 1]);
    });

    it('skips a gap of more than a page of revisions', async () => {
        const records = range(SYNC_LIMITS.pageRecords).map((index) => record(`repeated${index}`));
        // A repeated upload consumes revisions without storing a row.
        for (let round = 0; round < 5; round++) await put(...records);
        await put(record('last'));
        const pages = await pagesSince();
        expect(pages.map((page) => page.records)).toEqual([records, [record('last')]]);
    });

    it('misses nothing while two copies write at once', async () => {
        const calls = [user.call, callAt(await cloud.startCopy(), user.token)];
        let isWriting = true;
        const writes = Promise.all(
            range(40).map((n) => calls[n % 2](syncApi.upload, { records: [record(`r${n}`)] })),
        ).finally(() => (isWriting = false));

        const seen = [];
        for (let since = '', isLastRound = false; !isLastRound;) {
            isLastRound = !isWriting;
            const page = await get(since);
            seen.push(...page.records.map(({ id }) => id));
            since = page.next;
        }
        await writes;
        expect(seen.sort()).toEqual(
            range(40)
                .map((n) => `r${n}`)
                .sort(),
        );
    });

    it('starts over when it is unknown, ahead of the database or voided', async () => {
        await put(record('a'));
        const { next } = await get();
        const restart = { isRestart: true, records: [record('a')] };
        expect(await get('2026-01-01')).toMatchObject(restart);
        expect(await get(`${next}0`)).toMatchObject(restart);
        expect(await get(next)).toMatchObject({ isRestart: false, records: [] });
        await voidCursors(cloud.db);
        expect(await get(next)).toMatchObject(restart);
    });
});

describe('content', () => {
    it('comes back as it was sent, of whatever kind', async () => {
        const text = 'nul \0, half \ud83d, "quotes", \\, {a,b}, NULL, \'); ñ 🏋️';
        const odd = {
            kind: 'notInventedYet',
            id: 'NULL',
            updatedAt: 0,
            data: { text, n: 0.1 + 0.2 },
        };
        const quoted = record('"\\{,} 🏋️', 0);
        await put(odd, quoted);
        expect((await get()).records).toEqual([odd, quoted]);
    });

    it('is judged record by record', async () => {
        const deep = range(SYNC_LIMITS.recordDepth).reduce((inner) => ({ inner }), {});
        const { results } = await put(
            'nonsense',
            record('nul\0'),
            record('a', -1),
            record('b', 1, 'text'),
            record('c', 1, deep),
            record('d', 1, { text: 'x'.repeat(SYNC_LIMITS.recordCharacters) }),
            record('good'),
        );
        expect(results).toEqual([...Array(4).fill('invalid'), 'tooLarge', 'tooLarge', 'stored']);
        expect((await get()).records).toEqual([record('good')]);
    });

    it('is refused whole past the limits of a request', async () => {
        expect((await put(...range(1001).map((n) => record(`${n}`)))).code).toBe('badRequest');
        expect(await put('x'.repeat(syncApi.upload.maxBodyBytes))).toEqual({
            code: 'tooLarge',
            detail: 'At most 4194304 bytes.',
        });
    });
});
