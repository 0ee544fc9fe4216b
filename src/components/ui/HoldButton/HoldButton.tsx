import { noop } from 'es-toolkit';
import { impactAsync } from 'expo-haptics';
import { Pressable } from 'react-native';
import Animated, {
    Easing,
    ReduceMotion,
    useAnimatedStyle,
    useSharedValue,
    withTiming,
} from 'react-native-reanimated';
import { Text } from '../Text/Text';
import { useStyles } from './HoldButton.styles';

const HOLD_MS = 900;
const DRAIN_MS = 150;

interface HoldButtonProps {
    label: string;
    /** Screen readers confirm with a plain activation, under this name. */
    spokenLabel: string;
    onConfirm: () => void;
}

export const HoldButton = ({ label, spokenLabel, onConfirm }: HoldButtonProps) => {
    const styles = useStyles();
    const held = useSharedValue(0);
    const wash = useAnimatedStyle(() => ({ width: `${held.get() * 100}%` }));
    // The wash tells how long to hold, so it moves even with reduced motion.
    const moveTo = (share: number, duration: number) =>
        held.set(
            withTiming(share, {
                duration,
                easing: Easing.linear,
                reduceMotion: ReduceMotion.Never,
            }),
        );

    return (
        <Pressable
            role="button"
            aria-label={spokenLabel}
            accessibilityActions={[{ name: 'activate' }]}
            onAccessibilityAction={onConfirm}
            onAccessibilityTap={onConfirm}
            delayLongPress={HOLD_MS}
            onPressIn={() => moveTo(1, HOLD_MS)}
            onPressOut={() => moveTo(0, DRAIN_MS)}
            onLongPress={() => {
                impactAsync().catch(noop);
                onConfirm();
            }}
            style={styles.button}
        >
            <Animated.View style={[styles.wash, wash]} />
            <Text
                variant="button"
                color="onAccent"
                align="center"
                selectable={false}
                style={styles.label}
            >
                {label}
            </Text>
        </Pressable>
    );
};
