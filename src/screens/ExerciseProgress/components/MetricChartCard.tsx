import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
    TimeSeriesChart,
    type TimePoint,
} from '@src/components/charts/TimeSeriesChart/TimeSeriesChart';
import { Segments } from '@src/components/fields/Segments/Segments';
import { Loaded } from '@src/components/layout/Loaded/Loaded';
import { Card } from '@src/components/ui/Card/Card';
import { Text } from '@src/components/ui/Text/Text';
import type { RecordMetric } from '@src/core/sessions/figures';
import { isWeightMetric } from '@src/core/sessions/records';
import { noonOf, shiftDate } from '@src/core/time/localDate';
import { fromKg } from '@src/core/units';
import { useToday } from '@src/data/device';
import { useMetricSeries } from '@src/data/history';
import { useFormat } from '@src/i18n/format';
import { useTrainingText } from '@src/i18n/trainingText';

const PERIODS = ['quarter', 'year', 'all'] as const;
const PERIOD_DAYS = { quarter: 92, year: 365 };

interface MetricChartCardProps {
    exerciseId: string;
    metrics: RecordMetric[];
    initialMetric: RecordMetric;
}

export const MetricChartCard = ({ exerciseId, metrics, initialMetric }: MetricChartCardProps) => {
    const { t } = useTranslation();
    const { unit } = useFormat();
    const { formatMetric } = useTrainingText();
    const today = useToday();
    const [metric, setMetric] = useState(initialMetric);
    const [period, setPeriod] = useState<(typeof PERIODS)[number]>('all');
    const since = period === 'all' ? 0 : noonOf(shiftDate(today, -PERIOD_DAYS[period])).getTime();
    const seriesQuery = useMetricSeries({ exerciseId, metric, since });

    const renderChart = (points: TimePoint[]) => {
        const firstPoint = points[0];
        const lastPoint = points.at(-1);
        if (!firstPoint || !lastPoint)
            return (
                <Text color="muted" align="center">
                    {t('history.progress.emptyPeriod')}
                </Text>
            );
        const summary = t('history.progress.chartSummary', {
            metric: t(`history.metric.${metric}`),
            first: formatMetric(metric, firstPoint.value),
            last: formatMetric(metric, lastPoint.value),
        });
        const displayPoints = isWeightMetric(metric)
            ? points.map(({ at, value }) => ({ at, value: fromKg(value, unit) }))
            : points;
        return <TimeSeriesChart points={displayPoints} summary={summary} />;
    };

    return (
        <Card>
            {metrics.length > 1 ? (
                <Segments
                    isLabelHidden
                    label={t('history.progress.metric')}
                    options={metrics}
                    labelOf={(option) => t(`history.shortMetric.${option}`)}
                    value={metric}
                    onChange={setMetric}
                />
            ) : (
                <Text variant="strong">{t(`history.metric.${metric}`)}</Text>
            )}
            <Loaded query={seriesQuery}>{renderChart}</Loaded>
            <Segments
                isLabelHidden
                label={t('history.progress.period')}
                options={PERIODS}
                labelOf={(option) => t(`history.progress.periods.${option}`)}
                value={period}
                onChange={setPeriod}
            />
        </Card>
    );
};
