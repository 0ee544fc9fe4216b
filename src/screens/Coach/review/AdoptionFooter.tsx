import { useTranslation } from 'react-i18next';
import { useConfirm } from '@src/components/modals/Confirm/useConfirm';
import { showToast } from '@src/components/modals/Toasts/Toasts';
import { Button } from '@src/components/ui/Button/Button';
import type { CoachPlan } from '@src/core/coach/plan';
import { useAdoptPlan, useUndoAdoption } from '@src/data/ai/coach';
import { useFormat } from '@src/i18n/format';
import { useNavigator } from '@src/navigation/params';

export const AdoptionFooter = ({ plan, isAdopted }: { plan: CoachPlan; isAdopted: boolean }) => {
    const { t } = useTranslation();
    const format = useFormat();
    const navigator = useNavigator();
    const adoptMutation = useAdoptPlan();
    const undoMutation = useUndoAdoption();
    const [dialog, confirm] = useConfirm();

    const adoptPlan = () =>
        adoptMutation.mutate(
            {
                plan,
                mealPlanName: t('ai.review.mealPlanName', {
                    kcal: format.number(plan.targets.kcal),
                }),
            },
            { onSuccess: () => showToast(t('ai.review.adopted')) },
        );
    const confirmUndo = () =>
        confirm({
            title: t('ai.review.undoTitle'),
            message: t('ai.review.undoMessage'),
            confirmLabel: t('ai.review.undoConfirm'),
            isDestructive: true,
            onConfirm: () => undoMutation.mutate(),
        });

    return (
        <>
            {isAdopted ? (
                <>
                    <Button
                        grows
                        variant="secondary"
                        icon="arrow-undo"
                        label={t('common.undo')}
                        isBusy={undoMutation.isPending}
                        onPress={confirmUndo}
                    />
                    <Button
                        grows
                        label={t('ai.review.goToToday')}
                        onPress={() => navigator.popTo('Home', { screen: 'Today' })}
                    />
                </>
            ) : (
                <Button
                    grows
                    icon="checkmark"
                    label={t('ai.review.adopt')}
                    isBusy={adoptMutation.isPending}
                    onPress={adoptPlan}
                />
            )}
            {dialog}
        </>
    );
};
