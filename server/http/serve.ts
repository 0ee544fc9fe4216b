import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';
import type { Account } from '@src/core/account/account';
import { hasBody, type Endpoint, type ReplyOf, type RequestOf } from '@src/core/backend/endpoint';
import { authorizeRequest, type ServerContext } from './guard';
import { Refused } from './refused';

interface Call<E extends Endpoint> {
    input: RequestOf<E>;
    account: E['access'] extends 'public' ? undefined : Account;
    request: FastifyRequest;
    reply: FastifyReply;
}

/** A buffer holds a reply that is JSON already. */
type Answer<E extends Endpoint> = ReplyOf<E> | Buffer;

type Serve = <E extends Endpoint>(
    endpoint: E,
    handle: (call: Call<E>) => Answer<E> | Promise<Answer<E>>,
) => void;

export type Routes = (serve: Serve, context: ServerContext) => void;

/** Makes routes that enforce their endpoint's access, body limit and request schema. */
export const createServe = (app: FastifyInstance, context: ServerContext): Serve => {
    const accounts = new WeakMap<FastifyRequest, Account>();

    return (endpoint, handle) =>
        app.route({
            method: endpoint.method,
            url: endpoint.path,
            bodyLimit: endpoint.maxBodyBytes,
            // Runs before the body is read, so a stranger's upload is never parsed.
            onRequest: async (request) => {
                if (endpoint.access !== 'public')
                    accounts.set(
                        request,
                        await authorizeRequest(context, request, endpoint.access),
                    );
            },
            handler: async (request, reply) => {
                const { data: input, error } = endpoint.request.safeParse(
                    hasBody(endpoint) ? (request.body ?? {}) : request.query,
                );
                if (error)
                    throw new Refused({ code: 'badRequest', detail: z.prettifyError(error) });

                reply.type('application/json; charset=utf-8').header('cache-control', 'no-store');
                const account = accounts.get(request);
                return handle({ input, account, request, reply } as Call<typeof endpoint>);
            },
        });
};
