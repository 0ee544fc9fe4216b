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

export const authorizeRequest = async (
    context: ServerContext,
    request: FastifyRequest,
    access: 'account' | 'pro',
): Promise<Account> => {
    const session = await context.auth.getSession({ headers: bearerHeaders(request) });
    if (!session) throw new Refused({ code: 'signedOut' });

    const [account] = await Promise.all([
        accountOf(context, session.user),
        spendRate(context, 'callsPerMinute', session.user),
    ]);
    if (access === 'pro' && account.plan !== 'pro') throw new Refused({ code: 'needsPro' });
    return account;
};
