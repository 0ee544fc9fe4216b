import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { AiAccess } from '@src/core/ai/access';
import { EmptyState } from '../../layout/EmptyState/EmptyState';
import { Pending } from '../../layout/Loaded/Loaded';
import { Page } from '../../layout/Page/Page';
import { Button, type ButtonProps } from '../../ui/Button/Button';
import type { IconButtonProps } from '../../ui/IconButton/IconButton';
import { Explanation } from './Explanation';
import { getSpentQuotaButtons, SpentQuota } from './SpentQuota';

interface BlockerView {
    content: ReactNode;
    buttons?: ButtonProps[];
}

const getBlockerView = (access: AiAccess, t: TFunction): BlockerView => {
    switch (access.blocker) {
        case 'notConfigured':
            return {
                content: (
                    <EmptyState
                        icon="construct-outline"
                        title={t('ai.notConfigured.title')}
                        message={t('ai.notConfigured.message')}
                    />
                ),
            };
        case 'offline':
            return {
                content: (
                    <EmptyState
                        icon="cloud-offline-outline"
                        title={t('common.needsConnection')}
                        message={t('ai.offline')}
                    />
                ),
                buttons: [
                    {
                        label: t('common.retry'),
                        isBusy: access.isRefreshing,
                        onPress: access.refreshStatus,
                    },
                ],
            };
        case 'signedOut':
            return {
                content: (
                    <EmptyState
                        icon="sparkles-outline"
                        title={t(`ai.pitch.${access.feature}`)}
                        message={t('ai.signedOut.message')}
                    />
                ),
                buttons: [
                    {
                        label: t('ai.signedOut.action'),
                        onPress: () => access.openAccountScreen('SignIn'),
                    },
                ],
            };
        case 'needsPro':
            return {
                content: (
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
                ),
                buttons: [
                    { label: t('ai.seePro'), onPress: () => access.openAccountScreen('Paywall') },
                ],
            };
        case 'needsConsent':
            return {
                content: (
                    <Explanation
                        icon="shield-checkmark-outline"
                        title={t('ai.consent.title')}
                        points={[
                            ['paper-plane-outline', t('ai.consent.sent')],
                            ['eye-off-outline', t('ai.consent.notKept')],
                            ['alert-circle-outline', t('ai.consent.fallible')],
                        ]}
                    />
                ),
                buttons: [{ label: t('ai.consent.action'), onPress: access.grantConsent }],
            };
        case 'quotaSpent':
            return {
                content: access.quota && <SpentQuota access={access} quota={access.quota} />,
                buttons: access.isPro ? undefined : getSpentQuotaButtons(access, t),
            };
        default:
            return { content: <Pending /> };
    }
};

interface AiBlockerPageProps {
    title: string;
    actions?: IconButtonProps[];
    access: AiAccess;
}

/** Displayed instead of an AI feature while `access.blocker` is set, with the way to remove it. */
export const AiBlockerPage = ({ access, ...pageProps }: AiBlockerPageProps) => {
    const { t } = useTranslation();
    const { content, buttons } = getBlockerView(access, t);
    return (
        <Page
            {...pageProps}
            footer={buttons?.map((button) => (
                <Button key={button.label} grows {...button} />
            ))}
        >
            {content}
        </Page>
    );
};
