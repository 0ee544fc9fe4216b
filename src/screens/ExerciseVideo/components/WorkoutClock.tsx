import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Tag } from '@src/components/ui/Tag/Tag';
import { getDisplayedSeconds, phaseOf } from '@src/core/timer/run';
import { useClockValue } from '@src/data/device';
import { useWorkoutState } from '@src/data/workout';
import { useFormat } from '@src/i18n/format';
import { PHASE_COLORS } from '@src/theme/phaseColors';

const POLL_INTERVAL_MS = 200;

/** The phase and time of the running workout. Empty if there is none, or it is paused. */
export const WorkoutClock = () => {
    const { t } = useTranslation();
    const format = useFormat();
    const workout = useWorkoutState((state) => state.workout);
    const phase = workout && phaseOf(workout.plan, workout.session.cursor);
    const seconds = useClockValue(
        (now) => (workout && phase ? getDisplayedSeconds(phase, workout.session.cursor, now) : 0),
        POLL_INTERVAL_MS,
    );
    if (!phase || workout.session.cursor.pausedAt !== null) return null;
    return (
        <View role="timer">
            <Tag
                label={`${t(`timer.phase.${phase.kind}`)} ${format.clock(seconds)}`}
                color="onAccent"
                fill={PHASE_COLORS[phase.kind]}
            />
        </View>
    );
};
