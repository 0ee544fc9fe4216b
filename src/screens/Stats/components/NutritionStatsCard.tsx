import { compact } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { NUTRIENT_COLORS } from '@src/components/nutrition/nutrientColors';
import { useFoodFormat } from '@src/components/nutrition/useFoodFormat';
import { Card } from '@src/components/ui/Card/Card';
import { Text } from '@src/components/ui/Text/Text';
import { NUTRIENTS } from '@src/core/nutrition/macros';
import type { PeriodStats } from '@src/core/progress/periodStats';
import { useFormat } from '@src/i18n/format';
import { ComparedFigures } from './ComparedFigures';
import { MeterRow } from './MeterRow';
import { StatsChart } from './StatsChart';

export const NutritionStatsCard = ({ stats }: { stats: PeriodStats }) => {
    const { t } = useTranslation();
    const format = useFormat();
    const { formatKcal } = useFoodFormat();
    const { unit } = stats.period;
    const average = stats.current.foodAverage;
    const previousAverage = stats.previous.foodAverage;
    const formatGrams = (grams: number) => format.amount(grams, 'g');

    return (
        <Card label={t('common.drawer.Nutrition')} testID="nutrition-stats">
            <ComparedFigures
                unit={unit}
                figures={compact([
                    {
                        caption: t(
                            unit === 'day'
                                ? 'nutrition.macros.kcal'
                                : 'progress.stats.dailyAverage',
                        ),
                        value: average?.intake.kcal,
                        previousValue: previousAverage?.intake.kcal,
                        formatValue: formatKcal,
                    },
                    average && {
                        caption: t('progress.stats.target'),
                        value: average.target.kcal,
                        formatValue: formatKcal,
                    },
                    unit !== 'day' && {
                        caption: t('progress.stats.total'),
                        value: stats.current.kcal,
                        formatValue: formatKcal,
                    },
                ])}
            />
            <StatsChart
                stats={stats}
                title={t('nutrition.macros.kcal')}
                unitSymbol="kcal"
                getValue={({ intake }) => Math.round(intake?.kcal ?? 0)}
                target={average?.target.kcal ?? stats.chartDays.at(-1)?.targets.kcalTarget}
            />
            {average &&
                NUTRIENTS.map((nutrient) => (
                    <MeterRow
                        key={nutrient}
                        label={t(`nutrition.macros.${nutrient}`)}
                        color={NUTRIENT_COLORS[nutrient]}
                        share={average.intake[nutrient] / Math.max(1, average.target[nutrient])}
                        valueText={t('nutrition.day.of', {
                            value: format.number(average.intake[nutrient]),
                            target: formatGrams(average.target[nutrient]),
                        })}
                        change={{
                            unit,
                            value: average.intake[nutrient],
                            previousValue: previousAverage?.intake[nutrient],
                            formatValue: formatGrams,
                        }}
                    />
                ))}
            {unit !== 'day' && (
                <Text variant="caption" color="muted">
                    {compact([
                        average &&
                            t('progress.stats.daysOnTarget', {
                                onTarget: average.onTargetDayCount,
                                logged: average.loggedDayCount,
                            }),
                        t('progress.stats.averageRule'),
                    ]).join(' ')}
                </Text>
            )}
        </Card>
    );
};
