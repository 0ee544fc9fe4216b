import type { Macros } from '../nutrition/records';
import type { TargetValues } from '../nutrition/targets';
import type { LocalDate } from '../time/localDate';

const TARGET_TOLERANCE_PERCENT = 10;

export interface DayTotals {
    date: LocalDate;
    /** The day has a completed session. The training totals also include abandoned ones. */
    isTrained: boolean;
    sessionCount: number;
    durationS: number;
    volumeKg: number;
    /** `null` if no food is logged. */
    intake: Macros | null;
    /** The targets in force on `date`. */
    targets: TargetValues;
    waterMl: number;
    fastCount: number;
    fastingS: number;
}

export const ADHERENCE_LEVELS = ['onTarget', 'over', 'under'] as const;
export type Adherence = (typeof ADHERENCE_LEVELS)[number];

/** `null` if no food is logged. Compares the rounded calories, which are the ones displayed. */
export const getAdherence = ({
    intake,
    targets,
}: Pick<DayTotals, 'intake' | 'targets'>): Adherence | null => {
    if (!intake) return null;
    const excessKcal = Math.round(intake.kcal) - targets.kcalTarget;
    if (Math.abs(excessKcal) * 100 <= targets.kcalTarget * TARGET_TOLERANCE_PERCENT)
        return 'onTarget';
    return excessKcal > 0 ? 'over' : 'under';
};
