import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Row } from '@src/components/layout/Stack/Stack';
import { NutrientInitials } from '@src/components/nutrition/NutrientInitials/NutrientInitials';
import { useFoodFormat } from '@src/components/nutrition/useFoodFormat';
import { Card } from '@src/components/ui/Card/Card';
import { Text } from '@src/components/ui/Text/Text';
import { toPlannedMeal } from '@src/core/coach/menus';
import type { Meal } from '@src/core/coach/plan';
import { useStyles } from './DishCard.styles';

export const DishCard = ({ meal, onSwap }: { meal: Meal; onSwap?: () => void }) => {
    const { t } = useTranslation();
    const styles = useStyles();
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
            <View style={styles.portions}>
                {plannedMeal.portions.map((portion) => (
                    <View key={portion.foodId} style={styles.portion}>
                        <Text variant="small" color="muted" style={styles.name}>
                            {portion.name}
                        </Text>
                        <Text variant="small" color="muted" style={styles.amount}>
                            {formatAmount(portion)}
                        </Text>
                    </View>
                ))}
            </View>
            <Row wraps justify="space-between">
                <NutrientInitials macros={plannedMeal} />
                <Text variant="label">{formatKcal(plannedMeal.kcal)}</Text>
            </Row>
        </Card>
    );
};
