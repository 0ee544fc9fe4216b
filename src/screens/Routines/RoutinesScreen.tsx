import { useTranslation } from 'react-i18next';
import { EmptyState } from '@src/components/layout/EmptyState/EmptyState';
import { Loaded } from '@src/components/layout/Loaded/Loaded';
import { Page } from '@src/components/layout/Page/Page';
import { Stack } from '@src/components/layout/Stack/Stack';
import { Button } from '@src/components/ui/Button/Button';
import { useExerciseLibrary } from '@src/data/exercises';
import { useRoutines } from '@src/data/routines';
import { useWorkoutLauncher } from '@src/navigation/hooks/useWorkoutLauncher';
import { useNavigator } from '@src/navigation/params';
import { RoutineCard } from './components/RoutineCard';
import { useRoutineMenu } from './hooks/useRoutineMenu';

export const RoutinesScreen = () => {
    const { t } = useTranslation();
    const navigator = useNavigator();
    const routinesQuery = useRoutines();
    const library = useExerciseLibrary().data;
    const [launchDialog, launchWorkout] = useWorkoutLauncher();
    const [routineMenu, openRoutineMenu] = useRoutineMenu();

    return (
        <Page
            title={t('common.drawer.Routines')}
            footer={
                <>
                    <Button
                        grows
                        variant="secondary"
                        label={t('starters.title')}
                        onPress={() => navigator.navigate('Starters', {})}
                    />
                    <Button
                        grows
                        label={t('routines.create')}
                        onPress={() => navigator.navigate('RoutineEditor', {})}
                    />
                </>
            }
        >
            <Loaded query={routinesQuery}>
                {(routines) =>
                    routines.length === 0 ? (
                        <EmptyState
                            icon="barbell-outline"
                            title={t('routines.emptyTitle')}
                            message={t('routines.emptyHint')}
                        />
                    ) : (
                        <Stack>
                            {routines.map((routine) => (
                                <RoutineCard
                                    key={routine.id}
                                    routine={routine}
                                    library={library}
                                    onOpen={() =>
                                        navigator.navigate('RoutineEditor', {
                                            routineId: routine.id,
                                        })
                                    }
                                    onStart={() => launchWorkout(routine)}
                                    onOpenMenu={() => openRoutineMenu(routine)}
                                />
                            ))}
                        </Stack>
                    )
                }
            </Loaded>
            {routineMenu}
            {launchDialog}
        </Page>
    );
};
