import axios, { type AxiosResponse } from 'axios';
import { hasBody, type Endpoint, type ReplyOf } from '@src/core/backend/endpoint';
import { refusalSchema, type RefusalCode } from '@src/core/backend/refusal';
import type { BackendResult } from '@src/core/backend/result';
import type { CallBackend } from '@src/ports/account';

const TIMEOUT_MS = 30_000;

/** For a refusal with no code that we know, such as a proxy's. */
const BY_STATUS: Record<number, RefusalCode> = {
    401: 'signedOut',
    402: 'needsPro',
    403: 'needsPro',
    413: 'tooLarge',
    429: 'tooManyRequests',
};

const resultOf = <E extends Endpoint>(
    endpoint: E,
    { status, data }: AxiosResponse<unknown>,
): BackendResult<ReplyOf<E>> => {
    if (status >= 300) {
        const refusal = refusalSchema.safeParse(data).data;
        return {
            status: refusal?.code ?? BY_STATUS[status] ?? 'serverError',
            retryAt: refusal?.retryAt,
        };
    }
    const reply = endpoint.reply.safeParse(data);
    if (reply.success) return { status: 'ok', value: reply.data as ReplyOf<E> };
    // A page in place of JSON is the sign-in page of a hotel's or a gym's Wi-Fi.
    return { status: typeof data === 'string' ? 'offline' : 'serverError' };
};

export const createHttpBackend = (
    serverUrl: string | null,
    timeoutMs = TIMEOUT_MS,
): CallBackend => {
    if (!serverUrl) return () => Promise.resolve({ status: 'noServer' });

    return (endpoint, input, { token, signal } = {}) =>
        axios
            .request({
                baseURL: serverUrl,
                timeout: timeoutMs,
                validateStatus: () => true,
                method: endpoint.method,
                url: endpoint.path,
                [hasBody(endpoint) ? 'data' : 'params']: input,
                headers: token ? { Authorization: `Bearer ${token}` } : {},
                signal,
            })
            .then(
                (response) => resultOf(endpoint, response),
                () => ({ status: 'offline' }),
            );
};
