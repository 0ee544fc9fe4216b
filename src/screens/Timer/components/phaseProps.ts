import type { Workout } from '@src/core/timer/liveSession';
import type { Phase } from '@src/core/timer/plan';

export interface PhaseProps {
    workout: Workout;
    /** The phase that the workout's cursor is in. */
    phase: Phase;
}
