import { useTranslation } from 'react-i18next';
import { Card } from '@src/components/ui/Card/Card';
import type { PeriodStats } from '@src/core/progress/periodStats';
import { useFormat } from '@src/i18n/format';
import { ComparedFigures } from './ComparedFigures';
import { StatsChart } from './StatsChart';

const calculateAverageFastS = ({ fastCount, fastingS }: PeriodStats['current']) =>
    fastCount === 0 ? undefined : fastingS / fastCount;

export const FastingStatsCard = ({ stats }: { stats: PeriodStats }) => {
    const { t } = useTranslation();
    const format = useFormat();
    const { current, previous, period } = stats;
    if (current.fastCount === 0 && previous.fastCount === 0) return null;

    return (
        <Card label={t('common.drawer.Fasting')} testID="fasting-stats">
            <ComparedFigures
                unit={period.unit}
                figures={[
                    {
                        caption: t('progress.stats.fasts'),
                        value: current.fastCount,
                        previousValue: previous.fastCount,
                        formatValue: format.number,
                    },
                    {
                        caption: t('progress.stats.averageFast'),
                        value: calculateAverageFastS(current),
                        previousValue: calculateAverageFastS(previous),
                        formatValue: format.duration,
                    },
                ]}
            />
            <StatsChart
                stats={stats}
                title={t('common.drawer.Fasting')}
                unitSymbol="h"
                getValue={({ fastingS }) => fastingS / 3600}
            />
        </Card>
    );
};
