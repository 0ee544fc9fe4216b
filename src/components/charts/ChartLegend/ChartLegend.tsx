import Svg, { Circle, Line } from 'react-native-svg';
import { useTheme } from '@src/theme/theme';
import { Row } from '../../layout/Stack/Stack';
import { Text } from '../../ui/Text/Text';
import { TARGET_LINE } from '../useChartLayout';

const LINE_ENDS = { x1: 0, y1: 4, x2: 14, y2: 4 };

export interface LegendEntry {
    symbol: 'point' | 'line' | 'target';
    label: string;
}

export const ChartLegend = ({ entries }: { entries: LegendEntry[] }) => {
    const { colors } = useTheme();
    const symbols = {
        point: <Circle cx={10} cy={4} r={3} fill={colors.outline} />,
        line: <Line {...LINE_ENDS} stroke={colors.accentText} strokeWidth={2.5} />,
        target: (
            <Line
                {...LINE_ENDS}
                stroke={colors.text}
                strokeWidth={TARGET_LINE.thickness}
                strokeDasharray={[TARGET_LINE.dashWidth, TARGET_LINE.dashGap]}
            />
        ),
    };
    return (
        <Row aria-hidden wraps gap="row" justify="center" style={{ rowGap: 0 }}>
            {entries.map(({ symbol, label }) => (
                <Row key={symbol} gap="tight">
                    <Svg width={14} height={8}>
                        {symbols[symbol]}
                    </Svg>
                    <Text variant="caption" color="muted">
                        {label}
                    </Text>
                </Row>
            ))}
        </Row>
    );
};
