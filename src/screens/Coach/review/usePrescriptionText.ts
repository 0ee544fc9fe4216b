import { useTranslation } from 'react-i18next';
import type { Block, RoutineItem } from '@src/core/routines/routine';
import { joinDetails, useTrainingText } from '@src/i18n/trainingText';

/** Returns a formatter that counts warm-ups separately, as in "4 × 4 · 120 kg · 3 warm-ups". */
export const usePrescriptionText = () => {
    const { t } = useTranslation();
    const { describeItem } = useTrainingText();

    return (item: RoutineItem, block: Block | null) => {
        const setKinds = item.setTargets?.map(({ kind }) => kind) ?? [];
        const warmupCount = setKinds.filter((kind) => kind === 'warmup').length;
        return joinDetails([
            describeItem({ ...item, sets: item.sets - warmupCount, setTargets: null }, block),
            setKinds.includes('failure') && t('ai.review.toFailure'),
            warmupCount > 0 && t('ai.review.warmupSets', { count: warmupCount }),
        ]);
    };
};
