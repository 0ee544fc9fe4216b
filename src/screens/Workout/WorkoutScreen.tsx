import { useTranslation } from 'react-i18next';
import { Pending } from '@src/components/layout/Loaded/Loaded';
import { Page } from '@src/components/layout/Page/Page';
import { SessionReport } from '@src/components/training/SessionReport/SessionReport';
import { useExerciseLibrary } from '@src/data/exercises';
import { useSessionDetails } from '@src/data/history';
import { useNavigator, type ScreenProps } from '@src/navigation/params';
import { useSessionMenu } from './hooks/useSessionMenu';

export const WorkoutScreen = ({ route }: ScreenProps<'Workout'>) => {
    const { t } = useTranslation();
    const navigator = useNavigator();
    const detailsQuery = useSessionDetails(route.params.sessionId);
    const libraryQuery = useExerciseLibrary();
    const [sessionMenu, openSessionMenu] = useSessionMenu();
    const details = detailsQuery.data;

    return (
        <Page
            title={t('history.workout.title')}
            actions={
                details
                    ? [
                          {
                              icon: 'share-outline',
                              label: t('common.share'),
                              onPress: () => navigator.navigate('ShareWorkout', route.params),
                          },
                          {
                              icon: 'ellipsis-horizontal',
                              label: t('common.moreOptions'),
                              onPress: () => openSessionMenu(details.session),
                          },
                      ]
                    : []
            }
        >
            {details === undefined || !libraryQuery.data ? (
                <Pending queries={[detailsQuery, libraryQuery]} />
            ) : (
                <SessionReport
                    details={details}
                    library={libraryQuery.data}
                    onOpenExercise={(exerciseId) =>
                        navigator.push('ExerciseProgress', { exerciseId })
                    }
                />
            )}
            {sessionMenu}
        </Page>
    );
};
