import { groupsOf, targetsOf } from '../routines/groups';
import type { Programme } from '../routines/routine';
import type { LoggedSet } from '../sessions/session';
import type { PlannedSet } from '../timer/plan';

/** An exercise's sets in one workout, with one entry for each time that the workout lists it. */
export type ExerciseEntries = LoggedSet[][];

/** Divides `entries` among the items that repeat one exercise, such as a heavy and a light bench. */
const splitEntries = (entries: ExerciseEntries, plannedSetCounts: number[]): LoggedSet[][] => {
    if (entries.length === plannedSetCounts.length) return entries;
    const remainingSets = entries.flat();
    return plannedSetCounts.map((setCount, index) =>
        index === plannedSetCounts.length - 1 ? remainingSets : remainingSets.splice(0, setCount),
    );
};

/** By item id, the item's sets in each workout of `workoutsByExerciseId`, in the same order. */
export const groupRecentSetsByItem = (
    programme: Programme,
    workoutsByExerciseId: ReadonlyMap<string, ExerciseEntries[]>,
): Record<string, LoggedSet[][]> => {
    const items = groupsOf(programme).flatMap((group) =>
        group.items.map((item) => ({ ...item, sets: targetsOf(item, group.block).length })),
    );
    const recentSetsByItemId: Record<string, LoggedSet[][]> = {};
    for (const [exerciseId, workouts] of workoutsByExerciseId) {
        const exerciseItems = items.filter((item) => item.exerciseId === exerciseId);
        const plannedSetCounts = exerciseItems.map(({ sets }) => sets);
        const splitWorkouts = workouts.map((entries) => splitEntries(entries, plannedSetCounts));
        for (const [index, { id }] of exerciseItems.entries())
            recentSetsByItemId[id] = splitWorkouts.map((setsByItem) => setsByItem[index] ?? []);
    }
    return recentSetsByItemId;
};

/** The counterpart of `set` in `previousSets`. Warm-ups and other sets are counted separately. */
export const findPreviousSet = (
    { item, block, setIdx, target }: PlannedSet,
    previousSets: readonly LoggedSet[],
): LoggedSet | undefined => {
    const isComparable = ({ kind }: Pick<LoggedSet, 'kind'>) =>
        (kind === 'warmup') === (target.kind === 'warmup');
    const index = targetsOf(item, block).slice(0, setIdx).filter(isComparable).length;
    return previousSets.filter(isComparable)[index];
};
