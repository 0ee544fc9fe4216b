import { randomUUID } from 'node:crypto';
import { Client } from 'pg';
import { LOCAL_DATABASE_URL } from '@dev/server/localDatabase';
import type { Postgres } from '@server/database/connect';

const onServer = async (serverUrl: string, statement: string) => {
    const client = new Client({ connectionString: serverUrl, connectionTimeoutMillis: 10_000 });
    await client.connect().catch((error) => {
        throw new Error(
            `These tests need PostgreSQL, and none answers at ${new URL(serverUrl).host} (${error.message || error.code}). Start it, or set DATABASE_URL to a role that may create databases.`,
        );
    });
    await client.query(statement).finally(() => client.end());
};

/** An empty database of its own, beside the one that `DATABASE_URL` names. */
export const createThrowawayDatabase = async () => {
    const serverUrl = process.env.DATABASE_URL || LOCAL_DATABASE_URL;
    const name = `repique_test_${randomUUID().replaceAll('-', '')}`;
    await onServer(
        serverUrl,
        `create database ${name} encoding 'UTF8' locale 'C' template template0`,
    );

    const url = new URL(serverUrl);
    url.pathname = name;
    // `with (force)` fails for a role that is not a superuser while autovacuum is connected.
    const drop = async () => {
        await onServer(
            serverUrl,
            `select pg_terminate_backend(pid) from pg_stat_activity where datname = '${name}' and usename = current_user`,
        );
        await onServer(serverUrl, `drop database ${name}`);
    };
    return { url: url.href, drop };
};

/** By table, each row in which any column holds one of the texts. */
export const rowsMentioning = async (db: Postgres, ...texts: string[]) => {
    const found: Record<string, string[]> = {};
    const tables = await db.execute("select tablename from pg_tables where schemaname = 'repique'");
    for (const { tablename } of tables.rows) {
        const { rows } = await db.$client.query(
            `select whole::text from repique.${tablename} whole where whole::text like any ($1) order by 1`,
            [texts.map((text) => `%${text}%`)],
        );
        if (rows.length > 0) found[tablename] = rows.map(({ whole }) => whole);
    }
    return found;
};
