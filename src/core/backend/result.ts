import type { RefusalCode } from './refusal';

export interface BackendFailure {
    /** `offline` also stands for a server that is too slow; `noServer` for a build without one. */
    status: RefusalCode | 'offline' | 'noServer';
    retryAt?: number;
}

export type BackendResult<T> = { status: 'ok'; value: T } | BackendFailure;
