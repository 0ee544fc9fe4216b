import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '@src/components/modals/Toasts/Toasts';
import type { PurchaseFailure, PurchaseResult } from '@src/core/account/offers';
import { useAccount, useBuyPro, useRestorePurchase } from '@src/data/account';
import { useNavigator } from '@src/navigation/params';

/** Buys or restores Pro, and closes the paywall once the server has granted it. */
export const usePurchase = () => {
    const { t } = useTranslation();
    const navigator = useNavigator();
    const { isSignedIn } = useAccount();
    const buy = useBuyPro();
    const restore = useRestorePurchase();
    const [failure, setFailure] = useState<PurchaseFailure | null>(null);

    const callbacks = {
        onSuccess: (result: PurchaseResult) => {
            if (result.status === 'cancelled') return;
            if (result.status !== 'ok') return setFailure(result);
            showToast(t('account.paywall.welcome'));
            navigator.goBack();
        },
        onError: () => setFailure({ status: 'storeUnavailable' }),
    };

    const buyOffer = (offerId: string, accountId: string) => {
        setFailure(null);
        buy.mutate({ offerId, accountId }, callbacks);
    };

    const restorePurchase = () => {
        setFailure(null);
        if (isSignedIn) restore.mutate(undefined, callbacks);
        else navigator.navigate('SignIn');
    };

    return {
        failure,
        isBuying: buy.isPending,
        isRestoring: restore.isPending,
        buyOffer,
        restorePurchase,
    };
};
