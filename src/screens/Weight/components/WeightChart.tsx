import { compact } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { ChartLegend, type LegendEntry } from '@src/components/charts/ChartLegend/ChartLegend';
import { TimeSeriesChart } from '@src/components/charts/TimeSeriesChart/TimeSeriesChart';
import { EmptyState } from '@src/components/layout/EmptyState/EmptyState';
import { Stack } from '@src/components/layout/Stack/Stack';
import type { TrendPoint } from '@src/core/progress/weightTrend';
import { noonOf } from '@src/core/time/localDate';
import { fromKg } from '@src/core/units';
import { useProfile } from '@src/data/profile';
import { useFormat } from '@src/i18n/format';

export const WeightChart = ({ points }: { points: TrendPoint[] }) => {
    const { t } = useTranslation();
    const format = useFormat();
    const { goalWeightKg, units } = useProfile();
    const firstPoint = points[0];
    const lastPoint = points.at(-1);
    if (!firstPoint || !lastPoint)
        return <EmptyState icon="analytics-outline" title={t('progress.weight.emptyRange')} />;

    const hasTrendLine = points.length > 1;
    return (
        <Stack gap="small">
            <TimeSeriesChart
                points={points.map(({ date, kg }) => ({
                    at: noonOf(date).getTime(),
                    value: fromKg(kg, units),
                }))}
                trendValues={
                    hasTrendLine ? points.map(({ trendKg }) => fromKg(trendKg, units)) : undefined
                }
                target={goalWeightKg === null ? undefined : fromKg(goalWeightKg, units)}
                summary={t('progress.weight.chartSummary', {
                    first: format.weight(firstPoint.trendKg, 1),
                    from: format.date(firstPoint.date),
                    last: format.weight(lastPoint.trendKg, 1),
                    to: format.date(lastPoint.date),
                })}
            />
            <ChartLegend
                entries={compact<LegendEntry | false>([
                    hasTrendLine && { symbol: 'point', label: t('progress.weight.weighIns') },
                    hasTrendLine && { symbol: 'line', label: t('progress.weight.trend') },
                    goalWeightKg !== null && { symbol: 'target', label: t('progress.goal.title') },
                ])}
            />
        </Stack>
    );
};
