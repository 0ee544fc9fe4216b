import { useTranslation } from 'react-i18next';
import { FailureNotice } from '@src/components/account/FailureNotice/FailureNotice';
import { useConfirm } from '@src/components/modals/Confirm/useConfirm';
import { Card } from '@src/components/ui/Card/Card';
import { ListRow } from '@src/components/ui/ListRow/ListRow';
import { Notice } from '@src/components/ui/Notice/Notice';
import { localDateOf } from '@src/core/time/localDate';
import { formatEmail } from '@src/core/text/formatEmail';
import { useAccount, useSignOut } from '@src/data/account';
import { useFormat } from '@src/i18n/format';
import { useNavigator } from '@src/navigation/params';
import { SyncStatus } from './SyncStatus';

export const AccountSection = () => {
    const { t } = useTranslation();
    const format = useFormat();
    const navigator = useNavigator();
    const { hasServer, account, isPro, isSessionExpired } = useAccount();
    const signOut = useSignOut();
    const [dialog, confirm] = useConfirm();

    const openSignIn = () => navigator.navigate('SignIn');
    const confirmSignOut = () =>
        confirm({
            title: t('account.settings.signOutTitle'),
            message: t('account.settings.signOutMessage'),
            confirmLabel: t('account.settings.signOut'),
            onConfirm: signOut.mutate,
        });
    const proDetail =
        isPro && account?.proUntil
            ? t('account.settings.proUntil', { date: format.date(localDateOf(account.proUntil)) })
            : t('account.settings.proHint');

    return (
        <Card label={t('account.settings.title')}>
            {!hasServer && <FailureNotice failure={{ status: 'noServer' }} />}
            {hasServer && !account && (
                <ListRow
                    icon="person-circle-outline"
                    title={t('account.settings.signIn')}
                    detail={t('account.settings.signInHint')}
                    onPress={openSignIn}
                />
            )}
            {account && (
                <ListRow
                    icon="person-circle-outline"
                    title={formatEmail(account.email)}
                    detail={t(isPro ? 'account.settings.proPlan' : 'account.settings.freePlan')}
                />
            )}
            {isSessionExpired && (
                <Notice
                    message={t('account.signIn.expired')}
                    action={{ label: t('account.settings.signInAgain'), onPress: openSignIn }}
                />
            )}
            {account && <SyncStatus />}
            <ListRow
                icon="sparkles-outline"
                title={t('account.paywall.title')}
                detail={proDetail}
                onPress={() => navigator.navigate('Paywall')}
            />
            {account && (
                <ListRow
                    icon="log-out-outline"
                    title={t('account.settings.signOut')}
                    trailing={null}
                    onPress={confirmSignOut}
                />
            )}
            {dialog}
        </Card>
    );
};
