import { useTranslation } from 'react-i18next';
import { Row, Stack } from '@src/components/layout/Stack/Stack';
import { NutrientInitials } from '@src/components/nutrition/NutrientInitials/NutrientInitials';
import { useFoodFormat } from '@src/components/nutrition/useFoodFormat';
import { Card } from '@src/components/ui/Card/Card';
import { Text } from '@src/components/ui/Text/Text';
import { toPlannedMeal } from '@src/core/coach/menus';
import type { Meal } from '@src/core/coach/plan';

export const DishCard = ({ meal, onSwap }: { meal: Meal; onSwap?: () => void }) => {
    const { t } = useTranslation();
    const { formatAmount, formatKcal, formatMoment } = useFoodFormat();
    const plannedMeal = toPlannedMeal(meal);

    return (
        <Card
            gap="small"
            testID={`dish-${meal.moment}`}
            label={formatMoment(meal.moment)}
            actions={
                onSwap && [
                    {
                        icon: 'swap-horizontal',
                        color: 'accentText',
                        label: t('ai.review.swap', { name: meal.name }),
                        onPress: onSwap,
                    },
                ]
            }
        >
            <Text variant="strong" role="heading">
                {meal.name}
            </Text>
            <Stack gap="hair">
                {plannedMeal.portions.map((portion) => (
                    <Row key={portion.foodId} align="flex-start">
                        <Text variant="small" color="muted" grows>
                            {portion.name}
                        </Text>
                        <Text
                            variant="small"
                            color="muted"
                            align="right"
                            style={{ maxWidth: '55%' }}
                        >
                            {formatAmount(portion)}
                        </Text>
                    </Row>
                ))}
            </Stack>
            <Row wraps justify="space-between">
                <NutrientInitials macros={plannedMeal} />
                <Text variant="label">{formatKcal(plannedMeal.kcal)}</Text>
            </Row>
        </Card>
    );
};
