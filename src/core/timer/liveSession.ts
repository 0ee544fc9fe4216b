import { clamp } from '../fields';
import type { Programme } from '../routines/routine';
import { volumeOf } from '../sessions/figures';
import { LOG_LIMITS, type Session } from '../sessions/session';
import { DAY_MS, SECOND_MS, type LocalDate } from '../time/localDate';
import { listLoggedExercises } from './log';
import type { Plan, PlanOptions } from './plan';
import { lengthMs, phaseOf, type Run } from './run';

/** The one session that is running or paused. */
export interface LiveSession {
    id: string;
    routineId: string | null;
    name: string;
    locked: boolean;
    date: LocalDate;
    startedAt: number;
    /** A snapshot of the routine, with any changes made in the gym. */
    programme: Programme;
    /** `programme` as it was at the start. */
    initialProgramme: Programme;
    options: PlanOptions;
    /** By exercise id, so that resuming and notifications need no catalogue. */
    names: Record<string, string>;
    cursor: Run;
}

export interface Workout {
    session: LiveSession;
    plan: Plan;
}

export const hasExpired = ({ cursor }: LiveSession, now: number): boolean =>
    cursor.pausedAt !== null && now - cursor.pausedAt > DAY_MS;

/** After the process died nobody knows what was done, so the run stops where it was last seen. */
export const pausedAtCheckpoint = (plan: Plan, run: Run, seenAt: number): Run => {
    const phase = phaseOf(plan, run);
    const max =
        !phase || phase.isOpen ? Infinity : run.phaseStartedAt + lengthMs(phase, run) - SECOND_MS;
    return { ...run, pausedAt: run.pausedAt ?? clamp(seenAt, { min: run.phaseStartedAt, max }) };
};

/** A session ends at its last set, however long the timer was left. With no set, there is none. */
export const endedSession = (live: LiveSession, state: Session['state']): Session | null => {
    const { id, routineId, name, locked, date, startedAt, programme, cursor } = live;
    const exercises = listLoggedExercises(cursor.log);
    if (exercises.length === 0 || !cursor.lastEffort) return null;
    return {
        id,
        routineId,
        name,
        locked,
        date,
        startedAt,
        state,
        exercises,
        endedAt: Math.max(startedAt, cursor.lastEffort.at),
        durationS: clamp(Math.round(cursor.lastEffort.trainedMs / SECOND_MS), LOG_LIMITS.durationS),
        volumeKg: volumeOf(exercises),
        blocks: programme.blocks.map((block) => ({ id: block.id, kind: block.kind })),
        snapshot: programme,
        note: '',
    };
};

export const namesOf = (exercises: readonly { id: string; name: string }[]): LiveSession['names'] =>
    Object.fromEntries(exercises.map(({ id, name }) => [id, name]));
