import { z } from 'zod';
import type { Account } from '@src/core/account/account';
import { aiApi } from '@src/core/ai/endpoints';
import { aiStatusSchema, type AiFeature } from '@src/core/ai/quota';
import type { RequestOf } from '@src/core/backend/endpoint';
import { createBackendService } from '../account/backend';
import { createAccountStore } from '../account/store';
import type { ServiceContext } from '../context';
import { createPersistedStore } from './persistedStore';

const stateSchema = z.object({
    hasConsent: z.boolean().catch(false),
    /** A copy of the server's counters, for display. */
    cache: z.object({ key: z.string(), status: aiStatusSchema }).nullable().catch(null),
});

/** Quotas depend on the account and on its plan. */
export const getStatusCacheKey = (account: Account | null): string =>
    account ? `${account.id}:${account.plan}` : '';

export const createAiAccessService = (context: ServiceContext) => {
    const { call } = context.resolve(createBackendService);
    const accountStore = context.resolve(createAccountStore);
    const { store, hydration } = createPersistedStore(context, 'aiAccess', stateSchema);
    /** Rewards whose redemption did not reach the server, so that the ad need not be watched again. */
    const unredeemedRewards = new Map<AiFeature, RequestOf<typeof aiApi.redeemAdTicket>>();

    /** Resolves to whether the server answered. */
    const refreshStatus = async () => {
        await hydration;
        const key = getStatusCacheKey(accountStore.getState().account);
        const result = await call(aiApi.readStatus, {}, { isBackground: true });
        if (result.status === 'ok') store.setState({ cache: { key, status: result.value } });
        return result.status === 'ok';
    };

    const earnReward = async (feature: AiFeature) => {
        const ticket = await call(aiApi.issueAdTicket, { feature });
        if (ticket.status !== 'ok') return null;
        const { ticketId } = ticket.value;
        const ad = await context.adGate?.showRewarded(ticketId);
        return ad?.status === 'granted' ? { ticketId, proof: ad.proof } : null;
    };

    return {
        store,
        refreshStatus,
        grantConsent: () => void store.setState({ hasConsent: true }),

        /** Resolves to whether the server granted a credit. */
        watchAd: async (feature: AiFeature) => {
            const reward = unredeemedRewards.get(feature) ?? (await earnReward(feature));
            if (!reward) return false;
            const { status } = await call(aiApi.redeemAdTicket, reward);
            if (status === 'offline' || status === 'serverError')
                unredeemedRewards.set(feature, reward);
            else unredeemedRewards.delete(feature);
            if (status === 'ok') await refreshStatus();
            return status === 'ok';
        },
    };
};
