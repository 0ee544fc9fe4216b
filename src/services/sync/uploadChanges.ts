import { isSettled, SYNC_LIMITS, syncApi, type SyncRecord } from '@src/core/sync/endpoints';
import {
    markRefused,
    markSettled,
    readDirtyKinds,
    readDirtyRecords,
} from '@src/db/repositories/syncOutbox';
import { countUnsynced, updateSyncState } from '@src/db/repositories/syncState';
import { asOwner, DISOWNED, type Exchange, type SyncFailure } from './exchange';

/** Few enough that a screen's query never waits long behind them. */
const RECORDS_PER_READ = 250;

/** Walks by id and not by what is still dirty, so a refused record holds up no other. */
async function* dirtyBatches(exchange: Exchange) {
    const { database } = exchange;
    for (const kind of await database.read(readDirtyKinds)) {
        let lastId: string | undefined = '';
        while (lastId !== undefined) {
            const afterId: string = lastId;
            const batch = await database.read(
                asOwner(exchange, (db) => readDirtyRecords(db, kind, afterId, RECORDS_PER_READ)),
            );
            if (!batch) return;
            yield batch;
            lastId = batch[RECORDS_PER_READ - 1]?.id;
        }
    }
}

async function* dirtyPages(exchange: Exchange) {
    let page: SyncRecord[] = [];
    let characters = 0;
    for await (const batch of dirtyBatches(exchange)) {
        for (const record of batch) {
            const { length } = JSON.stringify(record.data);
            if (length > SYNC_LIMITS.recordCharacters) {
                await exchange.database.write((db) => markRefused(db, [record]));
                continue;
            }
            page.push(record);
            characters += length;
            if (
                page.length === SYNC_LIMITS.pageRecords ||
                characters > SYNC_LIMITS.pageCharacters
            ) {
                yield page;
                page = [];
                characters = 0;
            }
        }
    }
    if (page.length > 0) yield page;
}

/** `hasNews` tells that the server now holds something that this phone lacks. */
export const uploadChanges = async (
    exchange: Exchange,
): Promise<SyncFailure | { status: 'ok'; hasNews: boolean }> => {
    const { database, call, onProgress } = exchange;
    const { waiting } = await database.read(countUnsynced);
    let records = 0;
    let hasNews = false;

    for await (const page of dirtyPages(exchange)) {
        const result = await call(syncApi.upload, { records: page });
        if (result.status !== 'ok') return result;

        const { results, echo } = result.value;
        const settled = results.map(isSettled);
        const isCaughtUp = await database.write(
            asOwner(exchange, async (db, { cursor }) => {
                await markSettled(
                    db,
                    page.filter((_, position) => settled[position]),
                );
                await markRefused(
                    db,
                    page.filter((_, position) => !settled[position]),
                );
                if (echo?.from !== cursor) return false;
                await updateSyncState(db, { cursor: echo.to });
                return true;
            }),
        );
        if (isCaughtUp === undefined) return DISOWNED;

        hasNews ||= !isCaughtUp;
        records += page.length;
        onProgress({
            phase: 'upload',
            share: Math.min(1, records / waiting),
            records,
            remainingCount: Math.max(0, waiting - records),
        });
    }
    return { status: 'ok', hasNews };
};
