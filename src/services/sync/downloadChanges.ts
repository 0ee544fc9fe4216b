import type { BackendResult } from '@src/core/backend/result';
import { SYNC_LIMITS, syncApi, type SyncPage } from '@src/core/sync/endpoints';
import { offsetAfter, type ClockReading } from '@src/core/sync/rules';
import type { Change } from '@src/db/records/changes';
import { storeDownloaded } from '@src/db/repositories/syncInbox';
import {
    correctDirtyStamps,
    markAllDirty,
    updateSyncState,
    type SyncState,
} from '@src/db/repositories/syncState';
import { asOwner, DISOWNED, type Exchange, type SyncFailure } from './exchange';
import { markProposedTargets, storeWhileJoining } from './joining';

const setClock = async ({ db, now }: Change, state: SyncState, reading: ClockReading) => {
    const clockOffsetMs = offsetAfter(state.clockOffsetMs ?? 0, reading);
    await updateSyncState(db, { clockOffsetMs });
    // Before the first contact, stamps could only follow the phone's own clock.
    const shiftMs = state.clockOffsetMs === null ? clockOffsetMs : 0;
    await correctDirtyStamps(db, shiftMs, now + clockOffsetMs + SYNC_LIMITS.aheadMs);
};

/** A page and its cursor are saved together, so a sync may stop anywhere. */
const storePage = async (change: Change, { isJoining, cursor }: SyncState, page: SyncPage) => {
    const { db } = change;
    if (page.isRestart) await markAllDirty(db);
    if (cursor === null) await markProposedTargets(db);
    await (isJoining ? storeWhileJoining(change, page) : storeDownloaded(db, page.records));
    await updateSyncState(db, { cursor: page.next, isJoining: isJoining && page.hasMore });
};

export const downloadChanges = async (
    exchange: Exchange,
): Promise<SyncFailure | { status: 'ok' }> => {
    const { database, call, now, onProgress } = exchange;
    let cursor = await database.read(asOwner(exchange, (_, state) => state.cursor));
    let records = 0;

    while (cursor !== undefined) {
        const askedAt = now();
        const result: BackendResult<SyncPage> = await call(syncApi.download, {
            since: cursor ?? '',
        });
        if (result.status !== 'ok') return result;

        const page = result.value;
        const reading = { serverTime: page.serverTime, askedAt, answeredAt: now() };
        cursor = await database.write(
            asOwner(exchange, async (db, state) => {
                if (state.cursor !== cursor) return undefined;
                const change = { db, now: now() };
                if (records === 0) await setClock(change, state, reading);
                await storePage(change, state, page);
                return page.next;
            }),
        );
        records += page.records.length;
        onProgress({ phase: 'download', share: page.progress, records });
        if (cursor && !page.hasMore) return { status: 'ok' };
    }
    return DISOWNED;
};
