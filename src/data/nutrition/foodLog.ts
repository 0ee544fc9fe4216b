import { keepPreviousData, useQuery } from '@tanstack/react-query';
import type { MealSlot } from '@src/core/nutrition/moments';
import type { LocalDate } from '@src/core/time/localDate';
import { createFoodLogService } from '@src/services/nutrition/foodLog';
import { useService } from '../context';
import { useUndoableMutation } from './undoableMutation';

/** Keeps the previous day's data while `date` loads, so render with `data.date`. */
export const useNutritionDay = (date: LocalDate) => {
    const { getDay } = useService(createFoodLogService);
    return useQuery({
        queryKey: ['nutritionDay', date],
        queryFn: () => getDay(date),
        placeholderData: keepPreviousData,
        meta: { tables: ['foodEntries', 'waterLogs', 'targets'] },
    });
};

export const useDailyTotals = (from: LocalDate, to: LocalDate) => {
    const { listDailyTotals } = useService(createFoodLogService);
    return useQuery({
        queryKey: ['dailyFoodTotals', from, to],
        queryFn: () => listDailyTotals(from, to),
        meta: { tables: ['foodEntries'] },
    });
};

export const useFrequentPortions = (slot: MealSlot) => {
    const { listFrequentPortions } = useService(createFoodLogService);
    return useQuery({
        queryKey: ['frequentPortions', slot],
        queryFn: () => listFrequentPortions(slot),
        meta: { tables: ['foodEntries'] },
    });
};

export const useTargetsHistory = () =>
    useQuery({
        queryKey: ['targetsHistory'],
        queryFn: useService(createFoodLogService).listTargets,
        meta: { tables: ['targets'] },
    });

export const useLogPortions = () =>
    useUndoableMutation(useService(createFoodLogService).logPortions);
export const useCopyEntries = () =>
    useUndoableMutation(useService(createFoodLogService).copyEntries);
export const useEditEntries = () =>
    useUndoableMutation(useService(createFoodLogService).editEntries);
export const useLogWater = () => useUndoableMutation(useService(createFoodLogService).logWater);
export const useRemoveWaterLog = () =>
    useUndoableMutation(useService(createFoodLogService).removeWaterLog);
export const useSaveTargets = () =>
    useUndoableMutation(useService(createFoodLogService).saveTargets);
