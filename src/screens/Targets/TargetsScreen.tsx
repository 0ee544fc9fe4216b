import { useTranslation } from 'react-i18next';
import { Pending } from '@src/components/layout/Loaded/Loaded';
import { Page } from '@src/components/layout/Page/Page';
import { useTargetsHistory } from '@src/data/nutrition/foodLog';
import { useLatestWeight } from '@src/data/profile';
import { TargetsForm } from './components/TargetsForm';

export const TargetsScreen = () => {
    const { t } = useTranslation();
    const historyQuery = useTargetsHistory();
    const weightQuery = useLatestWeight();

    if (historyQuery.data === undefined || weightQuery.data === undefined) {
        return (
            <Page title={t('nutrition.targets.title')}>
                <Pending queries={[historyQuery, weightQuery]} />
            </Page>
        );
    }
    return (
        <TargetsForm
            savedTargets={historyQuery.data.at(-1)}
            latestWeightKg={weightQuery.data?.kg ?? null}
        />
    );
};
