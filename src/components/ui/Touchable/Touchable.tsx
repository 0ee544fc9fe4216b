import { useRef, type ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { useStyles } from './Touchable.styles';

const DOUBLE_TAP_MS = 300;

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
    const pressedAt = useRef(-Infinity);

    const press = () => {
        if (!repeats && performance.now() - pressedAt.current < DOUBLE_TAP_MS) return;
        pressedAt.current = performance.now();
        onPress?.();
    };

    return (
        <Pressable
            role={role}
            disabled={disabled}
            onPress={press}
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
