import { useMutation, useQuery } from '@tanstack/react-query';
import { createRoutineService } from '@src/services/routines';
import { useService } from './context';

export const useRoutines = () =>
    useQuery({
        queryKey: ['routines'],
        queryFn: useService(createRoutineService).list,
        meta: { tables: ['routines'] },
    });

export const useAddRoutines = () =>
    useMutation({ mutationFn: useService(createRoutineService).add });

export const useUpdateRoutine = () =>
    useMutation({ mutationFn: useService(createRoutineService).update });

export const useDuplicateRoutine = () =>
    useMutation({ mutationFn: useService(createRoutineService).duplicate });

export const useDeleteRoutine = () =>
    useMutation({ mutationFn: useService(createRoutineService).remove });
