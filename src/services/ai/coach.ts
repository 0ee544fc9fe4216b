import { isEqual } from 'es-toolkit';
import pLimit from 'p-limit';
import { z } from 'zod';
import { aiApi } from '@src/core/ai/endpoints';
import type { RequestOf } from '@src/core/backend/endpoint';
import type { BackendFailure } from '@src/core/backend/result';
import { adoptionSchema } from '@src/core/coach/adoption';
import { coachPlanSchema, type CoachPlan } from '@src/core/coach/plan';
import { answersSchema, type Questionnaire } from '@src/core/coach/questionnaire';
import { createBackendService } from '../account/backend';
import type { ServiceContext } from '../context';
import { createAiAccessService } from './access';
import { adoptPlan, revertAdoption } from './adoptPlan';
import { createPersistedStore } from './persistedStore';

const draftSchema = z.object({
    /** `null` uses the suggested answers. */
    answers: answersSchema.nullable().catch(null),
    /** `null` uses the suggested calories. */
    customKcal: z.number().nullable().catch(null),
    stepIndex: z.number().catch(0),
});
export type CoachDraft = z.infer<typeof draftSchema>;

const stateSchema = z.object({
    /** The request that the server is working on. It is repeated after a restart. */
    request: aiApi.generatePlan.request.nullable().catch(null),
    failure: z.custom<BackendFailure>(Boolean).nullable().catch(null),
    /** Kept until the next plan arrives. */
    plan: coachPlanSchema.nullable().catch(null),
    isPlanOpen: z.boolean().catch(false),
    adoption: adoptionSchema.nullable().catch(null),
});

/** These mean that no job is running or charged. After any other failure, polling continues. */
const FINAL_STATUSES: BackendFailure['status'][] = [
    'aiFailed',
    'aiNotConfigured',
    'aiTimeout',
    'badRequest',
    'needsPro',
    'planInfeasible',
    'quotaSpent',
    'tooLarge',
];

export const createCoachService = (context: ServiceContext) => {
    const { call } = context.resolve(createBackendService);
    const { refreshStatus } = context.resolve(createAiAccessService);
    // Separate stores, so that typing an answer does not serialise a whole plan.
    const { store: draftStore } = createPersistedStore(context, 'coachDraft', draftSchema);
    const { store, hydration } = createPersistedStore(context, 'coach', stateSchema);
    // A second, concurrent adoption would overwrite what undo needs to restore.
    const runExclusively = pLimit(1);
    let failedRequest: RequestOf<typeof aiApi.generatePlan> | null = null;

    return {
        draftStore,
        store,

        requestPlan: (questionnaire: Questionnaire) => {
            // A retry reuses the request id, because a proxy's 403 may have hidden a charged plan.
            const request = isEqual(failedRequest?.questionnaire, questionnaire)
                ? failedRequest
                : { requestId: context.newId(), questionnaire };
            failedRequest = null;
            store.setState({ request, failure: null });
        },

        /** Sends the pending request once. Resolves to its progress, or `null` without an answer. */
        pollPlan: async (): Promise<number | null> => {
            await hydration;
            const { request } = store.getState();
            if (!request) return null;
            const result = await call(aiApi.generatePlan, request, { isBackground: true });
            if (store.getState().request !== request) return null;

            if (result.status !== 'ok') {
                if (!FINAL_STATUSES.includes(result.status)) return null;
                failedRequest = request;
                store.setState({ request: null, failure: result });
                await refreshStatus();
                return null;
            }
            const { plan, progress } = result.value;
            if (plan) {
                store.setState({ request: null, plan, isPlanOpen: true, adoption: null });
                draftStore.setState({ stepIndex: 0 });
                await refreshStatus();
            }
            return progress;
        },

        adoptPlan: ({ plan, mealPlanName }: { plan: CoachPlan; mealPlanName: string }) =>
            runExclusively(async () => {
                if (store.getState().adoption) return;
                store.setState({
                    adoption: await context.change((tx) => adoptPlan(tx, plan, mealPlanName)),
                });
            }),

        undoAdoption: async () => {
            const { adoption } = store.getState();
            if (adoption) await context.change((tx) => revertAdoption(tx, adoption));
            store.setState({ adoption: null });
        },
    };
};
