import Sqlite from 'better-sqlite3';
import type { RunSql } from '@src/core/sql';

export const sqliteAt = (file = ':memory:'): RunSql => {
    const connection = new Sqlite(file);
    return async (sql, params) => {
        const statement = connection.prepare(sql);
        if (statement.reader) return statement.raw().all(params) as unknown[][];
        statement.run(params);
        return [];
    };
};
