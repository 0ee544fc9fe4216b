import type { LoggedSet } from '../sessions/session';
import { targetOf } from './groups';
import type { Block, RoutineItem, SetKind } from './routine';

/** The quantities of one set, planned or logged. */
export type SetAmount = Pick<LoggedSet, 'reps' | 'weightKg' | 'durationS' | 'distanceM'>;

/** `durationS` is set only when time is the target: for a set of reps, `workS` is an allowance. */
export const getPlannedAmount = (item: RoutineItem, setIndex: number): SetAmount => {
    const { reps, weightKg } = targetOf(item, setIndex);
    const workS = item.oneSided ? (item.perSideS ?? item.workS) : item.workS;
    return {
        reps,
        weightKg,
        durationS: item.pace === 'timed' && reps === null ? workS : null,
        distanceM: item.pace === 'distance' ? item.distanceM : null,
    };
};

/** False for the block kinds whose own clock replaces each item's work and rest times. */
export const usesItemTiming = (block: Block | null): boolean =>
    block?.kind !== 'emom' && block?.kind !== 'amrap' && block?.kind !== 'forTime';

/** The 1-based number of the set at `index`. Warm-ups are not counted. */
export const getSetNumber = (sets: readonly { kind: SetKind }[], index: number): number =>
    sets.slice(0, index + 1).filter(({ kind }) => kind !== 'warmup').length;
