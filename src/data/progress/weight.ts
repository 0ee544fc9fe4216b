import { keepPreviousData, useQuery } from '@tanstack/react-query';
import type { LocalDate } from '@src/core/time/localDate';
import { createWeightService } from '@src/services/progress/weight';
import { useService } from '../context';
import { useUndoableMutation } from '../nutrition/undoableMutation';

/** `data` is `null` before the first weigh-in. */
export const useWeightOverview = (today: LocalDate) => {
    const { getOverview } = useService(createWeightService);
    return useQuery({
        queryKey: ['weightOverview', today],
        queryFn: () => getOverview(today),
        placeholderData: keepPreviousData,
        meta: { tables: ['weightLogs', 'foodEntries', 'targets'] },
    });
};

export type WeightOverview = NonNullable<ReturnType<typeof useWeightOverview>['data']>;

export const useWeightChartPoints = (today: LocalDate, dayCount: number | null) => {
    const { listChartPoints } = useService(createWeightService);
    return useQuery({
        queryKey: ['weightChartPoints', today, dayCount],
        queryFn: () => listChartPoints(today, dayCount),
        placeholderData: keepPreviousData,
        meta: { tables: ['weightLogs'] },
    });
};

export const useLatestWeighIns = (limit: number) => {
    const { listLatest } = useService(createWeightService);
    return useQuery({
        queryKey: ['latestWeighIns', limit],
        queryFn: () => listLatest(limit),
        placeholderData: keepPreviousData,
        meta: { tables: ['weightLogs'] },
    });
};

export const useSaveWeighIn = () =>
    useUndoableMutation(useService(createWeightService).saveWeighIn);

export const useDeleteWeighIn = () =>
    useUndoableMutation(useService(createWeightService).deleteWeighIn);
