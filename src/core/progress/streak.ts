import type { Routine } from '../routines/routine';

export interface Streaks {
    /** Consecutive days with a completed session. Today is not missed until it is over. */
    currentDayCount: number;
    bestDayCount: number;
    /** Consecutive weeks on plan. The current week is not missed until it is over. */
    weekCount: number;
    currentWeek: { trainedDayCount: number; plannedDayCount: number };
}

/** The training days that put a week on plan: one per assigned weekday, and at least one. */
export const countPlannedDays = (routines: readonly Pick<Routine, 'weekdays'>[]): number =>
    Math.max(1, new Set(routines.flatMap(({ weekdays }) => weekdays)).size);
