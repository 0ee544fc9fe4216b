import { useTranslation } from 'react-i18next';
import { countRemainingUses, type AiQuota } from '@src/core/ai/quota';
import { Text } from '../../ui/Text/Text';
import { useResetText } from '../useResetText';

/** Takes a full row, so it can sit above the buttons of a page's footer. */
export const QuotaLine = ({ quota }: { quota: AiQuota }) => {
    const { t } = useTranslation();
    const resetText = useResetText(quota);
    return (
        <Text
            variant="caption"
            color="muted"
            align="center"
            maxScale={1.3}
            style={{ width: '100%' }}
        >
            {`${t('ai.quota.remaining', { count: countRemainingUses(quota) })} · ${resetText}`}
        </Text>
    );
};
