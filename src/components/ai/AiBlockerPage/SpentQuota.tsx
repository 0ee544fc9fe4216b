import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import type { AiAccess } from '@src/core/ai/access';
import type { AiQuota } from '@src/core/ai/quota';
import { EmptyState } from '../../layout/EmptyState/EmptyState';
import type { ButtonProps } from '../../ui/Button/Button';
import { Notice } from '../../ui/Notice/Notice';
import { Tag } from '../../ui/Tag/Tag';
import { useResetText } from '../useResetText';

export const SpentQuota = ({ access, quota }: { access: AiAccess; quota: AiQuota }) => {
    const { t } = useTranslation();
    const resetText = useResetText(quota);
    return (
        <>
            <EmptyState
                icon={access.canWatchAd ? 'play-outline' : 'hourglass-outline'}
                title={t(`ai.quota.spent.${access.feature}`)}
                message={access.canWatchAd ? t('ai.ad.offer') : undefined}
            >
                <Tag icon="time-outline" label={resetText} />
            </EmptyState>
            {access.hasAdFailed && <Notice tone="error" message={t('ai.ad.failed')} />}
        </>
    );
};

export const getSpentQuotaButtons = (access: AiAccess, t: TFunction): ButtonProps[] => {
    const proButton = { label: t('ai.seePro'), onPress: () => access.openAccountScreen('Paywall') };
    if (!access.canWatchAd) return [proButton];
    return [
        { ...proButton, variant: 'secondary' },
        {
            icon: 'play',
            label: t('ai.ad.watch'),
            isBusy: access.isAdPlaying,
            onPress: access.watchAd,
        },
    ];
};
