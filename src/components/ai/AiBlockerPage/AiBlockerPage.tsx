import { useTranslation } from 'react-i18next';
import type { AiAccess } from '@src/core/ai/access';
import { EmptyState } from '../../layout/EmptyState/EmptyState';
import { Pending } from '../../layout/Loaded/Loaded';
import { Page } from '../../layout/Page/Page';
import { Button } from '../../ui/Button/Button';
import type { IconButtonProps } from '../../ui/IconButton/IconButton';
import { Explanation } from './Explanation';
import { SpentQuota, SpentQuotaActions } from './SpentQuota';

interface AiBlockerPageProps {
    title: string;
    actions?: IconButtonProps[];
    access: AiAccess;
}

/** Displayed instead of an AI feature while `access.blocker` is set, with the way to remove it. */
export const AiBlockerPage = ({ access, ...pageProps }: AiBlockerPageProps) => {
    const { t } = useTranslation();

    switch (access.blocker) {
        case 'notConfigured':
            return (
                <Page {...pageProps}>
                    <EmptyState
                        icon="construct-outline"
                        title={t('ai.notConfigured.title')}
                        message={t('ai.notConfigured.message')}
                    />
                </Page>
            );
        case 'offline':
            return (
                <Page
                    {...pageProps}
                    footer={
                        <Button
                            grows
                            label={t('common.retry')}
                            isBusy={access.isRefreshing}
                            onPress={access.refreshStatus}
                        />
                    }
                >
                    <EmptyState
                        icon="cloud-offline-outline"
                        title={t('common.needsConnection')}
                        message={t('ai.offline')}
                    />
                </Page>
            );
        case 'signedOut':
            return (
                <Page
                    {...pageProps}
                    footer={
                        <Button
                            grows
                            label={t('ai.signedOut.action')}
                            onPress={() => access.openAccountScreen('SignIn')}
                        />
                    }
                >
                    <EmptyState
                        icon="sparkles-outline"
                        title={t(`ai.pitch.${access.feature}`)}
                        message={t('ai.signedOut.message')}
                    />
                </Page>
            );
        case 'needsPro':
            return (
                <Page
                    {...pageProps}
                    footer={
                        <Button
                            grows
                            label={t('ai.seePro')}
                            onPress={() => access.openAccountScreen('Paywall')}
                        />
                    }
                >
                    <Explanation
                        icon="sparkles-outline"
                        title={t('ai.pitch.coach')}
                        message={t('ai.needsPro.message')}
                        points={[
                            ['barbell-outline', t('ai.needsPro.routines')],
                            ['restaurant-outline', t('ai.needsPro.menus')],
                            ['swap-horizontal', t('ai.needsPro.review')],
                        ]}
                    />
                </Page>
            );
        case 'needsConsent':
            return (
                <Page
                    {...pageProps}
                    footer={
                        <Button
                            grows
                            label={t('ai.consent.action')}
                            onPress={access.grantConsent}
                        />
                    }
                >
                    <Explanation
                        icon="shield-checkmark-outline"
                        title={t('ai.consent.title')}
                        points={[
                            ['paper-plane-outline', t('ai.consent.sent')],
                            ['eye-off-outline', t('ai.consent.notKept')],
                            ['alert-circle-outline', t('ai.consent.fallible')],
                        ]}
                    />
                </Page>
            );
        case 'quotaSpent':
            return (
                <Page
                    {...pageProps}
                    footer={!access.isPro && <SpentQuotaActions access={access} />}
                >
                    {access.quota && <SpentQuota access={access} quota={access.quota} />}
                </Page>
            );
        default:
            return (
                <Page {...pageProps}>
                    <Pending />
                </Page>
            );
    }
};
