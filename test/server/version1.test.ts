import { countBy } from 'es-toolkit';
import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { accountApi } from '@src/core/account/endpoints';
import { aiApi } from '@src/core/ai/endpoints';
import { syncApi } from '@src/core/sync/endpoints';
import expectedSnapshot from '../fixtures/version1/backup.json';
import { createPhotoRequest, createRecipeRequest, readQuota } from './ai/support';
import { startCloud, type Cloud } from './support/cloud';
import { callAt } from './support/http';
import { startPhone } from './support/phone';

const FIXTURE_SQL = readFileSync('test/fixtures/version1/server.sql', 'utf8');
const FIXTURE_TIME = Date.UTC(2027, 0, 9, 2);
const FIXTURE_REQUEST_ID = '00000000-0000-4000-8000-0000000000a1';

let cloud: Cloud;
beforeAll(async () => {
    const generateText = () => Promise.reject(new Error('Unexpected model call.'));
    cloud = await startCloud(
        { now: () => FIXTURE_TIME, model: { isSample: false, generateText } },
        FIXTURE_SQL,
    );
});
afterAll(() => cloud?.stop());

const insertedTables = FIXTURE_SQL.match(/(?<=^INSERT INTO )repique\.[a-z]\w+/gm);

test.each(Object.entries(countBy(insertedTables, (table) => table)))(
    'after the migrations, %s keeps its %d rows',
    async (table, expectedCount) => {
        expect((await cloud.db.execute(`select from ${table}`)).rowCount).toBe(expectedCount);
    },
);

describe('a version 1 account', () => {
    let user;
    // The fixture holds no usable password or token, so the user signs in through a reset.
    beforeAll(async () => {
        const email = 'member@repique.test';
        await cloud.call(accountApi.forgotPassword, { email, language: 'en' });
        const { body } = await cloud.call(accountApi.confirm, {
            email,
            password: randomUUID(),
            code: cloud.codeFor(email),
        });
        user = { id: body.account.id, token: body.token, call: callAt(cloud.url, body.token) };
    });

    test('keeps Pro', async () => {
        expect((await user.call(accountApi.read)).body).toMatchObject({
            plan: 'pro',
            proUntil: Date.UTC(2028, 0, 1),
        });
    });

    test('restores every kind of record to a phone', async () => {
        const phone = await startPhone(cloud.url, user);
        await phone.sync();
        for (const [kind, expectedRecords] of Object.entries(expectedSnapshot.records))
            expect(await phone.all(kind)).toMatchObject(expectedRecords);
    });

    test('keeps its tombstone', async () => {
        expect((await user.call(syncApi.download)).body.records).toContainEqual({
            kind: 'routine',
            id: 'deleted-routine',
            updatedAt: FIXTURE_TIME,
            data: null,
        });
    });

    test('keeps its uses, its ad credit and the operator’s limit', async () => {
        expect(await readQuota(user)).toMatchObject({ used: 1, adCredits: 1, limit: 50 });
    });

    test.each([
        ['photo', aiApi.estimatePhoto, createPhotoRequest],
        ['recipe', aiApi.generateRecipe, createRecipeRequest],
    ])('gets its stored %s answer in the current format', async (_, endpoint, createRequest) => {
        const { body } = await user.call(
            endpoint,
            createRequest({ requestId: FIXTURE_REQUEST_ID }),
        );
        expect(endpoint.reply.safeParse(body).error).toBeUndefined();
    });
});
