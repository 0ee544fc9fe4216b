import { isAssistedExercise } from '../lifting/assistance';
import { RECORD_METRICS, type Bests, type RecordMetric } from './figures';

export interface NewRecord {
    exerciseId: string;
    metric: RecordMetric;
    value: number;
    previousValue: number;
}

/** The most meaningful metric first: an exercise earns at most one record in a workout. */
const CELEBRATED_METRICS: RecordMetric[] = [
    'topWeightKg',
    'oneRepMaxKg',
    'topReps',
    'topDistanceM',
    'topHoldS',
];
/** Ignores the rounding difference between a weight typed in pounds and the same in kilograms. */
const MIN_IMPROVEMENT = 0.01;

/** A first performance sets no record, nor do more reps with a lighter weight or more assistance. */
export const findNewRecord = (
    exerciseId: string,
    bests: Bests,
    previousBests: Bests,
): NewRecord | null => {
    if (isAssistedExercise(exerciseId) && bests.topWeightKg > 0) return null;
    const metric = CELEBRATED_METRICS.find((candidate) => {
        if (candidate === 'topReps' && bests.topWeightKg > 0) return false;
        return (
            previousBests[candidate] > 0 &&
            bests[candidate] - previousBests[candidate] > MIN_IMPROVEMENT
        );
    });
    if (!metric) return null;
    return { exerciseId, metric, value: bests[metric], previousValue: previousBests[metric] };
};

export const isWeightMetric = (metric: RecordMetric): boolean =>
    metric === 'oneRepMaxKg' || metric === 'topWeightKg';

/** The metrics that have a value. An assisted exercise has no weight metric, as more is easier. */
export const listProgressMetrics = (exerciseId: string, bests: Bests): RecordMetric[] =>
    RECORD_METRICS.filter(
        (metric) =>
            bests[metric] > 0 && !(isAssistedExercise(exerciseId) && isWeightMetric(metric)),
    );
