import { without, xor } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { WeekdayPicker } from '@src/components/fields/WeekdayPicker/WeekdayPicker';
import { Sheet } from '@src/components/modals/Sheet/Sheet';
import { useUndoToast } from '@src/components/nutrition/useUndoToast';
import { Button } from '@src/components/ui/Button/Button';
import { copyPlannedMeals } from '@src/core/nutrition/mealPlan';
import { PLANNED_MEALS_PER_DAY_MAX, type MealPlan, type Moment } from '@src/core/nutrition/records';
import { weekdaysFrom } from '@src/core/time/localDate';
import { useEditMealPlans } from '@src/data/nutrition/mealPlans';
import { useFormat } from '@src/i18n/format';

interface CopyMealsSheetProps {
    plan: MealPlan;
    sourceWeekday: number;
    /** Omit it to copy the whole day. */
    moment?: Moment;
    onClose: () => void;
}

export const CopyMealsSheet = ({ plan, sourceWeekday, moment, onClose }: CopyMealsSheetProps) => {
    const { t } = useTranslation();
    const { firstWeekday } = useFormat();
    const editPlans = useEditMealPlans();
    const { createUndoToastCallback } = useUndoToast();
    const [targetWeekdays, setTargetWeekdays] = useState<number[]>([]);
    const otherWeekdays = without(weekdaysFrom(firstWeekday), sourceWeekday);
    const updatedPlan = copyPlannedMeals(plan, sourceWeekday, targetWeekdays, moment);
    const exceedsLimit = updatedPlan.days.some((meals) => meals.length > PLANNED_MEALS_PER_DAY_MAX);

    const copyMeals = () => {
        onClose();
        editPlans(
            { save: [updatedPlan] },
            createUndoToastCallback(t('nutrition.plan.copied', { count: targetWeekdays.length })),
        );
    };

    return (
        <Sheet
            title={t(moment ? 'nutrition.day.copyTo' : 'nutrition.day.copyDay')}
            onClose={onClose}
            footer={
                <>
                    <Button
                        grows
                        variant="secondary"
                        label={t('nutrition.plan.allDays')}
                        onPress={() => setTargetWeekdays(otherWeekdays)}
                    />
                    <Button
                        grows
                        label={t('nutrition.day.copy')}
                        isDisabled={targetWeekdays.length === 0 || exceedsLimit}
                        onPress={copyMeals}
                    />
                </>
            }
        >
            <WeekdayPicker
                isLabelHidden
                label={t('nutrition.plan.weekday')}
                hint={t('nutrition.plan.replaces')}
                error={
                    exceedsLimit
                        ? t('nutrition.plan.dayFull', { max: PLANNED_MEALS_PER_DAY_MAX })
                        : null
                }
                weekdays={targetWeekdays}
                disabledWeekday={sourceWeekday}
                onToggle={(weekday) => setTargetWeekdays(xor(targetWeekdays, [weekday]))}
            />
        </Sheet>
    );
};
