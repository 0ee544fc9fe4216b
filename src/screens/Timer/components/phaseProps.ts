import type { Workout } from '@src/core/timer/liveSession';
import type { Phase, PhaseKind } from '@src/core/timer/plan';
import type { ColorName } from '@src/theme/colors';

export interface PhaseProps {
    workout: Workout;
    /** The phase that the workout's cursor is in. */
    phase: Phase;
}

export const PHASE_COLORS: Record<PhaseKind, ColorName> = {
    ready: 'ready',
    work: 'work',
    left: 'work',
    switch: 'ready',
    right: 'work',
    shortRest: 'shortRest',
    longRest: 'longRest',
    idle: 'shortRest',
};
