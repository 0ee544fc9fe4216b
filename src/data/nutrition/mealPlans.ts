import { useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { getPlannedMeals, withDay } from '@src/core/nutrition/mealPlan';
import type { PlannedMeal } from '@src/core/nutrition/records';
import { createMealPlanService } from '@src/services/nutrition/mealPlans';
import { createShoppingChecklistStore } from '@src/state/shoppingChecklist';
import { useService } from '../context';
import { useUndoableMutation } from './undoableMutation';

/** `data` is `null` if the user has no plan. */
export const useActiveMealPlan = () =>
    useQuery({
        queryKey: ['activeMealPlan'],
        queryFn: useService(createMealPlanService).getActivePlan,
        meta: { tables: ['mealPlans'] },
    });

export const useMealPlans = () =>
    useQuery({
        queryKey: ['mealPlans'],
        queryFn: useService(createMealPlanService).listPlans,
        meta: { tables: ['mealPlans'] },
    });

export const useActivateMealPlan = () =>
    useUndoableMutation(useService(createMealPlanService).activatePlan);

export const useEditMealPlans = () =>
    useUndoableMutation(useService(createMealPlanService).editPlans);

export const useShoppingChecklist = (planId: string | null) => {
    const store = useService(createShoppingChecklistStore);
    const checklist = useStore(store);
    return {
        checkedKeys: checklist.planId === planId ? checklist.checkedKeys : [],
        setCheckedKeys: (checkedKeys: string[]) => void store.setState({ planId, checkedKeys }),
    };
};

/** Returns a function that replaces the active plan's meals on `weekday` with `update(meals)`. */
export const useUpdatePlannedDay = (weekday: number) => {
    const { updateActivePlan } = useService(createMealPlanService);
    return useUndoableMutation((update: (meals: PlannedMeal[]) => PlannedMeal[]) =>
        updateActivePlan((plan) => withDay(plan, weekday, update(getPlannedMeals(plan, weekday)))),
    );
};
