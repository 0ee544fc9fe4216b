import { useTranslation } from 'react-i18next';
import { Button } from '@src/components/ui/Button/Button';
import type { ProOffer } from '@src/core/account/offers';
import { useAccount } from '@src/data/account';
import { useNavigator } from '@src/navigation/params';
import { usePriceFormatter } from '../hooks/usePriceFormatter';

interface SubscribeButtonProps {
    offer: ProOffer;
    isBusy: boolean;
    isDisabled: boolean;
    onSubscribe: (offerId: string, accountId: string) => void;
}

/** A purchase is bound to an account, so without a session the button opens SignIn instead. */
export const SubscribeButton = ({ offer, onSubscribe, ...state }: SubscribeButtonProps) => {
    const { t } = useTranslation();
    const navigator = useNavigator();
    const formatPrice = usePriceFormatter();
    const { account, isSignedIn } = useAccount();

    if (!account || !isSignedIn) {
        return (
            <Button
                grows
                label={t(account ? 'account.settings.signInAgain' : 'account.paywall.signUpFirst')}
                onPress={() =>
                    navigator.navigate('SignIn', { mode: account ? 'signIn' : 'signUp' })
                }
            />
        );
    }
    return (
        <Button
            grows
            label={t('account.paywall.subscribe', { price: formatPrice(offer) })}
            onPress={() => onSubscribe(offer.id, account.id)}
            {...state}
        />
    );
};
