import { keepPreviousData, useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';
import {
    createHistoryService,
    type MetricSeriesRequest,
    type SessionCursor,
} from '@src/services/history';
import { useService } from './context';

const meta = { tables: ['sessions'] } as const;

export const useSessionHistory = () => {
    const { listPage } = useService(createHistoryService);
    return useInfiniteQuery({
        queryKey: ['sessionHistory'],
        queryFn: ({ pageParam }) => listPage(pageParam),
        initialPageParam: null as SessionCursor | null,
        getNextPageParam: (page) => page.nextCursor,
        select: ({ pages }) => pages.flatMap((page) => page.sessions),
        meta,
    });
};

/** `data` is `null` when `sessionId` is undefined or the session was deleted. */
export const useSessionDetails = (sessionId: string | undefined) => {
    const { getSessionDetails } = useService(createHistoryService);
    return useQuery({
        queryKey: ['sessionDetails', sessionId],
        queryFn: () => (sessionId === undefined ? null : getSessionDetails(sessionId)),
        meta,
    });
};

export const useExerciseProgress = (exerciseId: string) => {
    const { getExerciseProgress } = useService(createHistoryService);
    return useQuery({
        queryKey: ['exerciseProgress', exerciseId],
        queryFn: () => getExerciseProgress(exerciseId),
        meta,
    });
};

export const useMetricSeries = (request: MetricSeriesRequest) => {
    const { getMetricSeries } = useService(createHistoryService);
    return useQuery({
        queryKey: ['metricSeries', request],
        queryFn: () => getMetricSeries(request),
        placeholderData: keepPreviousData,
        meta,
    });
};

export const useSaveSession = () =>
    useMutation({ mutationFn: useService(createHistoryService).saveSession });

export const useDeleteSession = () =>
    useMutation({ mutationFn: useService(createHistoryService).deleteSession });

export const useSaveAsRoutine = () =>
    useMutation({ mutationFn: useService(createHistoryService).saveAsRoutine });
