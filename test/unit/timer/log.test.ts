import { goBackToSetStart, catchUp, completePhase, updateLog } from '@src/core/timer/clock';
import { correctEntry } from '@src/core/timer/log';
import { PLAIN_OPTIONS, planOf } from '@src/core/timer/plan';
import { runFrom } from '@src/core/timer/run';
import { anItem, aSet } from '../../support/records';

test('a hold of 20 seconds per side is logged as 20 seconds', () => {
    const sidePlank = anItem({ reps: null, oneSided: true, perSideS: 20 });
    const run = catchUp(planOf({ items: [sidePlank], blocks: [] }), runFrom(0), 40_000);
    expect(run.log[0].set.durationS).toBe(20);
});

test('time spent getting ready is not training time', () => {
    const plan = planOf({ items: [anItem()], blocks: [] }, { ...PLAIN_OPTIONS, getReadyS: 10 });
    expect(catchUp(plan, runFrom(0), 40_000).lastEffort.trainedMs).toBe(30_000);
});

test('a set that is done again after Previous keeps its corrections', () => {
    const plan = planOf({ items: [anItem()], blocks: [] });
    const corrections = { weightKg: 80, note: 'Paused reps' };
    const correctSet = updateLog((log) => correctEntry(log, log[0].key, aSet(corrections)));
    let run = runFrom(0);
    for (const command of [completePhase, correctSet, goBackToSetStart, completePhase])
        run = command(plan, run, 0);
    expect(run.log).toMatchObject([{ set: corrections }]);
});
