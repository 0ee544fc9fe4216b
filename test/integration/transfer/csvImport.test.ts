import { LANGUAGES } from '@src/core/language';
import { INTERVAL_EXERCISE_ID } from '@src/core/routines/quickTimer';
import { toKg } from '@src/core/units';
import { listRecentSets } from '@src/db/repositories/sessions';
import { createWipeService } from '@src/services/account/wipe';
import { createHistoryService } from '@src/services/history';
import { createLogImportService } from '@src/services/transfer/logImports';
import { fingerprint } from '@src/core/imports/text';
import { buildCustomExercise } from '@test/support/customExercise';
import { aRoutine, aSession, aSet } from '@test/support/records';
import {
    createCancellingWatcher,
    exportCsv,
    importFile,
    readRecords,
    takeSnapshot,
    type Phone,
} from '@test/support/transfer';
import { buildStrongLog, STRONG_HEADER } from '@test/support/workoutLog';
import { createPhone } from '@test/support/testPhone';

const WEIGHT_LOG = 'Date,Weight (kg)\n2026-04-01,70\n2026-04-02,70.4';
const LOGS = [
    ['workouts', buildStrongLog(3)],
    ['meals', 'Date,Meal,Calories\n2026-04-01,Lunch,600\n2026-04-01,Lunch,600'],
    ['weigh-ins', WEIGHT_LOG],
];

let phone: Phone;
let importer: ReturnType<typeof createLogImportService>;

beforeEach(async () => {
    phone = await createPhone();
    importer = phone.resolve(createLogImportService);
});

const buildSingleSetLog = (exerciseName: string, date = '2026-04-01') =>
    `${STRONG_HEADER}\n${date} 07:00:00,Gym,1h,${exerciseName},1,20,10,0,0,,,`;

const readExerciseIds = async () =>
    (await readRecords(phone, 'session')).flatMap(({ exercises }) =>
        exercises.map(({ exerciseId }) => exerciseId),
    );

test.each(LOGS)('importing %s twice adds nothing', async (_, log) => {
    await importFile(phone, log);
    const afterFirstImport = await takeSnapshot(phone);
    expect(await importFile(phone, log)).toMatchObject({ summary: { firstDate: null } });
    expect(await takeSnapshot(phone)).toEqual(afterFirstImport);
});

test('a renamed workout that starts in the same minute is not imported again', async () => {
    const log = buildStrongLog(1);
    await importFile(phone, log);
    const editedLog = log.replaceAll('18:00:00,"Push"', '18:00:59,"Chest"');
    expect(await importFile(phone, editedLog)).toMatchObject({ summary: { workouts: 0 } });
});

test('a workout that was moved to another day is not imported again', async () => {
    await importFile(phone, buildStrongLog(1));
    const [session] = await readRecords(phone, 'session');
    await phone.seed({
        session: [
            { ...session, date: '2026-11-02', startedAt: new Date(2026, 10, 2, 18).getTime() },
        ],
    });
    expect(await importFile(phone, buildStrongLog(1))).toMatchObject({ summary: { workouts: 0 } });
});

test('records and "last time" include imported sets at once', async () => {
    await importFile(phone, buildStrongLog(4));
    const { bests } = await phone
        .resolve(createHistoryService)
        .getExerciseProgress('barbell-bench-press');
    const [[lastSets]] = await phone.database.read((db) =>
        listRecentSets(db, 'barbell-bench-press', 1),
    );
    expect(bests.topWeightKg).toBe(63.75);
    expect(lastSets[0]).toMatchObject({ weightKg: 63.75, reps: 10 });
});

test('a cancelled import changes nothing', async () => {
    const before = await takeSnapshot(phone);
    const result = await importFile(phone, buildStrongLog(3), {
        watcher: createCancellingWatcher(),
    });
    expect(result).toMatchObject({ reason: 'cancelled' });
    expect(await takeSnapshot(phone)).toEqual(before);
});

test('deleting the account clears the list of imports', async () => {
    await importFile(phone, WEIGHT_LOG);
    expect(await importer.past()).toHaveLength(1);
    await phone.resolve(createWipeService).wipe();
    expect(await importer.past()).toEqual([]);
});

