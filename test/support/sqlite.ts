import type BetterSqlite from 'better-sqlite3';
import path from 'node:path';
import type { RunSql } from '@src/core/sql';

// Loaded outside Jest's sandbox, because the addon retains the first context that loads it.
const hostRequire = process
    .getBuiltinModule('node:module')
    .createRequire(path.resolve('package.json'));
const Sqlite = hostRequire('better-sqlite3') as typeof BetterSqlite;

/** `source` is a file path, or a serialised database to open in memory. */
export const openTestSqlite = (source: string | Buffer = ':memory:'): RunSql => {
    const connection = new Sqlite(source);
    return async (sql, params) => {
        const statement = connection.prepare(sql);
        if (statement.reader) return statement.raw().all(params) as unknown[][];
        statement.run(params);
        return [];
    };
};
