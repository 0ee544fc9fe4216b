import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Segments } from '@src/components/fields/Segments/Segments';
import { Card } from '@src/components/ui/Card/Card';
import { Text } from '@src/components/ui/Text/Text';
import type { DayTotals } from '@src/core/progress/dayTotals';
import type { PeriodStats } from '@src/core/progress/periodStats';
import { fromKg } from '@src/core/units';
import { useFormat } from '@src/i18n/format';
import { ComparedFigures } from './ComparedFigures';
import { StatsChart } from './StatsChart';

const METRICS = ['sessionCount', 'durationS', 'volumeKg'] as const;
type Metric = (typeof METRICS)[number];

export const TrainingStatsCard = ({ stats }: { stats: PeriodStats }) => {
    const { t } = useTranslation();
    const format = useFormat();
    const [selectedMetric, setSelectedMetric] = useState<Metric>('volumeKg');
    const { current, previous, period } = stats;
    const chartedMetrics = METRICS.filter((metric) =>
        stats.chartDays.some((day) => day[metric] > 0),
    );
    const chartMetric = chartedMetrics.includes(selectedMetric)
        ? selectedMetric
        : chartedMetrics.at(-1);

    const titles = {
        sessionCount: t('progress.stats.workouts'),
        durationS: t('history.figures.duration'),
        volumeKg: t('history.figures.volume'),
    };
    const formatters = {
        sessionCount: format.number,
        durationS: format.duration,
        volumeKg: (kg: number) => format.weight(kg, 0),
    };
    const series = {
        sessionCount: { getValue: (day: DayTotals) => day.sessionCount },
        durationS: { unitSymbol: 'min', getValue: (day: DayTotals) => day.durationS / 60 },
        volumeKg: {
            unitSymbol: format.unit,
            getValue: (day: DayTotals) => fromKg(day.volumeKg, format.unit),
        },
    };

    return (
        <Card label={t('progress.stats.training')} testID="training-stats">
            <ComparedFigures
                unit={period.unit}
                figures={METRICS.map((metric) => ({
                    caption: titles[metric],
                    value: current[metric],
                    previousValue: previous[metric],
                    formatValue: formatters[metric],
                }))}
            />
            <Text aria-hidden variant="caption" color="muted">
                {t('progress.stats.arrowsHint', {
                    period: t(`progress.stats.previousPeriod.${period.unit}`),
                })}
            </Text>
            {chartMetric && (
                <>
                    <StatsChart
                        stats={stats}
                        title={titles[chartMetric]}
                        {...series[chartMetric]}
                    />
                    <Segments
                        isLabelHidden
                        label={t('history.progress.metric')}
                        options={chartedMetrics}
                        labelOf={(metric) => titles[metric]}
                        value={chartMetric}
                        onChange={setSelectedMetric}
                    />
                </>
            )}
        </Card>
    );
};
