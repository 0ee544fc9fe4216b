import type { BackendFailure } from '../backend/result';

/** Why a sync stopped. `storage` is a local database error, usually a full disk. */
export type SyncFailureCause = BackendFailure['status'] | 'storage';

interface SyncFacts {
    /** There is a session, and its account has Pro. */
    isEnabled: boolean;
    isOnline: boolean;
    isRunning: boolean;
    failure: SyncFailureCause | null;
    waitingCount: number;
    /** Records that the server rejected, or that this app version cannot parse. */
    skippedCount: number;
    syncedAt: number | null;
}

export const getFailureStatus = (cause: SyncFailureCause) =>
    cause === 'offline' || cause === 'storage' ? cause : 'failed';

/** The one status that Settings shows. `synced` requires that nothing is left to exchange. */
export const getSyncStatus = (facts: SyncFacts) => {
    if (!facts.isEnabled) return 'off';
    if (!facts.isOnline) return 'offline';
    if (facts.isRunning) return 'syncing';
    if (facts.failure) return getFailureStatus(facts.failure);
    if (facts.waitingCount > 0 || facts.syncedAt === null) return 'syncing';
    return facts.skippedCount > 0 ? 'partial' : 'synced';
};
