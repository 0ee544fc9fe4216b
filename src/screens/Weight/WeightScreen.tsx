import { useTranslation } from 'react-i18next';
import { EmptyState } from '@src/components/layout/EmptyState/EmptyState';
import { Loaded } from '@src/components/layout/Loaded/Loaded';
import { Page } from '@src/components/layout/Page/Page';
import { Button } from '@src/components/ui/Button/Button';
import { useToday } from '@src/data/device';
import { useWeightOverview } from '@src/data/progress/weight';
import { useWeighInEditor } from '@src/navigation/hooks/useWeighInEditor';
import { EnergyCards } from './components/EnergyCards';
import { TrendCard } from './components/TrendCard';
import { WeighInsCard } from './components/WeighInsCard';
import { WeightGoalCard } from './components/WeightGoalCard';

export const WeightScreen = () => {
    const { t } = useTranslation();
    const today = useToday();
    const overviewQuery = useWeightOverview(today);
    const [weighInSheet, editWeighIn] = useWeighInEditor();
    const latestKg = overviewQuery.data?.latestWeighIn.kg ?? null;

    return (
        <Page
            title={t('common.drawer.Weight')}
            footer={
                <Button
                    grows
                    icon="add"
                    label={t('progress.weight.log')}
                    onPress={() => editWeighIn({ date: today, kg: latestKg })}
                />
            }
        >
            <Loaded query={overviewQuery}>
                {(overview) =>
                    overview ? (
                        <>
                            <TrendCard overview={overview} today={today} />
                            <WeightGoalCard overview={overview} today={today} />
                            <EnergyCards overview={overview} today={today} />
                            <WeighInsCard today={today} onEdit={editWeighIn} />
                        </>
                    ) : (
                        <EmptyState
                            icon="scale-outline"
                            title={t('progress.weight.emptyTitle')}
                            message={t('progress.weight.emptyHint')}
                        />
                    )
                }
            </Loaded>
            {weighInSheet}
        </Page>
    );
};
