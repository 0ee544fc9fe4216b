import { useIsFocused } from '@react-navigation/native';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { findAiBlocker, type AiAccess } from '@src/core/ai/access';
import type { AiFeature } from '@src/core/ai/quota';
import { createAccountStore } from '@src/services/account/store';
import { createAiAccessService, getStatusCacheKey } from '@src/services/ai/access';
import { useAccount } from '../account';
import { useService, useServiceContext } from '../context';
import { useIsOnline } from '../device';

export const useAiAccess = (feature: AiFeature): AiAccess => {
    const { adGate } = useServiceContext();
    const service = useService(createAiAccessService);
    const accountStore = useService(createAccountStore);
    const { isHydrated, hasConsent, cache } = useStore(service.store);
    const { account, hasServer, isLoaded, isSignedIn, isPro } = useAccount();
    const isOnline = useIsOnline();
    const isFocused = useIsFocused();
    const cacheKey = getStatusCacheKey(account);

    const statusQuery = useQuery({
        queryKey: ['aiStatus', cacheKey],
        queryFn: service.refreshStatus,
        enabled: isSignedIn && isOnline && isFocused,
        staleTime: 0,
        gcTime: 0,
    });
    const adMutation = useMutation({ mutationFn: service.watchAd, meta: { showsOwnError: true } });

    const status = cache?.key === cacheKey ? cache.status : null;
    const quota = status?.quotas[feature] ?? null;
    return {
        feature,
        quota,
        isPro,
        blocker: findAiBlocker(feature, {
            hasServer,
            isLoaded: isLoaded && isHydrated,
            isSignedIn,
            isPro,
            isReachable: isOnline && statusQuery.data !== false,
            hasConsent,
            status,
        }),
        canWatchAd: adGate !== null && !!quota?.canWatchAd,
        isAdPlaying: adMutation.isPending,
        hasAdFailed: adMutation.isError || adMutation.data === false,
        isRefreshing: statusQuery.isFetching,
        openAccountScreen: (screen) =>
            accountStore.setState({ prompt: { screen, isAwaited: true } }),
        watchAd: () => adMutation.mutate(feature),
        grantConsent: service.grantConsent,
        refreshStatus: () => void statusQuery.refetch(),
    };
};
