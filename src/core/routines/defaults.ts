import type { ExerciseFacts } from '../exercises/exercise';
import { clamp } from '../fields';
import { PLAN_LIMITS, type Block, type BlockKind, type RoutineItem } from './routine';

const CHANGEOVER_S = 30;

export const itemFor = (
    exercise: Pick<ExerciseFacts, 'id' | 'defaults' | 'measure' | 'oneSided'>,
    id: string,
): RoutineItem => {
    const { defaults, measure, oneSided } = exercise;
    return {
        id,
        exerciseId: exercise.id,
        sets: defaults.sets,
        reps: measure === 'reps' ? (defaults.reps ?? 10) : null,
        weightKg: null,
        workS: defaults.workS,
        shortRestS: defaults.restS,
        longRestS: clamp(
            defaults.restS + Math.min(CHANGEOVER_S, defaults.restS),
            PLAN_LIMITS.seconds,
        ),
        oneSided,
        perSideS: oneSided ? defaults.workS : null,
        rightSideS: null,
        pace: measure === 'distance' ? 'distance' : 'timed',
        distanceM: measure === 'distance' ? (defaults.distanceM ?? 1000) : null,
        setTargets: null,
        blockId: null,
        note: '',
    };
};

const BLOCK_DEFAULTS: Record<BlockKind, Pick<Block, 'rounds' | 'roundRestS'>> = {
    superset: { rounds: 3, roundRestS: 90 },
    circuit: { rounds: 3, roundRestS: 60 },
    tabata: { rounds: 8, roundRestS: 10 },
    emom: { rounds: 5, roundRestS: null },
    amrap: { rounds: 1, roundRestS: null },
    forTime: { rounds: 1, roundRestS: null },
};

export const blockOf = (kind: BlockKind, id: string): Block => ({
    id,
    kind,
    intervalS: 60,
    capS: 600,
    ...BLOCK_DEFAULTS[kind],
});

/** What joining a block of each kind changes in an item. */
export const STATION_DEFAULTS: Record<BlockKind, Partial<RoutineItem>> = {
    superset: { shortRestS: null },
    circuit: { shortRestS: 20 },
    tabata: {
        pace: 'timed',
        workS: 20,
        perSideS: 20,
        rightSideS: null,
        shortRestS: 10,
        reps: null,
    },
    emom: {},
    amrap: {},
    forTime: {},
};
