import { eq } from 'drizzle-orm';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { applyMigrations, connectPostgres } from '@server/database/connect';
import { rateCounts } from '@server/limits/tables';
import { accountApi } from '@src/core/account/endpoints';
import { syncApi } from '@src/core/sync/endpoints';
import { startCloud, type Cloud } from './support/cloud';
import { createThrowawayDatabase } from './support/database';
import { runEntry } from './support/entry';
import { callAt } from './support/http';
import { newEmail } from './support/users';

let cloud: Cloud;
/** Accepts connections and drops them, like a database that is down. */
const deadEnd = createServer((socket) => socket.destroy());
const deadDatabaseUrl = () => `postgres://me:hunter2@127.0.0.1:${deadEnd.address().port}/none`;

beforeAll(async () => {
    await once(deadEnd.listen(0, '127.0.0.1'), 'listening');
    cloud = await startCloud();
});
afterAll(() => {
    deadEnd.close();
    return cloud?.stop();
});

const healthAt = async (url: string) => JSON.parse(await (await fetch(`${url}/health`)).text());

/** Starts an upload that cannot finish until `release` is called. */
const holdUpload = async (url: string, token: string, data: object) => {
    const holder = await cloud.db.$client.connect();
    await holder.query('begin; lock repique.sync_records');
    const reply = callAt(url, token)(syncApi.upload, {
        records: [{ kind: 'weightLog', id: 'today', updatedAt: 1, data }],
    });
    const waiting =
        "select pid from pg_stat_activity where wait_event_type = 'Lock' and datname = current_database()";
    let pid;
    while (!pid) pid = (await cloud.db.execute(waiting)).rows[0]?.pid;
    return { reply, pid, release: () => holder.release(true) };
};

describe('the release entry', () => {
    it('names each missing or bad setting, and quotes none', async () => {
        const { exitCode, output } = await runEntry('server/main.ts', {
            PORT: 'eighty',
            AUTH_SECRET: 'hunter2',
            SMTP_URL: 'https://me:hunter2@mail.test',
        }).ended;
        expect(exitCode).toBe(1);
        expect(output.match(/^\w+ is [\w ]+/gm)).toEqual([
            'DATABASE_URL is missing',
            'PORT is not valid',
            'AUTH_SECRET is not valid',
            'SMTP_URL is not valid',
            'MAIL_FROM is missing',
        ]);
        expect(output).not.toContain('hunter2');
    });

    it('erases expired rows at start-up', async () => {
        const subject = newEmail();
        await cloud.db
            .insert(rateCounts)
            .values({ subject, name: 'mailsPerHour', count: 1, resetsAt: 0 });
        const copy = cloud.spawnCopy();
        await copy.url();
        await copy.stop();
        expect(await cloud.db.$count(rateCounts, eq(rateCounts.subject, subject))).toBe(0);
    });

    it('grants nothing, outlives a lost connection, logs no data and stops gracefully', async () => {
        const user = await cloud.addUser('pro');
        const copy = cloud.spawnCopy();
        const url = await copy.url();
        const call = callAt(url, user.token);
        expect(await healthAt(url)).toEqual({ status: 'ok', database: 'up' });
        expect((await call(accountApi.signIn, user)).status).toBe(200);
        await call(accountApi.forgotPassword, { ...user, language: 'en' });
        const receipt = { store: 'local', proof: `${user.id}:${Date.now() + 1e9}` };
        expect((await call(accountApi.redeem, receipt)).body.code).toBe('storeUnavailable');

        const cut = await holdUpload(url, user.token, { note: 'sore knee' });
        await cloud.db.execute(`select pg_terminate_backend(${cut.pid})`);
        expect(await cut.reply).toEqual({ status: 500, body: { code: 'serverError' } });
        cut.release();

        const held = await holdUpload(url, user.token, { note: 'sore knee' });
        const ended = copy.stop();
        while (
            await fetch(`${url}/health`).then(
                ({ ok }) => ok,
                () => false,
            )
        );
        held.release();
        expect((await held.reply).body.results).toEqual(['stored']);

        const { exitCode, output } = await ended;
        expect(exitCode).toBe(0);
        expect(output).toContain('"route":"/sync","status":500');
        expect(output).toContain('"failure"');
        for (const secret of [
            user.email,
            user.password,
            user.token.slice(0, 20),
            'sore knee',
            cloud.settings.AUTH_SECRET,
        ])
            expect(output).not.toContain(secret);
        expect(
            output
                .trim()
                .split('\n')
                .filter((line) => !line.startsWith('{')),
        ).toEqual([]);
    });
});

it('migrates once when copies start together', async () => {
    const database = await createThrowawayDatabase();
    const copies = Array.from({ length: 4 }, () => connectPostgres(database.url));
    try {
        await Promise.all(copies.map(applyMigrations));
        const { rows } = await copies[0].execute('select hash from repique.__drizzle_migrations');
        expect(rows.length).toBeGreaterThan(0);
        expect(new Set(rows.map(({ hash }) => hash)).size).toBe(rows.length);
    } finally {
        await Promise.all(copies.map(({ $client }) => $client.end()));
        await database.drop();
    }
});

describe('with the database down', () => {
    it('signs nobody out', async () => {
        const { token } = await cloud.addUser();
        const call = callAt(
            await cloud.startCopy({ db: connectPostgres(deadDatabaseUrl()) }),
            token,
        );
        expect((await call(accountApi.read)).status).toBe(500);
        expect((await call(accountApi.signIn, { email: newEmail(), password: 'x' })).status).toBe(
            500,
        );
    });

    it('the dev entry says in one line what to set, and serves', async () => {
        const dev = runEntry('dev/server/main.ts', {
            DATABASE_URL: deadDatabaseUrl(),
            HOST: '127.0.0.1',
            PORT: '0',
        });
        const health = await dev
            .url()
            .then(healthAt)
            .finally(() => dev.stop());
        expect(health).toEqual({ status: 'degraded', database: 'down' });
        expect((await dev.ended).output.trim().split('\n').sort()).toEqual([
            expect.stringMatching(/^No PostgreSQL database answers.* set DATABASE_URL=/),
            expect.stringMatching(/^The server is at /),
        ]);
    });
});

it('answers a body that is not JSON, and an unknown address, in the usual shape', async () => {
    const headers = { 'content-type': 'application/json' };
    const broken = await fetch(`${cloud.url}/auth/sign-in`, { method: 'POST', headers, body: '{' });
    expect([broken.status, (await broken.json()).code]).toEqual([400, 'badRequest']);
    const unknown = await fetch(`${cloud.url}/api/auth/sign-up/email`, { method: 'POST' });
    expect([unknown.status, (await unknown.json()).code]).toEqual([404, 'notFound']);
});
