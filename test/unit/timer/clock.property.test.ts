import { mapValues, uniq } from 'es-toolkit';
import fc from 'fast-check';
import type { Programme } from '@src/core/routines/routine';
import {
    adjust,
    goBackToSetStart,
    catchUp,
    completePhase,
    pause,
    resume,
    skipPhase,
} from '@src/core/timer/clock';
import { dueCue, NOTHING_CUED } from '@src/core/timer/cues';
import { pausedAtCheckpoint } from '@src/core/timer/liveSession';
import { planOf, type Plan, type PlanOptions } from '@src/core/timer/plan';
import { getDisplayedSeconds, phaseOf, runFrom } from '@src/core/timer/run';
import { planOptionsArbitrary, programmeArbitrary } from './arbitraries';
import { createReferenceTimer } from './referenceTimer';

const actionArbitrary = fc.oneof(
    {
        weight: 6,
        arbitrary: fc.record({
            name: fc.constant('advance'),
            seconds: fc.integer({ min: 1, max: 45 }),
        }),
    },
    {
        weight: 1,
        arbitrary: fc.record({
            name: fc.constantFrom('advance', 'restartProcess'),
            seconds: fc.integer({ min: 40, max: 300 }),
        }),
    },
    {
        weight: 1,
        arbitrary: fc.record({ name: fc.constant('adjust'), seconds: fc.constantFrom(-15, 15) }),
    },
    {
        weight: 6,
        arbitrary: fc.record({
            name: fc.constantFrom('pause', 'resume', 'resume', 'skip', 'complete', 'back'),
        }),
    },
);

const createTimerUnderTest = (programme: Programme, options: PlanOptions) => {
    const plan = planOf(programme, options);
    let now = 1_800_000_000_000;
    let run = runFrom(now);
    const applyCommand = (command) => (run = command(plan, run, now));

    return {
        getState: () => {
            const phase = phaseOf(plan, run);
            return {
                kind: phase?.kind,
                seconds: phase && getDisplayedSeconds(phase, run, now),
                creditedKeys: run.log.map(({ key }) => key),
            };
        },
        advance: (seconds: number) => {
            now += seconds * 1000;
            applyCommand(catchUp);
        },
        restartProcess: (downtimeS: number) => {
            run = pausedAtCheckpoint(plan, JSON.parse(JSON.stringify(run)), now);
            now += downtimeS * 1000;
        },
        adjust: (seconds: number) => applyCommand(adjust(seconds * 1000)),
        ...mapValues(
            { pause, resume, skip: skipPhase, complete: completePhase, back: goBackToSetStart },
            (command) => () => applyCommand(command),
        ),
    };
};

/** Ticks through a whole workout, repeating `gapsMs`, and ends each open phase on its first tick. */
const collectCues = (plan: Plan, gapsMs: number[]) => {
    const cueIds: string[] = [];
    let run = runFrom(0);
    let cued = NOTHING_CUED;
    for (let tick = 0, now = 0; phaseOf(plan, run); now += gapsMs[tick++ % gapsMs.length]) {
        run =
            phaseOf(plan, run).isOpen && tick > 0
                ? completePhase(plan, run, now)
                : catchUp(plan, run, now);
        const result = dueCue(plan, run, cued, now);
        cued = result.cued;
        if (result.cue) cueIds.push(`${run.visit}:${result.cue.second ?? 'start'}`);
    }
    return cueIds;
};

test('phase, displayed time and credited sets match a second-by-second reference', () => {
    fc.assert(
        fc.property(
            programmeArbitrary,
            planOptionsArbitrary,
            fc.array(actionArbitrary, { minLength: 20, maxLength: 60 }),
            (programme, options, actions) => {
                const timer = createTimerUnderTest(programme, options);
                const reference = createReferenceTimer(programme, options);
                for (const { name, seconds } of actions) {
                    timer[name](seconds);
                    reference[name](seconds);
                    expect(timer.getState()).toEqual(reference.getState());
                    if (reference.isFinished()) break;
                }
            },
        ),
        { seed: 20270109, numRuns: 500 },
    );
});

test('no cue plays twice, whatever the gaps between ticks', () => {
    const gapArbitrary = fc.oneof(
        fc.integer({ min: 50, max: 1200 }),
        fc.integer({ min: 1200, max: 60_000 }),
    );
    fc.assert(
        fc.property(
            programmeArbitrary,
            fc.array(gapArbitrary, { minLength: 1 }),
            (programme, gapsMs) => {
                const cueIds = collectCues(planOf(programme), gapsMs);
                expect(cueIds).toEqual(uniq(cueIds));
            },
        ),
        { seed: 20270109, numRuns: 100 },
    );
});

test('regular ticks cue every phase start and every 3-2-1', () => {
    fc.assert(
        fc.property(programmeArbitrary, (programme) => {
            const plan = planOf(programme);
            const expectedCueIds = plan.phases.flatMap(({ isOpen }, visit) =>
                (isOpen ? ['start'] : ['start', 3, 2, 1]).map((cue) => `${visit}:${cue}`),
            );
            expect(collectCues(plan, [200])).toEqual([
                ...expectedCueIds,
                `${plan.phases.length}:start`,
            ]);
        }),
        { seed: 20270109, numRuns: 50 },
    );
});
