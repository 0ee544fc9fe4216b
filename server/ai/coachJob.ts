import type { FastifyBaseLogger } from 'fastify';
import type { Account } from '@src/core/account/account';
import type { aiApi } from '@src/core/ai/endpoints';
import type { ReplyOf, RequestOf } from '@src/core/backend/endpoint';
import type { CoachPlan } from '@src/core/coach/plan';
import { generatePlan } from '../coach/generatePlan';
import type { ServerDependencies } from '../dependencies';
import { describeError } from '../http/failures';
import { Refused } from '../http/refused';
import type { Model } from './model/model';
import { chargeUse, LEASE_MS, recordFailure, renewLease, reserveUse } from './reservations';
import { runModelJob } from './runModelJob';

interface CoachRequest extends RequestOf<typeof aiApi.generatePlan> {
    account: Account;
    log: FastifyBaseLogger;
}

/** Outlives the HTTP request and never rejects. Progress and outcome go to the use's row. */
const runCoachJob = async (
    context: ServerDependencies,
    model: Model,
    useId: string,
    { questionnaire, log }: CoachRequest,
) => {
    const logFailure = (error: unknown) =>
        log.error({ failure: describeError(error) }, 'coachJobFailed');
    let progress = 0;
    const sendHeartbeat = () => void renewLease(context, useId, progress).catch(logFailure);
    const reportProgress = (share: number) => {
        progress = share;
        sendHeartbeat();
    };
    const heartbeatTimer = setInterval(sendHeartbeat, LEASE_MS / 4);

    try {
        const plan = await runModelJob(model, context.aiTimeouts.coachPlanMs, (modelContext) =>
            generatePlan(modelContext, questionnaire, reportProgress),
        );
        await chargeUse(context, useId, plan);
    } catch (error) {
        logFailure(error);
        const code = error instanceof Refused ? error.refusal.code : 'aiFailed';
        await recordFailure(context, useId, code).catch(logFailure);
    } finally {
        clearInterval(heartbeatTimer);
    }
};

/** Starts the job for a new `requestId`, or else reports its state. Any instance can answer. */
export const pollCoachJob = async (
    context: ServerDependencies,
    request: CoachRequest,
): Promise<ReplyOf<typeof aiApi.generatePlan>> => {
    const reservation = await reserveUse(context, { ...request, feature: 'coach' });
    switch (reservation.state) {
        case 'reserved':
            void runCoachJob(context, reservation.model, reservation.useId, request);
            return { progress: 0, plan: null };
        case 'pending':
            return { progress: reservation.progress, plan: null };
        case 'charged':
            return { progress: 1, plan: reservation.result as CoachPlan };
        case 'failed':
            throw new Refused({ code: reservation.code });
    }
};
