import { useTranslation } from 'react-i18next';
import { EmptyState } from '@src/components/layout/EmptyState/EmptyState';
import { Loaded } from '@src/components/layout/Loaded/Loaded';
import { Page } from '@src/components/layout/Page/Page';
import { PeriodPicker } from '@src/components/progress/PeriodPicker/PeriodPicker';
import { usePeriodSelection } from '@src/components/progress/PeriodPicker/usePeriodSelection';
import { Button } from '@src/components/ui/Button/Button';
import { PERIOD_UNITS } from '@src/core/progress/periods';
import { useToday } from '@src/data/device';
import { usePeriodStats } from '@src/data/progress/stats';
import { useNavigator } from '@src/navigation/params';
import { FastingStatsCard } from './components/FastingStatsCard';
import { MuscleSetsCard } from './components/MuscleSetsCard';
import { NutritionStatsCard } from './components/NutritionStatsCard';
import { TrainingStatsCard } from './components/TrainingStatsCard';
import { WaterStatsCard } from './components/WaterStatsCard';

export const StatsScreen = () => {
    const { t } = useTranslation();
    const navigator = useNavigator();
    const today = useToday();
    const selection = usePeriodSelection(today, 'week');
    const statsQuery = usePeriodStats(selection.period, today);

    return (
        <Page
            title={t('common.drawer.Stats')}
            unpinsHeader
            header={<PeriodPicker selection={selection} units={PERIOD_UNITS} />}
        >
            <Loaded query={statsQuery}>
                {(stats) =>
                    stats.current.hasRecords || stats.previous.hasRecords ? (
                        <>
                            <TrainingStatsCard stats={stats} />
                            <MuscleSetsCard stats={stats} />
                            <NutritionStatsCard stats={stats} />
                            <WaterStatsCard stats={stats} />
                            <FastingStatsCard stats={stats} />
                        </>
                    ) : (
                        <EmptyState
                            icon="stats-chart-outline"
                            title={t('progress.stats.emptyTitle')}
                            message={t('progress.stats.emptyHint')}
                        >
                            <Button
                                label={t('progress.stats.goToToday')}
                                onPress={() => navigator.popTo('Home', { screen: 'Today' })}
                            />
                        </EmptyState>
                    )
                }
            </Loaded>
        </Page>
    );
};
