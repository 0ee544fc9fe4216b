import { useTranslation } from 'react-i18next';
import { Pending } from '@src/components/layout/Loaded/Loaded';
import type { Routine } from '@src/core/routines/routine';
import { weekdayOf } from '@src/core/time/localDate';
import { useToday } from '@src/data/device';
import { useRoutines } from '@src/data/routines';
import { useCompletedOn } from '@src/data/training';
import { useWorkoutState } from '@src/data/workout';
import { useTrainingText } from '@src/i18n/trainingText';
import { useNavigator } from '@src/navigation/params';
import { CompletedCard } from './CompletedCard';
import { LiveWorkoutTile } from './LiveWorkoutTile';
import { NoRoutineCard } from './NoRoutineCard';
import { WorkoutTile } from './WorkoutTile';

export const TrainingCards = ({ onStart }: { onStart: (routine: Routine) => void }) => {
    const { t } = useTranslation();
    const { describeProgramme } = useTrainingText();
    const navigator = useNavigator();
    const today = useToday();
    const routinesQuery = useRoutines();
    const completedQuery = useCompletedOn(today);
    const hasLiveWorkout = useWorkoutState(({ workout }) => workout !== null);
    const liveRoutineId = useWorkoutState(({ workout }) => workout?.session.routineId);

    const routines = routinesQuery.data;
    const completedSessions = completedQuery.data;
    if (!routines || !completedSessions)
        return <Pending queries={[routinesQuery, completedQuery]} />;

    const weekday = weekdayOf(today);
    const assignedRoutines = routines.filter(({ weekdays }) => weekdays.includes(weekday));
    const pendingRoutines = assignedRoutines.filter(
        ({ id }) =>
            id !== liveRoutineId && !completedSessions.some(({ routineId }) => routineId === id),
    );
    const hasCompletedRoutine = completedSessions.some(({ routineId }) => routineId !== null);

    return (
        <>
            {hasLiveWorkout && <LiveWorkoutTile />}
            {pendingRoutines.map((routine, index) => (
                <WorkoutTile
                    key={routine.id}
                    isPrimary={index === 0 && !hasLiveWorkout}
                    caption={t('today.planned')}
                    name={routine.name}
                    detail={describeProgramme(routine)}
                    actionLabel={t('routines.start')}
                    onAction={() => onStart(routine)}
                    onEdit={() => navigator.navigate('RoutineEditor', { routineId: routine.id })}
                />
            ))}
            {completedSessions.length > 0 && <CompletedCard sessions={completedSessions} />}
            {assignedRoutines.length === 0 && !hasLiveWorkout && !hasCompletedRoutine && (
                <NoRoutineCard routines={routines} weekday={weekday} />
            )}
        </>
    );
};
