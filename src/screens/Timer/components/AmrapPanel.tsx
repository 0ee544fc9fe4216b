import { useTranslation } from 'react-i18next';
import { Stack } from '@src/components/layout/Stack/Stack';
import { ListRow } from '@src/components/ui/ListRow/ListRow';
import { ExerciseThumbnail } from '@src/components/videos/ExerciseThumbnail/ExerciseThumbnail';
import { INTERVAL_EXERCISE_ID } from '@src/core/routines/quickTimer';
import { getPlannedAmount } from '@src/core/routines/setAmount';
import { updateLog } from '@src/core/timer/clock';
import type { LiveSession } from '@src/core/timer/liveSession';
import { addRound, removeRound, roundsOf } from '@src/core/timer/log';
import type { PlannedSet } from '@src/core/timer/plan';
import { useWorkoutControls } from '@src/data/workout';
import { useTrainingText } from '@src/i18n/trainingText';
import { useNavigator } from '@src/navigation/params';
import { Stepper } from './Stepper';

export const AmrapPanel = ({ set, session }: { set: PlannedSet; session: LiveSession }) => {
    const { t } = useTranslation();
    const { describeAmount, getExerciseName } = useTrainingText();
    const navigator = useNavigator();
    const { send } = useWorkoutControls();
    const stations = set.stations.filter(({ exerciseId }) => exerciseId !== INTERVAL_EXERCISE_ID);

    return (
        <Stack gap="tight">
            <Stepper
                label={t('routines.fields.rounds')}
                valueText={t('routines.roundCount', { count: roundsOf(session.cursor.log, set) })}
                onStep={(direction) =>
                    send(
                        updateLog((log) =>
                            direction > 0 ? addRound(log, set) : removeRound(log, set),
                        ),
                    )
                }
            />
            {stations.map((station) => (
                <ListRow
                    key={station.id}
                    leading={<ExerciseThumbnail exerciseId={station.exerciseId} />}
                    title={getExerciseName(station.exerciseId, session.names[station.exerciseId])}
                    value={describeAmount(getPlannedAmount(station, 0))}
                    onPress={() =>
                        navigator.navigate('ExerciseVideo', { exerciseId: station.exerciseId })
                    }
                />
            ))}
        </Stack>
    );
};
