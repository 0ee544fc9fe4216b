import { useTranslation } from 'react-i18next';
import { ChartLegend } from '@src/components/charts/ChartLegend/ChartLegend';
import { DailyBarChart } from '@src/components/charts/DailyBarChart/DailyBarChart';
import { Row, Stack } from '@src/components/layout/Stack/Stack';
import { Text } from '@src/components/ui/Text/Text';
import type { DayTotals } from '@src/core/progress/dayTotals';
import { containsDate } from '@src/core/progress/periods';
import type { PeriodStats } from '@src/core/progress/periodStats';
import { useFormat } from '@src/i18n/format';
import type { ColorName } from '@src/theme/colors';

interface StatsChartProps {
    stats: PeriodStats;
    title: string;
    /** Returns the bar's value in the unit of the axis. */
    getValue: (day: DayTotals) => number;
    /** The symbol of the axis unit. A count has none. */
    unitSymbol?: string;
    color?: ColorName;
    target?: number;
}

/** Renders nothing if every value is 0. Days outside the selected period are grey. */
export const StatsChart = ({
    stats,
    title,
    getValue,
    unitSymbol,
    color = 'accent',
    target,
}: StatsChartProps) => {
    const { t } = useTranslation();
    const format = useFormat();
    const bars = stats.chartDays.map((day) => ({
        date: day.date,
        value: getValue(day),
        color: containsDate(stats.period, day.date) ? color : 'wash',
    }));
    const barTexts = bars
        .filter(({ value }) => value > 0)
        .map(({ date, value }) => `${format.date(date, 'weekday')}: ${format.number(value, 1)}`);
    if (barTexts.length === 0) return null;

    const heading = unitSymbol === undefined ? title : `${title} (${unitSymbol})`;
    return (
        <Stack gap="small">
            <Row aria-hidden justify="space-between">
                <Text variant="caption" color="muted">
                    {heading}
                </Text>
                {target !== undefined && (
                    <ChartLegend
                        entries={[{ symbol: 'target', label: t('progress.stats.target') }]}
                    />
                )}
            </Row>
            <DailyBarChart
                bars={bars}
                target={target}
                summary={[heading, ...barTexts].join('. ')}
            />
        </Stack>
    );
};
