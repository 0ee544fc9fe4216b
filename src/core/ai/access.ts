import { countRemainingUses, type AiFeature, type AiQuota, type AiStatus } from './quota';

/** What prevents the use of an AI feature. */
type AiBlocker =
    | 'loading'
    | 'notConfigured'
    | 'needsPro'
    | 'signedOut'
    | 'offline'
    | 'quotaSpent'
    | 'needsConsent';

/** Whether a feature can be used now, and the actions that remove its blocker. */
export interface AiAccess {
    feature: AiFeature;
    blocker: AiBlocker | null;
    quota: AiQuota | null;
    isPro: boolean;
    canWatchAd: boolean;
    isAdPlaying: boolean;
    hasAdFailed: boolean;
    isRefreshing: boolean;
    openAccountScreen: (screen: 'SignIn' | 'Paywall') => void;
    watchAd: () => void;
    grantConsent: () => void;
    refreshStatus: () => void;
}

interface AccessState {
    hasServer: boolean;
    isLoaded: boolean;
    isSignedIn: boolean;
    isPro: boolean;
    isReachable: boolean;
    hasConsent: boolean;
    status: AiStatus | null;
}

export const findAiBlocker = (feature: AiFeature, state: AccessState): AiBlocker | null => {
    if (!state.hasServer) return 'notConfigured';
    if (!state.isLoaded) return 'loading';
    if (feature === 'coach' && !state.isPro) return 'needsPro';
    if (!state.isSignedIn) return 'signedOut';
    if (!state.isReachable) return 'offline';
    if (!state.status) return 'loading';
    if (!state.status.isConfigured) return 'notConfigured';
    if (countRemainingUses(state.status.quotas[feature]) === 0) return 'quotaSpent';
    return state.hasConsent ? null : 'needsConsent';
};
