import { useTranslation } from 'react-i18next';
import { resume } from '@src/core/timer/clock';
import { passedSets, phaseOf } from '@src/core/timer/run';
import { useWorkoutControls, useWorkoutState } from '@src/data/workout';
import { useNavigator } from '@src/navigation/params';
import { WorkoutTile } from './WorkoutTile';

export const LiveWorkoutTile = () => {
    const { t } = useTranslation();
    const navigator = useNavigator();
    const { send } = useWorkoutControls();
    const workout = useWorkoutState((state) => state.workout);
    if (!workout) return null;

    const { plan, session } = workout;
    const phase = phaseOf(plan, session.cursor);
    const resumeWorkout = () => {
        send(resume);
        navigator.navigate('Timer');
    };

    return (
        <WorkoutTile
            isPrimary
            caption={t('today.inProgress')}
            name={session.name}
            detail={
                phase
                    ? t('today.setsDone', { done: passedSets(phase), total: plan.sets.length })
                    : t('timer.unsaved')
            }
            actionLabel={t('today.resume')}
            onAction={resumeWorkout}
        />
    );
};
