import { useTranslation } from 'react-i18next';
import { Stack } from '@src/components/layout/Stack/Stack';
import { PortionRow } from '@src/components/nutrition/PortionRow/PortionRow';
import { useFoodFormat } from '@src/components/nutrition/useFoodFormat';
import { useUndoToast } from '@src/components/nutrition/useUndoToast';
import { Text } from '@src/components/ui/Text/Text';
import { getPlannedMeals, portionOfMeal } from '@src/core/nutrition/mealPlan';
import type { MealSlot } from '@src/core/nutrition/moments';
import { foodKeyOf } from '@src/core/nutrition/recents';
import type { FoodEntry, Portion } from '@src/core/nutrition/records';
import { weekdayOf } from '@src/core/time/localDate';
import { useEditEntries, useFrequentPortions, useLogPortions } from '@src/data/nutrition/foodLog';
import { useActiveMealPlan } from '@src/data/nutrition/mealPlans';

const MAX_FREQUENT_COUNT = 3;

/** Checkboxes that log the foods planned for `slot`, or else the foods most often logged there. */
export const MealShortcuts = ({ slot, entries }: { slot: MealSlot; entries: FoodEntry[] }) => {
    const { t } = useTranslation();
    const { formatMoment } = useFoodFormat();
    const logPortions = useLogPortions();
    const editEntries = useEditEntries();
    const { createAddedToastCallback, createDeletedToastCallback } = useUndoToast();
    const { data: plan } = useActiveMealPlan();
    const { data: frequentPortions = [] } = useFrequentPortions(slot);

    const plannedPortions = getPlannedMeals(plan, weekdayOf(slot.date))
        .filter(({ moment }) => moment === slot.moment)
        .map(portionOfMeal);
    const isPlanned = plannedPortions.length > 0;
    const portions = isPlanned ? plannedPortions : frequentPortions.slice(0, MAX_FREQUENT_COUNT);
    if (portions.length === 0) return null;

    const renderRow = (portion: Portion, index: number) => {
        const loggedEntry = entries.findLast(
            (entry) => entry.moment === slot.moment && foodKeyOf(entry) === foodKeyOf(portion),
        );
        const toggleEntry = () =>
            loggedEntry
                ? editEntries(
                      { remove: [loggedEntry.id] },
                      createDeletedToastCallback(loggedEntry.name),
                  )
                : logPortions(
                      { ...slot, portions: [portion] },
                      createAddedToastCallback([portion], slot.moment),
                  );
        return (
            <PortionRow
                key={index}
                role="checkbox"
                portion={loggedEntry ?? portion}
                isChecked={!!loggedEntry}
                onPress={toggleEntry}
            />
        );
    };

    return (
        <Stack gap="none">
            <Text variant="label" color="muted">
                {t(isPlanned ? 'nutrition.day.plannedAt' : 'nutrition.day.frequentAt', {
                    meal: formatMoment(slot.moment),
                })}
            </Text>
            {portions.map(renderRow)}
        </Stack>
    );
};
