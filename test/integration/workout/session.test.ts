import { addSet, moveGroup } from '@src/core/routines/edits';
import { getProgrammeChange } from '@src/core/timer/changes';
import { completePhase, end, pause, skipPhase, updateLog } from '@src/core/timer/clock';
import { correctEntry } from '@src/core/timer/log';
import { anItem, aRoutine, aSet } from '../../support/records';
import { openTestSqlite } from '../../support/sqlite';
import { createWorkoutPhone } from '../../support/workoutPhone';

jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick'] });

const HOUR_S = 3600;

const startPhone = async (routine = aRoutine(), overrides = {}) => {
    const phone = await createWorkoutPhone(overrides);
    await phone.startWorkout(routine);
    return phone;
};

const correctLastSet = (changes) =>
    updateLog((log) => correctEntry(log, log.at(-1).key, { ...log.at(-1).set, ...changes }));

const getOfferedChange = (phone) => {
    const { liveSession, session } = phone.runner.store.getState().finished;
    return getProgrammeChange(liveSession, session.exercises);
};

test('after a 300-second suspension the timer is where the clock says', async () => {
    const phone = await startPhone(aRoutine({ items: [anItem({ sets: 5 })] }));
    await phone.suspendFor(310);
    expect(phone.getPosition()).toMatchObject({ kind: 'shortRest', seconds: 50, setNumber: 4 });
});

test('a killed process reopens paused at its checkpoint and credits no further set', async () => {
    const phone = await startPhone();
    await phone.runWithHeartbeat(101);
    const restartedPhone = await phone.restartAfter(HOUR_S);
    expect(restartedPhone.getPosition()).toMatchObject({
        kind: 'work',
        setNumber: 2,
        seconds: 20,
        isPaused: true,
        loggedSetCount: 1,
    });
});

test('a restart cancels the notifications of the killed process', async () => {
    const restartedPhone = await (await startPhone()).restartAfter(5);
    await restartedPhone.suspendFor(1);
    expect(restartedPhone.notifier.pending()).toEqual([]);
});

test.each([
    [23, []],
    [25, [{ state: 'abandoned', volumeKg: 480 }]],
])('after a pause of %d hours the stored sessions are %j', async (hours, expectedSessions) => {
    const phone = await startPhone();
    await phone.suspendFor(40);
    await phone.sendCommand(pause);
    const restartedPhone = await phone.restartAfter(hours * HOUR_S);
    expect(await restartedPhone.listSessions()).toMatchObject(expectedSessions);
});

test('starting a second workout abandons the first and keeps its sets', async () => {
    const phone = await startPhone();
    await phone.suspendFor(40);
    await phone.startWorkout();
    expect(await phone.listSessions()).toMatchObject([{ state: 'abandoned', volumeKg: 480 }]);
});

test('a workout of skipped sets is not saved', async () => {
    const phone = await startPhone(aRoutine({ items: [anItem({ sets: 1 })] }));
    await phone.sendCommand(skipPhase);
    expect(await phone.listSessions()).toEqual([]);
});

test('a one-sided set counts once', async () => {
    const phone = await startPhone(aRoutine({ items: [anItem({ sets: 1, oneSided: true })] }));
    await phone.suspendFor(60);
    expect(await phone.listSessions()).toMatchObject([{ volumeKg: 480 }]);
});

test('a workout across midnight belongs to the date it started on', async () => {
    const phone = await createWorkoutPhone();
    phone.clock.now = new Date(2027, 0, 4, 23).getTime();
    await phone.startWorkout(aRoutine({ items: [anItem({ sets: 9, shortRestS: 900 })] }));
    await phone.suspendFor(3 * HOUR_S);
    expect(await phone.listSessions()).toMatchObject([{ date: '2027-01-04' }]);
});

test('a workout left running overnight ends at its last set', async () => {
    const phone = await startPhone(aRoutine({ items: [anItem({ pace: 'selfPaced' })] }));
    await phone.suspendFor(45);
    await phone.sendCommand(completePhase);
    const lastSetAt = phone.now();
    await phone.suspendFor(10 * HOUR_S);
    expect(await phone.listSessions()).toMatchObject([
        { state: 'completed', durationS: 45, endedAt: lastSetAt },
    ]);
});

test('correcting a set leaves the rest clock untouched', async () => {
    const phone = await startPhone(aRoutine({ items: [anItem({ shortRestS: 120 })] }));
    await phone.suspendFor(30 + 50);
    await phone.sendCommand(correctLastSet({ reps: 7 }));
    expect(phone.getPosition()).toMatchObject({ kind: 'shortRest', seconds: 70 });
});

test('a session that fails to save is stored by the retry', async () => {
    const runSql = jest.fn(openTestSqlite());
    const phone = await startPhone(aRoutine(), { openSql: async () => runSql });
    runSql.mockRejectedValueOnce(new Error('SQLITE_FULL'));
    await phone.suspendFor(HOUR_S);
    expect(phone.runner.store.getState().isUnsaved).toBe(true);
    await phone.runner.settle();
    expect(await phone.listSessions()).toMatchObject([{ state: 'completed', volumeKg: 1440 }]);
});

describe('editing the live workout', () => {
    const bench = anItem({ sets: 1 });
    const row = anItem({ exerciseId: 'barbell-row' });
    const routine = aRoutine({ items: [bench, row] });

    test('a set added during the long rest comes next', async () => {
        const phone = await startPhone(routine);
        await phone.suspendFor(40);
        phone.runner.edit(addSet(bench.id));
        await phone.suspendFor(80);
        expect(phone.getPosition()).toMatchObject({
            kind: 'work',
            seconds: 30,
            setNumber: 2,
            exerciseId: bench.exerciseId,
        });
    });

    test('an exercise moved to the top starts at once', async () => {
        const phone = await startPhone(routine);
        phone.runner.edit(moveGroup(row.id, -1));
        expect(phone.getPosition()).toMatchObject({ setNumber: 1, exerciseId: row.exerciseId });
    });

    test('a corrected weight is offered as a change to the routine', async () => {
        const phone = await startPhone(routine);
        for (const command of [completePhase, correctLastSet({ weightKg: 65 }), end])
            await phone.sendCommand(command);
        expect(getOfferedChange(phone).edited.items).toEqual([{ ...bench, weightKg: 65 }, row]);
    });

    test('missed reps are not offered as a change to the routine', async () => {
        const phone = await startPhone(routine);
        for (const command of [completePhase, correctLastSet({ reps: 6 }), end])
            await phone.sendCommand(command);
        expect(getOfferedChange(phone)).toBeNull();
    });
});

test('a last set that is corrected after saving is offered as a change to the routine', async () => {
    const phone = await startPhone(aRoutine({ items: [anItem({ sets: 1 })] }));
    await phone.sendCommand(completePhase);
    const { liveSession, session } = phone.runner.store.getState().finished;
    const savedExercises = [{ ...session.exercises[0], sets: [aSet({ weightKg: 90 })] }];
    expect(getProgrammeChange(liveSession, savedExercises).edited.items).toMatchObject([
        { weightKg: 90 },
    ]);
});
