import type { FastifyRequest } from 'fastify';
import type { Account } from '@src/core/account/account';
import type { Auth } from '../accounts/auth';
import { accountOf } from '../billing/entitlements';
import type { ServerDependencies } from '../dependencies';
import { spendRate } from '../limits/rates';
import { Refused } from './refused';

export interface ServerContext extends ServerDependencies {
    auth: Auth;
}

/** Leaves cookies out, so that no other site's page can act for a user. */
export const bearerHeaders = ({ headers }: FastifyRequest) =>
    new Headers({ authorization: headers.authorization ?? '' });

export const admit = async (
    context: ServerContext,
    request: FastifyRequest,
    access: 'account' | 'pro',
): Promise<Account> => {
    const signIn = await context.auth.getSession({ headers: bearerHeaders(request) });
    if (!signIn) throw new Refused({ code: 'signedOut' });
    await spendRate(context, 'callsPerMinute', signIn.user);

    const account = await accountOf(context, signIn.user);
    if (access === 'pro' && account.plan !== 'pro') throw new Refused({ code: 'needsPro' });
    return account;
};
