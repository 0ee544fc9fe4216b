import { useMutation, useQuery } from '@tanstack/react-query';
import type { LocalDate } from '@src/core/time/localDate';
import { createStreakService } from '@src/services/progress/streaks';
import { useService } from '../context';

export const useStreaks = (today: LocalDate) => {
    const { getStreaks } = useService(createStreakService);
    return useQuery({
        queryKey: ['streaks', today],
        queryFn: () => getStreaks(today),
        meta: { tables: ['sessions', 'routines', 'milestones'] },
    });
};

export const usePendingMilestone = () =>
    useQuery({
        queryKey: ['pendingMilestone'],
        queryFn: useService(createStreakService).getPendingMilestone,
        meta: { tables: ['pendingMilestones', 'milestones'] },
    });

export const useMarkCelebrated = () =>
    useMutation({ mutationFn: useService(createStreakService).markCelebrated });
