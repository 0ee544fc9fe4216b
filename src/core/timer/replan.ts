import { enterPhase } from './clock';
import type { Plan } from './plan';
import { lengthMs, passedSets, phaseOf, type Run } from './run';

/**
 * Carries a run over to an edited plan. The phase under way keeps its remaining time; if it is
 * gone, or a set was put before it, the run goes to the first set that is still to do.
 */
export const carryOver = (before: Plan, after: Plan, run: Run, now: number): Run => {
    const phase = phaseOf(before, run);
    if (!phase) return { ...run, phaseIdx: after.phases.length };

    const passed = new Set(before.sets.slice(0, passedSets(phase)).map(({ key }) => key));
    const position = after.sets.findLastIndex(({ key }) => passed.has(key)) + 1;

    const phaseIdx = after.phases.findIndex(({ key }) => key === phase.key);
    const same = after.phases[phaseIdx];
    if (same?.isOpen === phase.isOpen && passedSets(same) === position) {
        return { ...run, phaseIdx, extraMs: lengthMs(phase, run) - same.lengthMs };
    }

    const next = after.phases.findIndex(
        ({ setPosition, kind }) => setPosition === position || kind === 'idle',
    );
    return enterPhase(run, next < 0 ? after.phases.length : next, now);
};
