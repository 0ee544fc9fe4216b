import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { fastingWindowAt } from '@src/core/nutrition/fasting';
import type { FastingPlan } from '@src/core/nutrition/records';
import { createFastingService } from '@src/services/nutrition/fasting';
import { useService, useServiceContext } from '../context';
import { useClockValue, useNotificationPermission } from '../device';
import { useUndoableMutation } from './undoableMutation';

export const useFastingPlan = () =>
    useQuery({
        queryKey: ['fastingPlan'],
        queryFn: useService(createFastingService).getPlan,
        meta: { tables: ['fastingPlans'] },
    });

/** The current window, or `null`. The caller re-renders every `intervalMs` while one is open. */
export const useFastingWindow = (plan: FastingPlan, intervalMs: number) => {
    useClockValue((now) => fastingWindowAt(plan, now) && Math.floor(now / intervalMs), intervalMs);
    return fastingWindowAt(plan, useServiceContext().now());
};

export const useFastingHistory = (limit: number) => {
    const { listFasts } = useService(createFastingService);
    return useQuery({
        queryKey: ['fasts', limit],
        queryFn: () => listFasts(limit),
        placeholderData: keepPreviousData,
        meta: { tables: ['fasts'] },
    });
};

export const useSetFastingSchedule = () =>
    useUndoableMutation(useService(createFastingService).setSchedule);
export const useEndFast = () => useUndoableMutation(useService(createFastingService).endFast);
export const useEditFasts = () => useUndoableMutation(useService(createFastingService).editFasts);

/** Also requests the notification permission, which the end alert needs. */
export const useStartFast = () => {
    const startFast = useUndoableMutation(useService(createFastingService).startFast);
    const { request: requestPermission } = useNotificationPermission();
    return (...args: Parameters<typeof startFast>) => {
        startFast(...args);
        requestPermission();
    };
};
