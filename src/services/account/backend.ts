import { z } from 'zod';
import { accountSchema, type Account } from '@src/core/account/account';
import type { Endpoint, ReplyOf, RequestOf } from '@src/core/backend/endpoint';
import type { BackendResult } from '@src/core/backend/result';
import { joinAccount } from '@src/db/repositories/syncJoining';
import { readSyncState } from '@src/db/repositories/syncState';
import type { ServiceContext } from '../context';
import { createAccountStore } from './store';

const KEY = 'signIn';
const savedSchema = z.object({ account: accountSchema, token: z.string().nullable() });
const SIGNED_OUT = { account: null, token: null, prompt: null };

interface CallOptions {
    signal?: AbortSignal;
    /** Nobody is waiting for it, so any screen that it calls for waits for a quiet moment. */
    isBackground?: boolean;
}

/** The backend as the signed-in user. A 401 leads to sign-in, and a 402 or 403 to the paywall. */
export const createBackendService = ({
    callBackend,
    database,
    secrets,
    serverUrl,
    resolve,
}: ServiceContext) => {
    const store = resolve(createAccountStore);

    const loadSession = async () => {
        const session = savedSchema.parse(JSON.parse((await secrets.getItem(KEY)) ?? ''));
        // The iOS keychain survives a reinstall, so the database may have no owner yet.
        await database.write(async (db) => {
            if (!(await readSyncState(db))) await joinAccount(db, session.account.id);
        });
        return session;
    };

    // A missing or unreadable keychain entry means that nobody is signed in.
    const loaded = loadSession()
        .catch(() => SIGNED_OUT)
        .then((saved) => store.setState({ ...saved, isLoaded: true }));

    const keep = async (signIn: { account: Account; token: string | null } | null) => {
        await loaded;
        store.setState(signIn ?? SIGNED_OUT);
        await (signIn ? secrets.setItem(KEY, JSON.stringify(signIn)) : secrets.removeItem(KEY));
    };

    const call = async <E extends Endpoint>(
        endpoint: E,
        input: RequestOf<E>,
        { signal, isBackground = false }: CallOptions = {},
    ): Promise<BackendResult<ReplyOf<E>>> => {
        await loaded;
        const { account, token } = store.getState();
        const ask = (screen: 'SignIn' | 'Paywall') =>
            store.setState({ prompt: { screen, isAwaited: !isBackground } });

        if (!serverUrl) return { status: 'noServer' };
        if (!account || !token) {
            if (!isBackground) ask('SignIn');
            return { status: 'signedOut' };
        }

        const result = await callBackend(endpoint, input, { token, signal });
        const current = store.getState();
        // The reply is for an account that has since signed out.
        if (current.account?.id !== account.id) return { status: 'signedOut' };
        // The reply is still valid for this account, but says nothing about `current.token`.
        if (current.token !== token) return result;

        if (result.status === 'signedOut') {
            await keep({ account, token: null });
            ask('SignIn');
        } else if (result.status === 'needsPro') {
            await keep({ account: { ...account, plan: 'free' }, token });
            ask('Paywall');
        }
        return result;
    };

    return { loaded, keep, call };
};
