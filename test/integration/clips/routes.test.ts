import { loadImage } from '@napi-rs/canvas';
import { fastify } from 'fastify';
import { BufferSource, EncodedPacketSink, Input, MP4 } from 'mediabunny';
import { mkdirSync, mkdtempSync, readdirSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { clipRoutes } from '@server/clips/routes';
import { getClipPath, getPosterPath } from '@src/core/clips/address';

const CLIP_URL = getClipPath('barbell-bench-press');
const POSTER_URL = getPosterPath('barbell-bench-press');

const rootDirectory = mkdtempSync(path.join(tmpdir(), 'clips-'));
const directory = path.join(rootDirectory, 'rendered');
const footageDirectory = path.join(rootDirectory, 'footage');

const createServer = () =>
    fastify().register(clipRoutes, {
        directory,
        footageDirectory,
        threadCount: 1,
        maxQueueLength: 0,
    });

let app = createServer();
const sendRequest = (url: string, headers = {}) => app.inject({ url, headers });
const fetchClip = async () => (await sendRequest(CLIP_URL)).rawPayload;
const parseClip = async () =>
    new Input({ formats: [MP4], source: new BufferSource(new Uint8Array(await fetchClip())) });
const listModificationTimes = () =>
    readdirSync(directory).map((name) => [name, statSync(path.join(directory, name)).mtimeMs]);

afterAll(async () => {
    await app.close();
    rmSync(rootDirectory, { recursive: true });
});

describe('a clip', () => {
    test('has one H.264 track of at least 540 px, and no audio', async () => {
        const tracks = await (await parseClip()).getTracks();
        expect(tracks.map((track) => [track.codec, track.codedWidth, track.codedHeight])).toEqual([
            ['avc', 544, 544],
        ]);
    });

    test('lasts as long as one real repetition', async () => {
        const durationS = await (await parseClip()).computeDuration();
        expect(durationS).toBeGreaterThan(2);
        expect(durationS).toBeLessThan(5);
    });

    test('starts each sample at the first slice of a frame', async () => {
        const track = await (await parseClip()).getPrimaryVideoTrack();
        const firstSliceBits = new Set<number>();
        // The slice header follows a 4-byte length and the NAL header. Its first bit is 1 at macroblock 0.
        for await (const { data } of new EncodedPacketSink(track!).packets())
            firstSliceBits.add(data[5]! >> 7);
        expect([...firstSliceBits]).toEqual([1]);
    });

    test('is about 100 KB or less', async () => {
        expect((await fetchClip()).length).toBeLessThan(110_000);
    });

    test('is about 100 KB or less when its size estimate is too low', async () => {
        const { statusCode, rawPayload } = await sendRequest(getClipPath('butterfly-stroke'));
        expect(statusCode).toBe(200);
        expect(rawPayload.length).toBeLessThan(110_000);
    });

    test('has its index before its media data', async () => {
        const boxTypes = (await fetchClip()).toString('latin1').match(/moov|mdat/g);
        expect(boxTypes).toEqual(['moov', 'mdat']);
    });

    test('may be cached publicly for 30 days', async () => {
        expect((await sendRequest(CLIP_URL)).headers).toMatchObject({
            'content-type': 'video/mp4',
            'accept-ranges': 'bytes',
            'cache-control': 'public, max-age=2592000',
        });
    });
});

test('a poster is a square JPEG', async () => {
    const { headers, rawPayload } = await sendRequest(POSTER_URL);
    expect(headers['content-type']).toBe('image/jpeg');
    expect(await loadImage(rawPayload)).toMatchObject({ width: 360, height: 360 });
});

describe('HTTP semantics', () => {
    test.each([
        ['bytes=0-1', 0, 2],
        ['bytes=100-', 100, undefined],
        ['bytes=-50', -50, undefined],
    ])('range %s returns those bytes', async (range, start, end) => {
        const { statusCode, rawPayload } = await sendRequest(CLIP_URL, { range });
        expect(statusCode).toBe(206);
        expect(rawPayload.equals((await fetchClip()).subarray(start, end))).toBe(true);
    });

    test('a range past the end returns 416 with the length', async () => {
        const { length } = await fetchClip();
        const { statusCode, headers } = await sendRequest(CLIP_URL, { range: `bytes=${length}-` });
        expect([statusCode, headers['content-range']]).toEqual([416, `bytes */${length}`]);
    });

    test('a matching ETag returns 304', async () => {
        const { etag } = (await sendRequest(CLIP_URL)).headers;
        expect((await sendRequest(CLIP_URL, { 'if-none-match': etag })).statusCode).toBe(304);
    });

    test('HEAD returns the length', async () => {
        const { headers } = await app.inject({ method: 'HEAD', url: CLIP_URL });
        expect(Number(headers['content-length'])).toBe((await fetchClip()).length);
    });

    test.each([
        'no-such-exercise.mp4',
        'barbell-curl.gif',
        'barbell-curl',
        '..%2Fbarbell-curl.mp4',
    ])('%s returns 404', async (fileName) => {
        expect((await sendRequest(`/clips/${fileName}`)).statusCode).toBe(404);
    });
});

describe('the render queue', () => {
    test('concurrent requests for one clip take one slot', async () => {
        const responses = await Promise.all(
            [1, 2, 3].map(() => sendRequest(getClipPath('dumbbell-shrug'))),
        );
        expect(responses.map(({ statusCode }) => statusCode)).toEqual([200, 200, 200]);
    });

    test('when full, refuses only requests that need a clip rendered', async () => {
        const requests = ['barbell-shrug', 'barbell-curl'].map(async (id) =>
            sendRequest(getClipPath(id)),
        );
        const { statusCode, headers } = await Promise.race(requests);
        expect([statusCode, headers['retry-after']]).toEqual([503, '5']);
        expect((await sendRequest(getPosterPath('dumbbell-curl'))).statusCode).toBe(200);
        await Promise.all(requests);
    });
});

describe('storage', () => {
    test('footage replaces the rendered clip', async () => {
        mkdirSync(footageDirectory);
        writeFileSync(path.join(footageDirectory, 'dumbbell-curl.mp4'), 'footage');
        expect((await sendRequest(getClipPath('dumbbell-curl'))).payload).toBe('footage');
    });

    test('a restarted server reuses rendered files', async () => {
        await sendRequest(POSTER_URL);
        const expectedTimes = listModificationTimes();
        await app.close();
        app = createServer();
        expect((await sendRequest(POSTER_URL)).statusCode).toBe(200);
        expect(listModificationTimes()).toEqual(expectedTimes);
    });

    test('a deleted file is rendered again', async () => {
        const { rawPayload: expectedBytes } = await sendRequest(POSTER_URL);
        rmSync(directory, { recursive: true });
        expect((await sendRequest(POSTER_URL)).rawPayload.equals(expectedBytes)).toBe(true);
    });
});
