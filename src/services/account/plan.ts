import { isEqual } from 'es-toolkit';
import type { Account, Receipt } from '@src/core/account/account';
import { accountApi } from '@src/core/account/endpoints';
import type { BackendResult } from '@src/core/backend/result';
import { createAccountStore } from './store';
import type { ServiceContext } from '../context';
import { createBackendService } from './backend';

const IN_BACKGROUND = { isBackground: true };

export const createPlanService = ({ billing, resolve }: ServiceContext) => {
    const store = resolve(createAccountStore);
    const { call, keep } = resolve(createBackendService);

    const remember = async (result: BackendResult<Account>) => {
        const { account, token } = store.getState();
        if (
            result.status === 'ok' &&
            result.value.id === account?.id &&
            !isEqual(result.value, account)
        )
            await keep({ account: result.value, token });
        return result;
    };

    const redeem = async (receipt: Receipt | null | undefined, options = {}) =>
        receipt
            ? remember(await call(accountApi.redeem, receipt, options))
            : ({ status: 'noReceipt' } as const);

    return {
        offers: async () => (await billing?.getPlans()) ?? [],
        buy: async ({ offerId, accountId }: { offerId: string; accountId: string }) =>
            redeem(await billing?.purchase(offerId, accountId)),
        restore: async () => redeem(await billing?.restore()),

        /** Also hands in a purchase that was paid for but never reached the server. */
        refresh: async () => {
            const result = await remember(await call(accountApi.read, {}, IN_BACKGROUND));
            if (result.status === 'ok' && result.value.plan === 'free')
                await redeem(
                    await billing?.entitlement(result.value.id).catch(() => null),
                    IN_BACKGROUND,
                );
        },
    };
};
