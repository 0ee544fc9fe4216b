import Sqlite from 'better-sqlite3';
import type { RunSql } from '@src/core/sql';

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
