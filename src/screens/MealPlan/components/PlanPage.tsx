import { upperFirst } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Page } from '@src/components/layout/Page/Page';
import { DaySummary } from '@src/components/nutrition/DaySummary/DaySummary';
import { WeekStrip } from '@src/components/nutrition/WeekStrip/WeekStrip';
import { Button } from '@src/components/ui/Button/Button';
import { Card } from '@src/components/ui/Card/Card';
import { sumMacros } from '@src/core/nutrition/macros';
import { getPlannedMeals } from '@src/core/nutrition/mealPlan';
import type { MealPlan, Moment } from '@src/core/nutrition/records';
import { DEFAULT_TARGETS } from '@src/core/nutrition/targets';
import { weekdayOf, weekdaysFrom } from '@src/core/time/localDate';
import { useToday } from '@src/data/device';
import { useNutritionDay } from '@src/data/nutrition/foodLog';
import { useFormat } from '@src/i18n/format';
import { useNavigator } from '@src/navigation/params';
import { usePlanMenus } from '../hooks/usePlanMenus';
import { PlanFoodPicker } from './PlanFoodPicker';
import { PlannedDay } from './PlannedDay';

const MAIN_MOMENTS: Moment[] = ['breakfast', 'lunch', 'dinner'];

export const PlanPage = ({ plan }: { plan: MealPlan }) => {
    const { t } = useTranslation();
    const format = useFormat();
    const navigator = useNavigator();
    const today = useToday();
    const targets = useNutritionDay(today).data?.targets ?? DEFAULT_TARGETS;
    const [selectedWeekday, setSelectedWeekday] = useState(weekdayOf(today));
    const [pickerMoment, setPickerMoment] = useState<Moment | null>(null);
    const menus = usePlanMenus(plan, selectedWeekday);
    const meals = getPlannedMeals(plan, selectedWeekday);
    const firstEmptyMoment = MAIN_MOMENTS.find((moment) =>
        meals.every((meal) => meal.moment !== moment),
    );

    const days = weekdaysFrom(format.firstWeekday).map((weekday) => ({
        name: format.weekday(weekday, 'long'),
        marker: format.weekday(weekday, 'narrow'),
        kcal: sumMacros(getPlannedMeals(plan, weekday)).kcal,
        kcalTarget: targets.kcalTarget,
        isSelected: weekday === selectedWeekday,
        onPress: () => setSelectedWeekday(weekday),
    }));

    return (
        <Page
            title={t('common.drawer.MealPlan')}
            actions={[
                {
                    icon: 'ellipsis-horizontal',
                    label: t('common.moreOptions'),
                    onPress: menus.openPlanMenu,
                },
            ]}
            unpinsHeader
            header={<WeekStrip days={days} />}
            footer={
                <>
                    <Button
                        grows
                        variant="secondary"
                        icon="basket-outline"
                        label={t('nutrition.shopping.button')}
                        onPress={() => navigator.navigate('ShoppingList')}
                    />
                    <Button
                        grows
                        label={t('nutrition.plan.planMeal')}
                        onPress={() => setPickerMoment(firstEmptyMoment ?? 'afternoonSnack')}
                    />
                </>
            }
        >
            <Card
                label={`${upperFirst(format.weekday(selectedWeekday, 'long'))} · ${plan.name}`}
                testID="plan-totals"
            >
                <DaySummary items={meals} targets={targets} />
            </Card>
            <PlannedDay
                meals={meals}
                weekday={selectedWeekday}
                onAdd={setPickerMoment}
                onOpenMenu={menus.openMealMenu}
            />
            {pickerMoment && (
                <PlanFoodPicker
                    meals={meals}
                    weekday={selectedWeekday}
                    initialMoment={pickerMoment}
                    onClose={() => setPickerMoment(null)}
                />
            )}
            {menus.sheets}
        </Page>
    );
};
