import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, {
    useAnimatedStyle,
    useSharedValue,
    withSequence,
    withTiming,
} from 'react-native-reanimated';
import { Tag } from '@src/components/ui/Tag/Tag';
import { Text } from '@src/components/ui/Text/Text';
import { SECOND_MS } from '@src/core/time/localDate';
import type { Phase } from '@src/core/timer/plan';
import { lengthMs, type Run } from '@src/core/timer/run';
import { getDisplayedSeconds } from '@src/core/timer/run';
import { useClockValue } from '@src/data/device';
import { useFormat } from '@src/i18n/format';
import { PHASE_COLORS } from '@src/theme/phaseColors';
import { Arc } from './Arc';
import { useStyles } from './Countdown.styles';

const POLL_INTERVAL_MS = 100;
const PULSE_FROM_S = 3;
/** The width of a bold tabular digit, as a fraction of the font size. */
const DIGIT_WIDTH_RATIO = 0.62;

interface CountdownProps {
    phase: Phase;
    cursor: Run;
    label: string;
    diameter: number;
}

const usePulseStyle = (seconds: number, isEnabled: boolean) => {
    const scale = useSharedValue(1);
    useEffect(() => {
        if (!isEnabled || seconds > PULSE_FROM_S) return;
        scale.set(
            withSequence(withTiming(1.12, { duration: 120 }), withTiming(1, { duration: 300 })),
        );
    }, [scale, seconds, isEnabled]);
    return useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
};

/** Subscribes to the clock itself, so that a tick re-renders nothing outside the dial. */
export const Countdown = ({ phase, cursor, label, diameter }: CountdownProps) => {
    const format = useFormat();
    const styles = useStyles();
    const seconds = useClockValue(
        (now) => getDisplayedSeconds(phase, cursor, now),
        POLL_INTERVAL_MS,
    );
    const isPaused = cursor.pausedAt !== null;
    const pulseStyle = usePulseStyle(seconds, !phase.isOpen && !isPaused);

    const digits = seconds < 60 && !phase.isOpen ? String(seconds) : format.clock(seconds);
    const fontSize = Math.round(
        diameter * Math.min(0.42, 0.78 / (DIGIT_WIDTH_RATIO * digits.length)),
    );
    const color = PHASE_COLORS[phase.kind];
    const remainingFraction = phase.isOpen ? 1 : (seconds * SECOND_MS) / lengthMs(phase, cursor);

    return (
        <View>
            <Arc
                diameter={diameter}
                fraction={Math.min(1, remainingFraction)}
                color={isPaused ? 'outline' : color}
            />
            <View style={[styles.content, { top: diameter * 0.23 }]}>
                <Animated.View style={pulseStyle}>
                    <Text
                        role="timer"
                        maxScale={1}
                        color={isPaused ? 'muted' : 'text'}
                        style={[
                            styles.digits,
                            { fontSize, lineHeight: Math.round(diameter * 0.46) },
                        ]}
                    >
                        {digits}
                    </Text>
                </Animated.View>
            </View>
            <View testID="phase" style={styles.phase}>
                <Tag
                    icon={isPaused ? 'pause' : undefined}
                    label={label.toUpperCase()}
                    color="onAccent"
                    fill={color}
                    maxScale={1.1}
                />
            </View>
        </View>
    );
};
