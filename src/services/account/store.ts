import { createStore } from 'zustand/vanilla';
import type { Account } from '@src/core/account/account';
import type { AccountPrompt } from '@src/core/account/prompt';

export interface AccountState {
    /** Secure storage has been read. */
    isLoaded: boolean;
    /** A copy for display: the server decides. */
    account: Account | null;
    /** `null` beside an account means that the server ended the sign-in. */
    token: string | null;
    /** A screen that the server's answer calls for, until it can be shown. */
    prompt: AccountPrompt | null;
}

export const createAccountStore = () =>
    createStore<AccountState>(() => ({
        isLoaded: false,
        account: null,
        token: null,
        prompt: null,
    }));
