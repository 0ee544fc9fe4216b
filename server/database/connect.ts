import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { noop } from 'es-toolkit';
import path from 'node:path';
import { Pool } from 'pg';
import { schema } from './schema';

/** The pool, or one transaction. */
export type Queries = Omit<NodePgDatabase, 'transaction'>;
export type Postgres = Queries & { $client: Pool };

const NAMING = { casing: 'snake_case' } as const;

/** Connects on first use. */
export const connectPostgres = (url: string): Postgres => {
    const pool = new Pool({
        connectionString: url,
        max: 10,
        connectionTimeoutMillis: 20_000,
        // A copy that froze must not keep an account locked.
        idle_in_transaction_session_timeout: 20_000,
    });
    // A lost connection fails its own query and is replaced. Unheard, it would end the process.
    pool.on('error', noop).on('connect', (client) => client.on('error', noop));
    return drizzle(pool, NAMING);
};

/** Drizzle's own pooled transaction never gives back a connection on which `begin` failed. */
export const inTransaction = async <T>(db: Postgres, job: (tx: Queries) => Promise<T>) => {
    const client = await db.$client.connect();
    try {
        return await drizzle(client, NAMING).transaction(job);
    } finally {
        client.release();
    }
};

/** Copies that start together take turns. */
export const applyMigrations = async (db: Postgres) => {
    const client = await db.$client.connect().catch((cause: unknown) => {
        const { message, code } = cause as NodeJS.ErrnoException;
        throw new Error(
            `No PostgreSQL database answers at DATABASE_URL (${message || String(code)}).`,
        );
    });
    try {
        await client.query('select pg_advisory_lock(hashtext($1))', [schema.schemaName]);
        await migrate(drizzle(client), {
            migrationsFolder: path.join(__dirname, '../../drizzle/server'),
            migrationsSchema: schema.schemaName,
        });
    } finally {
        // Closing the connection frees the lock.
        client.release(true);
    }
};
