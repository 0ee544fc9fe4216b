import Svg, { G, Path } from 'react-native-svg';
import { MUSCLES, type Muscle } from '@src/core/exercises/taxonomy';
import { useTheme } from '@src/theme/theme';
import { BODY_HEIGHT, BODY_WIDTH, MUSCLE_PATHS, SILHOUETTE_PATH } from './bodyPaths';

const SCALE = 0.9;
const HALF_TRANSFORMS = ['scale(1 1)', 'scale(-1 1)'];

interface BodyMapProps {
    side: keyof typeof MUSCLE_PATHS;
    getFill: (muscle: Muscle) => string;
}

export const BodyMap = ({ side, getFill }: BodyMapProps) => {
    const { colors } = useTheme();
    return (
        <Svg
            width={BODY_WIDTH * SCALE}
            height={BODY_HEIGHT * SCALE}
            viewBox={`${-BODY_WIDTH / 2} 0 ${BODY_WIDTH} ${BODY_HEIGHT}`}
        >
            {HALF_TRANSFORMS.map((transform) => (
                <G key={transform} transform={transform}>
                    <Path d={SILHOUETTE_PATH} fill={colors.border} />
                    {MUSCLES.map((muscle) => {
                        const paths = MUSCLE_PATHS[side][muscle];
                        return (
                            paths && (
                                <Path key={muscle} d={paths.join(' ')} fill={getFill(muscle)} />
                            )
                        );
                    })}
                </G>
            ))}
        </Svg>
    );
};