describe('exercise names', () => {
    test('an unconfirmed suggestion stays a custom exercise', async () => {
        await importFile(phone, buildSingleSetLog('Triceps Extension'));
        const [exercise] = await readRecords(phone, 'customExercise');
        expect(exercise.name).toBe('Triceps Extension');
        expect(await readExerciseIds()).toEqual([exercise.id]);
    });

    test('a choice is remembered for the next import', async () => {
        await importFile(phone, buildSingleSetLog('Guns'), {
            choices: { [fingerprint('Guns')]: 'barbell-curl' },
        });
        await importFile(phone, buildSingleSetLog('GUNS', '2026-04-08'));
        expect(await readExerciseIds()).toEqual(['barbell-curl', 'barbell-curl']);
    });

    test("the user's own exercise wins over the catalogue's", async () => {
        await phone.seed({ customExercise: [buildCustomExercise({ name: 'Leg press' })] });
        await importFile(phone, buildSingleSetLog('Leg Press'));
        expect(await readExerciseIds()).toEqual(['custom-1']);
    });
});

describe('suggested routines', () => {
    test('each recent workout name is offered with its latest weights', async () => {
        const { offered } = await importFile(phone, buildStrongLog(6));
        expect(offered.map(({ name }) => name)).toEqual(['Push', 'Pull', 'Legs']);
        expect(offered[0].items[0]).toMatchObject({ sets: 4, weightKg: 63.75 });
    });

    test('a name that a routine already has is not offered', async () => {
        await phone.seed({ routine: [aRoutine({ name: 'push' })] });
        expect(await importFile(phone, buildStrongLog(1))).toMatchObject({ offered: [] });
    });

    test('a workout beyond the planning limits still saves as a routine', async () => {
        const rows = Array(25).fill('2026-04-01 07:00:00,Gym,1h,Leg Press,1,1200,150,0,0,,,');
        const run = '2026-04-01 07:00:00,Gym,1h,Running,1,0,0,160,90000,,,';
        const { offered } = await importFile(phone, [STRONG_HEADER, ...rows, run].join('\n'));
        await importer.saveRoutines(offered);
        const [{ items }] = await readRecords(phone, 'routine');
        expect(items).toMatchObject([
            { sets: 20, reps: 100, weightKg: 1000 },
            { distanceM: 100_000 },
        ]);
    });
});

describe('undo', () => {
    test.each(LOGS)('removes imported %s', async (_, log) => {
        const before = await takeSnapshot(phone);
        await importer.undo((await importFile(phone, log)).id);
        expect(await takeSnapshot(phone)).toEqual(before);
    });

    test('keeps a weight that was edited since', async () => {
        const { id } = await importFile(phone, WEIGHT_LOG);
        const editedLog = { id: '2026-04-02', date: '2026-04-02', kg: 71 };
        await phone.seed({ weightLog: [editedLog] });
        await importer.undo(id);
        expect(await readRecords(phone, 'weightLog')).toEqual([editedLog]);
    });

    test('keeps a custom exercise that a saved routine uses', async () => {
        const { id, offered } = await importFile(phone, buildSingleSetLog('Guns'));
        await importer.saveRoutines(offered);
        await importer.undo(id);
        expect(await readRecords(phone, 'customExercise')).toMatchObject([{ name: 'Guns' }]);
    });
});

describe("the app's own CSV", () => {
    test.each(LANGUAGES)('restores a superset and a quick timer from %s', async (language) => {
        const exercises = [
            { exerciseId: 'push-up', blockId: 'block-1', sets: [aSet()] },
            { exerciseId: 'pull-up', blockId: 'block-1', sets: [aSet()] },
            { exerciseId: INTERVAL_EXERCISE_ID, blockId: 'block-2', sets: [aSet()] },
        ];
        const session = aSession({
            exercises,
            blocks: [
                { id: 'block-1', kind: 'superset' },
                { id: 'block-2', kind: 'tabata' },
            ],
        });
        await importFile(
            phone,
            await exportCsv(await createPhone({ session: [session] }), 'workouts', { language }),
        );
        expect(await readRecords(phone, 'session')).toEqual([session]);
    });

    test('restores a weight typed in pounds', async () => {
        const weightLog = [{ id: '2026-04-01', date: '2026-04-01', kg: toKg(233.5, 'lb') }];
        await importFile(
            phone,
            await exportCsv(await createPhone({ weightLog }), 'weight', {
                unit: 'lb',
                decimalMark: ',',
            }),
        );
        expect(await readRecords(phone, 'weightLog')).toEqual(weightLog);
    });

    test.each(['=1+1', '+1', '-1', '@SUM(A1)'])('escapes the formula %s', async (name) => {
        await phone.seed({ session: [aSession({ name })] });
        expect(await exportCsv(phone, 'workouts')).toContain(`,"'${name}",`);
    });
});
