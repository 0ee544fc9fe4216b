import { useNavigationState } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Instructions } from '@src/components/exercises/Instructions/Instructions';
import { EmptyState } from '@src/components/layout/EmptyState/EmptyState';
import { Pending } from '@src/components/layout/Loaded/Loaded';
import { Page } from '@src/components/layout/Page/Page';
import { useCustomExercises, useExerciseLibrary } from '@src/data/exercises';
import type { ScreenProps } from '@src/navigation/params';
import { AddToRoutine } from './components/AddToRoutine';
import { Alternatives } from './components/Alternatives';
import { CustomExerciseActions } from './components/CustomExerciseActions';
import { DefaultsCard } from './components/DefaultsCard';
import { ExerciseHeading } from './components/ExerciseHeading';
import { ExerciseVideos } from './components/ExerciseVideos';
import { MusclesCard } from './components/MusclesCard';
import { ProgressLink } from './components/ProgressLink';

/** These hold an unsaved draft, which would overwrite an exercise added from this screen. */
const EDITING_ROUTES = ['RoutineEditor', 'PickExercises'];

export const ExerciseScreen = ({ route: { params } }: ScreenProps<'Exercise'>) => {
    const { t } = useTranslation();
    const library = useExerciseLibrary();
    const customExercises = useCustomExercises();
    const isEditorOpen = useNavigationState(({ routes }) =>
        routes.some(({ name }) => EDITING_ROUTES.includes(name)),
    );
    const title = t('exercises.detail.title');

    if (!library.data || !customExercises.data) {
        return (
            <Page title={title}>
                <Pending queries={[library, customExercises]} />
            </Page>
        );
    }

    const exercise = library.data.byId.get(params.exerciseId);
    if (!exercise) {
        return (
            <Page title={title}>
                <EmptyState
                    icon="help-circle-outline"
                    title={t('exercises.detail.unknown')}
                    message={t('exercises.detail.unknownHint')}
                />
            </Page>
        );
    }

    const custom = customExercises.data.find(({ id }) => id === exercise.id);
    return (
        <Page
            title={title}
            footer={!isEditorOpen && !custom?.isArchived && <AddToRoutine exercise={exercise} />}
        >
            <ExerciseHeading exercise={exercise} />
            {custom && <CustomExerciseActions exercise={custom} library={library.data} />}
            <ExerciseVideos key={exercise.id} exercise={exercise} />
            <Instructions exercise={exercise} />
            <ProgressLink exerciseId={exercise.id} />
            <MusclesCard exercise={exercise} />
            {!custom && <DefaultsCard exercise={exercise} />}
            <Alternatives exercise={exercise} library={library.data} />
        </Page>
    );
};
