import { millisecondsInHour } from 'date-fns/constants';
import { countBy, delay } from 'es-toolkit';
import { sampleModel } from '@dev/server/sampleModel';
import { eraseExpired } from '@server/accounts/erase';
import { LEASE_MS } from '@server/ai/reservations';
import { revokeGrant } from '@server/billing/entitlements';
import { setLimit } from '@server/limits/limits';
import { limitOverrides } from '@server/limits/tables';
import { accountApi } from '@src/core/account/endpoints';
import { aiApi } from '@src/core/ai/endpoints';
import { startCloud, type Cloud } from '../support/cloud';
import { rowsMentioning } from '../support/database';
import { callAt } from '../support/http';
import {
    createDeferred,
    createPhotoRequest,
    createPlanRequest,
    createRecipeRequest,
    LONG_AI_TIMEOUTS,
    pollPlan,
    readQuota,
    readRemainingUses,
    spendPhotoUses,
    waitUntil,
} from './support';

jest.setTimeout(60_000);

// In the past, so that `eraseExpired` keeps the sessions, which expire by the real clock.
const WEDNESDAY = Date.UTC(2021, 0, 13, 15);
const NEXT_MONDAY = Date.UTC(2021, 0, 18);

let now: number;
let cloud: Cloud;
let secondInstanceUrl: string;
const generateText = jest.fn();

beforeAll(async () => {
    cloud = await startCloud({
        now: () => now,
        model: { isSample: false, generateText },
        aiTimeouts: LONG_AI_TIMEOUTS,
    });
    secondInstanceUrl = await cloud.startCopy();
});
beforeEach(async () => {
    now = WEDNESDAY;
    generateText.mockReset().mockImplementation(sampleModel.generateText);
    await cloud.db.delete(limitOverrides);
});
afterAll(() => cloud?.stop());

/** Blocks the next model call, and returns the function that unblocks it. */
const blockNextModelCall = () => {
    const { promise, resolve } = createDeferred();
    generateText.mockImplementationOnce((request) =>
        promise.then(() => sampleModel.generateText(request)),
    );
    return resolve;
};

describe('quotas', () => {
    test.each([
        ['free', 'photo', 3, NEXT_MONDAY],
        ['free', 'recipe', 3, NEXT_MONDAY],
        ['pro', 'photo', 30, Date.UTC(2021, 0, 14)],
        ['pro', 'recipe', 30, Date.UTC(2021, 0, 14)],
        ['pro', 'coach', 4, Date.UTC(2021, 1, 1)],
    ])('a %s account has a %s limit of %d', async (plan, feature, limit, resetsAt) => {
        expect(await readQuota(await cloud.addUser(plan), feature)).toMatchObject({
            limit,
            used: 0,
            resetsAt,
        });
    });

    test('a spent quota is a 429 with the reset time', async () => {
        const user = await cloud.addUser();
        await spendPhotoUses(user, 3);
        expect(await spendPhotoUses(user, 1)).toEqual([
            { status: 429, body: { code: 'quotaSpent', retryAt: NEXT_MONDAY } },
        ]);
    });

    test('a new period restores the uses', async () => {
        const user = await cloud.addUser();
        await spendPhotoUses(user, 3);
        now = NEXT_MONDAY;
        expect(await readRemainingUses(user)).toBe(3);
    });

    test('a changed limit applies without a restart', async () => {
        await setLimit(cloud.db, 'freePhotosPerWeek', 7);
        expect(await readRemainingUses(await cloud.addUser())).toBe(7);
    });

    test('of fifty simultaneous requests over two instances, exactly three succeed', async () => {
        generateText.mockImplementation((request) =>
            delay(50).then(() => sampleModel.generateText(request)),
        );
        const user = await cloud.addUser();
        const responses = await Promise.all([
            spendPhotoUses(user, 25),
            spendPhotoUses({ call: callAt(secondInstanceUrl, user.token) }, 25),
        ]);
        expect(countBy(responses.flat(), ({ status }) => status)).toEqual({ 200: 3, 429: 47 });
        expect(generateText).toHaveBeenCalledTimes(3);
    });

    test('a request that is retried, even on another instance while it runs, is charged once', async () => {
        generateText.mockImplementation((request) =>
            delay(100).then(() => sampleModel.generateText(request)),
        );
        const user = await cloud.addUser();
        const request = createRecipeRequest();
        const [first, concurrent] = await Promise.all([
            user.call(aiApi.generateRecipe, request),
            callAt(secondInstanceUrl, user.token)(aiApi.generateRecipe, request),
        ]);
        expect([concurrent, await user.call(aiApi.generateRecipe, request)]).toEqual([
            first,
            first,
        ]);
        expect(await readRemainingUses(user, 'recipe')).toBe(2);
    });

    test.each([
        ['photo', aiApi.estimatePhoto, createPhotoRequest({ hint: 'empty' }), { items: [] }],
        [
            'recipe',
            aiApi.generateRecipe,
            createRecipeRequest({ ingredients: ['zzqqxx'] }),
            { recipe: null },
        ],
    ])('a %s request without food is free', async (feature, endpoint, request, body) => {
        const user = await cloud.addUser();
        expect(await user.call(endpoint, request)).toMatchObject({ status: 200, body });
        expect(await readRemainingUses(user, feature)).toBe(3);
    });

    test('uncharged attempts are rate limited', async () => {
        await setLimit(cloud.db, 'aiAttemptsPerHour', 1);
        const user = await cloud.addUser();
        await user.call(aiApi.estimatePhoto, createPhotoRequest({ hint: 'empty' }));
        expect((await user.call(aiApi.estimatePhoto, createPhotoRequest())).body.code).toBe(
            'tooManyRequests',
        );
    });

    test('a worker whose lease expired cannot charge', async () => {
        const user = await cloud.addUser();
        const unblock = blockNextModelCall();
        const response = user.call(aiApi.estimatePhoto, createPhotoRequest());
        await waitUntil(() => generateText.mock.calls.length > 0);
        now += LEASE_MS;
        unblock();
        expect((await response).status).toBe(504);
        expect(await readRemainingUses(user)).toBe(3);
    });
});

