import { without } from 'es-toolkit';
import { HOUR_MS, SECOND_MS } from '../time/localDate';
import { createCompletedEntry } from './log';
import { isEffort, type Phase, type Plan } from './plan';
import {
    elapsedMs,
    lengthMs,
    passedSets,
    phaseOf,
    remainingMs,
    setOf,
    type LogEntry,
    type Run,
} from './run';

/** Each of these is pure: the run after something happened at a given time. */
export type Command = (plan: Plan, run: Run, now: number) => Run;

const FORGOTTEN_AFTER_MS = 3 * HOUR_MS;
/** A slow walk, so that a long distance is not taken for a forgotten timer. */
const MS_PER_METRE = SECOND_MS;
/** Past this, Back restarts the set under way instead of going to the one before. */
const RESTART_AFTER_MS = 3 * SECOND_MS;

export const enterPhase = (run: Run, phaseIdx: number, now: number): Run => ({
    ...run,
    phaseIdx,
    phaseStartedAt: run.pausedAt ?? now,
    extraMs: 0,
    visit: run.visit + 1,
    earlierMs: run.earlierMs + elapsedMs(run, now),
});

const markEffort = (run: Run, now: number): Run => ({
    ...run,
    lastEffort: { at: run.pausedAt ?? now, trainedMs: run.earlierMs + elapsedMs(run, now) },
});

/** Time spent getting ready is not training time, so it does not add to a for-time result. */
const enterNextPhase = (phase: Phase, run: Run, now: number): Run => {
    const nextRun = enterPhase(run, run.phaseIdx + 1, now);
    return phase.kind === 'ready' ? { ...nextRun, earlierMs: 0 } : nextRun;
};

const creditSet = (plan: Plan, phase: Phase, run: Run, now: number): Run => {
    const set = setOf(plan, phase);
    if (!set || !isEffort(phase)) return run;
    let durationMs = elapsedMs(run, now);
    if (phase.kind === 'left') return { ...run, leftSideMs: durationMs };
    if (set.block?.kind === 'amrap') return markEffort(run, now);
    if (phase.kind === 'right') {
        if (run.leftSideMs === null) return run;
        // Like its reps, a one-sided set's duration is per side.
        durationMs = (run.leftSideMs + durationMs) / 2;
    }
    const entry = createCompletedEntry(set, durationMs, run.undoneEntry);
    return markEffort({ ...run, log: [...run.log, entry], undoneEntry: null }, now);
};

/** Ends the phase as done. */
export const completePhase: Command = (plan, run, now) => {
    const phase = phaseOf(plan, run);
    return phase ? enterNextPhase(phase, creditSet(plan, phase, run, now), now) : run;
};

/** Ends the phase without credit. A set with a skipped side is not done. */
export const skipPhase: Command = (plan, run, now) => {
    const phase = phaseOf(plan, run);
    if (!phase) return run;
    return enterNextPhase(phase, phase.kind === 'left' ? { ...run, leftSideMs: null } : run, now);
};

export const end: Command = (plan, run, now) => enterPhase(run, plan.phases.length, now);

/** Steps through every phase that ended before `now`. Gives the same run back if none did. */
export const catchUp: Command = (plan, start, now) => {
    let run = start;
    for (
        let phase = phaseOf(plan, run);
        phase && run.pausedAt === null;
        phase = phaseOf(plan, run)
    ) {
        if (phase.isOpen) {
            const allowedMs =
                FORGOTTEN_AFTER_MS + (setOf(plan, phase)?.item.distanceM ?? 0) * MS_PER_METRE;
            return elapsedMs(run, now) > allowedMs ? end(plan, run, now) : run;
        }
        const endsAt = run.phaseStartedAt + lengthMs(phase, run);
        if (now < endsAt) break;
        run = completePhase(plan, run, endsAt);
    }
    return run;
};

export const pause: Command = (_plan, run, now) =>
    run.pausedAt === null ? { ...run, pausedAt: now } : run;

export const resume: Command = (_plan, run, now) =>
    run.pausedAt === null
        ? run
        : { ...run, pausedAt: null, phaseStartedAt: now - elapsedMs(run, now) };

/** Goes to the start of a set, which then counts only if it is done again. */
export const goBackToSetStart: Command = (plan, run, now) => {
    const phase = phaseOf(plan, run);
    if (!phase) return run;
    const isJustStarted =
        (phase.kind === 'work' || phase.kind === 'left') && elapsedMs(run, now) <= RESTART_AFTER_MS;
    const setIndex = isJustStarted ? Math.max(0, passedSets(phase) - 1) : phase.setPosition;
    const set = plan.sets[setIndex];
    // An AMRAP's rounds were entered by the user, so they stay logged.
    const entry =
        set?.block?.kind === 'amrap' ? undefined : run.log.find(({ key }) => key === set?.key);
    return enterPhase(
        entry ? { ...run, log: without(run.log, entry), undoneEntry: entry } : run,
        plan.phases.findIndex(({ setPosition }) => setPosition === setIndex),
        now,
    );
};

/** Adds or takes time, but leaves at least a second. */
export const adjust =
    (byMs: number): Command =>
    (plan, run, now) => {
        const phase = phaseOf(plan, run);
        if (!phase || phase.isOpen) return run;
        const spareMs = Math.max(0, remainingMs(phase, run, now) - SECOND_MS);
        return { ...run, extraMs: run.extraMs + Math.max(byMs, -spareMs) };
    };

/**
 * Replaces the log without moving the clock. A new entry, such as an AMRAP round, counts as an
 * effort, so the session is saved even if it is ended before the phase completes.
 */
export const updateLog =
    (update: (log: LogEntry[]) => LogEntry[]): Command =>
    (_plan, run, now) => {
        const updatedRun = { ...run, log: update(run.log) };
        return updatedRun.log.length > run.log.length ? markEffort(updatedRun, now) : updatedRun;
    };
