import { useId, type ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { useStyles } from './Touchable.styles';

const DOUBLE_TAP_MS = 300;

/** Shared by all controls: two presses with another control pressed between them are no double tap. */
let lastPress = { controlId: '', pressedAt: 0 };

interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress' | 'children'> {
    onPress?: () => void;
    /** Counts every tap, as a stepper must. Buttons otherwise ignore the second of a double tap. */
    repeats?: boolean;
    style?: StyleProp<ViewStyle>;
    children?: ReactNode;
}

export const Touchable = ({
    onPress,
    role = 'button',
    repeats = role !== 'button',
    style,
    disabled,
    ...props
}: TouchableProps) => {
    const styles = useStyles();
    const controlId = useId();

    const handlePress = () => {
        const pressedAt = performance.now();
        const isDoubleTap =
            lastPress.controlId === controlId && pressedAt - lastPress.pressedAt < DOUBLE_TAP_MS;
        if (isDoubleTap && !repeats) return;
        lastPress = { controlId, pressedAt };
        onPress?.();
    };

    return (
        <Pressable
            role={role}
            disabled={disabled}
            onPress={handlePress}
            style={({ pressed }) => [
                styles.target,
                style,
                pressed && styles.pressed,
                disabled && styles.disabled,
            ]}
            {...props}
        />
    );
};
