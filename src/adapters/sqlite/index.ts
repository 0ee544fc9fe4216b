import { openDatabaseAsync } from 'expo-sqlite';
import type { RunSql } from '@src/core/sql';
import { claimDatabase } from './claimDatabase';

/** Holds the indexes of a ten-year history, which the 2 MB default evicts during a sync or import. */
const PAGE_CACHE_KIB = 16_384;

export const openSql = async (): Promise<RunSql> => {
    await claimDatabase();
    const connection = await openDatabaseAsync('repique.db');
    await connection.execAsync(`pragma journal_mode = wal; pragma cache_size = -${PAGE_CACHE_KIB}`);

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
