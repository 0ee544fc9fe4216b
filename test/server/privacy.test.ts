import { range } from 'es-toolkit';
import { randomUUID } from 'node:crypto';
import { grantingAdVerifier } from '@dev/server/grantingAdVerifier';
import { sampleModel } from '@dev/server/sampleModel';
import { accountApi } from '@src/core/account/endpoints';
import type { Endpoint } from '@src/core/backend/endpoint';
import { aiApi } from '@src/core/ai/endpoints';
import { syncApi } from '@src/core/sync/endpoints';
import {
    createPhotoRequest,
    createPlanRequest,
    createRecipeRequest,
    LONG_AI_TIMEOUTS,
    pollPlan,
    readQuota,
} from './ai/support';
import { startCloud, type Cloud } from './support/cloud';
import { rowsMentioning } from './support/database';
import { callAt } from './support/http';

let cloud: Cloud;
beforeAll(async () => {
    const now = Date.now();
    cloud = await startCloud({
        model: sampleModel,
        adVerifier: grantingAdVerifier,
        aiTimeouts: LONG_AI_TIMEOUTS,
        now: () => now,
    });
});
afterAll(() => cloud?.stop());

const endpoints: Endpoint[] = [
    ...Object.values(accountApi),
    ...Object.values(syncApi),
    ...Object.values(aiApi),
];

const noteSaying = (text: string, updatedAt: number) => ({
    kind: 'routine',
    id: 'same',
    updatedAt,
    data: { text },
});

/** An account with a row in every table that can hold one. */
const busyUser = async () => {
    const user = await cloud.addUser();
    const { ticketId } = (await user.call(aiApi.issueAdTicket, { feature: 'photo' })).body;
    const receipt = { store: 'local', proof: `${user.id}:${Date.now() + 1e9}` };
    await user.call(accountApi.redeem, receipt);
    const { body } = await user.call(syncApi.upload, { records: [noteSaying('private', 1)] });
    await cloud.call(accountApi.forgotPassword, { email: user.email, language: 'en' });
    const requestId = randomUUID();
    await user.call(aiApi.estimatePhoto, createPhotoRequest({ requestId }));
    const { recipe } = (await user.call(aiApi.generateRecipe, createRecipeRequest({ requestId })))
        .body;
    const { plan } = (await pollPlan(user, { ...createPlanRequest(), requestId })).body;
    const secrets = [user.id, user.email, 'private', ticketId, recipe.id, plan.id];
    return { ...user, receipt, cursor: body.echo.from, ticketId, requestId, secrets };
};

describe('every route', () => {
    let other: Awaited<ReturnType<typeof busyUser>>;
    beforeAll(async () => void (other = await busyUser()));

    it.each(endpoints.filter(({ access }) => access !== 'public'))(
        'asks for a sign-in: $method $path',
        async (endpoint) => {
            for (const token of [undefined, 'made.up', other.id])
                expect((await callAt(cloud.url, token)(endpoint)).status).toBe(401);
        },
    );

    it.each(endpoints)(
        'neither shows nor changes another user’s data: $method $path',
        async (endpoint) => {
            const needsPro = endpoint.access === 'pro' || endpoint === aiApi.generatePlan;
            const caller = await cloud.addUser(needsPro ? 'pro' : 'free');
            if (endpoint === accountApi.confirm)
                await cloud.call(accountApi.forgotPassword, {
                    email: caller.email,
                    language: 'en',
                });
            const before = await rowsMentioning(cloud.db, other.id);
            const { status, body } = await caller.call(endpoint, {
                ...createPhotoRequest(),
                ...createRecipeRequest(),
                ...createPlanRequest(),
                ...other.receipt,
                feature: 'photo',
                requestId: other.requestId,
                ticketId: other.ticketId,
                ...(endpoint === aiApi.redeemAdTicket && { proof: `local:${other.ticketId}` }),
                id: other.id,
                userId: other.id,
                email: other.email,
                since: other.cursor,
                password: 'the caller’s choice',
                code: cloud.codeFor(caller.email),
                language: 'en',
                records: [noteSaying('overwritten', 2)],
            });

            expect(status).toBeLessThan(500);
            expect(body.code).not.toBe('badRequest');
            for (const secret of other.secrets) expect(JSON.stringify(body)).not.toContain(secret);
            expect(await rowsMentioning(cloud.db, other.id)).toEqual(before);
        },
    );

    it('does not return another user’s photo estimate for the same requestId', async () => {
        const request = createPhotoRequest({ requestId: other.requestId, hint: 'empty' });
        const { body } = await (await cloud.addUser()).call(aiApi.estimatePhoto, request);
        expect(body.items).toEqual([]);
    });

    it('does not count another user’s AI uses', async () => {
        expect((await readQuota(await cloud.addUser('pro'))).used).toBe(0);
    });
});

describe('deleting an account', () => {
    it('leaves no row of that user, and every row of the others', async () => {
        const [user, other] = [await busyUser(), await busyUser()];
        const kept = await rowsMentioning(cloud.db, other.id, other.email);
        const { rows: userTables } = await cloud.db.execute(`
            select tablename from pg_tables where schemaname = 'repique'
                and tablename not in ('limit_overrides', '__drizzle_migrations')`);
        expect(Object.keys(kept).sort()).toEqual(
            userTables.map(({ tablename }) => tablename).sort(),
        );

        expect((await user.call(accountApi.remove)).status).toBe(200);
        expect(await rowsMentioning(cloud.db, user.id, user.email)).toEqual({});
        expect(await rowsMentioning(cloud.db, other.id, other.email)).toEqual(kept);
    });

    it('reaches every table that names a user', async () => {
        const { rows } = await cloud.db.execute(`
            select table_name from information_schema.columns
            where table_schema = 'repique' and column_name = 'user_id' and not exists (
                select from pg_constraint
                where conrelid = to_regclass('repique.' || table_name) and confdeltype = 'c')`);
        expect(rows).toEqual([]);
    });

    it('needs no Pro', async () => {
        const user = await cloud.addUser();
        expect((await user.call(accountApi.remove)).status).toBe(200);
        expect((await cloud.call(accountApi.signIn, user)).body.code).toBe('wrongCredentials');
    });

    it('is not undone by a second phone that is uploading', async () => {
        const user = await cloud.addUser('pro');
        const upload = (stamp: number) =>
            user.call(syncApi.upload, { records: [noteSaying('late', stamp)] });
        await upload(0);
        const uploads = range(12).map(upload);
        const removal = user.call(accountApi.remove);
        uploads.push(...range(12).map(upload));

        expect((await removal).status).toBe(200);
        for (const { status } of await Promise.all(uploads)) expect(status).toBeLessThan(500);
        expect(await rowsMentioning(cloud.db, user.id, user.email)).toEqual({});
    });
});
