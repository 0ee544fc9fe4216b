import { aiApi } from '@src/core/ai/endpoints';
import type { Routes } from '../http/serve';
import { issueAdTicket, redeemAdTicket } from './adTickets';
import { pollCoachJob } from './coachJob';
import { estimatePhoto } from './estimatePhoto';
import { generateRecipe } from './generateRecipe';
import { runMeteredRequest } from './meteredRequest';
import { readAiStatus } from './quotas';

export const registerAiRoutes: Routes = (serve, context) => {
    serve(aiApi.readStatus, ({ account }) => readAiStatus(context, account));

    serve(aiApi.estimatePhoto, ({ account, reply, input: { requestId, ...input } }) =>
        runMeteredRequest(context, {
            feature: 'photo',
            account,
            requestId,
            reply,
            generateResult: async (modelContext) => ({
                items: await estimatePhoto(modelContext, input),
                isSample: modelContext.model.isSample,
            }),
            isChargeable: ({ items }) => items.length > 0,
        }),
    );

    serve(aiApi.generateRecipe, ({ account, reply, input: { requestId, ...input } }) =>
        runMeteredRequest(context, {
            feature: 'recipe',
            account,
            requestId,
            reply,
            generateResult: async (modelContext) => ({
                recipe: await generateRecipe(modelContext, input),
                isSample: modelContext.model.isSample,
            }),
            isChargeable: ({ recipe }) => recipe !== null,
        }),
    );

    serve(aiApi.generatePlan, async ({ account, input, reply }) => {
        const job = await pollCoachJob(context, { ...input, account, log: reply.log });
        reply.code(job.plan ? 200 : 202);
        return job;
    });

    serve(aiApi.issueAdTicket, async ({ account, input }) => ({
        ticketId: await issueAdTicket(context, account, input.feature),
    }));

    serve(aiApi.redeemAdTicket, async ({ account, input }) => {
        await redeemAdTicket(context, account, input);
        return {};
    });
};
