import type { SignIn, SignInResult } from '@src/core/account/account';
import { accountApi } from '@src/core/account/endpoints';
import type { RequestOf } from '@src/core/backend/endpoint';
import type { BackendResult } from '@src/core/backend/result';
import { joinAccount } from '@src/db/repositories/syncJoining';
import { readSyncState } from '@src/db/repositories/syncState';
import { createAccountStore } from './store';
import type { ServiceContext } from '../context';
import { createBackendService } from './backend';
import { createWipeService } from './wipe';

export const createSignInService = ({ callBackend, database, resolve }: ServiceContext) => {
    const store = resolve(createAccountStore);
    const { call, keep } = resolve(createBackendService);

    const takeOver = async (signIn: SignIn) => {
        await database.write((db) => joinAccount(db, signIn.account.id));
        await keep(signIn);
    };

    const completeSignIn = async (result: BackendResult<SignIn>): Promise<SignInResult> => {
        if (result.status !== 'ok') return result;
        const signIn = result.value;
        const ownerId = (await database.read(readSyncState))?.ownerId;
        if (ownerId && ownerId !== signIn.account.id) return { status: 'otherOwner', signIn };
        await (ownerId ? keep(signIn) : takeOver(signIn));
        return { status: 'ok' };
    };

    /** Works offline, and keeps what is on the phone. */
    const signOut = async () => {
        const { token } = store.getState();
        await keep(null);
        if (token) void callBackend(accountApi.signOut, {}, { token });
    };

    const erasePhone = async () => {
        await signOut();
        await resolve(createWipeService).wipe();
    };

    return {
        requestCode: ({
            purpose,
            ...input
        }: RequestOf<typeof accountApi.signUp> & { purpose: 'signUp' | 'reset' }) =>
            purpose === 'signUp'
                ? callBackend(accountApi.signUp, input)
                : callBackend(accountApi.forgotPassword, {
                      email: input.email,
                      language: input.language,
                  }),
        confirm: (input: RequestOf<typeof accountApi.confirm>) =>
            callBackend(accountApi.confirm, input).then(completeSignIn),
        signIn: (input: RequestOf<typeof accountApi.signIn>) =>
            callBackend(accountApi.signIn, input).then(completeSignIn),
        switchAccount: async ({ signIn, data }: { signIn: SignIn; data: 'erase' | 'merge' }) => {
            await (data === 'erase' ? erasePhone() : signOut());
            await takeOver(signIn);
        },
        signOut,
        erasePhone,

        /** The cloud copy goes first. If it cannot, nothing is deleted. */
        deleteAccount: async () => {
            const result = await call(accountApi.remove, {});
            if (result.status === 'ok') {
                await keep(null);
                await erasePhone();
            }
            return result;
        },
    };
};
