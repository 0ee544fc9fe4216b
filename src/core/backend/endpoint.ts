import type { z } from 'zod';

/** One route of the backend. The server and the app are both typed and checked by it. */
export interface Endpoint {
    method: 'GET' | 'POST' | 'PUT' | 'DELETE';
    path: string;
    access: 'public' | 'account' | 'pro';
    /** The JSON body of a POST or PUT, and otherwise the query. */
    request: z.ZodType<object>;
    reply: z.ZodType<object>;
    /** For a body that may pass `USUAL_BODY_BYTES`. */
    maxBodyBytes?: number;
}

export type RequestOf<E extends Endpoint> = z.output<E['request']>;
export type ReplyOf<E extends Endpoint> = z.output<E['reply']>;

export const USUAL_BODY_BYTES = 64 * 1024;

export const hasBody = ({ method }: Endpoint) => method === 'POST' || method === 'PUT';
