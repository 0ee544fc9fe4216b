import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Stack } from '@src/components/layout/Stack/Stack';
import { Sheet } from '@src/components/modals/Sheet/Sheet';
import { ListRow } from '@src/components/ui/ListRow/ListRow';
import { Text } from '@src/components/ui/Text/Text';
import type { CoachPlan, Meal } from '@src/core/coach/plan';
import { listDishSwaps } from '@src/core/coach/swaps';

interface DishSwapSheetProps {
    plan: CoachPlan;
    weekday: number;
    meal: Meal;
    onSwap: (plan: CoachPlan) => void;
    onClose: () => void;
}

export const DishSwapSheet = ({ plan, weekday, meal, onSwap, onClose }: DishSwapSheetProps) => {
    const { t } = useTranslation();
    const swaps = useMemo(() => listDishSwaps(plan, weekday, meal), [plan, weekday, meal]);

    return (
        <Sheet title={t('ai.review.swapDish')} onClose={onClose}>
            <Text variant="small" color="muted">
                {t(swaps.length > 0 ? 'ai.review.dishSwapHint' : 'ai.review.noDishSwaps')}
            </Text>
            <Stack gap="tight">
                {swaps.map(({ replacement, plan: swappedPlan }, index) => (
                    <ListRow
                        key={index}
                        title={replacement.name}
                        onPress={() => {
                            onSwap(swappedPlan);
                            onClose();
                        }}
                    />
                ))}
            </Stack>
        </Sheet>
    );
};
