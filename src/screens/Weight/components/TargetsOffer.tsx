import { useTranslation } from 'react-i18next';
import { useFoodFormat } from '@src/components/nutrition/useFoodFormat';
import { useUndoToast } from '@src/components/nutrition/useUndoToast';
import { Notice } from '@src/components/ui/Notice/Notice';
import type { Proposal } from '@src/core/nutrition/targets';
import { reviewTargets, type TargetsReviewInput } from '@src/core/progress/expenditure';
import { useToday } from '@src/data/device';
import { useSaveTargets } from '@src/data/nutrition/foodLog';
import { useFormat } from '@src/i18n/format';

const getOfferKind = ({ targets, raisedBy }: Proposal) => {
    if (raisedBy) return 'minimum';
    if (targets.paceKgPerWeek === 0) return 'keep';
    return targets.paceKgPerWeek < 0 ? 'lose' : 'gain';
};

export const TargetsOffer = (input: TargetsReviewInput) => {
    const { t } = useTranslation();
    const format = useFormat();
    const { formatKcal } = useFoodFormat();
    const { createUndoToastCallback } = useUndoToast();
    const today = useToday();
    const saveTargets = useSaveTargets();
    const review = reviewTargets(input);

    if (review.status !== 'offer')
        return (
            <Notice
                tone={review.status === 'upToDate' ? 'success' : 'info'}
                message={t(`progress.energy.${review.status}`)}
            />
        );

    const { targets } = review;
    return (
        <Notice
            icon="bulb"
            message={t(`progress.energy.offer.${getOfferKind(review)}`, {
                pace: format.weight(Math.abs(targets.paceKgPerWeek), 2),
                proposed: formatKcal(targets.kcalTarget),
                current: formatKcal(input.currentTargets.kcalTarget),
            })}
            action={{
                label: t('progress.energy.updateTargets'),
                onPress: () =>
                    saveTargets(
                        { ...targets, id: today },
                        createUndoToastCallback(t('nutrition.targets.saved')),
                    ),
            }}
        />
    );
};
