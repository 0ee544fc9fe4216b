import { inRange, meanBy } from 'es-toolkit';
import { KCAL_PER_KG, maintenanceKcal, type Body } from '../nutrition/maintenance';
import {
    paceTowards,
    proposeTargets,
    roundPace,
    type Proposal,
    type TargetValues,
} from '../nutrition/targets';
import type { LocalDate } from '../time/localDate';
import type { WeightUnit } from '../units';
import { containsDate } from './periods';
import type { WeightTrend } from './weightTrend';

export const MIN_MEASURED_DAY_COUNT = 14;
/** A smaller daily difference is within the error of food logging. */
const MIN_DIFFERENCE_KCAL = 50;
/** Ratios to the formula's maintenance. The lower one is about the resting metabolic rate. */
const PLAUSIBLE_RATIO = { min: 0.7, max: 2 };
/** A day with less counts as an incomplete log. It is below the 500 kcal of a 5:2 diet day. */
const MIN_COMPLETE_DAY_KCAL = 400;

interface DailyIntake {
    date: LocalDate;
    kcal: number;
}

interface Expenditure {
    /** Days with logged food between the first and the last weigh-in. */
    dayCount: number;
    /** `null` without a slope, or when `dayCount` is below `MIN_MEASURED_DAY_COUNT`. */
    kcal: number | null;
}

export const excludeIncompleteDays = (intake: readonly DailyIntake[]): DailyIntake[] =>
    intake.filter(({ kcal }) => kcal >= MIN_COMPLETE_DAY_KCAL);

export const calculateAverageIntake = (intake: readonly DailyIntake[]): number | null =>
    intake.length === 0 ? null : meanBy(intake, ({ kcal }) => kcal);

export const calculateCalorieBalance = (expenditureKcal: number, intakeKcal: number) => {
    const kcalPerDay = Math.abs(expenditureKcal - intakeKcal);
    const direction = intakeKcal < expenditureKcal ? 'deficit' : 'surplus';
    return {
        status: kcalPerDay < MIN_DIFFERENCE_KCAL ? 'even' : direction,
        kcalPerDay,
        kgPerWeek: (kcalPerDay * 7) / KCAL_PER_KG,
    } as const;
};

/** Average intake minus the energy stored in the weight change of the same days. */
export const measureExpenditure = (
    intake: readonly DailyIntake[],
    trend: WeightTrend | null,
): Expenditure => {
    if (!trend) return { dayCount: 0, kcal: null };
    const matchedIntake = intake.filter(({ date }) => containsDate(trend, date));
    const dayCount = matchedIntake.length;
    if (trend.slopeKgPerDay === null || dayCount < MIN_MEASURED_DAY_COUNT)
        return { dayCount, kcal: null };
    const intakeKcal = meanBy(matchedIntake, ({ kcal }) => kcal);
    const storedKcal = trend.slopeKgPerDay * KCAL_PER_KG;
    return { dayCount, kcal: Math.max(0, Math.round(intakeKcal - storedKcal)) };
};

/** Keeps `paceKgPerWeek`, unless it does not lead to `goalWeightKg`. */
const selectPace = (paceKgPerWeek: number, weightKg: number, goalWeightKg: number | null) => {
    if (goalWeightKg === null) return paceKgPerWeek;
    const goalPace = paceTowards(weightKg, goalWeightKg);
    return Math.sign(goalPace) === Math.sign(paceKgPerWeek) ? paceKgPerWeek : goalPace;
};

export interface TargetsReviewInput {
    body: Body;
    measuredKcal: number;
    currentTargets: TargetValues;
    goalWeightKg: number | null;
    unit: WeightUnit;
}

type TargetsReview = { status: 'implausible' | 'upToDate' } | ({ status: 'offer' } & Proposal);

/** Offers no targets from an implausible `measuredKcal`, which usually means an incomplete log. */
export const reviewTargets = ({
    body,
    measuredKcal,
    currentTargets,
    goalWeightKg,
    unit,
}: TargetsReviewInput): TargetsReview => {
    if (!inRange(measuredKcal / maintenanceKcal(body), PLAUSIBLE_RATIO.min, PLAUSIBLE_RATIO.max))
        return { status: 'implausible' };
    const pace = selectPace(currentTargets.paceKgPerWeek, body.weightKg, goalWeightKg);
    const { targets, raisedBy } = proposeTargets(body, roundPace(pace, unit), measuredKcal);
    if (Math.abs(targets.kcalTarget - currentTargets.kcalTarget) < MIN_DIFFERENCE_KCAL)
        return { status: 'upToDate' };
    return { status: 'offer', raisedBy, targets: { ...targets, waterMl: currentTargets.waterMl } };
};

/** Whether to offer targets by the formula, because the current pace does not lead to the goal. */
export const needsGoalTargets = (input: Omit<TargetsReviewInput, 'measuredKcal'>): boolean => {
    const review = reviewTargets({ ...input, measuredKcal: maintenanceKcal(input.body) });
    return (
        review.status === 'offer' &&
        Math.sign(review.targets.paceKgPerWeek) !== Math.sign(input.currentTargets.paceKgPerWeek)
    );
};
