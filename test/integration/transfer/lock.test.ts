import type { Routine } from '@src/core/routines/routine';
import { createHistoryService } from '@src/services/history';
import { createRoutineService } from '@src/services/routines';
import { buildMealPlan, buildShareableRecords } from '@test/support/packageRecords';
import { anItem, aRoutine, aSession, aSet } from '@test/support/records';
import {
    addOwnVideo,
    exportBackup,
    exportCsv,
    exportPackage,
    importFile,
    readRecords,
    readVideos,
    takeSnapshot,
    type Phone,
} from '@test/support/transfer';
import { createPhone } from '@test/support/testPhone';

let protectedPackage: Uint8Array;
let phone: Phone;
let lockedRoutine: Routine;

beforeAll(async () => {
    const sender = await createPhone(buildShareableRecords());
    await addOwnVideo(sender, 'barbell-bench-press', Buffer.from('video'));
    protectedPackage = await exportPackage(sender, { password: 'abc' });
});

beforeEach(async () => {
    phone = await createPhone();
    await importFile(phone, protectedPackage, { password: 'abc' });
    [lockedRoutine] = await readRecords(phone, 'routine');
});

const importOnNewPhone = async (file: Uint8Array) => {
    const newPhone = await createPhone();
    await importFile(newPhone, file);
    return newPhone;
};

test('every record of a protected package is still locked after backup and restore', async () => {
    const lockedRecords = [{ locked: true }];
    expect(await takeSnapshot(await importOnNewPhone(await exportBackup(phone)))).toMatchObject({
        records: {
            routine: lockedRecords,
            customExercise: lockedRecords,
            mealPlan: lockedRecords,
            recipe: lockedRecords,
        },
        videos: lockedRecords,
    });
});

test.each([
    ['routine', { hasMealPlan: false }],
    ['meal plan', { routineIds: [] }],
])('a locked %s cannot be packaged', (_, options) =>
    expect(exportPackage(phone, options)).rejects.toThrow('locked'),
);

test('an own routine with a locked exercise cannot be packaged', async () => {
    await phone.seed({ routine: [aRoutine({ id: 'own', items: [lockedRoutine.items[1]] })] });
    await expect(exportPackage(phone, { routineIds: ['own'], hasMealPlan: false })).rejects.toThrow(
        'locked',
    );
});

test('a locked video is omitted from the package of an own routine', async () => {
    await phone.seed({ routine: [aRoutine({ id: 'own', items: [anItem()] })] });
    const file = await exportPackage(phone, { routineIds: ['own'], hasMealPlan: false });
    expect(await readVideos(await importOnNewPhone(file))).toEqual([]);
});

test('a locked recipe is omitted from the package of an own plan', async () => {
    const [lockedRecipe] = await readRecords(phone, 'recipe');
    await phone.seed({ mealPlan: [buildMealPlan(lockedRecipe.id, { chosenAt: phone.now() + 1 })] });
    const file = await exportPackage(phone, { routineIds: [] });
    expect(await readRecords(await importOnNewPhone(file), 'recipe')).toEqual([]);
});

test('editing and duplicating keep the lock', async () => {
    const routines = phone.resolve(createRoutineService);
    await routines.update({ routine: lockedRoutine, edit: () => ({ locked: false }) });
    await routines.duplicate({ routine: lockedRoutine, name: 'Copy' });
    expect(await routines.list()).toMatchObject([{ locked: true }, { locked: true }]);
});

test('a routine saved from a locked session is locked', async () => {
    await phone.resolve(createHistoryService).saveAsRoutine(aSession({ locked: true }));
    expect(await readRecords(phone, 'routine')).toMatchObject([{ locked: true }, { locked: true }]);
});

test('the CSV omits sessions of a locked routine or exercise', async () => {
    const { exerciseId } = lockedRoutine.items[1];
    await phone.seed({
        session: [
            aSession({ name: 'Own workout' }),
            aSession({ name: 'Locked routine', locked: true }),
            aSession({
                name: 'Locked exercise',
                exercises: [{ exerciseId, blockId: null, sets: [aSet()] }],
            }),
        ],
    });
    const csv = await exportCsv(phone, 'workouts');
    expect(csv).toContain('Own workout');
    expect(csv).not.toContain('Locked');
});
