import type { ReactNode } from 'react';
import { View } from 'react-native';
// The unanimated variant: the default export creates Animated nodes that a static ring does not use.
import { ProgressCircle } from 'react-native-progress/Circle';
import { clamp } from '@src/core/fields';
import type { ColorName } from '@src/theme/colors';
import { useTheme } from '@src/theme/theme';
import { useStyles } from './Ring.styles';

interface RingProps {
    /** From 0 to 1. */
    share: number;
    /** What a screen reader says in place of the ring and its contents. */
    label: string;
    size: number;
    color?: ColorName;
    children?: ReactNode;
}

export const Ring = ({ share, label, size, color = 'accent', children }: RingProps) => {
    const { colors } = useTheme();
    const styles = useStyles();
    return (
        <View accessible role="img" aria-label={label} style={{ width: size, height: size }}>
            <ProgressCircle
                progress={clamp(share, { min: 0, max: 1 })}
                size={size}
                thickness={Math.round(size / 11)}
                borderWidth={0}
                strokeCap={share > 0 ? 'round' : 'butt'}
                color={colors[color]}
                unfilledColor={colors.border}
                fill="none"
            />
            <View style={styles.centre}>{children}</View>
        </View>
    );
};
