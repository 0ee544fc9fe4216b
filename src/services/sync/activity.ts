import { createStore } from 'zustand/vanilla';
import type { BackendFailure } from '@src/core/backend/result';
import type { SyncProgress } from '@src/core/sync/rules';

interface SyncActivity {
    isRunning: boolean;
    progress: SyncProgress | null;
    /** Why the last sync stopped short. `storage` is the phone's own, usually full. */
    failure: BackendFailure['status'] | 'storage' | null;
    /** The first download of a cloud copy, until the user has seen it end. */
    restore: { share: number; records: number; isDone: boolean } | null;
}

export const createSyncStore = () =>
    createStore<SyncActivity>(() => ({
        isRunning: false,
        progress: null,
        failure: null,
        restore: null,
    }));
