import { useTranslation } from 'react-i18next';
import { EmptyState } from '@src/components/layout/EmptyState/EmptyState';
import { Loaded } from '@src/components/layout/Loaded/Loaded';
import { Page } from '@src/components/layout/Page/Page';
import { Button } from '@src/components/ui/Button/Button';
import { createEmptyPlan } from '@src/core/nutrition/mealPlan';
import { useNewId } from '@src/data/device';
import { useActivateMealPlan, useActiveMealPlan } from '@src/data/nutrition/mealPlans';
import { PlanPage } from './components/PlanPage';

export const MealPlanScreen = () => {
    const { t } = useTranslation();
    const createId = useNewId();
    const planQuery = useActiveMealPlan();
    const activatePlan = useActivateMealPlan();

    if (planQuery.data) return <PlanPage plan={planQuery.data} />;

    return (
        <Page title={t('common.drawer.MealPlan')}>
            <Loaded query={planQuery}>
                {() => (
                    <EmptyState
                        icon="basket-outline"
                        title={t('nutrition.plan.empty')}
                        message={t('nutrition.plan.emptyHint')}
                    >
                        <Button
                            label={t('nutrition.plan.create')}
                            onPress={() =>
                                activatePlan(
                                    createEmptyPlan(createId(), t('nutrition.plan.defaultName')),
                                )
                            }
                        />
                    </EmptyState>
                )}
            </Loaded>
        </Page>
    );
};
