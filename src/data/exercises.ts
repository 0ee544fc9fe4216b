import { useQuery } from '@tanstack/react-query';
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
