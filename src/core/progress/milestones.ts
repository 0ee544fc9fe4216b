import { compact } from 'es-toolkit';
import type { Streaks } from './streak';

export const MILESTONE_UNITS = ['days', 'weeks'] as const;
type MilestoneUnit = (typeof MILESTONE_UNITS)[number];

export interface Milestone {
    id: string;
    unit: MilestoneUnit;
    count: number;
}

const MILESTONE_COUNTS = { days: [7, 30, 100, 365], weeks: [4, 12, 26, 52] };

/** Ascending by `count` within each unit. */
export const MILESTONES: Milestone[] = MILESTONE_UNITS.flatMap((unit) =>
    MILESTONE_COUNTS[unit].map((count) => ({ id: `${unit}-${count}`, unit, count })),
);

const isReached = ({ unit, count }: Milestone, streaks: Streaks) =>
    count <= (unit === 'days' ? streaks.currentDayCount : streaks.weekCount);

/** For each unit, the highest milestone that `after` reaches and `before` does not. */
export const findCrossedMilestones = (before: Streaks, after: Streaks): Milestone[] => {
    const crossed = MILESTONES.filter(
        (milestone) => isReached(milestone, after) && !isReached(milestone, before),
    );
    return compact(
        MILESTONE_UNITS.map((unit) => crossed.findLast((milestone) => milestone.unit === unit)),
    );
};

/** True also for a milestone that imported history reached without a celebration. */
export const isMilestoneInHistory = ({ unit, count }: Milestone, streaks: Streaks): boolean =>
    count <= (unit === 'days' ? streaks.bestDayCount : streaks.weekCount);
