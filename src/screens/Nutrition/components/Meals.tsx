import { useState } from 'react';
import { Stack } from '@src/components/layout/Stack/Stack';
import { MealCard } from '@src/components/nutrition/MealCard/MealCard';
import { PlannedRows } from '@src/components/nutrition/PlannedRows/PlannedRows';
import { PortionRow } from '@src/components/nutrition/PortionRow/PortionRow';
import { getPlannedMeals, listPendingMeals } from '@src/core/nutrition/mealPlan';
import type { MealSlot } from '@src/core/nutrition/moments';
import { MOMENTS, type FoodEntry, type Moment } from '@src/core/nutrition/records';
import { weekdayOf, type LocalDate } from '@src/core/time/localDate';
import { useLogPortions } from '@src/data/nutrition/foodLog';
import { useActiveMealPlan } from '@src/data/nutrition/mealPlans';
import { useNavigator } from '@src/navigation/params';
import { EntrySheet } from './EntrySheet';

interface MealsProps {
    date: LocalDate;
    entries: FoodEntry[];
    /** Today also lists the planned meals that have not been logged. */
    isToday: boolean;
    onOpenMenu: (slot: MealSlot, entries: FoodEntry[]) => void;
}

export const Meals = ({ date, entries, isToday, onOpenMenu }: MealsProps) => {
    const navigator = useNavigator();
    const logPortions = useLogPortions();
    const plan = useActiveMealPlan().data;
    const [editedEntry, setEditedEntry] = useState<FoodEntry | null>(null);
    const plannedMeals = isToday ? getPlannedMeals(plan, weekdayOf(date)) : [];

    const renderMoment = (moment: Moment) => {
        const slot = { date, moment };
        const momentEntries = entries.filter((entry) => entry.moment === moment);
        const pendingMeals = listPendingMeals(plannedMeals, entries, moment);
        return (
            <MealCard
                key={moment}
                moment={moment}
                items={momentEntries}
                onAdd={() => navigator.navigate('AddFood', slot)}
                onOpenMenu={() => onOpenMenu(slot, momentEntries)}
            >
                {momentEntries.map((entry) => (
                    <PortionRow
                        key={entry.id}
                        portion={entry}
                        onPress={() => setEditedEntry(entry)}
                    />
                ))}
                {pendingMeals.length > 0 && (
                    <PlannedRows
                        isInLog
                        moment={moment}
                        meals={pendingMeals}
                        uneatenMeals={pendingMeals}
                        onEat={(portions, onSaved) =>
                            logPortions({ ...slot, portions, source: 'recipe' }, onSaved)
                        }
                    />
                )}
            </MealCard>
        );
    };

    return (
        <Stack gap="small">
            {MOMENTS.map(renderMoment)}
            {editedEntry && <EntrySheet entry={editedEntry} onClose={() => setEditedEntry(null)} />}
        </Stack>
    );
};
