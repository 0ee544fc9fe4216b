import { useEffect, type ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, {
    useAnimatedStyle,
    useReducedMotion,
    useSharedValue,
    withTiming,
} from 'react-native-reanimated';

const DURATION_MS = 260;
const RISE = 12;

/** Fades and slides its content in, unless the user asked for less motion. */
export const Appear = ({
    style,
    children,
}: {
    style?: StyleProp<ViewStyle>;
    children: ReactNode;
}) => {
    const shown = useSharedValue(Number(useReducedMotion()));
    useEffect(() => shown.set(withTiming(1, { duration: DURATION_MS })), [shown]);
    const motion = useAnimatedStyle(() => ({
        opacity: shown.get(),
        transform: [{ translateY: RISE * (1 - shown.get()) }],
    }));
    return <Animated.View style={[style, motion]}>{children}</Animated.View>;
};
