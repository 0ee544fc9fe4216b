import { useTranslation } from 'react-i18next';
import { resume } from '@src/core/timer/clock';
import { passedSets, phaseOf } from '@src/core/timer/run';
import { useWorkoutControls, useWorkoutState } from '@src/data/workout';
import { joinDetails, useTrainingText } from '@src/i18n/trainingText';
import { useNavigator } from '@src/navigation/params';
import { WorkoutTile } from './WorkoutTile';

export const LiveWorkoutTile = () => {
    const { t } = useTranslation();
    const { getSetTitle, describePlannedSet } = useTrainingText();
    const navigator = useNavigator();
    const { send } = useWorkoutControls();
    const workout = useWorkoutState((state) => state.workout);
    if (!workout) return null;

    const { plan, session } = workout;
    const phase = phaseOf(plan, session.cursor);
    const describePosition = () => {
        if (!phase) return t('timer.unsaved');
        const set = plan.sets[passedSets(phase)];
        if (!set) return t('routines.setCount', { count: session.cursor.log.length });
        return joinDetails([getSetTitle(set, session.names), describePlannedSet(set)]);
    };
    const resumeWorkout = () => {
        send(resume);
        navigator.navigate('Timer');
    };

    return (
        <WorkoutTile
            isPrimary
            caption={t('today.inProgress')}
            name={session.name}
            detail={describePosition()}
            actionLabel={t('today.resume')}
            onAction={resumeWorkout}
        />
    );
};
