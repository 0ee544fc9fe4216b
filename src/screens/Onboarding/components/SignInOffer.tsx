import { useTranslation } from 'react-i18next';
import { Button } from '@src/components/ui/Button/Button';
import { Notice } from '@src/components/ui/Notice/Notice';
import { useAccount } from '@src/data/account';
import { useNavigator } from '@src/navigation/params';

/** With Pro, the restored profile ends onboarding. A free account continues with the steps. */
export const SignInOffer = () => {
    const { t } = useTranslation();
    const navigator = useNavigator();
    const { hasServer, account, isSignedIn } = useAccount();

    if (!hasServer) return null;
    if (account && isSignedIn) {
        return (
            <Notice
                tone="success"
                message={t('account.signIn.signedInAs', { email: account.email })}
            />
        );
    }
    return (
        <Button
            variant="quiet"
            label={t('account.signIn.offerSignIn')}
            onPress={() => navigator.navigate('SignIn')}
        />
    );
};
