import { useTranslation } from 'react-i18next';
import { getFastingStatus, type FastingWindow } from '@src/core/nutrition/fasting';
import type { FastingPlan } from '@src/core/nutrition/records';
import { MINUTE_MS, SECOND_MS } from '@src/core/time/localDate';
import { useFormat } from '@src/i18n/format';

/** The localised status of `window`, and its remaining time or the schedule. */
export const useFastingText = (plan: FastingPlan, window: FastingWindow | null) => {
    const { t } = useTranslation();
    const format = useFormat();
    const formatDuration = (durationMs: number) =>
        format.duration(Math.max(durationMs, MINUTE_MS) / SECOND_MS);

    const formatDetail = () => {
        if (!window) return t('nutrition.fasting.split', { fast: plan.fastH, eat: plan.eatH });
        if (window.remainingMs > 0)
            return t('nutrition.fasting.remaining', {
                duration: formatDuration(window.remainingMs),
            });
        const overtimeMs = window.startedAt + window.elapsedMs - window.endsAt;
        return t('nutrition.fasting.overtime', { duration: formatDuration(overtimeMs) });
    };

    return {
        statusText: t(`nutrition.fasting.states.${getFastingStatus(window)}`),
        detailText: formatDetail(),
    };
};
