import { useMutation, useQuery } from '@tanstack/react-query';
import { selectMomentToLog, type MealSlot } from '@src/core/nutrition/moments';
import { MINUTE_MS } from '@src/core/time/localDate';
import { createReminderService } from '@src/services/nutrition/reminders';
import { useService } from '../context';
import { useClockValue, useToday } from '../device';
import { useNutritionDay } from './foodLog';

export const useReminders = () =>
    useQuery({
        queryKey: ['reminders'],
        queryFn: useService(createReminderService).listReminders,
        meta: { tables: ['reminders'] },
    });

export const useSaveReminder = () =>
    useMutation({ mutationFn: useService(createReminderService).saveReminder });

/** Today's date, and the moment to preselect now. */
export const useCurrentMealSlot = (): MealSlot => {
    const date = useToday();
    const { data: reminders = [] } = useReminders();
    const entries = useNutritionDay(date).data?.entries ?? [];
    const moment = useClockValue((now) => selectMomentToLog(now, reminders, entries), MINUTE_MS);
    return { date, moment };
};
