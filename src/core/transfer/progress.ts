import { Refused, type Refusal } from './refusal';

/** Someone watching a long job, who may cancel it. */
export interface Watcher {
    signal?: AbortSignal;
    /** Takes the share that is done, from 0 to 1. */
    onProgress?: (share: number) => void;
}

/** Counts work as done. It throws once the job is cancelled. */
export type Advance = (amount: number) => void;

export const progressOver = (total: number, { signal, onProgress }: Watcher): Advance => {
    let done = 0;
    return (amount) => {
        if (signal?.aborted) throw new Refused('cancelled');
        done += amount;
        onProgress?.(Math.min(1, done / Math.max(1, total)));
    };
};

/** Stops waiting for a step that cannot itself be interrupted. */
export const unlessCancelled = <T>(step: Promise<T>, { signal }: Watcher): Promise<T> =>
    new Promise((resolve, reject) => {
        signal?.addEventListener('abort', () => reject(new Refused('cancelled')));
        step.then(resolve, reject);
    });

/** What a screen shows of a long job. */
export interface JobState {
    isRunning: boolean;
    share: number;
    cancel: () => void;
    /** Why the last run did nothing; `failed` is for the unforeseen, such as a full disk. */
    problem: Refusal | 'failed' | null;
}
