import { range } from 'es-toolkit';
import { end, pause } from '@src/core/timer/clock';
import { anItem, aRoutine, buildEightStationCircuit } from '../../support/records';
import { createWorkoutPhone } from '../../support/workoutPhone';

jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick'] });

const TWO_SETS = aRoutine({ items: [anItem({ sets: 2 })] });

const scheduleMealReminders = (phone) =>
    Promise.all(
        range(8).map((hour) =>
            phone.notifier.schedule({
                id: `meal-${hour}`,
                topic: 'reminder',
                when: { daily: { hour, minute: 0 } },
            }),
        ),
    );

const runTwoSets = async (options = {}) => {
    const phone = await createWorkoutPhone(options);
    await phone.startWorkout(TWO_SETS);
    phone.device.isForeground.set(false);
    await phone.runWithHeartbeat(120);
    return phone;
};

test('the heartbeat alone narrates a whole workout', async () => {
    expect((await runTwoSets()).signals.spoken).toEqual([
        'Set 1 of 2. Bench press, 8 reps, 60 kilos',
        'Rest, 60 seconds. Next: Bench press, 8 reps, 60 kilos',
        'Set 2 of 2. Bench press, 8 reps, 60 kilos',
        'Workout complete',
    ]);
});

test("narration is in the user's language", async () => {
    const { signals } = await runTwoSets({ language: 'pt' });
    expect(signals.spoken[0]).toBe('Série 1 de 2. Bench press, 8 repetições, 60 quilos');
});

test('a converted load is spoken without decimals', async () => {
    const { signals } = await runTwoSets({ unit: 'lb' });
    expect(signals.spoken[0]).toBe('Set 1 of 2. Bench press, 8 reps, 132 pounds');
});

test('three beeps precede every phase change', async () => {
    const countdown = ['count', 'count', 'count'];
    expect((await runTwoSets()).signals.sounds).toEqual([
        'work',
        ...countdown,
        'rest',
        ...countdown,
        'work',
        ...countdown,
        'finish',
    ]);
});

test('disabled cues stay silent', async () => {
    const { signals } = await runTwoSets({
        settings: { hasVoice: false, hasBeeps: false, hasVibration: false },
    });
    expect(signals).toMatchObject({ spoken: [], sounds: [], vibrations: 0 });
});

test('a notification announces the rest while the app is suspended', async () => {
    const phone = await createWorkoutPhone();
    await phone.startWorkout(TWO_SETS);
    const restStartsAt = phone.now() + 30_000;
    await phone.suspendFor(40);
    expect(phone.notifier.delivered()).toMatchObject([
        { title: 'Rest · 60\u00a0s', when: { at: restStartsAt } },
    ]);
});

test('a notification that was rejected is scheduled again', async () => {
    const phone = await createWorkoutPhone();
    jest.spyOn(phone.notifier, 'schedule').mockRejectedValueOnce(new Error('Not authorized.'));
    await phone.startWorkout(TWO_SETS);
    await phone.runWithHeartbeat(1);
    expect(phone.notifier.pending()).toHaveLength(3);
});

test.each([
    ['pausing', pause],
    ['ending', end],
])('%s cancels phase notifications and keeps meal reminders', async (_, command) => {
    const phone = await createWorkoutPhone();
    await scheduleMealReminders(phone);
    await phone.startWorkout();
    await phone.runWithHeartbeat(30);
    await phone.sendCommand(command);
    expect(phone.notifier.pending().map(({ topic }) => topic)).toEqual(Array(8).fill('reminder'));
});

describe('eight stations of five rounds in the background', () => {
    let phone;
    beforeAll(async () => {
        phone = await createWorkoutPhone();
        await scheduleMealReminders(phone);
        await phone.startWorkout(buildEightStationCircuit());
        phone.device.isForeground.set(false);
        await phone.runWithHeartbeat(2400);
    });

    test('stay within the 64 pending notifications of iOS', () => {
        expect(phone.notifier.mostPending).toBeLessThanOrEqual(64);
    });

    test('notify each of the 79 phase ends once', () => {
        expect(phone.notifier.delivered()).toHaveLength(79);
    });
});
