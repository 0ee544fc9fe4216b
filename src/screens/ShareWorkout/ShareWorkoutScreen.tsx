import { useTranslation } from 'react-i18next';
import { EmptyState } from '@src/components/layout/EmptyState/EmptyState';
import { Pending } from '@src/components/layout/Loaded/Loaded';
import { Page } from '@src/components/layout/Page/Page';
import { PosterPage } from '@src/components/progress/Poster/PosterPage';
import { useExerciseLibrary } from '@src/data/exercises';
import { useSessionDetails } from '@src/data/history';
import { useShareImage } from '@src/data/progress/shareImage';
import { useNavigator, type ScreenProps } from '@src/navigation/params';
import { WorkoutPoster } from './components/WorkoutPoster';

export const ShareWorkoutScreen = ({ route }: ScreenProps<'ShareWorkout'>) => {
    const { t } = useTranslation();
    const navigator = useNavigator();
    const detailsQuery = useSessionDetails(route.params.sessionId);
    const libraryQuery = useExerciseLibrary();
    const shareImage = useShareImage('workout');
    const details = detailsQuery.data;
    const title = t('progress.poster.shareWorkout');

    if (!details || !libraryQuery.data) {
        return (
            <Page title={title}>
                {details === null ? (
                    <EmptyState icon="time-outline" title={t('history.workout.missing')} />
                ) : (
                    <Pending queries={[detailsQuery, libraryQuery]} />
                )}
            </Page>
        );
    }
    return (
        <PosterPage title={title} onShare={shareImage} onClose={() => navigator.goBack()}>
            <WorkoutPoster
                session={details.session}
                recordCount={details.newRecords.length}
                library={libraryQuery.data}
            />
        </PosterPage>
    );
};
