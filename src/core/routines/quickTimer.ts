import { blockOf, itemFor } from './defaults';
import type { Programme } from './routine';

/** Stands where an exercise would in a timer that has none. */
export const INTERVAL_EXERCISE_ID = 'interval';

export const QUICK_TIMER_KINDS = ['circuit', 'tabata', 'emom', 'amrap', 'forTime'] as const;

export interface QuickTimer {
    kind: (typeof QUICK_TIMER_KINDS)[number];
    rounds: number;
    /** One interval, or the whole of an AMRAP. */
    workS: number;
    restS: number | null;
}

export const QUICK_TIMERS: { [Kind in QuickTimer['kind']]: QuickTimer } = {
    circuit: { kind: 'circuit', rounds: 10, workS: 40, restS: 20 },
    tabata: { kind: 'tabata', rounds: 8, workS: 20, restS: 10 },
    emom: { kind: 'emom', rounds: 10, workS: 60, restS: null },
    amrap: { kind: 'amrap', rounds: 1, workS: 720, restS: null },
    forTime: { kind: 'forTime', rounds: 5, workS: 120, restS: null },
};

export const quickProgramme = ({ kind, rounds, workS, restS }: QuickTimer): Programme => {
    const block = {
        ...blockOf(kind, 'quick'),
        rounds,
        roundRestS: restS,
        [kind === 'amrap' ? 'capS' : 'intervalS']: workS,
    };
    const defaults = { sets: 1, workS: block.intervalS, restS: block.intervalS };
    const item = itemFor(
        { id: INTERVAL_EXERCISE_ID, measure: 'time', oneSided: false, defaults },
        'quick',
    );
    return {
        blocks: [block],
        items: [{ ...item, blockId: block.id, pace: kind === 'amrap' ? 'selfPaced' : 'timed' }],
    };
};
