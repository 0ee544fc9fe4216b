import { bodyOf, maintenanceKcal } from '@src/core/nutrition/maintenance';
import { needsGoalTargets } from '@src/core/progress/expenditure';
import type { LocalDate } from '@src/core/time/localDate';
import { useProfile } from '@src/data/profile';
import type { WeightOverview } from '@src/data/progress/weight';
import { TargetsOffer } from './TargetsOffer';

interface GoalTargetsOfferProps {
    overview: WeightOverview;
    today: LocalDate;
}

/** Offers targets for the goal by the formula. Once expenditure is measured, its card does. */
export const GoalTargetsOffer = ({ overview, today }: GoalTargetsOfferProps) => {
    const { sex, birthYear, heightCm, goalWeightKg, units } = useProfile();
    const weightKg = overview.latestWeighIn.kg;
    const bodyResult = bodyOf({ sex, birthYear, heightCm, weightKg }, today);
    if (bodyResult.kind !== 'known' || overview.expenditure.kcal !== null) return null;

    const input = {
        body: bodyResult.body,
        currentTargets: overview.targets,
        goalWeightKg,
        unit: units,
    };
    if (!needsGoalTargets(input)) return null;
    return <TargetsOffer {...input} measuredKcal={maintenanceKcal(input.body)} />;
};
