import { useState } from 'react';
import { Stack } from '@src/components/layout/Stack/Stack';
import { MealCard } from '@src/components/nutrition/MealCard/MealCard';
import { PlannedRows } from '@src/components/nutrition/PlannedRows/PlannedRows';
import { useUndoToast } from '@src/components/nutrition/useUndoToast';
import { mealsLeft } from '@src/core/nutrition/mealPlan';
import { MOMENTS, type Moment, type PlannedMeal } from '@src/core/nutrition/records';
import { weekdayOf } from '@src/core/time/localDate';
import { useToday } from '@src/data/device';
import { useLogPortions, useNutritionDay } from '@src/data/nutrition/foodLog';
import { useUpdatePlannedDay } from '@src/data/nutrition/mealPlans';
import { PlannedMealSheet } from './PlannedMealSheet';

interface PlannedDayProps {
    meals: PlannedMeal[];
    weekday: number;
    onAdd: (moment: Moment) => void;
    onOpenMenu: (moment: Moment) => void;
}

export const PlannedDay = ({ meals, weekday, onAdd, onOpenMenu }: PlannedDayProps) => {
    const today = useToday();
    const todayEntries = useNutritionDay(today).data?.entries;
    const logPortions = useLogPortions();
    const updateDay = useUpdatePlannedDay(weekday);
    const { createDeletedToastCallback } = useUndoToast();
    const [editedIndex, setEditedIndex] = useState<number | null>(null);
    const editedMeal = editedIndex === null ? undefined : meals[editedIndex];
    const uneatenMeals =
        weekday === weekdayOf(today) && todayEntries ? mealsLeft(meals, todayEntries) : undefined;

    const renderMoment = (moment: Moment) => {
        const momentMeals = meals.filter((meal) => meal.moment === moment);
        return (
            <MealCard
                key={moment}
                moment={moment}
                items={momentMeals}
                onAdd={() => onAdd(moment)}
                onOpenMenu={() => onOpenMenu(moment)}
            >
                {momentMeals.length > 0 && (
                    <PlannedRows
                        moment={moment}
                        meals={momentMeals}
                        uneatenMeals={uneatenMeals}
                        onEat={(portions, onSaved) =>
                            logPortions(
                                { date: today, moment, portions, source: 'recipe' },
                                onSaved,
                            )
                        }
                        onOpen={(meal) => setEditedIndex(meals.indexOf(meal))}
                    />
                )}
            </MealCard>
        );
    };

    return (
        <Stack gap="small">
            {MOMENTS.map(renderMoment)}
            {editedMeal && (
                <PlannedMealSheet
                    meal={editedMeal}
                    onSave={(updatedMeal) =>
                        updateDay((savedMeals) =>
                            savedMeals.map((meal, index) =>
                                index === editedIndex ? updatedMeal : meal,
                            ),
                        )
                    }
                    onDelete={() =>
                        updateDay(
                            (savedMeals) => savedMeals.filter((_, index) => index !== editedIndex),
                            createDeletedToastCallback(editedMeal.text),
                        )
                    }
                    onClose={() => setEditedIndex(null)}
                />
            )}
        </Stack>
    );
};
