import type { PhaseKind } from '@src/core/timer/plan';
import type { ColorName } from './colors';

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
