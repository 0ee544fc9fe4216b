import { useTranslation } from 'react-i18next';
import { ExerciseBrowser } from '@src/components/exercises/ExerciseBrowser/ExerciseBrowser';
import { ExerciseRow } from '@src/components/exercises/ExerciseRow/ExerciseRow';
import { Pending } from '@src/components/layout/Loaded/Loaded';
import { useCreateCustomExercise, useExerciseSearch } from '@src/data/exercises';
import { useNavigator } from '@src/navigation/params';

export const ExercisesScreen = () => {
    const { t } = useTranslation();
    const navigator = useNavigator();
    const exerciseSearch = useExerciseSearch();
    const createExercise = useCreateCustomExercise();
    const openExercise = (exerciseId: string) => navigator.navigate('Exercise', { exerciseId });
    return (
        <ExerciseBrowser
            title={t('common.drawer.Exercises')}
            exerciseSearch={exerciseSearch.data}
            fallback={<Pending queries={[exerciseSearch]} />}
            renderExercise={(exercise) => (
                <ExerciseRow exercise={exercise} onPress={() => openExercise(exercise.id)} />
            )}
            isCreating={createExercise.isPending}
            onCreate={(draft, closeSheet) =>
                createExercise.mutate(draft, {
                    onSuccess: ({ id }) => {
                        closeSheet();
                        openExercise(id);
                    },
                })
            }
        />
    );
};
