import { useTranslation } from 'react-i18next';
import { Pending } from '@src/components/layout/Loaded/Loaded';
import { Card } from '@src/components/ui/Card/Card';
import { countMuscleGroupSets, type PeriodStats } from '@src/core/progress/periodStats';
import { useExerciseLibrary } from '@src/data/exercises';
import { useFormat } from '@src/i18n/format';
import { MeterRow } from './MeterRow';

export const MuscleSetsCard = ({ stats }: { stats: PeriodStats }) => {
    const { t } = useTranslation();
    const format = useFormat();
    const libraryQuery = useExerciseLibrary();
    if (!libraryQuery.data) return <Pending queries={[libraryQuery]} />;

    const rows = countMuscleGroupSets(stats, libraryQuery.data);
    if (rows.length === 0) return null;
    const maxSetCount = Math.max(1, ...rows.map(({ setCount }) => setCount));

    return (
        <Card label={t('progress.stats.muscleSets')} testID="muscle-stats">
            {rows.map(({ muscleGroup, setCount, previousSetCount }) => (
                <MeterRow
                    key={muscleGroup}
                    label={t(`exercises.muscleGroup.${muscleGroup}`)}
                    share={setCount / maxSetCount}
                    valueText={t('routines.setCount', { count: setCount })}
                    change={{
                        unit: stats.period.unit,
                        value: setCount,
                        previousValue: previousSetCount,
                        formatValue: format.number,
                    }}
                />
            ))}
        </Card>
    );
};
