import { useTranslation } from 'react-i18next';
import { Row } from '@src/components/layout/Stack/Stack';
import {
    goBackToSetStart,
    completePhase,
    end,
    pause,
    resume,
    skipPhase,
    updateLog,
} from '@src/core/timer/clock';
import { addRound } from '@src/core/timer/log';
import { isEffort } from '@src/core/timer/plan';
import { nextSetOf, setOf } from '@src/core/timer/run';
import { useWorkoutControls } from '@src/data/workout';
import { PHASE_COLORS } from '@src/theme/phaseColors';
import type { PhaseProps } from './phaseProps';
import { RoundControl, type Control } from './RoundControl';

export const TimerControls = ({ workout, phase, onEnd }: PhaseProps & { onEnd: () => void }) => {
    const { t } = useTranslation();
    const { send } = useWorkoutControls();
    const set = setOf(workout.plan, phase);
    const isPaused = workout.session.cursor.pausedAt !== null;
    const isIdle = phase.kind === 'idle';
    const isCountingRounds = set?.block?.kind === 'amrap' && isEffort(phase);

    // Done would start an EMOM's next interval early. Its last interval may end at any time.
    const hasFixedInterval =
        set?.block?.kind === 'emom' && nextSetOf(workout.plan, phase)?.block === set.block;

    const pauseControl: Control = isPaused
        ? { icon: 'play', label: t('timer.resume'), onPress: () => send(resume) }
        : { icon: 'pause', label: t('timer.pause'), onPress: () => send(pause) };

    const getCompleteControl = (): Control => {
        if (isIdle) return { icon: 'flag', label: t('timer.finish'), onPress: () => send(end) };
        if (isCountingRounds) {
            return {
                icon: 'add',
                label: t('timer.roundDone'),
                onPress: () => send(updateLog((log) => addRound(log, set))),
            };
        }
        return {
            icon: 'checkmark',
            label: t('timer.done'),
            isDisabled: !isEffort(phase) || hasFixedInterval,
            onPress: () => send(completePhase),
        };
    };

    // Finish is never the main control, so that a repeated press on Done cannot end the workout.
    const isCompleteMain = !isPaused && !isIdle && (phase.isOpen || isCountingRounds);

    return (
        <Row gap="none" align="flex-end">
            <RoundControl icon="stop" label={t('timer.end')} onPress={onEnd} />
            <RoundControl
                icon="play-skip-back"
                label={t('timer.previous')}
                isDisabled={!set}
                onPress={() => send(goBackToSetStart)}
            />
            <RoundControl
                {...(isCompleteMain ? getCompleteControl() : pauseControl)}
                mainColor={PHASE_COLORS[phase.kind]}
            />
            <RoundControl
                icon="play-skip-forward"
                label={t('timer.skip')}
                isDisabled={isIdle}
                onPress={() => send(skipPhase)}
            />
            <RoundControl {...(isCompleteMain ? pauseControl : getCompleteControl())} />
        </Row>
    );
};
