import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Row, Stack } from '@src/components/layout/Stack/Stack';
import { Meter } from '@src/components/ui/Meter/Meter';
import { Text } from '@src/components/ui/Text/Text';
import { MINUTE_MS, SECOND_MS } from '@src/core/time/localDate';
import { elapsedMs, passedSets, remainingMs, setOf } from '@src/core/timer/run';
import { useClockValue } from '@src/data/device';
import { useFormat } from '@src/i18n/format';
import { useTheme } from '@src/theme/theme';
import { useMaxTextScale } from '../hooks/useMaxTextScale';
import type { PhaseProps } from './phaseProps';
import { useStyles } from './WorkoutProgress.styles';

/** Above this count a segment would be narrower than the gaps, so one bar is drawn instead. */
const MAX_SEGMENT_COUNT = 40;

const WorkoutTime = ({ workout: { plan, session }, phase }: PhaseProps) => {
    const { t } = useTranslation();
    const format = useFormat();
    const maxScale = useMaxTextScale();
    const { cursor, options } = session;
    const countsUp =
        options.isOpenEnded ||
        phase.kind === 'idle' ||
        setOf(plan, phase)?.block?.kind === 'forTime';

    const seconds = useClockValue((now) => {
        if (countsUp) return Math.floor((cursor.earlierMs + elapsedMs(cursor, now)) / SECOND_MS);
        return 60 * Math.round((remainingMs(phase, cursor, now) + phase.laterMs) / MINUTE_MS);
    }, SECOND_MS / 4);

    return (
        <Text variant="label" color="muted" maxScale={maxScale} style={useStyles().time}>
            {countsUp
                ? t('timer.totalTime', { time: format.clock(seconds) })
                : t('timer.remaining', { duration: format.duration(Math.max(60, seconds)) })}
        </Text>
    );
};

export const WorkoutProgress = ({ workout, phase }: PhaseProps) => {
    const { t } = useTranslation();
    const styles = useStyles();
    const { hasShortLines } = useTheme();
    const { sets } = workout.plan;
    const maxSegmentCount = hasShortLines ? MAX_SEGMENT_COUNT / 2 : MAX_SEGMENT_COUNT;
    const passedCount = passedSets(phase);
    const label = t('today.setsDone', { done: passedCount, total: sets.length });

    return (
        <Row gap="row">
            <Stack grows>
                {sets.length > maxSegmentCount ? (
                    <Meter label={label} share={passedCount / sets.length} />
                ) : (
                    <Row gap="hair" accessible role="img" aria-label={label}>
                        {sets.map(({ key }, index) => (
                            <View
                                key={key}
                                style={[
                                    styles.segment,
                                    index === phase.setPosition && styles.current,
                                    index < passedCount && styles.passed,
                                ]}
                            />
                        ))}
                    </Row>
                )}
            </Stack>
            <WorkoutTime workout={workout} phase={phase} />
        </Row>
    );
};
