import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { Row } from '@src/components/layout/Stack/Stack';
import { Text } from '@src/components/ui/Text/Text';
import { Touchable } from '@src/components/ui/Touchable/Touchable';
import { SECOND_MS } from '@src/core/time/localDate';
import { adjust } from '@src/core/timer/clock';
import { useSettings } from '@src/data/settings';
import { useWorkoutControls } from '@src/data/workout';
import { Countdown } from './Countdown';
import { useStyles } from './Dial.styles';
import type { PhaseProps } from './phaseProps';

const ADJUST_STEP_S = 15;

const AdjustButton = ({ offsetS }: { offsetS: number }) => {
    const { t } = useTranslation();
    const { send } = useWorkoutControls();
    const seconds = Math.abs(offsetS);
    return (
        <Touchable
            repeats
            aria-label={t(offsetS > 0 ? 'timer.addTime' : 'timer.removeTime', { seconds })}
            onPress={() => send(adjust(offsetS * SECOND_MS))}
            style={useStyles().adjustButton}
        >
            <Text variant="label" maxScale={1.2}>{`${offsetS > 0 ? '+' : '−'}${seconds}`}</Text>
        </Touchable>
    );
};

export const Dial = ({ workout, phase, diameter }: PhaseProps & { diameter: number }) => {
    const { t } = useTranslation();
    const [{ hasVoice }] = useSettings();
    const { cursor } = workout.session;
    const phaseLabel = t(`timer.phase.${phase.kind}`);

    useEffect(() => {
        if (!hasVoice) AccessibilityInfo.announceForAccessibility(phaseLabel);
    }, [hasVoice, phaseLabel, cursor.visit]);

    return (
        <Row gap="none" align="flex-end" justify="center">
            {!phase.isOpen && <AdjustButton offsetS={-ADJUST_STEP_S} />}
            <Countdown
                key={cursor.visit}
                phase={phase}
                cursor={cursor}
                label={phaseLabel}
                diameter={diameter}
            />
            {!phase.isOpen && <AdjustButton offsetS={ADJUST_STEP_S} />}
        </Row>
    );
};
