import { clamp } from '../fields';
import { updateTargets, type Edit } from '../routines/edits';
import { PLAN_LIMITS } from '../routines/routine';
import { clampToTarget } from '../sessions/toRoutine';
import type { Workout } from './liveSession';
import type { PlannedSet } from './plan';
import { passedSets, phaseOf, type LogEntry } from './run';

/** The next set still to do of the exercise of `entry`. In a block, other exercises may precede it. */
export const findUpcomingSet = (
    { plan, session }: Workout,
    entry: LogEntry,
): PlannedSet | undefined => {
    const phase = phaseOf(plan, session.cursor);
    if (!phase) return undefined;
    return plan.sets
        .slice(passedSets(phase))
        .find(({ item }) => item.id === entry.itemId && item.exerciseId === entry.exerciseId);
};

/** Sets `weightKg` on `set` and on the item's later sets of the same kind and planned weight. */
export const applyWeightToLaterSets = (set: PlannedSet, weightKg: number | null): Edit =>
    updateTargets(set.item.id, (target, setIndex) =>
        setIndex >= set.setIdx &&
        target.kind === set.target.kind &&
        target.weightKg === set.target.weightKg
            ? { ...target, weightKg: weightKg && clamp(weightKg, PLAN_LIMITS.weightKg) }
            : target,
    );

/**
 * If the set of `entry` was planned without a weight, the edit that makes the upcoming sets follow
 * its correction to `weightKg`. Otherwise they would be logged without a weight too.
 */
export const propagateFirstWeight = (
    workout: Workout,
    entry: LogEntry,
    weightKg: number | null,
): Edit | null => {
    const target = workout.plan.sets.find(({ key }) => key === entry.key)?.target;
    const upcomingSet = findUpcomingSet(workout, entry);
    const isFollowing =
        target?.weightKg === null &&
        upcomingSet?.target.kind === target.kind &&
        upcomingSet.target.weightKg === clampToTarget(entry.set).weightKg;
    return isFollowing && weightKg !== entry.set.weightKg
        ? applyWeightToLaterSets(upcomingSet, weightKg)
        : null;
};

/** The logged sets of the same exercise and kind as `entry` that have no weight. */
export const listUnweightedEntries = (log: LogEntry[], entry: LogEntry): LogEntry[] =>
    log.filter(
        ({ itemId, exerciseId, set }) =>
            itemId === entry.itemId &&
            exerciseId === entry.exerciseId &&
            set.kind === entry.set.kind &&
            set.weightKg === null,
    );

export const backfillWeight = (log: LogEntry[], source: LogEntry): LogEntry[] => {
    const unweightedEntries = listUnweightedEntries(log, source);
    return log.map((entry) =>
        unweightedEntries.includes(entry)
            ? { ...entry, set: { ...entry.set, weightKg: source.set.weightKg } }
            : entry,
    );
};
