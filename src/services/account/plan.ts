import { isEqual } from 'es-toolkit';
import type { Account, Receipt } from '@src/core/account/account';
import { accountApi } from '@src/core/account/endpoints';
import type { PurchaseResult } from '@src/core/account/offers';
import type { BackendResult } from '@src/core/backend/result';
import type { ServiceContext } from '../context';
import { createBackendService } from './backend';
import { createAccountStore } from './store';

const IN_BACKGROUND = { isBackground: true };

/** The server's final verdicts on a receipt. After any other status, redeeming can be retried. */
const FINAL_STATUSES = ['ok', 'invalidPurchase', 'purchaseTaken'];

interface Order {
    offerId: string;
    accountId: string;
}

export const createPlanService = ({ billing, callBackend, serverUrl, resolve }: ServiceContext) => {
    const store = resolve(createAccountStore);
    const { call, keep } = resolve(createBackendService);

    const saveAccount = async (result: BackendResult<Account>) => {
        const { account, token } = store.getState();
        if (
            result.status === 'ok' &&
            result.value.id === account?.id &&
            !isEqual(result.value, account)
        )
            await keep({ account: result.value, token });
        return result;
    };

    const redeemReceipt = async (receipt: Receipt, options = {}) =>
        saveAccount(await call(accountApi.redeem, receipt, options));

    return {
        /** Empty in a build without `billing`, or without a server to verify the receipt. */
        getOffers: async () => (billing && serverUrl ? billing.getPlans() : []),

        fetchQuotas: () => callBackend(accountApi.readPlanQuotas, {}),

        buyPro: async ({ offerId, accountId }: Order): Promise<PurchaseResult> => {
            const receipt = await billing?.purchase(offerId, accountId);
            if (!receipt) return { status: 'cancelled' };
            const result = await redeemReceipt(receipt);
            return FINAL_STATUSES.includes(result.status) ? result : { status: 'pending' };
        },

        restorePurchase: async (): Promise<PurchaseResult> => {
            const receipt = await billing?.restore();
            return receipt ? redeemReceipt(receipt) : { status: 'nothingToRestore' };
        },

        /** Also redeems a purchase whose receipt never reached the server. */
        refreshPlan: async () => {
            const result = await saveAccount(await call(accountApi.read, {}, IN_BACKGROUND));
            if (result.status !== 'ok' || result.value.plan === 'pro') return;
            const receipt = await billing?.entitlement(result.value.id).catch(() => null);
            if (receipt) await redeemReceipt(receipt, IN_BACKGROUND);
        },
    };
};
