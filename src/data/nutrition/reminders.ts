import { useMutation, useQuery } from '@tanstack/react-query';
import { momentAt, type MealSlot } from '@src/core/nutrition/moments';
import { MINUTE_MS } from '@src/core/time/localDate';
import { createReminderService } from '@src/services/nutrition/reminders';
import { useService } from '../context';
import { useClockValue, useToday } from '../device';

export const useReminders = () =>
    useQuery({
        queryKey: ['reminders'],
        queryFn: useService(createReminderService).listReminders,
        meta: { tables: ['reminders'] },
    });

export const useSaveReminder = () =>
    useMutation({ mutationFn: useService(createReminderService).saveReminder });

/** Today's date, and the moment whose time is closest to now. */
export const useCurrentMealSlot = (): MealSlot => {
    const { data: reminders = [] } = useReminders();
    return {
        date: useToday(),
        moment: useClockValue((now) => momentAt(now, reminders), MINUTE_MS),
    };
};
