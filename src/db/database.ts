import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';
import pLimit from 'p-limit';
import type { RunSql, SqlValue } from '@src/core/sql';
import { migrate } from './migrate';

export type Db = SqliteRemoteDatabase;

/** Never call `read` or `write` from inside another: they share one queue and would wait for ever. */
export interface Database {
    read: <T>(job: (db: Db) => PromiseLike<T>) => Promise<T>;
    /** Runs the job as one transaction. */
    write: <T>(job: (db: Db) => PromiseLike<T>) => Promise<T>;
    /** After each commit, tells which tables it changed. Returns a function that unsubscribes. */
    onChange: (listener: (tables: ReadonlySet<string>) => void) => () => void;
}

const CHANGED_TABLE = /^\s*(?:insert(?: or \w+)? into|update|delete from) "(\w+)"/i;

export const openDatabase = async (runSql: RunSql): Promise<Database> => {
    const listeners = new Set<(tables: ReadonlySet<string>) => void>();
    let changedTables = new Set<string>();

    const db = drizzle(async (sql, params: SqlValue[], method) => {
        const table = CHANGED_TABLE.exec(sql)?.[1];
        if (table) changedTables.add(table);
        const rows = await runSql(sql, params);
        return { rows: method === 'get' ? (rows[0] as unknown[]) : rows };
    });

    // One connection has no isolation: a write made during another's transaction would share its fate.
    const enqueue = pLimit(1);

    const write: Database['write'] = (job) =>
        enqueue(async () => {
            changedTables = new Set();
            await runSql('begin immediate', []);
            let result;
            try {
                result = await job(db);
                await runSql('commit', []);
            } catch (error) {
                // A full disk rolls back by itself, and that first error is the one to report.
                await runSql('rollback', []).catch(() => undefined);
                throw error;
            }
            if (changedTables.size > 0) listeners.forEach((listener) => listener(changedTables));
            return result;
        });

    await write(() => migrate(runSql));

    return {
        read: (job) => enqueue(() => job(db)),
        write,
        onChange: (listener) => {
            listeners.add(listener);
            return () => void listeners.delete(listener);
        },
    };
};
