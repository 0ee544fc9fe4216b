import type { ExerciseFacts } from '../exercises/exercise';
import type { Equipment } from '../exercises/taxonomy';
import { updateTargets, type Edit } from '../routines/edits';
import type { SetTarget } from '../routines/routine';
import type { LoggedSet } from '../sessions/session';
import { clampToTarget } from '../sessions/toRoutine';

/** With this equipment a `null` weight is unknown. With any other it means bodyweight. */
const WEIGHTED_EQUIPMENT: readonly (Equipment | undefined)[] = [
    'barbell',
    'dumbbell',
    'kettlebell',
    'cable',
    'machine',
    'smith',
    'ezBar',
    'trapBar',
    'plate',
    'landmine',
    'medicineBall',
    'sled',
    'sandbag',
];

/** A weight that was lifted for far fewer reps than planned could be unsafe. */
const MAX_EXTRA_REP_COUNT = 2;

const isComparable = (target: SetTarget, { kind, reps, weightKg }: LoggedSet) => {
    if (!weightKg || kind !== target.kind) return false;
    if (reps === null || target.reps === null) return reps === target.reps;
    return target.reps <= reps + MAX_EXTRA_REP_COUNT;
};

const fillTarget = (target: SetTarget, recentSets: LoggedSet[][]): SetTarget => {
    if (target.weightKg !== null) return target;
    const [latestSet] = recentSets.flatMap(
        (sets) => sets.findLast((set) => isComparable(target, set)) ?? [],
    );
    return latestSet ? { ...target, weightKg: clampToTarget(latestSet).weightKg } : target;
};

/** Gives each set of `exercises` that has no weight the weight of the latest comparable set. */
export const fillMissingWeights =
    (
        exercises: readonly Pick<ExerciseFacts, 'id' | 'equipment'>[],
        recentSetsByItemId: Record<string, LoggedSet[][]>,
    ): Edit =>
    (programme) => {
        let filledProgramme = programme;
        for (const item of programme.items) {
            const exercise = exercises.find(({ id }) => id === item.exerciseId);
            if (!WEIGHTED_EQUIPMENT.includes(exercise?.equipment[0])) continue;
            const recentSets = recentSetsByItemId[item.id] ?? [];
            const fillItem = updateTargets(item.id, (target) => fillTarget(target, recentSets));
            filledProgramme = fillItem(filledProgramme);
        }
        return filledProgramme;
    };
