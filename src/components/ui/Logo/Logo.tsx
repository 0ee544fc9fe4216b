import { View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import type { ColorName } from '@src/theme/colors';
import { LOGO } from '@src/theme/logo';
import { WORDMARK_FONT } from '@src/theme/metrics';
import { useTheme } from '@src/theme/theme';
import { Row } from '../../layout/Stack/Stack';
import { Text } from '../Text/Text';

interface LogoProps {
    size: number;
    color?: ColorName;
    hasName?: boolean;
}

export const Logo = ({ size, color = 'onAccent', hasName }: LogoProps) => {
    const ink = useTheme().colors[color];
    const stroke = (width: number) => (path: string) => (
        <Path
            key={path}
            d={path}
            fill="none"
            stroke={ink}
            strokeWidth={width}
            strokeLinecap="round"
        />
    );
    return (
        <Row>
            <View aria-hidden>
                <Svg width={size} height={size} viewBox="0 0 100 100">
                    <G transform={`rotate(${LOGO.tiltDeg} 50 50)`}>
                        {LOGO.fills.map((path) => (
                            <Path key={path} d={path} fill={ink} />
                        ))}
                        {LOGO.strokes.map(stroke(LOGO.strokeWidth))}
                        {LOGO.chimes.map(stroke(LOGO.chimeWidth))}
                    </G>
                </Svg>
            </View>
            {hasName && (
                <Text
                    color={color}
                    maxScale={1}
                    style={{ fontFamily: WORDMARK_FONT, fontSize: size * 0.66, lineHeight: size }}
                >
                    Repique
                </Text>
            )}
        </Row>
    );
};
