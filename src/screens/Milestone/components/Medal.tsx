import { range } from 'es-toolkit';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line } from 'react-native-svg';
import { Stack } from '@src/components/layout/Stack/Stack';
import { MILESTONE_ICONS } from '@src/components/progress/milestoneIcons';
import { usePosterScale } from '@src/components/progress/Poster/posterScale';
import { PosterText } from '@src/components/progress/Poster/PosterText';
import { Icon } from '@src/components/ui/Icon/Icon';
import type { Milestone } from '@src/core/progress/milestones';
import { useTheme } from '@src/theme/theme';

const DIAMETER = 300;
const RAY_COUNT = 48;

/** The milestone's count on a disc, surrounded by rays of alternating length. */
export const Medal = ({ milestone }: { milestone: Milestone }) => {
    const { colors } = useTheme();
    const scale = usePosterScale();
    const size = DIAMETER * scale;

    return (
        <View aria-hidden style={{ width: size, height: size, alignSelf: 'center' }}>
            <Svg width={size} height={size} viewBox="0 0 100 100">
                {range(RAY_COUNT).map((index) => (
                    <Line
                        key={index}
                        x1={50}
                        x2={50}
                        y1={index % 2 === 0 ? 1 : 6}
                        y2={10}
                        stroke={colors.onAccent}
                        strokeWidth={1.4}
                        strokeLinecap="round"
                        transform={`rotate(${(index * 360) / RAY_COUNT} 50 50)`}
                    />
                ))}
                <Circle cx={50} cy={50} r={36} fill={colors.onAccent} />
            </Svg>
            <Stack gap="none" align="center" justify="center" style={StyleSheet.absoluteFill}>
                <Icon name={MILESTONE_ICONS[milestone.unit]} size={36 * scale} color="accent" />
                <PosterText size={84} variant="display" color="accent">
                    {milestone.count}
                </PosterText>
            </Stack>
        </View>
    );
};
