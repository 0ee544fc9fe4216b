import { compact } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Segments } from '@src/components/fields/Segments/Segments';
import { Loaded } from '@src/components/layout/Loaded/Loaded';
import { useFoodFormat } from '@src/components/nutrition/useFoodFormat';
import { Card } from '@src/components/ui/Card/Card';
import { Figures } from '@src/components/ui/Figures/Figures';
import type { LocalDate } from '@src/core/time/localDate';
import { useWeightChartPoints, type WeightOverview } from '@src/data/progress/weight';
import { useFormat } from '@src/i18n/format';
import { WeightChart } from './WeightChart';

const RANGES = ['month', 'quarter', 'year', 'all'] as const;
const RANGE_DAY_COUNTS = { month: 30, quarter: 92, year: 365, all: null };

export const TrendCard = ({ overview, today }: { overview: WeightOverview; today: LocalDate }) => {
    const { t } = useTranslation();
    const format = useFormat();
    const { formatDay } = useFoodFormat();
    const [range, setRange] = useState<(typeof RANGES)[number]>('month');
    const pointsQuery = useWeightChartPoints(today, RANGE_DAY_COUNTS[range]);
    const { latestWeighIn, trend } = overview;
    const slopeKgPerDay = trend?.slopeKgPerDay ?? null;

    const formatChange = (kg: number) => {
        const magnitude = format.weight(Math.abs(kg), 2);
        if (magnitude === format.weight(0, 2)) return magnitude;
        return `${kg < 0 ? '−' : '+'}${magnitude}`;
    };

    return (
        <Card testID="weight-trend">
            <Figures
                figures={compact([
                    {
                        caption: formatDay(latestWeighIn.date, today),
                        value: format.bodyWeight(latestWeighIn.kg),
                    },
                    trend && {
                        caption: t('progress.weight.trend'),
                        value: format.weight(trend.trendKg, 1),
                    },
                    slopeKgPerDay !== null && {
                        caption: t('progress.weight.perWeek'),
                        value: formatChange(slopeKgPerDay * 7),
                    },
                ])}
            />
            <Loaded query={pointsQuery}>{(points) => <WeightChart points={points} />}</Loaded>
            <Segments
                isLabelHidden
                label={t('history.progress.period')}
                options={RANGES}
                labelOf={(option) => t(`progress.weight.range.${option}`)}
                value={range}
                onChange={setRange}
            />
        </Card>
    );
};
