import { updateLog } from '@src/core/timer/clock';
import { backfillWeight } from '@src/core/timer/corrections';
import { anItem, aRoutine, buildBlock } from '../../support/records';
import { createWorkoutPhone } from '../../support/workoutPhone';

jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick'] });

const WORK_S = 30;
const REST_S = 60;

/** Runs `routine` until the end of its first set. */
const finishFirstSet = async (routine = aRoutine({ items: [anItem({ weightKg: null })] })) => {
    const phone = await createWorkoutPhone();
    await phone.startWorkout(routine);
    await phone.suspendFor(WORK_S);
    const getWorkout = () => phone.runner.store.getState().workout;
    return {
        ...phone,
        enterWeight: (weightKg) => {
            const { key, set } = getWorkout().session.cursor.log.at(-1);
            phone.runner.correctSet(key, { ...set, weightKg });
        },
        listPlannedWeights: () => getWorkout().plan.sets.map(({ target }) => target.weightKg),
        listLoggedWeights: () => getWorkout().session.cursor.log.map(({ set }) => set.weightKg),
    };
};

test('later sets follow each keystroke of a first weight', async () => {
    const phone = await finishFirstSet();
    [9, null, 8, 80].forEach(phone.enterWeight);
    await phone.suspendFor(2 * (REST_S + WORK_S));
    expect(await phone.listSessions()).toMatchObject([{ volumeKg: 3 * 8 * 80 }]);
});

test('entering a first weight keeps the rest running', async () => {
    const phone = await finishFirstSet();
    await phone.suspendFor(20);
    phone.enterWeight(80);
    expect(phone.getPosition()).toMatchObject({ kind: 'shortRest', seconds: REST_S - 20 });
});

test('correcting a planned weight leaves the later sets unchanged', async () => {
    const phone = await finishFirstSet(aRoutine({ items: [anItem({ weightKg: 60 })] }));
    phone.enterWeight(65);
    expect(phone.listPlannedWeights()).toEqual([60, 60, 60]);
});

test('in a superset, a first weight reaches only its own exercise', async () => {
    const items = ['barbell-bench-press', 'barbell-row'].map((exerciseId) =>
        anItem({ exerciseId, weightKg: null, blockId: 'superset' }),
    );
    const blocks = [buildBlock({ id: 'superset', kind: 'superset', rounds: 2 })];
    const phone = await finishFirstSet(aRoutine({ items, blocks }));
    phone.enterWeight(80);
    expect(phone.listPlannedWeights()).toEqual([null, null, 80, null]);
});

test('the weight of a warm-up does not reach the work sets', async () => {
    const setTargets = ['warmup', 'warmup', 'work'].map((kind) => ({
        kind,
        reps: 8,
        weightKg: null,
    }));
    const phone = await finishFirstSet(aRoutine({ items: [anItem({ setTargets })] }));
    phone.enterWeight(40);
    expect(phone.listPlannedWeights()).toEqual([null, 40, null]);
});

test('a weight entered late can be copied to the earlier sets', async () => {
    const phone = await finishFirstSet();
    await phone.suspendFor(REST_S + WORK_S);
    phone.enterWeight(45);
    await phone.sendCommand(updateLog((log) => backfillWeight(log, log.at(-1))));
    expect(phone.listLoggedWeights()).toEqual([45, 45]);
});
