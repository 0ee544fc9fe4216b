import { MEGABYTE } from '@src/core/bytes';
import { getClipPath, getPosterPath } from '@src/core/clips/address';
import { createWipeService } from '@src/services/account/wipe';
import { createClipCache } from '@src/services/videos/clipCache';
import { anItem, aRoutine } from '@test/support/records';
import { testPhone } from '@test/support/testPhone';

const SERVER_URL = 'https://server.test';

const createClipBytes = (sizeBytes: number) => {
    const bytes = Buffer.alloc(sizeBytes);
    bytes.write('ftyp', 4);
    return bytes;
};

const createFixture = async () => {
    const phone = await testPhone({ serverUrl: SERVER_URL });
    await phone.seed({ routine: [aRoutine({ items: [anItem({ exerciseId: 'in-routine' })] })] });
    const publishClip = (exerciseId: string, bytes = createClipBytes(100)) =>
        phone.files.remote.set(SERVER_URL + getClipPath(exerciseId), bytes);
    return { phone, publishClip, cache: phone.resolve(createClipCache) };
};

test('a clip is downloaded once, however often it is requested', async () => {
    const { phone, cache, publishClip } = await createFixture();
    const download = jest.spyOn(phone.files, 'download');
    publishClip('squat');
    await Promise.all([cache.cacheClips(['squat']), cache.cacheClips(['squat'])]);
    await cache.cacheClips(['squat']);
    expect(download).toHaveBeenCalledTimes(1);
});

test('caching a clip prefetches its poster', async () => {
    const { phone, cache, publishClip } = await createFixture();
    publishClip('squat');
    await cache.cacheClips(['squat']);
    expect([...phone.posterCache.urls]).toEqual([SERVER_URL + getPosterPath('squat')]);
});

test('one failed download rejects without stopping the others', async () => {
    const { cache, publishClip } = await createFixture();
    publishClip('squat');
    await expect(cache.cacheClips(['missing', 'squat'])).rejects.toThrow();
    expect([...(await cache.listCachedIds())]).toEqual(['squat']);
});

test('a captive portal page is not cached as a clip', async () => {
    const { cache, publishClip } = await createFixture();
    publishClip('squat', Buffer.from('<html>Sign in to Wi-Fi</html>'));
    await expect(cache.cacheClips(['squat'])).rejects.toThrow('not an MP4');
    expect(await cache.findClipUri('squat')).toBeNull();
});

test('above 40 MB, the oldest clip that no routine uses is evicted', async () => {
    const { cache, publishClip } = await createFixture();
    for (const exerciseId of ['in-routine', 'older', 'newer']) {
        publishClip(exerciseId, createClipBytes(15 * MEGABYTE));
        await cache.cacheClips([exerciseId]);
    }
    expect([...(await cache.listCachedIds())]).toEqual(['in-routine', 'newer']);
});

// The stand-in dates every file in 1970, so all are expired unless the clock is set back.
describe('refreshExpiredClips', () => {
    test("replaces a routine's clip with the server's", async () => {
        const { phone, cache, publishClip } = await createFixture();
        publishClip('in-routine');
        await cache.cacheClips(['in-routine']);
        publishClip('in-routine', createClipBytes(200));
        await cache.refreshExpiredClips();
        expect(await phone.files.list('clips')).toMatchObject([{ sizeBytes: 200 }]);
    });

    test("keeps a routine's clip when the server is unreachable", async () => {
        const { phone, cache, publishClip } = await createFixture();
        publishClip('in-routine');
        await cache.cacheClips(['in-routine']);
        phone.files.remote.clear();
        await cache.refreshExpiredClips();
        expect(await cache.findClipUri('in-routine')).not.toBeNull();
    });

    test('deletes a clip that no routine uses', async () => {
        const { cache, publishClip } = await createFixture();
        publishClip('squat');
        await cache.cacheClips(['squat']);
        await cache.refreshExpiredClips();
        expect(await cache.findClipUri('squat')).toBeNull();
    });

    test('keeps a clip that has not expired', async () => {
        const { phone, cache, publishClip } = await createFixture();
        publishClip('squat');
        await cache.cacheClips(['squat']);
        phone.clock.now = 1000;
        await cache.refreshExpiredClips();
        expect(await cache.findClipUri('squat')).not.toBeNull();
    });
});

describe('deleting all data', () => {
    test('clears clips and posters', async () => {
        const { phone, cache, publishClip } = await createFixture();
        publishClip('squat');
        await cache.cacheClips(['squat']);
        await phone.resolve(createWipeService).wipe();
        expect([...(await cache.listCachedIds()), ...phone.posterCache.urls]).toEqual([]);
    });

    test('discards a download that was in progress', async () => {
        const { phone, cache, publishClip } = await createFixture();
        const { download } = phone.files;
        phone.files.download = async (...args) => {
            await phone.resolve(createWipeService).wipe();
            return download(...args);
        };
        publishClip('squat');
        await expect(cache.cacheClips(['squat'])).rejects.toThrow('aborted');
        expect(await cache.findClipUri('squat')).toBeNull();
    });
});
