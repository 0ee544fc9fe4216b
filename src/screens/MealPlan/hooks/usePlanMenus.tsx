import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useMenu, type MenuItem } from '@src/components/modals/Menu/useMenu';
import { useFoodFormat } from '@src/components/nutrition/useFoodFormat';
import { useUndoToast } from '@src/components/nutrition/useUndoToast';
import { NAME_MAX_LENGTH } from '@src/core/fields';
import { createEmptyPlan, getPlannedMeals, plannedMealOf } from '@src/core/nutrition/mealPlan';
import { toPortion } from '@src/core/nutrition/portions';
import { PLANNED_MEALS_PER_DAY_MAX, type MealPlan, type Moment } from '@src/core/nutrition/records';
import { truncateText } from '@src/core/text/truncateText';
import { shiftDate, weekdayOf } from '@src/core/time/localDate';
import { useNewId, useToday } from '@src/data/device';
import { useNutritionDay } from '@src/data/nutrition/foodLog';
import { useIsRecipe } from '@src/data/nutrition/foods';
import {
    useActivateMealPlan,
    useEditMealPlans,
    useMealPlans,
    useUpdatePlannedDay,
} from '@src/data/nutrition/mealPlans';
import { useNavigator } from '@src/navigation/params';
import { CopyMealsSheet } from '../components/CopyMealsSheet';
import { RenamePlanSheet } from '../components/RenamePlanSheet';

type OpenSheet = { kind: 'rename' } | { kind: 'copy'; moment?: Moment };

/** The action menus of `plan` and of its meals on `weekday`. The caller renders `sheets`. */
export const usePlanMenus = (plan: MealPlan, weekday: number) => {
    const { t } = useTranslation();
    const { formatDay, formatFoods, formatMoment } = useFoodFormat();
    const navigator = useNavigator();
    const createId = useNewId();
    const today = useToday();
    const [menu, openMenu] = useMenu();
    const [sheet, setSheet] = useState<OpenSheet | null>(null);
    const { data: plans = [] } = useMealPlans();
    const latestDate = shiftDate(today, -((weekdayOf(today) - weekday + 7) % 7));
    const loggedEntries = useNutritionDay(latestDate).data?.entries ?? [];
    const isRecipe = useIsRecipe();
    const activatePlan = useActivateMealPlan();
    const editPlans = useEditMealPlans();
    const updateDay = useUpdatePlannedDay(weekday);
    const { createUndoToastCallback, createDeletedToastCallback } = useUndoToast();
    const canFillFromLog =
        loggedEntries.length > 0 && loggedEntries.length <= PLANNED_MEALS_PER_DAY_MAX;

    const fillDayFromLog = () =>
        updateDay(
            () =>
                loggedEntries.map((entry) =>
                    plannedMealOf(toPortion(entry), entry.moment, isRecipe(entry)),
                ),
            createUndoToastCallback(
                t('nutrition.day.copied', { name: formatFoods(loggedEntries) }),
            ),
        );

    const duplicatePlan = () => {
        const name = truncateText(
            t('nutrition.plan.copyName', { name: plan.name }),
            NAME_MAX_LENGTH,
        );
        activatePlan({ ...plan, id: createId(), name });
    };

    const createPlan = () =>
        activatePlan(
            createEmptyPlan(createId(), `${t('nutrition.plan.defaultName')} ${plans.length + 1}`),
        );

    const switchItems = plans
        .filter(({ id }) => id !== plan.id)
        .map((otherPlan): MenuItem => ({
            label: t('nutrition.plan.switchTo', { name: otherPlan.name }),
            icon: 'swap-horizontal',
            onPress: () => activatePlan(otherPlan),
        }));

    const openPlanMenu = () =>
        openMenu({
            title: plan.name,
            items: [
                getPlannedMeals(plan, weekday).length > 0 && {
                    label: t('nutrition.day.copyDay'),
                    icon: 'copy-outline',
                    onPress: () => setSheet({ kind: 'copy' }),
                },
                canFillFromLog && {
                    label: t('nutrition.plan.fromLog'),
                    detail: `${formatDay(latestDate, today)} · ${formatFoods(loggedEntries)}`,
                    icon: 'repeat',
                    onPress: fillDayFromLog,
                },
                {
                    label: t('common.share'),
                    icon: plan.locked ? 'lock-closed-outline' : 'share-outline',
                    detail: plan.locked ? t('nutrition.locked') : undefined,
                    isDisabled: plan.locked,
                    onPress: () => navigator.navigate('Share', { mealPlan: true }),
                },
                {
                    label: t('nutrition.plan.rename'),
                    icon: 'create-outline',
                    onPress: () => setSheet({ kind: 'rename' }),
                },
                {
                    label: t('nutrition.plan.duplicate'),
                    icon: 'duplicate-outline',
                    onPress: duplicatePlan,
                },
                { label: t('nutrition.plan.another'), icon: 'add', onPress: createPlan },
                ...switchItems,
                {
                    label: t('nutrition.plan.delete'),
                    icon: 'trash-outline',
                    isDestructive: true,
                    onPress: () =>
                        editPlans({ remove: [plan.id] }, createDeletedToastCallback(plan.name)),
                },
            ],
        });

    const openMealMenu = (moment: Moment) =>
        openMenu({
            title: formatMoment(moment),
            items: [
                {
                    label: t('nutrition.day.copyTo'),
                    icon: 'copy-outline',
                    onPress: () => setSheet({ kind: 'copy', moment }),
                },
                {
                    label: t('common.delete'),
                    icon: 'trash-outline',
                    isDestructive: true,
                    onPress: () =>
                        updateDay(
                            (meals) => meals.filter((meal) => meal.moment !== moment),
                            createDeletedToastCallback(formatMoment(moment)),
                        ),
                },
            ],
        });

    const closeSheet = () => setSheet(null);
    const sheets = (
        <>
            {menu}
            {sheet?.kind === 'rename' && <RenamePlanSheet plan={plan} onClose={closeSheet} />}
            {sheet?.kind === 'copy' && (
                <CopyMealsSheet
                    plan={plan}
                    sourceWeekday={weekday}
                    moment={sheet.moment}
                    onClose={closeSheet}
                />
            )}
        </>
    );
    return { sheets, openPlanMenu, openMealMenu };
};
