import { once } from 'node:events';
import { createHttpModel } from '@server/ai/model/httpModel';
import { modelSettingsSchema } from '@server/ai/model/settings';
import { aiApi } from '@src/core/ai/endpoints';
import { createCompletion, replyWithSample, startModelHost } from '@test/stand-ins/modelHost';
import { startCloud, type Cloud } from '../support/cloud';
import { rowsMentioning } from '../support/database';
import { runEntry } from '../support/entry';
import { callAt } from '../support/http';
import {
    createPhotoRequest,
    createRecipeRequest,
    JPEG_BASE64,
    LONG_AI_TIMEOUTS,
    pollPlan,
    readRemainingUses,
    waitUntil,
} from './support';

jest.setTimeout(120_000);

let cloud: Cloud;
let host: Awaited<ReturnType<typeof startModelHost>>;

const getSettings = () => ({
    AI_BASE_URL: host.baseUrl,
    AI_API_KEY: 'key',
    AI_TEXT_MODEL: 'text',
    AI_VISION_MODEL: 'vision',
});
const createModel = (overrides = {}) =>
    createHttpModel(modelSettingsSchema.parse({ ...getSettings(), ...overrides }));
const createUserAt = async (serverUrl: string) => ({
    call: callAt(serverUrl, (await cloud.addUser()).token),
});
const sendPhoto = (user, overrides = {}) =>
    user.call(aiApi.estimatePhoto, createPhotoRequest(overrides));
const replyWithStatus = (status: number) => (_, reply) =>
    reply
        .code(status)
        .header('retry-after-ms', 1)
        .send({ error: { message: 'No.' } });

beforeAll(async () => {
    host = await startModelHost();
    cloud = await startCloud({ model: createModel(), aiTimeouts: LONG_AI_TIMEOUTS });
});
beforeEach(() => {
    host.handler = replyWithSample;
});
afterAll(() => Promise.all([cloud?.stop(), host?.stop()]));

describe('the request to the host', () => {
    test('carries the key, the vision model, the photo and a strict nested schema', async () => {
        await sendPhoto(await cloud.addUser());
        expect(host.lastRequest).toMatchObject({
            headers: { authorization: 'Bearer key' },
            body: {
                model: 'vision',
                max_tokens: 1000,
                messages: [
                    { role: 'system' },
                    {
                        role: 'user',
                        content: [
                            { type: 'text' },
                            { image_url: { url: `data:image/jpeg;base64,${JPEG_BASE64}` } },
                        ],
                    },
                ],
                response_format: {
                    type: 'json_schema',
                    json_schema: {
                        strict: true,
                        schema: {
                            type: 'object',
                            required: ['items'],
                            additionalProperties: false,
                        },
                    },
                },
            },
        });
    });

    test('uses the text model for a recipe', async () => {
        await (await cloud.addUser()).call(aiApi.generateRecipe, createRecipeRequest());
        expect(host.lastRequest.body.model).toBe('text');
    });

    test('follows the compatibility settings', async () => {
        host.handler = () => createCompletion('{"items":[]}');
        const model = createModel({
            AI_TOKEN_LIMIT_FIELD: 'max_completion_tokens',
            AI_RESPONSE_FORMAT: 'json_object',
            AI_EXTRA_BODY: '{"reasoning_effort":"none"}',
        });
        await sendPhoto(await createUserAt(await cloud.startCopy({ model })));
        expect(host.lastRequest.body).toEqual({
            model: 'vision',
            messages: expect.any(Array),
            max_completion_tokens: 1000,
            response_format: { type: 'json_object' },
            reasoning_effort: 'none',
        });
    });

    test('has no authorization header without a key', async () => {
        await sendPhoto(
            await createUserAt(
                await cloud.startCopy({ model: createModel({ AI_API_KEY: undefined }) }),
            ),
        );
        expect(host.lastRequest.headers.authorization).toBeUndefined();
    });

    test('is retried once when the host is busy', async () => {
        host.handler = jest.fn(replyWithSample).mockImplementationOnce(replyWithStatus(503));
        expect((await sendPhoto(await cloud.addUser())).status).toBe(200);
    });
});

