import { useMutation, queryOptions, useQuery } from '@tanstack/react-query';
import type { ServiceContext } from '@src/services/context';
import { createRoutineService } from '@src/services/routines';
import { useService, useServiceContext } from './context';

export const createRoutinesQuery = ({ resolve }: ServiceContext) =>
    queryOptions({
        queryKey: ['routines'],
        queryFn: resolve(createRoutineService).list,
        meta: { tables: ['routines'] },
    });

export const useRoutines = () => useQuery(createRoutinesQuery(useServiceContext()));

export const useAddRoutines = () =>
    useMutation({ mutationFn: useService(createRoutineService).add });

export const useUpdateRoutine = () =>
    useMutation({ mutationFn: useService(createRoutineService).update });

export const useDuplicateRoutine = () =>
    useMutation({ mutationFn: useService(createRoutineService).duplicate });

export const useDeleteRoutine = () =>
    useMutation({ mutationFn: useService(createRoutineService).remove });
