import type { Equipment } from '../exercises/taxonomy';
import { updateTargets, type Edit } from '../routines/edits';
import { PLAN_LIMITS, type SetTarget } from '../routines/routine';
import type { LoggedSet } from '../sessions/session';
import { toDisplayLoad, toKg, type WeightUnit } from '../units';

export const MISSES_BEFORE_DELOAD = 3;
const DELOAD_SHARE = 0.9;
const SAME_WEIGHT_KG = 0.01;

const STEPS: Record<WeightUnit, { usual: number } & Partial<Record<Equipment, number>>> = {
    kg: { usual: 2.5, dumbbell: 2, kettlebell: 4 },
    lb: { usual: 5 },
};

/** The smallest jump that a gym's equipment allows, in the user's unit. */
export const loadStep = (unit: WeightUnit, equipment?: Equipment): number =>
    (equipment && STEPS[unit][equipment]) ?? STEPS[unit].usual;

export interface Proposal {
    reason: 'allRepsHit' | 'repeatedMisses';
    /** The heaviest planned set, and what it would become. */
    fromKg: number;
    toKg: number;
}

const isWork = ({ kind }: { kind: SetTarget['kind'] }) => kind === 'work' || kind === 'failure';

/** `other` means the planned sets were not all attempted at their weight, which says nothing. */
const outcomeOf = (targets: SetTarget[], performance: readonly LoggedSet[]) => {
    const done = performance.filter(isWork);
    const wasAttempted = targets.every(
        ({ weightKg }, set) =>
            done[set] && (done[set].weightKg ?? 0) > (weightKg ?? 0) - SAME_WEIGHT_KG,
    );
    if (!wasAttempted) return 'other';
    if (targets.every(({ reps }, set) => (done[set]?.reps ?? 0) >= (reps ?? 0))) return 'hit';
    const wasHeavier = targets.some(
        ({ weightKg }, set) => (done[set]?.weightKg ?? 0) > (weightKg ?? 0) + SAME_WEIGHT_KG,
    );
    return wasHeavier ? 'other' : 'missed';
};

/** `recent` holds the exercise's sets in each past workout, newest first. */
export const proposeWeight = (
    allTargets: readonly SetTarget[],
    recent: readonly (readonly LoggedSet[])[],
    unit: WeightUnit,
    equipment?: Equipment,
): Proposal | null => {
    const targets = allTargets.filter(isWork);
    const topKg = Math.max(0, ...targets.map(({ weightKg }) => weightKg ?? 0));
    if (topKg === 0 || targets.some(({ reps }) => reps === null)) return null;

    const top = toDisplayLoad(topKg, unit);
    // A 12.5 kg dumbbell comes from a rack that goes up by 2.5.
    const isOffOwnStep = top % loadStep(unit, equipment) !== 0 && top % loadStep(unit) === 0;
    const step = isOffOwnStep ? loadStep(unit) : loadStep(unit, equipment);
    const propose = (reason: Proposal['reason'], steps: number) => {
        const kg = toKg(steps * step, unit);
        return steps > 0 && kg <= PLAN_LIMITS.weightKg.max
            ? { reason, fromKg: topKg, toKg: kg }
            : null;
    };

    const outcomes = recent.slice(0, MISSES_BEFORE_DELOAD).map((sets) => outcomeOf(targets, sets));
    if (outcomes[0] === 'hit') return propose('allRepsHit', Math.floor(top / step) + 1);
    if (outcomes.filter((outcome) => outcome === 'missed').length < MISSES_BEFORE_DELOAD)
        return null;
    return propose(
        'repeatedMisses',
        Math.min(Math.round((top * DELOAD_SHARE) / step), Math.ceil(top / step) - 1),
    );
};

/** Every work set moves by the same amount; warm-ups and drop sets stay. */
export const acceptProposal = (itemId: string, proposal: Proposal): Edit =>
    updateTargets(itemId, (target) =>
        isWork(target) && target.weightKg
            ? {
                  ...target,
                  weightKg: Math.max(0, proposal.toKg - (proposal.fromKg - target.weightKg)),
              }
            : target,
    );
