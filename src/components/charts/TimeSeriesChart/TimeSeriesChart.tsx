import { uniq } from 'es-toolkit';
import { LineChart } from 'react-native-gifted-charts';
import { localDateOf } from '@src/core/time/localDate';
import { useFormat } from '@src/i18n/format';
import { useTheme } from '@src/theme/theme';
import { Row } from '../../layout/Stack/Stack';
import { Text } from '../../ui/Text/Text';
import { ChartFrame } from '../ChartFrame/ChartFrame';
import { useChartLayout } from '../useChartLayout';

const PLOT_HEIGHT = 160;
const EDGE_SPACING = 8;
/** Above this count, points are drawn smaller so that they do not overlap. */
const DENSE_POINT_COUNT = 40;

export interface TimePoint {
    /** Milliseconds since 1970. */
    at: number;
    value: number;
}

interface TimeSeriesChartProps {
    /** At least one point, in chronological order. */
    points: TimePoint[];
    /** One value for each point. If given, the line follows these instead of joining the points. */
    trendValues?: number[];
    target?: number;
    /** Read by screen readers in place of the drawing. */
    summary: string;
}

/** A line chart inside a page's card, whose horizontal spacing is proportional to time. */
export const TimeSeriesChart = ({ points, trendValues, target, summary }: TimeSeriesChartProps) => {
    const { colors } = useTheme();
    const format = useFormat();
    const pointValues = points.map(({ value }) => value);
    const lineValues = trendValues ?? pointValues;
    const { axisMin, axisWidth, plotWidth, labelScale, axisProps } = useChartLayout(
        [...pointValues, ...lineValues],
        target,
    );

    const firstAt = points[0]?.at ?? 0;
    const lastAt = points.at(-1)?.at ?? 0;
    const widthPerMs = (plotWidth - 2 * EDGE_SPACING) / Math.max(1, lastAt - firstAt);
    const spacings = points.map(
        ({ at }, index) => ((points[index + 1]?.at ?? at) - at) * widthPerMs,
    );
    const buildSeries = (values: number[]) =>
        values.map((value, index) => ({ value: value - axisMin, spacing: spacings[index] }));
    const dateLabels = uniq([firstAt, lastAt].map((at) => format.date(localDateOf(at))));

    return (
        <ChartFrame summary={summary}>
            <LineChart
                {...axisProps}
                height={PLOT_HEIGHT * labelScale}
                initialSpacing={points.length === 1 ? plotWidth / 2 : EDGE_SPACING}
                endSpacing={EDGE_SPACING}
                data={buildSeries(pointValues)}
                color1="transparent"
                dataPointsColor1={trendValues ? colors.outline : colors.accentText}
                dataPointsRadius1={points.length > DENSE_POINT_COUNT ? 1.75 : 3}
                data2={buildSeries(lineValues)}
                color2={colors.accentText}
                thickness2={2.5}
                hideDataPoints2
            />
            <Row
                justify={dateLabels.length > 1 ? 'space-between' : 'center'}
                style={{ paddingLeft: axisWidth }}
            >
                {dateLabels.map((label) => (
                    <Text key={label} variant="caption" color="muted" maxScale={labelScale}>
                        {label}
                    </Text>
                ))}
            </Row>
        </ChartFrame>
    );
};
