import { keepPreviousData, useQuery } from '@tanstack/react-query';
import type { Period } from '@src/core/progress/periods';
import type { LocalDate } from '@src/core/time/localDate';
import { createStatsService } from '@src/services/progress/stats';
import { useService } from '../context';

const DAY_TOTALS_TABLES = ['sessions', 'foodEntries', 'waterLogs', 'fasts', 'targets'] as const;

/** Keeps the previous data while `period` loads, so render with `data.period`. */
export const useCalendar = (period: Period) => {
    const { getCalendar } = useService(createStatsService);
    return useQuery({
        queryKey: ['calendar', period],
        queryFn: () => getCalendar(period),
        placeholderData: keepPreviousData,
        meta: { tables: DAY_TOTALS_TABLES },
    });
};

/** Keeps the previous data while `period` loads, so render with `data.period`. */
export const usePeriodStats = (period: Period, today: LocalDate) => {
    const { getPeriodStats } = useService(createStatsService);
    return useQuery({
        queryKey: ['periodStats', period, today],
        queryFn: () => getPeriodStats(period, today),
        placeholderData: keepPreviousData,
        meta: { tables: DAY_TOTALS_TABLES },
    });
};

/** Keeps the previous data while `date` loads, so render with `data.date`. */
export const useDayDetails = (date: LocalDate) => {
    const { getDayDetails } = useService(createStatsService);
    return useQuery({
        queryKey: ['dayDetails', date],
        queryFn: () => getDayDetails(date),
        placeholderData: keepPreviousData,
        meta: { tables: [...DAY_TOTALS_TABLES, 'weightLogs'] },
    });
};

export type DayDetails = NonNullable<ReturnType<typeof useDayDetails>['data']>;
