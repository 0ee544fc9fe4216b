import { useTranslation } from 'react-i18next';
import { Pending } from '@src/components/layout/Loaded/Loaded';
import { Page } from '@src/components/layout/Page/Page';
import { SessionReport } from '@src/components/training/SessionReport/SessionReport';
import { Button } from '@src/components/ui/Button/Button';
import { IconButton, type IconButtonProps } from '@src/components/ui/IconButton/IconButton';
import { getProgrammeChange } from '@src/core/timer/changes';
import { useExerciseLibrary } from '@src/data/exercises';
import { useSessionDetails } from '@src/data/history';
import { useRoutines } from '@src/data/routines';
import { useWorkoutState } from '@src/data/workout';
import { useNavigator, type ScreenProps } from '@src/navigation/params';
import { useTheme } from '@src/theme/theme';
import { RoutineUpdates } from './components/RoutineUpdates';
import { SaveAsRoutineButton } from './components/SaveAsRoutineButton';

export const SummaryScreen = ({ route }: ScreenProps<'Summary'>) => {
    const { sessionId } = route.params;
    const { t } = useTranslation();
    const { hasShortLines } = useTheme();
    const navigator = useNavigator();
    const detailsQuery = useSessionDetails(sessionId);
    const libraryQuery = useExerciseLibrary();
    const routinesQuery = useRoutines();
    const details = detailsQuery.data;
    const routine = routinesQuery.data?.find(({ id }) => id === details?.session.routineId);
    const liveSession = useWorkoutState(({ finished }) => finished?.liveSession);
    const programmeChange =
        details && liveSession?.id === sessionId
            ? getProgrammeChange(liveSession, details.session.exercises)
            : null;
    const shareAction: IconButtonProps = {
        icon: 'share-outline',
        label: t('common.share'),
        onPress: () => navigator.navigate('ShareWorkout', { sessionId }),
    };

    return (
        <Page
            title={t('timer.summary.title')}
            leading={null}
            actions={[
                {
                    icon: 'create-outline',
                    label: t('history.editor.editTitle'),
                    onPress: () => navigator.navigate('WorkoutEditor', { sessionId }),
                },
            ]}
            footer={
                <>
                    {hasShortLines ? (
                        <IconButton fill="border" {...shareAction} />
                    ) : (
                        <Button grows variant="secondary" {...shareAction} />
                    )}
                    <Button
                        grows
                        label={t('common.done')}
                        onPress={() => navigator.popTo('Home', { screen: 'Today' })}
                    />
                </>
            }
        >
            {details === undefined || !libraryQuery.data || !routinesQuery.data ? (
                <Pending queries={[detailsQuery, libraryQuery, routinesQuery]} />
            ) : (
                <SessionReport
                    details={details}
                    library={libraryQuery.data}
                    caption={t('timer.summary.headline')}
                    onOpenExercise={(exerciseId) =>
                        navigator.navigate('ExerciseProgress', { exerciseId })
                    }
                >
                    {routine && (
                        <RoutineUpdates routine={routine} programmeChange={programmeChange} />
                    )}
                    {!routine && details && programmeChange && (
                        <SaveAsRoutineButton session={details.session} />
                    )}
                </SessionReport>
            )}
        </Page>
    );
};
