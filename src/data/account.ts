import { useMutation, useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { DEFAULT_PLAN_QUOTAS } from '@src/core/account/planQuotas';
import { createPlanService } from '@src/services/account/plan';
import { createSignInService } from '@src/services/account/signIn';
import { createAccountStore } from '@src/services/account/store';
import { useService, useServiceContext } from './context';

/** The phone's copy of who is signed in and on which plan. */
export const useAccount = () => {
    const hasServer = !!useServiceContext().serverUrl;
    return useStore(
        useService(createAccountStore),
        useShallow(({ isLoaded, account, token }) => ({
            hasServer,
            isLoaded,
            /** Also there, with `isSignedIn` false, after the server ended the sign-in. */
            account,
            isSignedIn: token !== null,
            isSessionExpired: account !== null && token === null,
            isPro: account?.plan === 'pro',
            hasLapsed: account?.plan === 'free' && account.proUntil !== null,
        })),
    );
};

export const useRequestCode = () =>
    useMutation({ mutationFn: useService(createSignInService).requestCode, gcTime: 0 });

export const useConfirmCode = () =>
    useMutation({ mutationFn: useService(createSignInService).confirm, gcTime: 0 });

export const useSignIn = () =>
    useMutation({ mutationFn: useService(createSignInService).signIn, gcTime: 0 });

export const useSwitchAccount = () =>
    useMutation({ mutationFn: useService(createSignInService).switchAccount });

export const useSignOut = () =>
    useMutation({ mutationFn: useService(createSignInService).signOut });

export const useErasePhone = () =>
    useMutation({ mutationFn: useService(createSignInService).erasePhone });

export const useDeleteAccount = () =>
    useMutation({ mutationFn: useService(createSignInService).deleteAccount });

export const useProOffers = () =>
    useQuery({ queryKey: ['proOffers'], queryFn: useService(createPlanService).getOffers });

/** The server's current quotas for both plans, or the defaults until they have loaded. */
export const usePlanQuotas = () => {
    const { data } = useQuery({
        queryKey: ['planQuotas'],
        queryFn: useService(createPlanService).fetchQuotas,
        staleTime: 0,
    });
    return data?.status === 'ok' ? data.value : DEFAULT_PLAN_QUOTAS;
};

const STORE_ERRORS = { meta: { showsOwnError: true } };

export const useBuyPro = () =>
    useMutation({ mutationFn: useService(createPlanService).buyPro, ...STORE_ERRORS });

export const useRestorePurchase = () =>
    useMutation({ mutationFn: useService(createPlanService).restorePurchase, ...STORE_ERRORS });
