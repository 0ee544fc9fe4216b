import type { PowerLift, Questionnaire } from '@src/core/coach/questionnaire';
import { BARS } from '@src/core/lifting/plates';
import { loadStep } from '@src/core/lifting/progression';
import { fromKg, toKg, type WeightUnit } from '@src/core/units';

/** The typical one-rep max of each barbell exercise, as a fraction of a competition lift's. */
const RELATIVE_MAXES: Record<string, [PowerLift, fraction: number]> = {
    'barbell-back-squat': ['squat', 1],
    'low-bar-squat': ['squat', 1],
    'barbell-pause-squat': ['squat', 0.88],
    'barbell-box-squat': ['squat', 0.9],
    'barbell-front-squat': ['squat', 0.8],
    'barbell-bench-press': ['bench', 1],
    'paused-bench-press': ['bench', 0.95],
    'close-grip-bench-press': ['bench', 0.9],
    'barbell-deadlift': ['deadlift', 1],
    'barbell-sumo-deadlift': ['deadlift', 0.95],
    'barbell-romanian-deadlift': ['deadlift', 0.75],
};

/** Rounds `weightKg` to a load that plates in `unit` can make, and to at least the lightest bar. */
export const roundBarbellLoad = (weightKg: number, unit: WeightUnit): number => {
    const step = loadStep(unit);
    return toKg(
        Math.max(Math.min(...BARS[unit]), Math.round(fromKg(weightKg, unit) / step) * step),
        unit,
    );
};

/** Returns `null` when the user gave no max from which the load of `exerciseId` can be derived. */
export const calculateLoad = (
    exerciseId: string,
    intensity: number,
    { oneRepMaxesKg, units }: Questionnaire,
) => {
    const [lift, fraction = 1] = RELATIVE_MAXES[exerciseId] ?? [];
    const maxKg = lift && oneRepMaxesKg[lift];
    if (!maxKg) return null;
    const weightKg = roundBarbellLoad(maxKg * fraction * intensity, units);
    return { weightKg, percentOfMax: Math.round((100 * weightKg) / maxKg) };
};
