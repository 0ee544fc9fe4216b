import { withTargets } from '@src/core/routines/edits';
import { QUICK_TIMERS, quickProgramme } from '@src/core/routines/quickTimer';
import { routineSchema, type Programme, type SetKind } from '@src/core/routines/routine';
import { planOf } from '@src/core/timer/plan';
import { anItem, aRoutine } from '../../support/records';

const listPhases = (programme: Programme) =>
    planOf(programme).phases.map((phase) => `${phase.kind} ${phase.lengthMs / 1000}`);

const buildItemWithKinds = (kinds: SetKind[]) =>
    withTargets(
        anItem(),
        kinds.map((kind) => ({ kind, reps: 8, weightKg: 60 })),
    );

test('short rests separate sets, a long rest separates exercises, and no rest ends the workout', () => {
    const items = [anItem({ sets: 2 }), anItem({ sets: 1, workS: 45 })];
    expect(listPhases({ items, blocks: [] })).toEqual([
        'work 30',
        'shortRest 60',
        'work 30',
        'longRest 90',
        'work 45',
    ]);
});

test('each side of a one-sided set has its own time', () => {
    const items = [anItem({ sets: 1, oneSided: true, perSideS: 20, rightSideS: 35 })];
    expect(listPhases({ items, blocks: [] })).toEqual(['left 20', 'right 35']);
});

test('work sets after a warm-up are numbered from one', () => {
    const { sets } = planOf({
        items: [buildItemWithKinds(['warmup', 'work', 'work', 'work'])],
        blocks: [],
    });
    expect(sets.map(({ number, count }) => `${number}/${count}`)).toEqual([
        '1/1',
        '1/3',
        '2/3',
        '3/3',
    ]);
});

test('a drop set starts without a rest', () => {
    expect(listPhases({ items: [buildItemWithKinds(['work', 'drop'])], blocks: [] })).toEqual([
        'work 30',
        'work 30',
    ]);
});

test.each([
    ['circuit', 580],
    ['tabata', 230],
    ['emom', 600],
    ['amrap', 720],
])('the default %s quick timer lasts %d seconds', (kind, expectedSeconds) => {
    expect(planOf(quickProgramme(QUICK_TIMERS[kind])).totalMs).toBe(expectedSeconds * 1000);
});

test.each(['workS', 'shortRestS', 'longRestS', 'sets', 'reps'])(
    'a routine with %s of 0 is rejected',
    (fieldName) => {
        expect(
            routineSchema.safeParse(aRoutine({ items: [anItem({ [fieldName]: 0 })] })).success,
        ).toBe(false);
    },
);
