import { isEqual } from 'es-toolkit';
import { updateTargets } from '../routines/edits';
import { groupsOf } from '../routines/groups';
import type { ProgrammeChange } from '../routines/merge';
import type { SetTarget } from '../routines/routine';
import type { LoggedSet } from '../sessions/session';
import { clampToTarget } from '../sessions/toRoutine';
import type { LiveSession } from './liveSession';
import { setKey } from './plan';

/**
 * At the planned weight, different reps are a result and leave `target` unchanged. At another
 * weight they are part of the new plan, unless `target` had no weight to begin with.
 */
const mergeLoggedSet = (target: SetTarget, loggedSet: LoggedSet): SetTarget => {
    const loggedTarget = clampToTarget(loggedSet);
    if (loggedTarget.weightKg === target.weightKg) return target;
    return target.weightKg === null ? { ...loggedTarget, reps: target.reps } : loggedTarget;
};

/** How the workout departed from its plan, or `null` if neither its structure nor a weight did. */
export const getProgrammeChange = ({
    initialProgramme,
    programme,
    cursor,
}: LiveSession): ProgrammeChange | null => {
    const entriesByKey = new Map(cursor.log.map((entry) => [entry.key, entry]));
    let edited = programme;

    for (const item of programme.items) {
        const applyLog = updateTargets(item.id, (target, setIndex) => {
            const entry = entriesByKey.get(setKey(item.id, setIndex));
            // After a swap, earlier entries belong to the replaced exercise.
            return entry?.exerciseId === item.exerciseId
                ? mergeLoggedSet(target, entry.set)
                : target;
        });
        edited = applyLog(edited);
    }
    const isUnchanged = isEqual(groupsOf(initialProgramme), groupsOf(edited));
    return isUnchanged ? null : { base: initialProgramme, edited };
};
