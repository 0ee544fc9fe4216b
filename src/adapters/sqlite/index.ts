import { openDatabaseAsync } from 'expo-sqlite';
import type { RunSql } from '@src/core/sql';
import { claimDatabase } from './claimDatabase';

export const openSql = async (): Promise<RunSql> => {
    await claimDatabase();
    const connection = await openDatabaseAsync('repique.db');
    await connection.execAsync('pragma journal_mode = wal');

    return async (sql, params) => {
        const statement = await connection.prepareAsync(sql);
        try {
            const result =
                await statement.executeForRawResultAsync<Record<string, unknown>>(params);
            return await result.getAllAsync();
        } finally {
            await statement.finalizeAsync();
        }
    };
};
