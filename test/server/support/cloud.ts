import { millisecondsInDay } from 'date-fns/constants';
import { randomUUID } from 'node:crypto';
import { grantingVerifier } from '@dev/server/grantingVerifier';
import { startMailCatcher } from '@dev/server/mailCatcher';
import { buildServer } from '@server/app';
import { grantPro } from '@server/billing/entitlements';
import { applyMigrations, connectPostgres } from '@server/database/connect';
import type { ServerDependencies } from '@server/dependencies';
import type { Mail } from '@server/mail/mailer';
import { settingsSchema } from '@server/settings';
import { createServerDependencies } from '@server/start';
import { createThrowawayDatabase } from './database';
import { runEntry } from './entry';
import { callAt } from './http';
import { seedUser } from './users';

/**
 * The real server on a throwaway database, with an SMTP catcher and the granting verifier.
 * `shared` replaces dependencies in every copy. `initialSql` runs before the migrations.
 */
export const startCloud = async (shared: Partial<ServerDependencies> = {}, initialSql = '') => {
    const database = await createThrowawayDatabase();
    const mails: Mail[] = [];
    const catcher = await startMailCatcher((mail) => mails.push(mail));
    const settings = {
        DATABASE_URL: database.url,
        HOST: '127.0.0.1',
        PORT: '0',
        AUTH_SECRET: randomUUID(),
        SMTP_URL: catcher.url,
        MAIL_FROM: 'Repique <hello@repique.test>',
    };
    const db = connectPostgres(database.url);
    const stops: (() => Promise<unknown>)[] = [];
    const stop = async () => {
        await Promise.all([...stops.map((end) => end()), catcher.close(), db.$client.end()]);
        await database.drop();
    };

    /** Another copy in this process, with its own port and connections. */
    const startCopy = async (own: Partial<ServerDependencies> = {}) => {
        const app = await buildServer({
            ...createServerDependencies(settingsSchema.parse(settings)),
            purchaseVerifier: grantingVerifier,
            logLevel: 'silent',
            ...shared,
            ...own,
        });
        stops.push(() => {
            app.server.closeAllConnections();
            return app.close();
        });
        return app.listen({ host: settings.HOST, port: 0 });
    };

    /** Another copy as a process, through the release entry. */
    const spawnCopy = (own: Record<string, string> = {}) => {
        const copy = runEntry('server/main.ts', { ...settings, ...own });
        stops.push(() => copy.stop('SIGKILL'));
        return copy;
    };

    const url = await db.$client
        .query(initialSql)
        .then(() => applyMigrations(db))
        .then(() => startCopy())
        .catch((error) => stop().then(() => Promise.reject(error)));
    const call = callAt(url);
    const lastMailTo = (email: string) => mails.findLast(({ to }) => to === email);
    const codeFor = (email: string) => /^\d{6}$/m.exec(lastMailTo(email)?.text ?? '')?.[0];

    /** A signed-in account, made without the slow steps of signing up. */
    const addUser = async (plan: 'free' | 'pro' = 'free') => {
        const user = await seedUser(db, settings.AUTH_SECRET);
        const now = (shared.now ?? Date.now)();
        if (plan === 'pro') await grantPro(db, user.id, now + 365 * millisecondsInDay);
        return { ...user, call: callAt(url, user.token) };
    };

    return { url, call, db, settings, lastMailTo, codeFor, addUser, startCopy, spawnCopy, stop };
};

export type Cloud = Awaited<ReturnType<typeof startCloud>>;
export type CloudUser = Awaited<ReturnType<Cloud['addUser']>>;
