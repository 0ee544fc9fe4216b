import type { FastifyError, FastifyInstance, FastifyRequest } from 'fastify';
import { DatabaseError } from 'pg';
import { REFUSAL_STATUS, type Refusal } from '@src/core/backend/refusal';
import { Refused } from './refused';

const FOREIGN_KEY_VIOLATION = '23503';

/** A loggable form of `error`. It omits messages, which can quote user data. */
export const describeError = (error: unknown): object | undefined =>
    error instanceof Error
        ? {
              type: error.constructor.name,
              code: 'code' in error ? error.code : undefined,
              frames: error.stack?.replace(error.message, '').match(/(?<=^ {4}at ).*/gm),
              cause: describeError(error.cause),
          }
        : undefined;

const refusalOf = (error: Partial<FastifyError>, request: FastifyRequest): Refusal => {
    if (error instanceof Refused) return error.refusal;
    if (error.code === 'FST_ERR_CTP_BODY_TOO_LARGE')
        return { code: 'tooLarge', detail: `At most ${request.routeOptions.bodyLimit} bytes.` };
    // Only Fastify's own verdicts on a body pass: a library's status could read as "sign in again".
    if (error.code?.toString().startsWith('FST_ERR_CTP_'))
        return { code: 'badRequest', detail: 'The body must be JSON.' };
    // Every foreign key leads to a user, so the account was deleted during this request.
    if (error.cause instanceof DatabaseError && error.cause.code === FOREIGN_KEY_VIOLATION)
        return { code: 'signedOut' };
    return { code: 'serverError' };
};

/** Gives every failure the one shape that the app understands. */
export const answerFailures = (app: FastifyInstance, now: () => number) => {
    app.setErrorHandler<FastifyError>((error, request, reply) => {
        const refusal = refusalOf(error, request);
        const status = REFUSAL_STATUS[refusal.code];
        if (status >= 500) request.log.error({ failure: describeError(error) }, refusal.code);
        if (refusal.retryAt)
            reply.header('retry-after', Math.ceil((refusal.retryAt - now()) / 1000));
        return reply.code(status).send(refusal);
    });

    app.setNotFoundHandler(() => {
        throw new Refused({ code: 'notFound' });
    });
};
