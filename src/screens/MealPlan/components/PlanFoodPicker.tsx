import { upperFirst } from 'es-toolkit';
import { useState } from 'react';
import { FoodPickerSheet } from '@src/components/nutrition/FoodPicker/FoodPickerSheet';
import { MomentPicker } from '@src/components/nutrition/MomentPicker/MomentPicker';
import { plannedMealOf, portionOfMeal } from '@src/core/nutrition/mealPlan';
import {
    PLANNED_MEALS_PER_DAY_MAX,
    type Moment,
    type PlannedMeal,
    type Portion,
} from '@src/core/nutrition/records';
import { useFoodLibrary, useIsRecipe } from '@src/data/nutrition/foods';
import { useUpdatePlannedDay } from '@src/data/nutrition/mealPlans';
import { useFormat } from '@src/i18n/format';

interface PlanFoodPickerProps {
    /** The meals that are already planned on `weekday`. */
    meals: PlannedMeal[];
    weekday: number;
    initialMoment: Moment;
    onClose: () => void;
}

export const PlanFoodPicker = ({ meals, weekday, initialMoment, onClose }: PlanFoodPickerProps) => {
    const format = useFormat();
    const [moment, setMoment] = useState(initialMoment);
    const libraryQuery = useFoodLibrary(moment);
    const isRecipe = useIsRecipe();
    const updateDay = useUpdatePlannedDay(weekday);

    const addPortions = (portions: Portion[]) => {
        const addedMeals = portions.map((portion) =>
            plannedMealOf(portion, moment, isRecipe(portion)),
        );
        updateDay((savedMeals) => [...savedMeals, ...addedMeals]);
    };

    return (
        <FoodPickerSheet
            title={upperFirst(format.weekday(weekday, 'long'))}
            libraryQuery={libraryQuery}
            addedPortions={meals.filter((meal) => meal.moment === moment).map(portionOfMeal)}
            remainingCapacity={PLANNED_MEALS_PER_DAY_MAX - meals.length}
            onAdd={addPortions}
            onClose={onClose}
        >
            <MomentPicker value={moment} onChange={setMoment} />
        </FoodPickerSheet>
    );
};
