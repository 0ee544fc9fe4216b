import { daysBetween, shiftDate, type LocalDate } from '../time/localDate';
import type { WeightTrend } from './weightTrend';

/** Half the resolution of a bathroom scale. */
const REACHED_TOLERANCE_KG = 0.05;
/** A goal this close to the start weight means maintaining it, within the same tolerance. */
const MAINTENANCE_TOLERANCE_KG = 0.5;
const MIN_SLOPE_KG_PER_DAY = 0.003;
const MAX_FORECAST_DAY_COUNT = 5 * 365;

export interface WeightGoal {
    goalKg: number;
    /** The weight when the goal was set. It distinguishes passing the goal from moving away. */
    startKg: number;
}

type GoalForecast =
    | { status: 'reached' | 'tooLittleData' | 'movingAway' | 'flat' }
    | { status: 'onTrack'; date: LocalDate; dayCount: number; remainingKg: number };

const isGoalReached = ({ goalKg, startKg }: WeightGoal, currentKg: number) => {
    if (Math.abs(goalKg - startKg) < MAINTENANCE_TOLERANCE_KG)
        return Math.abs(goalKg - currentKg) < MAINTENANCE_TOLERANCE_KG;
    return (goalKg - currentKg) * Math.sign(goalKg - startKg) <= REACHED_TOLERANCE_KG;
};

export const forecastGoal = (
    goal: WeightGoal,
    trend: WeightTrend | null,
    today: LocalDate,
): GoalForecast => {
    if (!trend) return { status: 'tooLittleData' };
    const { currentKg, slopeKgPerDay } = trend;
    if (isGoalReached(goal, currentKg)) return { status: 'reached' };
    if (slopeKgPerDay === null) return { status: 'tooLittleData' };
    if (Math.abs(slopeKgPerDay) < MIN_SLOPE_KG_PER_DAY) return { status: 'flat' };

    const differenceKg = goal.goalKg - currentKg;
    const daysFromLastWeighIn = differenceKg / slopeKgPerDay;
    if (daysFromLastWeighIn < 0) return { status: 'movingAway' };
    if (daysFromLastWeighIn > MAX_FORECAST_DAY_COUNT) return { status: 'flat' };

    const dayCount = Math.max(1, Math.round(daysFromLastWeighIn) - daysBetween(trend.to, today));
    return {
        status: 'onTrack',
        date: shiftDate(today, dayCount),
        dayCount,
        remainingKg: Math.abs(differenceKg),
    };
};

/** The covered fraction of the distance from `startKg` to `goalKg`, from 0 to 1. */
export const calculateGoalProgress = (goal: WeightGoal, currentKg: number): number => {
    if (isGoalReached(goal, currentKg)) return 1;
    return Math.max(
        0,
        1 - Math.abs(goal.goalKg - currentKg) / Math.abs(goal.goalKg - goal.startKg),
    );
};

/** Keeps `previousStartKg` if `latestKg` lies between it and `goalKg`, so an edit keeps the progress. */
export const selectGoalStart = (
    goalKg: number,
    latestKg: number,
    previousStartKg: number | null,
): number =>
    previousStartKg !== null &&
    Math.sign(latestKg - previousStartKg) === Math.sign(goalKg - latestKg)
        ? previousStartKg
        : latestKg;
