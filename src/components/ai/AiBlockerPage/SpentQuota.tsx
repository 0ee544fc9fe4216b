import { useTranslation } from 'react-i18next';
import type { AiAccess } from '@src/core/ai/access';
import type { AiQuota } from '@src/core/ai/quota';
import { EmptyState } from '../../layout/EmptyState/EmptyState';
import { Button } from '../../ui/Button/Button';
import { Notice } from '../../ui/Notice/Notice';
import { useResetText } from '../useResetText';

export const SpentQuota = ({ access, quota }: { access: AiAccess; quota: AiQuota }) => {
    const { t } = useTranslation();
    const resetText = useResetText(quota);
    return (
        <>
            <EmptyState
                icon="hourglass-outline"
                title={t(`ai.quota.spent.${access.feature}`)}
                message={resetText}
            />
            {access.canWatchAd && <Notice icon="play-circle" message={t('ai.ad.offer')} />}
            {access.hasAdFailed && <Notice tone="error" message={t('ai.ad.failed')} />}
        </>
    );
};

export const SpentQuotaActions = ({
    access,
    onSeePro,
}: {
    access: AiAccess;
    onSeePro: () => void;
}) => {
    const { t } = useTranslation();
    return (
        <>
            <Button
                grows
                variant={access.canWatchAd ? 'secondary' : 'primary'}
                label={t('ai.seePro')}
                onPress={onSeePro}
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
