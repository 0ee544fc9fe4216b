import { isEqual } from 'es-toolkit';
import { clamp } from '../fields';
import { retarget, type Edit } from '../routines/edits';
import { groupsOf, targetsOf } from '../routines/groups';
import { PLAN_LIMITS, type Programme, type SetTarget } from '../routines/routine';
import type { LoggedSet } from '../sessions/session';
import { clampToTarget } from '../sessions/toRoutine';
import type { LiveSession } from './liveSession';
import { setKey, type PlannedSet } from './plan';

/**
 * At the planned weight, different reps are a result and leave `target` unchanged. At another
 * weight they are part of the new plan, unless `target` had no weight to begin with.
 */
const mergeLoggedSet = (target: SetTarget, loggedSet: LoggedSet): SetTarget => {
    const loggedTarget = clampToTarget(loggedSet);
    if (loggedTarget.weightKg === target.weightKg) return target;
    return target.weightKg === null ? { ...loggedTarget, reps: target.reps } : loggedTarget;
};

const listTargets = (programme: Programme) =>
    groupsOf(programme).flatMap(({ block, items }) => items.map((item) => targetsOf(item, block)));

/** The routine as it was trained, or `null` if neither its structure nor a weight changed. */
export const getChangedProgramme = ({
    programme,
    cursor,
    isEdited,
}: LiveSession): Programme | null => {
    const entriesByKey = new Map(cursor.log.map((entry) => [entry.key, entry]));
    let changedProgramme = programme;

    for (const item of programme.items) {
        const applyLog = retarget(item.id, (target, setIndex) => {
            const entry = entriesByKey.get(setKey(item.id, setIndex));
            // After a swap, earlier entries belong to the replaced exercise.
            return entry?.exerciseId === item.exerciseId
                ? mergeLoggedSet(target, entry.set)
                : target;
        });
        changedProgramme = applyLog(changedProgramme);
    }
    const hasNewTargets = !isEqual(listTargets(programme), listTargets(changedProgramme));
    return isEdited || hasNewTargets ? changedProgramme : null;
};

/** Sets `weightKg` on the item's later sets that were planned at the same weight as `set`. */
export const applyWeightToLaterSets = (set: PlannedSet, weightKg: number): Edit =>
    retarget(set.item.id, (target, setIndex) =>
        setIndex >= set.setIdx && target.weightKg === set.target.weightKg
            ? { ...target, weightKg: clamp(weightKg, PLAN_LIMITS.weightKg) }
            : target,
    );
