import { BarChart } from 'react-native-gifted-charts';
import { noonOf, weekdayOf, type LocalDate } from '@src/core/time/localDate';
import { useFormat } from '@src/i18n/format';
import type { ColorName } from '@src/theme/colors';
import { useTheme } from '@src/theme/theme';
import { Row } from '../../layout/Stack/Stack';
import { Text } from '../../ui/Text/Text';
import { ChartFrame } from '../ChartFrame/ChartFrame';
import { useChartLayout } from '../useChartLayout';

const PLOT_HEIGHT = 112;
/** The fraction of each day's slot that its bar fills. */
const BAR_FRACTION = 0.6;
const WEEK_DAY_COUNT = 7;

interface DailyBarChartProps {
    /** The consecutive days of a week or a month. */
    bars: { date: LocalDate; value: number; color: ColorName }[];
    target?: number;
    /** Read by screen readers in place of the drawing. */
    summary: string;
}

/** A bar chart inside a page's card. A week has a label for each day, and a month one for each 7 days. */
export const DailyBarChart = ({ bars, target, summary }: DailyBarChartProps) => {
    const { colors } = useTheme();
    const format = useFormat();
    const { axisWidth, plotWidth, labelScale, axisProps } = useChartLayout(
        [0, ...bars.map(({ value }) => value)],
        target,
    );
    const slotWidth = plotWidth / bars.length;
    const barWidth = slotWidth * BAR_FRACTION;
    const spacing = slotWidth - barWidth;

    const isWeek = bars.length <= WEEK_DAY_COUNT;
    const barsPerLabel = isWeek ? 1 : WEEK_DAY_COUNT;
    const labelledBars = bars.filter((_, index) => index % barsPerLabel === 0);

    return (
        <ChartFrame summary={summary}>
            <BarChart
                {...axisProps}
                disablePress
                // Without `pointerConfig`, the bars are wrapped in an unlabelled, focusable Pressable.
                pointerConfig={{}}
                height={PLOT_HEIGHT * labelScale}
                data={bars.map(({ value, color }) => ({ value, frontColor: colors[color] }))}
                barWidth={barWidth}
                barBorderTopLeftRadius={barWidth / 4}
                barBorderTopRightRadius={barWidth / 4}
                spacing={spacing}
                initialSpacing={0}
                endSpacing={0}
            />
            <Row gap="none" style={{ paddingLeft: axisWidth - spacing / 2 }}>
                {labelledBars.map(({ date }) => (
                    <Text
                        key={date}
                        variant="caption"
                        color="muted"
                        align={isWeek ? 'center' : 'left'}
                        maxScale={labelScale}
                        numberOfLines={1}
                        style={{ width: slotWidth * barsPerLabel, flexShrink: 0 }}
                    >
                        {isWeek ? format.weekday(weekdayOf(date)) : noonOf(date).getDate()}
                    </Text>
                ))}
            </Row>
        </ChartFrame>
    );
};
