import { createSampleOutput } from '@dev/server/sampleModel';
import { MOVEMENTS } from '@server/coach/training/movements';
import type { CoachPlan } from '@src/core/coach/plan';
import { COACH_EQUIPMENT } from '@src/core/coach/questionnaire';
import { listExerciseSwaps } from '@src/core/coach/swaps';
import { fromKg, toKg } from '@src/core/units';
import { createStubModel } from '@test/stand-ins/models';
import { generateTestPlan } from '@test/support/coach';
import { exercisesById } from './support';

const ALL_WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];
const MAXES = { squat: 150, bench: 100, deadlift: 200 };

const listItems = (plan: CoachPlan) => plan.sessions.flatMap(({ items }) => items);
const listLifts = (plan: CoachPlan) => listItems(plan).filter(({ blockId }) => !blockId);
const listNames = (plan: CoachPlan) => plan.sessions.map(({ name }) => name);
const findItem = (plan: CoachPlan, exerciseId: string) =>
    listItems(plan).find((item) => item.exerciseId === exerciseId);

const createChoosingModel = (choices: object) =>
    createStubModel((request) => {
        const output = createSampleOutput(request);
        return { ...output, exercises: { ...output.exercises, ...choices } };
    });

test('every movement lists catalogue exercises whose equipment the questionnaire offers', () => {
    const exerciseIds = Object.values(MOVEMENTS).flat().join(' ').split(' ');
    const isSelectable = (id: string) =>
        exercisesById
            .get(id)
            ?.equipment.every((name) => ['bodyweight', ...COACH_EQUIPMENT].includes(name));
    expect(exerciseIds.filter((id) => !isSelectable(id))).toEqual([]);
});

describe('the model’s choice of exercise', () => {
    test('is used when it is shortlisted', async () => {
        const plan = await generateTestPlan(
            {},
            createChoosingModel({ chestPress: 'machine-chest-press' }),
        );
        expect(listLifts(plan)[0].exerciseId).toBe('machine-chest-press');
    });

    test('is replaced when it is not shortlisted', async () => {
        const plan = await generateTestPlan(
            { equipment: [] },
            createChoosingModel({ chestPress: 'machine-chest-press' }),
        );
        expect(listLifts(plan)[0].exerciseId).toBe('push-up');
    });
});

describe('bodybuilding', () => {
    test('splits three days into push, pull and legs', async () => {
        expect(listNames(await generateTestPlan({ level: 'intermediate' }))).toEqual([
            'Push',
            'Pull',
            'Legs',
        ]);
    });

    test('gives a beginner at most four hard days', async () => {
        const names = listNames(await generateTestPlan({ weekdays: ALL_WEEKDAYS }));
        expect(names.filter((name) => name.startsWith('Active recovery'))).toHaveLength(3);
    });
});

describe('high-intensity training', () => {
    test('prescribes one set to failure per exercise', async () => {
        const plan = await generateTestPlan({ style: 'highIntensity', level: 'advanced' });
        const workSets = listLifts(plan).map(({ setTargets }) =>
            setTargets
                .filter(({ kind }) => kind !== 'warmup')
                .map(({ kind }) => kind)
                .join(),
        );
        expect(new Set(workSets)).toEqual(new Set(['failure']));
    });

    test('never takes a barbell lift to failure', async () => {
        const plan = await generateTestPlan({
            style: 'highIntensity',
            level: 'advanced',
            equipment: ['barbell', 'rack', 'bench'],
        });
        expect(
            listLifts(plan).map(({ exerciseId }) => exercisesById.get(exerciseId).equipment[0]),
        ).not.toContain('barbell');
    });

    test('leaves at least one easy day between hard days', async () => {
        const plan = await generateTestPlan({ style: 'highIntensity', weekdays: ALL_WEEKDAYS });
        expect(
            plan.sessions
                .filter(({ name }) => name.startsWith('HIT'))
                .map(({ weekday }) => weekday),
        ).toEqual([1, 3, 5]);
    });
});

