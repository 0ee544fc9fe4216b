import { createStore } from 'zustand/vanilla';
import type { SyncProgress } from '@src/core/sync/rules';
import type { SyncFailureCause } from '@src/core/sync/status';

interface SyncActivity {
    isRunning: boolean;
    progress: SyncProgress | null;
    /** The outcome of the last sync; `null` after a success. */
    failure: SyncFailureCause | null;
    /** The first download of a cloud copy, until the user has seen it end. */
    restore: { share: number; isDone: boolean } | null;
}

export const createSyncStore = () =>
    createStore<SyncActivity>(() => ({
        isRunning: false,
        progress: null,
        failure: null,
        restore: null,
    }));
