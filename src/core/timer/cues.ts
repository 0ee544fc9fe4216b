import { SECOND_MS } from '../time/localDate';
import type { Plan } from './plan';
import { elapsedMs, lengthMs, phaseOf, remainingMs, type Run } from './run';

const COUNT_FROM = 3;
/** A sound later than this would mislead. */
const LATE_MS = 700;

export type Cue = { kind: 'phase'; isLate: boolean } | { kind: 'count'; second: number };

/** What has been signalled so far. */
export interface Cued {
    visit: number;
    second: number;
}

export const NOTHING_CUED: Cued = { visit: -1, second: Infinity };

/** After a gap, only the phase under way is announced. */
export const dueCue = (
    plan: Plan,
    run: Run,
    cued: Cued,
    now: number,
): { cue: Cue | null; cued: Cued } => {
    const phase = phaseOf(plan, run);
    if (run.pausedAt !== null) return { cue: null, cued };
    if (run.visit !== cued.visit) {
        return {
            cue: { kind: 'phase', isLate: elapsedMs(run, now) > LATE_MS },
            cued: { visit: run.visit, second: Infinity },
        };
    }
    if (!phase || phase.isOpen) return { cue: null, cued };

    const leftMs = remainingMs(phase, run, now);
    const second = Math.ceil(leftMs / SECOND_MS);
    if (second === cued.second) return { cue: null, cued };
    const isDue =
        second <= COUNT_FROM && second < cued.second && second * SECOND_MS - leftMs <= LATE_MS;
    return { cue: isDue ? { kind: 'count', second } : null, cued: { visit: run.visit, second } };
};

export interface PhaseStart {
    at: number;
    /** Past the last phase for the end of the workout. */
    phaseIdx: number;
    visit: number;
}

/** When the coming phases will start, as far as the clock alone decides it. */
export const comingStarts = (plan: Plan, run: Run, limit: number): PhaseStart[] => {
    const starts: PhaseStart[] = [];
    let at = run.phaseStartedAt;
    for (let ahead = 1; ahead <= limit && run.pausedAt === null; ahead++) {
        const ending = plan.phases[run.phaseIdx + ahead - 1];
        if (!ending || ending.isOpen) break;
        at += ahead === 1 ? lengthMs(ending, run) : ending.lengthMs;
        starts.push({ at, phaseIdx: run.phaseIdx + ahead, visit: run.visit + ahead });
    }
    return starts;
};
