import { meanBy, sumBy } from 'es-toolkit';
import { daysBetween, type LocalDate } from '../time/localDate';
import type { DateRange } from './periods';
import type { WeightLog } from './records';

/** The window of the moving average. */
export const TREND_DAY_COUNT = 7;
/** The window of the slope and of the average intake. */
export const FIT_DAY_COUNT = 28;
const MIN_FIT_WEIGH_IN_COUNT = 3;

export interface TrendPoint {
    date: LocalDate;
    kg: number;
    /** The mean of the weigh-ins in the `TREND_DAY_COUNT` days that end on `date`. */
    trendKg: number;
}

/** `from` and `to` are the dates of the first and last weigh-in. */
export interface WeightTrend extends DateRange {
    trendKg: number;
    /** The weight on `to`: `trendKg` corrected for the lag of a moving average. */
    currentKg: number;
    /** `null` with fewer than 3 weigh-ins, or when they span fewer than 7 days. */
    slopeKgPerDay: number | null;
}

interface Sample {
    dayOffset: number;
    kg: number;
}

const calculateCentroid = (samples: readonly Sample[]): Sample => ({
    dayOffset: meanBy(samples, ({ dayOffset }) => dayOffset),
    kg: meanBy(samples, ({ kg }) => kg),
});

/** Least squares on the raw weights. A fit of the moving average is too flat in its first week. */
const fitSlope = (samples: readonly Sample[]) => {
    const centroid = calculateCentroid(samples);
    return (
        sumBy(
            samples,
            ({ dayOffset, kg }) => (dayOffset - centroid.dayOffset) * (kg - centroid.kg),
        ) / sumBy(samples, ({ dayOffset }) => (dayOffset - centroid.dayOffset) ** 2)
    );
};

/** `weighIns` are in chronological order. Returns `null` if there are none. */
export const calculateWeightTrend = (weighIns: readonly WeightLog[]): WeightTrend | null => {
    const from = weighIns[0]?.date;
    const to = weighIns.at(-1)?.date;
    if (from === undefined || to === undefined) return null;

    const samples = weighIns.map(({ date, kg }) => ({ dayOffset: daysBetween(to, date), kg }));
    const canFit =
        samples.length >= MIN_FIT_WEIGH_IN_COUNT && daysBetween(from, to) + 1 >= TREND_DAY_COUNT;
    const slopeKgPerDay = canFit ? fitSlope(samples) : null;
    const average = calculateCentroid(
        samples.filter(({ dayOffset }) => dayOffset > -TREND_DAY_COUNT),
    );
    const currentKg = average.kg - (slopeKgPerDay ?? 0) * average.dayOffset;
    return { from, to, trendKg: average.kg, currentKg, slopeKgPerDay };
};
