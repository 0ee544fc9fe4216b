import { delay } from 'es-toolkit';
import { randomUUID } from 'node:crypto';
import { aiApi } from '@src/core/ai/endpoints';
import { countRemainingUses, type AiFeature } from '@src/core/ai/quota';
import { createQuestionnaire } from '@test/support/coach';
import type { CloudUser } from '../support/cloud';

export const JPEG_BASE64 = Buffer.from(
    '\xff\xd8\xff\xe0 the bytes of a meal photo',
    'latin1',
).toString('base64');

/** Longer than any test, so that a slow machine cannot cause an `aiTimeout`. */
export const LONG_AI_TIMEOUTS = { requestMs: 600_000, coachPlanMs: 600_000 };

export const createPhotoRequest = (overrides = {}) => ({
    requestId: randomUUID(),
    language: 'en',
    hint: '',
    jpegBase64: JPEG_BASE64,
    ...overrides,
});

export const createRecipeRequest = (overrides = {}) => ({
    requestId: randomUUID(),
    language: 'en',
    ingredients: ['chicken', 'rice'],
    goal: 'balanced',
    mealType: 'dinner',
    kcalLimit: 600,
    ...overrides,
});

export const createPlanRequest = () => ({
    requestId: randomUUID(),
    questionnaire: createQuestionnaire(),
});

type Caller = Pick<CloudUser, 'call'>;

export const readQuota = async (user: Caller, feature: AiFeature = 'photo') =>
    (await user.call(aiApi.readStatus)).body.quotas[feature];

export const readRemainingUses = async (user: Caller, feature?: AiFeature) =>
    countRemainingUses(await readQuota(user, feature));

export const spendPhotoUses = (user: Caller, count: number) =>
    Promise.all(
        Array.from({ length: count }, () => user.call(aiApi.estimatePhoto, createPhotoRequest())),
    );

export const waitUntil = async (condition: () => unknown) => {
    while (!(await condition())) await delay(20);
};

/** Repeats `request` until its response is not a 202. */
export const pollPlan = async (user: Caller, request = createPlanRequest()) => {
    let response;
    await waitUntil(async () => {
        response = await user.call(aiApi.generatePlan, request);
        return response.status !== 202;
    });
    return response;
};

export const createDeferred = () => {
    let resolve: () => void;
    const promise = new Promise<void>((resolvePromise) => (resolve = resolvePromise));
    return { promise, resolve };
};
