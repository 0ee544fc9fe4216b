import { useTranslation } from 'react-i18next';
import { countRemainingUses, type AiQuota } from '@src/core/ai/quota';
import { Text } from '../../ui/Text/Text';
import { useResetText } from '../useResetText';

export const QuotaLine = ({ quota }: { quota: AiQuota }) => {
    const { t } = useTranslation();
    const resetText = useResetText(quota);
    return (
        <Text variant="caption" color="muted" align="center">
            {`${t('ai.quota.remaining', { count: countRemainingUses(quota) })} · ${resetText}`}
        </Text>
    );
};
