import { delay } from 'es-toolkit';
import type { FastifyReply } from 'fastify';
import type { ServerDependencies } from '../dependencies';
import { Refused } from '../http/refused';
import type { ModelContext } from './model/model';
import { chargeUse, releaseUse, reserveUse, type UseRequest } from './reservations';
import { runModelJob } from './runModelJob';

const DUPLICATE_POLL_INTERVAL_MS = 250;

interface MeteredRequest<Result> extends UseRequest {
    reply: FastifyReply;
    generateResult: (context: ModelContext) => Promise<Result>;
    isChargeable: (result: Result) => boolean;
}

/** Reserves a use, runs the model within the HTTP request, and charges only for a valid result. */
export const runMeteredRequest = async <Result extends object>(
    context: ServerDependencies,
    { reply, generateResult, isChargeable, ...useRequest }: MeteredRequest<Result>,
): Promise<Result> => {
    const { aiTimeouts, db } = context;
    const getRemainingMs = () => aiTimeouts.requestMs - reply.elapsedTime;
    const controller = new AbortController();
    reply.raw.once('close', () => controller.abort());
    const isAbandoned = () => reply.raw.destroyed || getRemainingMs() <= 0;

    // A retry can arrive while the original request is still running, on any server instance.
    let reservation = await reserveUse(context, useRequest);
    while (reservation.state === 'pending') {
        await delay(DUPLICATE_POLL_INTERVAL_MS);
        if (isAbandoned()) throw new Refused({ code: 'aiTimeout' });
        reservation = await reserveUse(context, useRequest);
    }
    if (reservation.state === 'charged') return reservation.result as Result;
    if (reservation.state === 'failed') throw new Refused({ code: reservation.code });

    try {
        if (isAbandoned()) throw new Refused({ code: 'aiTimeout' });
        const result = await runModelJob(
            reservation.model,
            getRemainingMs(),
            generateResult,
            controller,
        );
        if (isChargeable(result)) await chargeUse(context, reservation.useId, result);
        else await releaseUse(db, reservation.useId);
        return result;
    } catch (error) {
        await releaseUse(db, reservation.useId);
        throw error;
    }
};
