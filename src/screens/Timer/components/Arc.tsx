import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedProps, useSharedValue, withTiming } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import type { ColorName } from '@src/theme/colors';
import { useTheme } from '@src/theme/theme';

const SWEEP_RADIANS = (240 * Math.PI) / 180;
const STROKE_RATIO = 0.06;
const SIDE_MARGIN = 4;

const AnimatedPath = Animated.createAnimatedComponent(Path);

interface ArcProps {
    diameter: number;
    /** The filled part, from 0 to 1. */
    fraction: number;
    color: ColorName;
}

export const Arc = ({ diameter, fraction, color }: ArcProps) => {
    const { colors } = useTheme();
    const strokeWidth = diameter * STROKE_RATIO;
    const center = diameter / 2;
    const arcRadius = center - strokeWidth / 2 - SIDE_MARGIN;
    const arcLength = arcRadius * SWEEP_RADIANS;
    const endOffsetX = arcRadius * Math.sin(SWEEP_RADIANS / 2);
    const endY = center - arcRadius * Math.cos(SWEEP_RADIANS / 2);
    const pathProps = {
        d: `M ${center - endOffsetX} ${endY} A ${arcRadius} ${arcRadius} 0 1 1 ${center + endOffsetX} ${endY}`,
        fill: 'none',
        strokeWidth,
        strokeLinecap: 'round',
    } as const;

    const animatedFraction = useSharedValue(fraction);
    useEffect(() => animatedFraction.set(withTiming(fraction)), [animatedFraction, fraction]);
    const animatedProps = useAnimatedProps(() => ({
        strokeDashoffset: arcLength * (1 - animatedFraction.get()),
    }));

    return (
        <View aria-hidden>
            <Svg width={diameter} height={endY + strokeWidth}>
                <Path {...pathProps} stroke={colors.border} />
                <AnimatedPath
                    {...pathProps}
                    stroke={colors[color]}
                    strokeDasharray={[arcLength, arcLength]}
                    animatedProps={animatedProps}
                />
            </Svg>
        </View>
    );
};