describe('powerlifting', () => {
    test.each([
        ['barbell-back-squat', 120],
        ['barbell-bench-press', 80],
        ['barbell-deadlift', 160],
    ])('loads %s with 80% of its max', async (exerciseId, weightKg) => {
        const plan = await generateTestPlan({
            style: 'powerlifting',
            level: 'intermediate',
            oneRepMaxesKg: MAXES,
        });
        expect(findItem(plan, exerciseId)).toMatchObject({ weightKg, reps: 4 });
    });

    test('rounds loads and warm-ups to 5 lb for a user of pounds', async () => {
        const plan = await generateTestPlan({
            style: 'powerlifting',
            units: 'lb',
            oneRepMaxesKg: { ...MAXES, squat: toKg(315, 'lb') },
        });
        const loads = findItem(plan, 'barbell-back-squat').setTargets.map(({ weightKg }) =>
            fromKg(weightKg, 'lb'),
        );
        expect(loads).toEqual([105, 155, 200, 235, 235, 235]);
    });

    test('does not carry a barbell load over to a swapped dumbbell exercise', async () => {
        const plan = await generateTestPlan({ style: 'powerlifting', oneRepMaxesKg: MAXES });
        const swaps = listExerciseSwaps(
            plan,
            plan.sessions[0],
            findItem(plan, 'barbell-back-squat'),
        );
        const swap = swaps.find(({ replacement }) => replacement.exerciseId === 'goblet-squat');
        expect(findItem(swap.plan, 'goblet-squat').weightKg).toBeNull();
    });
});

test('a Hyrox simulation has a run before each of the eight stations, in race order', async () => {
    const plan = await generateTestPlan({ style: 'hyrox', equipment: COACH_EQUIPMENT });
    const stations = [
        'ski-erg',
        'sled-push',
        'sled-pull',
        'burpee-broad-jump',
        'rowing-machine',
        'farmers-carry',
        'sandbag-walking-lunge',
        'wall-ball',
    ];
    expect(
        listItems(plan)
            .slice(-16)
            .map(({ exerciseId }) => exerciseId),
    ).toEqual(stations.flatMap((id) => ['run', id]));
});

test('CrossFit has an AMRAP, rounds for time and an EMOM', async () => {
    const plan = await generateTestPlan({ style: 'crossfit' });
    expect(plan.sessions.map(({ blocks }) => blocks.at(-1).kind)).toEqual([
        'amrap',
        'forTime',
        'emom',
    ]);
});

describe('a hybrid', () => {
    const hybrid = { style: 'hybrid', hybridStyles: ['powerlifting', 'hyrox'] };

    test('shares the week between its styles', async () => {
        const plan = await generateTestPlan({ ...hybrid, weekdays: [1, 2, 4, 6] });
        expect(listNames(plan).sort()).toEqual([
            'Bench and deadlift',
            'Intervals',
            'Race simulation',
            'Squat day',
        ]);
    });

    test('does not train the same muscles on consecutive days', async () => {
        const plan = await generateTestPlan({
            style: 'hybrid',
            hybridStyles: ['bodybuilding', 'highIntensity'],
            weekdays: [1, 2, 4, 5],
        });
        const [monday, tuesday] = listNames(plan).map((name) => /legs/i.test(name));
        expect(monday).not.toBe(tuesday);
    });

    test('combines its styles when there is one day', async () => {
        const plan = await generateTestPlan({ ...hybrid, weekdays: [6] });
        expect(listItems(plan).map(({ exerciseId }) => exerciseId)).toEqual(
            expect.arrayContaining(['barbell-back-squat', 'run']),
        );
    });
});

test('a lower-back injury rules out hinges and spinal flexion', async () => {
    const plan = await generateTestPlan({ level: 'intermediate', injuries: ['lowerBack'] });
    const patterns = listItems(plan).map(({ exerciseId }) => exercisesById.get(exerciseId).pattern);
    expect(patterns.filter((pattern) => ['hinge', 'trunkFlexion'].includes(pattern))).toEqual([]);
});
