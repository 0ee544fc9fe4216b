import { compact } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { Card } from '@src/components/ui/Card/Card';
import type { PeriodStats } from '@src/core/progress/periodStats';
import { useFormat } from '@src/i18n/format';
import { ComparedFigures } from './ComparedFigures';
import { StatsChart } from './StatsChart';

export const WaterStatsCard = ({ stats }: { stats: PeriodStats }) => {
    const { t } = useTranslation();
    const format = useFormat();
    const { current, previous, period } = stats;
    if (current.waterMl === 0 && previous.waterMl === 0) return null;

    const average = current.waterAverage;
    const formatMl = (ml: number) => format.amount(ml, 'ml');

    return (
        <Card label={t('nutrition.water.title')} testID="water-stats">
            <ComparedFigures
                unit={period.unit}
                figures={compact([
                    {
                        caption: t(
                            period.unit === 'day'
                                ? 'progress.stats.total'
                                : 'progress.stats.dailyAverage',
                        ),
                        value: average?.ml,
                        previousValue: previous.waterAverage?.ml,
                        formatValue: formatMl,
                    },
                    average && {
                        caption: t('progress.stats.target'),
                        value: average.targetMl,
                        formatValue: formatMl,
                    },
                    period.unit !== 'day' && {
                        caption: t('progress.stats.total'),
                        value: current.waterMl,
                        formatValue: formatMl,
                    },
                ])}
            />
            <StatsChart
                stats={stats}
                title={t('nutrition.water.title')}
                unitSymbol="ml"
                color="water"
                getValue={({ waterMl }) => waterMl}
                target={average?.targetMl ?? stats.chartDays.at(-1)?.targets.waterMl}
            />
        </Card>
    );
};
