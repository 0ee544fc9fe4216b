import { useTranslation } from 'react-i18next';
import type { AiAccess } from '@src/core/ai/access';
import type { AiQuota } from '@src/core/ai/quota';
import { EmptyState } from '../../layout/EmptyState/EmptyState';
import { Button } from '../../ui/Button/Button';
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

export const SpentQuotaActions = ({ access }: { access: AiAccess }) => {
    const { t } = useTranslation();
    return (
        <>
            <Button
                grows
                variant={access.canWatchAd ? 'secondary' : 'primary'}
                label={t('ai.seePro')}
                onPress={() => access.openAccountScreen('Paywall')}
            />
            {access.canWatchAd && (
                <Button
                    grows
                    icon="play"
                    label={t('ai.ad.watch')}
                    isBusy={access.isAdPlaying}
                    onPress={access.watchAd}
                />
            )}
        </>
    );
};