test('a coach plan is generated over HTTP and not marked as a sample', async () => {
    expect(await pollPlan(await cloud.addUser('pro'))).toMatchObject({
        status: 200,
        body: { plan: { isSample: false } },
    });
});

describe('a failure is free and hides the host’s status', () => {
    test.each([
        ...[400, 401, 402, 403, 429, 500].map((status) => [
            `HTTP ${status}`,
            replyWithStatus(status),
        ]),
        ['truncation', () => createCompletion('{"items":[]}', { finishReason: 'length' })],
        ['a refusal', () => createCompletion(null, { refusal: 'No.' })],
        [
            'a content filter',
            () => createCompletion('{"items":[]}', { finishReason: 'content_filter' }),
        ],
        ['unparsable output', () => createCompletion('Looks tasty!')],
        ['an HTML page', (_, reply) => reply.type('text/html').send('<p>Hello</p>')],
        ['a dropped connection', (_, reply) => void reply.hijack().raw.destroy()],
    ])('%s', async (_, handler) => {
        host.handler = handler;
        const user = await cloud.addUser();
        expect(await sendPhoto(user)).toEqual({ status: 502, body: { code: 'aiFailed' } });
        expect(await readRemainingUses(user)).toBe(3);
    });

    test('a timeout', async () => {
        host.handler = (_, reply) => reply.hijack();
        const user = await createUserAt(
            await cloud.startCopy({ aiTimeouts: { requestMs: 300, coachPlanMs: 300 } }),
        );
        expect(await sendPhoto(user)).toEqual({ status: 504, body: { code: 'aiTimeout' } });
        expect(await readRemainingUses(user)).toBe(3);
    });
});

test('a client disconnect cancels the model call and frees the use', async () => {
    const user = await cloud.addUser();
    const controller = new AbortController();
    let hostConnectionClosed;
    host.handler = (_, reply) => {
        hostConnectionClosed = once(reply.hijack().raw, 'close');
        controller.abort();
    };
    const response = fetch(cloud.url + aiApi.estimatePhoto.path, {
        method: 'POST',
        headers: { authorization: `Bearer ${user.token}`, 'content-type': 'application/json' },
        body: JSON.stringify(createPhotoRequest()),
        signal: controller.signal,
    });
    await expect(response).rejects.toThrow('aborted');
    await hostConnectionClosed;
    await waitUntil(async () => (await readRemainingUses(user)) === 3);
});

test.each([
    ['a PNG', 'iVBORw0KGgo=', 400],
    ['text that is not base64', '/9j/ not base64', 400],
    ['an oversized photo', `/9j/${'A'.repeat(1_500_000)}`, 413],
])('%s is refused', async (_, jpegBase64, status) => {
    expect((await sendPhoto(await cloud.addUser(), { jpegBase64 })).status).toBe(status);
});

test('without AI_BASE_URL the server says that AI is not configured', async () => {
    const user = await createUserAt(
        await cloud.startCopy({ model: createModel({ AI_BASE_URL: undefined }) }),
    );
    expect(await sendPhoto(user)).toEqual({ status: 503, body: { code: 'aiNotConfigured' } });
});

test('the release server keeps a photo out of its log and database, even when the host echoes it', async () => {
    const instance = cloud.spawnCopy(getSettings());
    const user = await createUserAt(await instance.url());
    await sendPhoto(user);
    host.handler = (body, reply) =>
        reply.code(400).send({ error: { message: JSON.stringify(body) } });
    await sendPhoto(user);
    const { output } = await instance.stop();
    expect(output).toContain('http400');
    expect(output).not.toContain(JPEG_BASE64);
    expect(await rowsMentioning(cloud.db, JPEG_BASE64)).toEqual({});
});

test('the operator’s check times each task and reports the one that fails', async () => {
    host.handler = (body, reply) =>
        body.model === 'vision' ? replyWithStatus(404)(body, reply) : replyWithSample(body, reply);
    expect(await runEntry('server/ai/checkEndpoint.ts', getSettings()).ended).toEqual({
        exitCode: 1,
        output: expect.stringMatching(
            /recipe +[\d.]+ s of 25 +ok.*\nphoto .* FAILED +http404.*\ncoach .* ok +3 routines, 7 menus/,
        ),
    });
});
