import type { Milestone } from '@src/core/progress/milestones';
import type { LocalDate } from '@src/core/time/localDate';

export interface ProgressParams {
    Day: { date: LocalDate };
    /** `date` is omitted for a milestone that imported history reached. */
    Milestone: { milestone: Milestone; date?: LocalDate };
    ShareWorkout: { sessionId: string };
}
