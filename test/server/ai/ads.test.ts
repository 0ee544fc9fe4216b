import { randomUUID } from 'node:crypto';
import { grantingAdVerifier } from '@dev/server/grantingAdVerifier';
import { sampleModel } from '@dev/server/sampleModel';
import { DEFAULT_LIMITS } from '@server/limits/limits';
import { aiApi } from '@src/core/ai/endpoints';
import { startCloud, type Cloud, type CloudUser } from '../support/cloud';
import { callAt } from '../support/http';
import { LONG_AI_TIMEOUTS, readQuota, readRemainingUses, spendPhotoUses } from './support';

jest.setTimeout(60_000);

/** Fixed, so that no quota period ends during a test. */
const NOW = Date.UTC(2021, 0, 13, 15);

let cloud: Cloud;
beforeAll(async () => {
    cloud = await startCloud({
        model: sampleModel,
        adVerifier: grantingAdVerifier,
        aiTimeouts: LONG_AI_TIMEOUTS,
        now: () => NOW,
    });
});
afterAll(() => cloud?.stop());

const requestTicket = (user: CloudUser, feature = 'photo') =>
    user.call(aiApi.issueAdTicket, { feature });
const getTicketId = async (user: CloudUser) => (await requestTicket(user)).body.ticketId;
const redeemTicket = (user: CloudUser, ticketId: string, proof = `local:${ticketId}`) =>
    user.call(aiApi.redeemAdTicket, { ticketId, proof });

test('one ad gives exactly one use', async () => {
    const user = await cloud.addUser();
    await spendPhotoUses(user, 3);
    await redeemTicket(user, await getTicketId(user));
    expect((await spendPhotoUses(user, 2)).map(({ status }) => status).sort()).toEqual([200, 429]);
});

test('a ticket that is redeemed concurrently counts once', async () => {
    const user = await cloud.addUser();
    const ticketId = await getTicketId(user);
    await Promise.all(Array.from({ length: 5 }, () => redeemTicket(user, ticketId)));
    expect((await readQuota(user)).adCredits).toBe(1);
});

test('a credit applies only to its feature', async () => {
    const user = await cloud.addUser();
    await redeemTicket(user, await getTicketId(user));
    expect(await readRemainingUses(user, 'recipe')).toBe(3);
});

test.each([
    ['an unverified proof', async (user) => redeemTicket(user, await getTicketId(user), 'watched')],
    ['an unknown ticket', (user) => redeemTicket(user, randomUUID())],
    [
        'another account’s ticket',
        async (user) => redeemTicket(user, await getTicketId(await cloud.addUser())),
    ],
])('%s earns no credit', async (_, redeem) => {
    const user = await cloud.addUser();
    expect((await redeem(user)).body.code).toBe('invalidAdReward');
    expect((await readQuota(user)).adCredits).toBe(0);
});

test('ads stop at the daily limit', async () => {
    const user = await cloud.addUser();
    for (let count = 0; count < DEFAULT_LIMITS.adsPerDay; count++)
        await redeemTicket(user, await getTicketId(user));
    expect((await requestTicket(user)).body.code).toBe('adUnavailable');
});

test.each([
    ['pro', 'photo'],
    ['free', 'coach'],
])('a %s account gets no %s ad', async (plan, feature) => {
    expect((await requestTicket(await cloud.addUser(plan), feature)).body.code).toBe(
        'adUnavailable',
    );
});

test('a server without an ad verifier redeems no ticket', async () => {
    const user = await cloud.addUser();
    const call = callAt(await cloud.startCopy({ adVerifier: null }), user.token);
    expect((await redeemTicket({ call }, await getTicketId(user))).body.code).toBe(
        'invalidAdReward',
    );
});
