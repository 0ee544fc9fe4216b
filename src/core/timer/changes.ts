import { isEqual } from 'es-toolkit';
import { updateTargets } from '../routines/edits';
import { groupsOf } from '../routines/groups';
import type { ProgrammeChange } from '../routines/merge';
import type { SetTarget } from '../routines/routine';
import type { LoggedExercise, LoggedSet } from '../sessions/session';
import { clampToTarget } from '../sessions/toRoutine';
import type { LiveSession } from './liveSession';
import { groupEntries } from './log';
import { setKey } from './plan';
import type { LogEntry } from './run';

/**
 * At the planned weight, different reps are a result and leave `target` unchanged. At another
 * weight they are part of the new plan, unless `target` had no weight to begin with.
 */
const mergeLoggedSet = (target: SetTarget, loggedSet: LoggedSet): SetTarget => {
    const loggedTarget = clampToTarget(loggedSet);
    if (loggedTarget.weightKg === target.weightKg) return target;
    return target.weightKg === null ? { ...loggedTarget, reps: target.reps } : loggedTarget;
};

/** Applies edits made to the saved `exercises`, where their sets still correspond to `log`. */
const applySavedSets = (log: LogEntry[], exercises: LoggedExercise[]): LogEntry[] =>
    groupEntries(log).flatMap((entries, exerciseIndex) => {
        const exercise = exercises[exerciseIndex];
        if (exercise?.sets.length !== entries.length) return entries;
        return entries.map((entry, setIndex) =>
            entry.exerciseId === exercise.exerciseId
                ? { ...entry, set: exercise.sets[setIndex] ?? entry.set }
                : entry,
        );
    });

/** How the workout departed from its plan, or `null` if neither its structure nor a weight did. */
export const getProgrammeChange = (
    { initialProgramme, programme, cursor }: LiveSession,
    savedExercises: LoggedExercise[],
): ProgrammeChange | null => {
    // No rest follows the last set, so it can only be corrected in the saved session.
    const log = applySavedSets(cursor.log, savedExercises);
    const entriesByKey = new Map(log.map((entry) => [entry.key, entry]));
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
