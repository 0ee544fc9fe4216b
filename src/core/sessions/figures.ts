import type { LoggedExercise, LoggedSet } from './session';

/** Past this many reps, a set says little about a single. */
const MAX_REPS_FOR_ESTIMATE = 15;

const volumeOfSets = (sets: readonly LoggedSet[]): number =>
    sets.reduce((sum, set) => sum + (set.reps ?? 0) * (set.weightKg ?? 0), 0);

export const volumeOf = (exercises: readonly LoggedExercise[]): number =>
    exercises.reduce((sum, { sets }) => sum + volumeOfSets(sets), 0);

export const countSets = (exercises: readonly LoggedExercise[]): number =>
    exercises.reduce((sum, { sets }) => sum + sets.length, 0);

/** Epley's formula. */
const estimateOneRepMax = ({ reps, weightKg }: LoggedSet): number => {
    if (!reps || !weightKg) return 0;
    return reps === 1 ? weightKg : weightKg * (1 + Math.min(reps, MAX_REPS_FOR_ESTIMATE) / 30);
};

export const RECORD_METRICS = [
    'oneRepMaxKg',
    'topWeightKg',
    'topReps',
    'topDistanceM',
    'topHoldS',
] as const;
export type RecordMetric = (typeof RECORD_METRICS)[number];
export type Bests = Record<RecordMetric, number>;

/** The best of each metric among some sets, 0 where none applies. Warm-ups make no records. */
export const bestsOf = (sets: readonly LoggedSet[]): Bests => {
    const counted = sets.filter((set) => set.kind !== 'warmup' && set.reps !== 0);
    const top = (read: (set: LoggedSet) => number | null) =>
        counted.reduce((best, set) => Math.max(best, read(set) ?? 0), 0);
    return {
        oneRepMaxKg: top(estimateOneRepMax),
        topWeightKg: top((set) => set.weightKg),
        topReps: top((set) => set.reps),
        topDistanceM: top((set) => set.distanceM),
        topHoldS: top((set) => (set.reps === null && set.distanceM === null ? set.durationS : 0)),
    };
};
