import { useTranslation } from 'react-i18next';
import type { AiQuota } from '@src/core/ai/quota';
import { localDateOf } from '@src/core/time/localDate';
import { useFormat } from '@src/i18n/format';

/** When `quota` resets, in the phone's time zone. */
export const useResetText = ({ resetsAt }: AiQuota): string => {
    const { t } = useTranslation();
    const format = useFormat();
    return t('ai.quota.resets', {
        date: format.date(localDateOf(resetsAt), 'short'),
        time: format.time(resetsAt),
    });
};
