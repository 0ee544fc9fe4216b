import { accountApi } from '@src/core/account/endpoints';
import { DEFAULT_PLAN_QUOTAS } from '@src/core/account/planQuotas';
import type { Endpoint } from '@src/core/backend/endpoint';
import { syncApi } from '@src/core/sync/endpoints';
import { FIXED_AI_REPLIES } from './aiReplies';

const account = {
    id: '11111111-1111-4111-8111-111111111111',
    email: 'fixed@repique.test',
    plan: 'pro',
    proUntil: Date.UTC(2100, 0, 1),
};
const signIn = { token: 'fixed', account };

/** What the stand-in backend answers on each endpoint, given the request. */
export const FIXED_REPLIES = new Map<Endpoint, (input) => object>([
    [accountApi.signUp, () => ({})],
    [accountApi.forgotPassword, () => ({})],
    [accountApi.confirm, () => signIn],
    [accountApi.signIn, () => signIn],
    [accountApi.signOut, () => ({})],
    [accountApi.read, () => account],
    [accountApi.readPlanQuotas, () => DEFAULT_PLAN_QUOTAS],
    [accountApi.redeem, () => account],
    [accountApi.remove, () => ({})],
    ...FIXED_AI_REPLIES,
    [syncApi.upload, ({ records }) => ({ results: records.map(() => 'stored'), echo: null })],
    [
        syncApi.download,
        () => ({
            records: [],
            next: 'end',
            hasMore: false,
            progress: 1,
            isRestart: false,
            serverTime: Date.now(),
        }),
    ],
]);