describe('the coach', () => {
    test('requires Pro', async () => {
        expect((await pollPlan(await cloud.addUser())).status).toBe(402);
    });

    test('reports progress through any instance', async () => {
        const user = await cloud.addUser('pro');
        const request = createPlanRequest();
        const unblock = blockNextModelCall();
        await user.call(aiApi.generatePlan, request);
        const pollSecondInstance = () =>
            callAt(secondInstanceUrl, user.token)(aiApi.generatePlan, request);
        await waitUntil(async () => (await pollSecondInstance()).body.progress > 0);
        expect(await pollSecondInstance()).toMatchObject({ status: 202, body: { plan: null } });
        unblock();
        await pollPlan(user, request);
    });

    test('charges a polled plan once', async () => {
        const user = await cloud.addUser('pro');
        const request = createPlanRequest();
        const response = await pollPlan(user, request);
        expect(await pollPlan(user, request)).toEqual(response);
        expect(await readRemainingUses(user, 'coach')).toBe(3);
    });

    test('delivers a plan whose Pro lapsed while it was generated', async () => {
        const user = await cloud.addUser('pro');
        const request = createPlanRequest();
        const unblock = blockNextModelCall();
        await user.call(aiApi.generatePlan, request);
        await revokeGrant(cloud.db, user.id);
        expect((await user.call(aiApi.generatePlan, request)).status).toBe(202);
        unblock();
        expect((await pollPlan(user, request)).status).toBe(200);
    });

    test('delivers a charged plan through an instance without a model', async () => {
        const user = await cloud.addUser('pro');
        const request = createPlanRequest();
        const response = await pollPlan(user, request);
        const call = callAt(await cloud.startCopy({ model: null }), user.token);
        expect(await call(aiApi.generatePlan, request)).toEqual(response);
    });

    test('reserves no use for a rate-limited attempt', async () => {
        await setLimit(cloud.db, 'aiAttemptsPerHour', 0);
        const user = await cloud.addUser('pro');
        expect((await user.call(aiApi.generatePlan, createPlanRequest())).status).toBe(429);
        expect(await readRemainingUses(user, 'coach')).toBe(4);
    });

    test('does not charge for a failed plan', async () => {
        generateText.mockResolvedValue('I cannot help with that.');
        const user = await cloud.addUser('pro');
        expect(await pollPlan(user)).toEqual({ status: 502, body: { code: 'aiFailed' } });
        expect(await readRemainingUses(user, 'coach')).toBe(4);
    });

    test('restarts a job whose instance stopped responding', async () => {
        const user = await cloud.addUser('pro');
        const request = createPlanRequest();
        const { promise, resolve } = createDeferred();
        const stalledUrl = await cloud.startCopy({
            model: { isSample: false, generateText: () => promise.then(() => '') },
        });
        await callAt(stalledUrl, user.token)(aiApi.generatePlan, request);
        now += LEASE_MS;
        expect((await pollPlan(user, request)).status).toBe(200);
        resolve();
    });
});

describe('stored results', () => {
    test('are erased after an hour, while the use stays counted', async () => {
        const user = await cloud.addUser();
        await spendPhotoUses(user, 1);
        await eraseExpired(cloud.db, now + millisecondsInHour + 1);
        expect(await rowsMentioning(cloud.db, `${user.id}%Grilled chicken`)).toEqual({});
        expect(await readRemainingUses(user)).toBe(2);
    });

    test('are deleted with the account', async () => {
        const user = await cloud.addUser('pro');
        await pollPlan(user);
        await user.call(accountApi.remove);
        expect(await rowsMentioning(cloud.db, user.id)).toEqual({});
    });
});
