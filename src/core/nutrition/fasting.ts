import { minBy } from 'es-toolkit';
import { HOUR_MS, localDateOf, MINUTE_MS } from '../time/localDate';
import type { Fast, FastingPlan, FoodEntry } from './records';

/** Hours of fasting in the named schedules: 16:8, 18:6, 20:4 and 23:1. */
export const FASTING_SCHEDULES = [16, 18, 20, 23];

/** Its id is fixed, so that every phone of one account follows the same fast. */
export const DEFAULT_FASTING_PLAN: FastingPlan = {
    id: 'fasting',
    fastH: 16,
    eatH: 8,
    startedAt: null,
    state: 'idle',
};

/** Anything shorter was a slip of the thumb, and stays out of the history. */
const SHORTEST_FAST_MS = MINUTE_MS;

/** Food logged this soon after the start is usually the meal that preceded the fast. */
const LATE_LOGGING_MS = 2 * HOUR_MS;
/** Black coffee and diet drinks are below this. */
const MIN_FAST_BREAKING_KCAL = 50;

export interface FastingWindow {
    state: 'fasting' | 'eating';
    startedAt: number;
    endsAt: number;
    elapsedMs: number;
    /** 0 once a fast has passed its goal. */
    remainingMs: number;
    /** From 0 to 1. */
    progress: number;
}

/** The window that is open, if any. A fast lasts until it is ended; eating time runs out. */
export const fastingWindowAt = (plan: FastingPlan, now: number): FastingWindow | null => {
    const { state, startedAt } = plan;
    if (state === 'idle' || startedAt === null) return null;
    const lengthMs = (state === 'fasting' ? plan.fastH : plan.eatH) * HOUR_MS;
    const elapsedMs = Math.max(0, now - startedAt);
    if (state === 'eating' && elapsedMs >= lengthMs) return null;
    return {
        state,
        startedAt,
        endsAt: startedAt + lengthMs,
        elapsedMs,
        remainingMs: Math.max(0, lengthMs - elapsedMs),
        progress: Math.min(1, elapsedMs / lengthMs),
    };
};

export const getFastingStatus = (
    window: FastingWindow | null,
): FastingPlan['state'] | 'reached' => {
    if (!window) return 'idle';
    return window.remainingMs === 0 ? 'reached' : window.state;
};

export const withSchedule = (plan: FastingPlan, fastH: number): FastingPlan => ({
    ...plan,
    fastH,
    eatH: 24 - fastH,
});

/** Starts a fast, or moves the start of the one under way. */
export const startFast = (plan: FastingPlan, startedAt: number): FastingPlan => ({
    ...plan,
    state: 'fasting',
    startedAt,
});

export const endFast = (plan: FastingPlan, endedAt: number): { plan: FastingPlan; fast?: Fast } => {
    const { state, startedAt, fastH } = plan;
    if (state !== 'fasting' || startedAt === null) return { plan };
    if (endedAt - startedAt < SHORTEST_FAST_MS)
        return { plan: { ...plan, state: 'idle', startedAt: null } };
    return {
        plan: { ...plan, state: 'eating', startedAt: endedAt },
        // Named by its start, so that ending it on two phones records it once.
        fast: {
            id: `fast-${startedAt}`,
            date: localDateOf(endedAt),
            startedAt,
            endedAt,
            goalH: fastH,
        },
    };
};

/** The first of `entries` that was logged during the running fast, if there is one. */
export const findFastBreakingEntry = (
    { state, startedAt }: FastingPlan,
    entries: readonly FoodEntry[],
): FoodEntry | undefined => {
    if (state !== 'fasting' || startedAt === null) return undefined;
    const breakingEntries = entries.filter(
        ({ kcal, createdAt }) =>
            kcal >= MIN_FAST_BREAKING_KCAL && createdAt > startedAt + LATE_LOGGING_MS,
    );
    return minBy(breakingEntries, ({ createdAt }) => createdAt);
};

export const hasReachedGoal = ({ startedAt, endedAt, goalH }: Fast): boolean =>
    endedAt - startedAt >= goalH * HOUR_MS;

/** `endedAt` is undefined for a running fast. */
export const findFastTimesError = (
    startedAt: number,
    endedAt: number | undefined,
    now: number,
): 'inFuture' | 'endBeforeStart' | null => {
    if (Math.max(startedAt, endedAt ?? 0) > now) return 'inFuture';
    return endedAt !== undefined && endedAt <= startedAt ? 'endBeforeStart' : null;
};
