import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Stack } from '@src/components/layout/Stack/Stack';
import { MacroFigures } from '@src/components/nutrition/MacroFigures/MacroFigures';
import { WeekStrip } from '@src/components/nutrition/WeekStrip/WeekStrip';
import { Card } from '@src/components/ui/Card/Card';
import { Text } from '@src/components/ui/Text/Text';
import { sumMenuMacros } from '@src/core/coach/menus';
import type { CoachPlan, Meal } from '@src/core/coach/plan';
import { weekdaysFrom } from '@src/core/time/localDate';
import { useFormat } from '@src/i18n/format';
import { DishCard } from './DishCard';
import { DishSwapSheet } from './DishSwapSheet';

interface MenusTabProps {
    plan: CoachPlan;
    /** Omitted when the plan is read-only. */
    onSwap?: (plan: CoachPlan) => void;
}

export const MenusTab = ({ plan, onSwap }: MenusTabProps) => {
    const { t } = useTranslation();
    const format = useFormat();
    const [weekday, setWeekday] = useState(format.firstWeekday);
    const [selectedMeal, setSelectedMeal] = useState<Meal | null>(null);
    const menu = plan.menus[weekday] ?? [];

    return (
        <Stack>
            <WeekStrip
                days={weekdaysFrom(format.firstWeekday).map((day) => ({
                    marker: format.weekday(day, 'narrow'),
                    name: format.weekday(day, 'long'),
                    kcal: sumMenuMacros(plan.menus[day] ?? []).kcal,
                    kcalTarget: plan.targets.kcal,
                    isSelected: day === weekday,
                    onPress: () => setWeekday(day),
                }))}
            />
            <Card gap="small">
                <MacroFigures macros={sumMenuMacros(menu)} />
                <Text variant="small" color="muted">
                    {t('ai.review.targets', {
                        kcal: format.amount(plan.targets.kcal, 'kcal'),
                        protein: format.amount(plan.targets.proteinG, 'g'),
                    })}
                </Text>
            </Card>
            {menu.map((meal) => (
                <DishCard
                    key={meal.moment}
                    meal={meal}
                    onSwap={onSwap && (() => setSelectedMeal(meal))}
                />
            ))}
            {plan.questionnaire.allergens.length > 0 && (
                <Text variant="caption" color="muted">
                    {t('ai.review.checkLabels')}
                </Text>
            )}
            {selectedMeal && onSwap && (
                <DishSwapSheet
                    plan={plan}
                    weekday={weekday}
                    meal={selectedMeal}
                    onSwap={onSwap}
                    onClose={() => setSelectedMeal(null)}
                />
            )}
        </Stack>
    );
};
