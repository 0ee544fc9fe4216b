import { useMutation, useQuery } from '@tanstack/react-query';
import { createExerciseService } from '@src/services/exercises';
import { useService } from './context';
import { useProfile } from './profile';

export const useExerciseLibrary = () => {
    const { language } = useProfile();
    const { library } = useService(createExerciseService);
    return useQuery({
        queryKey: ['exerciseLibrary', language],
        queryFn: () => library(language),
        structuralSharing: false,
        meta: { tables: ['customExercises'] },
    });
};

export const useExerciseSearch = () => {
    const { language } = useProfile();
    const { loadSearch } = useService(createExerciseService);
    return useQuery({
        queryKey: ['exerciseSearch', language],
        queryFn: () => loadSearch(language),
        structuralSharing: false,
        meta: { tables: ['customExercises', 'routines', 'sessionExercises'] },
    });
};

export const useCustomExercises = () =>
    useQuery({
        queryKey: ['customExercises'],
        queryFn: useService(createExerciseService).listCustom,
        meta: { tables: ['customExercises'] },
    });

export const useCreateCustomExercise = () =>
    useMutation({ mutationFn: useService(createExerciseService).createCustom });

export const useUpdateCustomExercise = () =>
    useMutation({ mutationFn: useService(createExerciseService).updateCustom });
