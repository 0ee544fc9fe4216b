import { useTranslation } from 'react-i18next';
import { EmptyState } from '@src/components/layout/EmptyState/EmptyState';
import { Pending } from '@src/components/layout/Loaded/Loaded';
import { Page } from '@src/components/layout/Page/Page';
import { Button } from '@src/components/ui/Button/Button';
import { phaseOf } from '@src/core/timer/run';
import { useWorkoutControls, useWorkoutState } from '@src/data/workout';
import { RunningWorkout } from './components/RunningWorkout';
import { useLeaveWhenFinished } from './hooks/useLeaveWhenFinished';
import { usePauseOnLeave } from './hooks/usePauseOnLeave';

export const TimerScreen = () => {
    const { t } = useTranslation();
    const { settle } = useWorkoutControls();
    const workout = useWorkoutState((state) => state.workout);
    const isUnsaved = useWorkoutState((state) => state.isUnsaved);
    usePauseOnLeave();
    useLeaveWhenFinished();

    const phase = workout && phaseOf(workout.plan, workout.session.cursor);
    if (workout && phase && !isUnsaved) return <RunningWorkout workout={workout} phase={phase} />;

    return (
        <Page title={workout?.session.name ?? t('timer.summary.title')}>
            {isUnsaved ? (
                <EmptyState
                    icon="warning-outline"
                    title={t('timer.unsaved')}
                    message={t('common.saveFailed')}
                >
                    <Button label={t('common.retry')} onPress={() => void settle()} />
                </EmptyState>
            ) : (
                <Pending />
            )}
        </Page>
    );
};
