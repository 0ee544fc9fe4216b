import cors from '@fastify/cors';
import { fastify } from 'fastify';
import { hasBody, USUAL_BODY_BYTES } from '@src/core/backend/endpoint';
import { REFUSAL_STATUS, type RefusalCode } from '@src/core/backend/refusal';
import { FIXED_REPLIES } from './backendReplies';

/** `serverError` is a 500 and `quotaSpent` a 429. A number is that status with a page of HTML. */
type Mode = 'ok' | 'timeOut' | RefusalCode | number;

export const FIXED_RETRY_AT = Date.UTC(2100, 0, 4);

/** A backend over real HTTP with no database: fixed JSON, or the failure that it is set to. */
export const startFixedBackend = async () => {
    let mode: Mode = 'ok';
    const app = fastify({ forceCloseConnections: true, bodyLimit: USUAL_BODY_BYTES });
    await app.register(cors, { methods: '*' });

    for (const [endpoint, replyTo] of FIXED_REPLIES) {
        app.route({
            method: endpoint.method,
            url: endpoint.path,
            bodyLimit: endpoint.maxBodyBytes,
            handler: async ({ headers, body, query }, reply) => {
                const refuse = (code: RefusalCode) => {
                    const status = REFUSAL_STATUS[code];
                    return reply
                        .code(status)
                        .send({ code, retryAt: status === 429 ? FIXED_RETRY_AT : undefined });
                };
                if (mode === 'timeOut') return reply.hijack();
                if (typeof mode === 'number')
                    return reply.code(mode).type('text/html').send('<p>Hello</p>');
                if (mode !== 'ok') return refuse(mode);
                if (endpoint.access !== 'public' && !headers.authorization)
                    return refuse('signedOut');

                const input = endpoint.request.safeParse(hasBody(endpoint) ? body : query);
                return input.success ? replyTo(input.data) : refuse('badRequest');
            },
        });
    }

    return {
        url: await app.listen({ host: '127.0.0.1', port: 0 }),
        setMode: (next: Mode) => void (mode = next),
        stop: () => app.close(),
    };
};
