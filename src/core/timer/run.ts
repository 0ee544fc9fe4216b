import type { LoggedSet } from '../sessions/session';
import { SECOND_MS } from '../time/localDate';
import { isInSet, type Phase, type Plan, type PlannedSet } from './plan';

export interface LogEntry {
    key: string;
    itemId: string;
    exerciseId: string;
    blockId: string | null;
    set: LoggedSet;
}

/** The anchor from which, with the plan and the time, everything on the timer follows. */
export interface Run {
    /** Past the last phase once the workout is over. */
    phaseIdx: number;
    /** Moved forward by each pause, so that `now - phaseStartedAt` is time spent in the phase. */
    phaseStartedAt: number;
    /** Added to or taken from this phase by the user. */
    extraMs: number;
    pausedAt: number | null;
    /** Counts the phases entered, so that a phase done again is told from its first time. */
    visit: number;
    /** Time trained before this phase. */
    earlierMs: number;
    /** Time spent on the left side of this set; `null` if that side was skipped. */
    leftSideMs: number | null;
    log: LogEntry[];
    /** The entry that `goBackToSetStart` last removed. Redoing the set restores its corrections. */
    undoneEntry: LogEntry | null;
    /** When the last set ended, and the time trained until then. */
    lastEffort: { at: number; trainedMs: number } | null;
}

export const runFrom = (now: number): Run => ({
    phaseIdx: 0,
    phaseStartedAt: now,
    extraMs: 0,
    pausedAt: null,
    visit: 0,
    earlierMs: 0,
    leftSideMs: null,
    log: [],
    undoneEntry: null,
    lastEffort: null,
});

export const phaseOf = (plan: Plan, run: Run): Phase | undefined => plan.phases[run.phaseIdx];

export const setOf = (plan: Plan, phase: Phase): PlannedSet | undefined =>
    plan.sets[phase.setPosition];

export const nextSetOf = (plan: Plan, phase: Phase): PlannedSet | undefined =>
    plan.sets[phase.setPosition + 1];

/** How many sets are behind the user, done or skipped. */
export const passedSets = (phase: Phase): number => phase.setPosition + (isInSet(phase) ? 0 : 1);

/** Never negative, even if the phone's clock is set back. */
export const elapsedMs = (run: Run, now: number): number =>
    Math.max(0, (run.pausedAt ?? now) - run.phaseStartedAt);

export const lengthMs = (phase: Phase, run: Run): number => phase.lengthMs + run.extraMs;

export const remainingMs = (phase: Phase, run: Run, now: number): number =>
    Math.max(0, lengthMs(phase, run) - elapsedMs(run, now));

/** An open phase counts up; any other counts down. */
export const getDisplayedSeconds = (phase: Phase, run: Run, now: number): number =>
    phase.isOpen
        ? Math.floor(elapsedMs(run, now) / SECOND_MS)
        : Math.ceil(remainingMs(phase, run, now) / SECOND_MS);
