import type { Endpoint, ReplyOf, RequestOf } from '@src/core/backend/endpoint';
import type { BackendResult } from '@src/core/backend/result';
import type { Billing } from './billing';
import type { KeyValueStorage } from './device';

/** Never rejects, and never takes over 30 s. */
export type CallBackend = <E extends Endpoint>(
    endpoint: E,
    input: RequestOf<E>,
    options?: { token?: string | null; signal?: AbortSignal },
) => Promise<BackendResult<ReplyOf<E>>>;

export type SecretStorage = Omit<KeyValueStorage, 'clear'>;

export interface AccountPorts {
    callBackend: CallBackend;
    secrets: SecretStorage;
    /** `null` in a build that cannot sell Pro. */
    billing: Billing | null;
}
