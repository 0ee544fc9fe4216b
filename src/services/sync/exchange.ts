import type { BackendFailure } from '@src/core/backend/result';
import type { SyncProgress } from '@src/core/sync/rules';
import type { Database, Db } from '@src/db/database';
import { readSyncState, type SyncState } from '@src/db/repositories/syncState';
import type { CallBackend } from '@src/ports/account';

/** What one sync works with. Its `call` is signed in as the owner. */
export interface Exchange {
    database: Database;
    call: CallBackend;
    now: () => number;
    ownerId: string;
    onProgress: (progress: SyncProgress) => void;
}

/** The phone's data is not, or is no longer, that of the account being synced. */
export const DISOWNED = { status: 'disowned' } as const;

export type SyncFailure = BackendFailure | typeof DISOWNED;

/** Wraps a database job so that it is skipped, giving `undefined`, once the owner has changed. */
export const asOwner =
    <T>({ ownerId }: Exchange, job: (db: Db, state: SyncState) => T | Promise<T>) =>
    async (db: Db) => {
        const state = await readSyncState(db);
        return state?.ownerId === ownerId ? job(db, state) : undefined;
    };
