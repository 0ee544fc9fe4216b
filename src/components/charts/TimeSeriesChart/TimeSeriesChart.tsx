import { range, uniq } from 'es-toolkit';
import { useWindowDimensions, View } from 'react-native';
import { LineChart } from 'react-native-gifted-charts';
import { localDateOf } from '@src/core/time/localDate';
import { useFormat } from '@src/i18n/format';
import { CONTENT_MAX_WIDTH, TEXT_VARIANTS } from '@src/theme/metrics';
import { useTheme } from '@src/theme/theme';
import { Row } from '../../layout/Stack/Stack';
import { Text } from '../../ui/Text/Text';
import { calculateAxisScale } from '../axisScale';

const PLOT_HEIGHT = 160;
const AXIS_WIDTH = 40;
const EDGE_SPACING = 8;

export interface TimePoint {
    /** Milliseconds since 1970. */
    at: number;
    value: number;
}

interface TimeSeriesChartProps {
    /** At least one point, in chronological order. */
    points: TimePoint[];
    /** Read by screen readers in place of the drawing. */
    summary: string;
}

/** A line chart inside a page's card, whose horizontal spacing is proportional to time. */
export const TimeSeriesChart = ({ points, summary }: TimeSeriesChartProps) => {
    const { colors, space } = useTheme();
    const format = useFormat();
    const contentWidth = Math.min(useWindowDimensions().width, CONTENT_MAX_WIDTH);
    const plotWidth = contentWidth - 2 * (space.page + space.card) - AXIS_WIDTH;
    const firstAt = points[0]?.at ?? 0;
    const lastAt = points.at(-1)?.at ?? 0;
    const widthPerMs = (plotWidth - 2 * EDGE_SPACING) / Math.max(1, lastAt - firstAt);
    const { axisMin, step, sectionCount } = calculateAxisScale(points.map(({ value }) => value));
    const dateLabels = uniq([firstAt, lastAt].map((at) => format.date(localDateOf(at))));

    const data = points.map(({ at, value }, index) => ({
        value: value - axisMin,
        spacing: ((points[index + 1]?.at ?? at) - at) * widthPerMs,
    }));

    return (
        <View accessible role="img" aria-label={summary} testID="chart">
            <View aria-hidden style={{ pointerEvents: 'none', overflow: 'hidden' }}>
                <LineChart
                    disableScroll
                    data={data}
                    width={plotWidth}
                    height={PLOT_HEIGHT}
                    initialSpacing={points.length === 1 ? plotWidth / 2 : EDGE_SPACING}
                    endSpacing={EDGE_SPACING}
                    maxValue={step * sectionCount}
                    noOfSections={sectionCount}
                    yAxisLabelTexts={range(sectionCount + 1).map((index) =>
                        format.number(axisMin + index * step),
                    )}
                    yAxisLabelWidth={AXIS_WIDTH}
                    yAxisTextStyle={{ color: colors.muted, fontSize: TEXT_VARIANTS.micro.fontSize }}
                    yAxisThickness={0}
                    xAxisColor={colors.border}
                    xAxisLabelsHeight={0}
                    rulesType="solid"
                    rulesColor={colors.border}
                    color={colors.accentText}
                    dataPointsColor={colors.accentText}
                    thickness={2}
                />
            </View>
            <Row
                justify={dateLabels.length > 1 ? 'space-between' : 'center'}
                style={{ paddingLeft: AXIS_WIDTH }}
            >
                {dateLabels.map((label) => (
                    <Text key={label} variant="caption" color="muted">
                        {label}
                    </Text>
                ))}
            </Row>
        </View>
    );
};
