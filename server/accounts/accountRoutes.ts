import { accountApi } from '@src/core/account/endpoints';
import { planQuotasSchema } from '@src/core/account/planQuotas';
import { accountOf, redeemReceipt } from '../billing/entitlements';
import type { Routes } from '../http/serve';
import { readLimits } from '../limits/limits';
import { spendRate } from '../limits/rates';
import { eraseUser } from './erase';

export const accountRoutes: Routes = (serve, context) => {
    serve(accountApi.read, ({ account }) => account);

    // Parsing strips the rate limits, which are not public.
    serve(accountApi.readPlanQuotas, async () =>
        planQuotasSchema.parse(await readLimits(context.db)),
    );

    serve(accountApi.redeem, async ({ account, input }) => {
        await spendRate(context, 'receiptsPerHour', account);
        await redeemReceipt(context, account.id, input);
        return accountOf(context, account);
    });

    serve(accountApi.remove, async ({ account }) => {
        await eraseUser(context.db, account);
        return {};
    });
};
