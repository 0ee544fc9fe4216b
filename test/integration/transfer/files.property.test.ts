import { omit, sumBy } from 'es-toolkit';
import fc from 'fast-check';
import { countSets } from '@src/core/sessions/figures';
import { buildShareableRecords } from '@test/support/packageRecords';
import {
    addOwnVideo,
    exportBackup,
    exportCsv,
    exportPackage,
    importFile,
    readRecords,
    takeSnapshot,
} from '@test/support/transfer';
import { buildStrongLog } from '@test/support/workoutLog';
import { createPhone } from '@test/support/testPhone';
import {
    corruptionsArbitrary,
    foodEntriesArbitrary,
    recordSetArbitrary,
    sessionsArbitrary,
} from './arbitraries';

jest.setTimeout(60_000);

const SEED = 7;
const decimalMarkArbitrary = fc.constantFrom('.', ',');

const corruptFile = (file: Uint8Array, corruptions) => {
    const bytes = [...file];
    for (const { offsetRatio, deleteCount, insertedBytes } of corruptions) {
        bytes.splice(Math.floor(offsetRatio * bytes.length), deleteCount, ...insertedBytes);
    }
    return Buffer.from(bytes);
};

test('backup then restore is the identity', () =>
    fc.assert(
        fc.asyncProperty(
            recordSetArbitrary,
            fc.uint8Array({ minLength: 1 }),
            async (records, video) => {
                const [source, target] = [await createPhone(records), await createPhone()];
                await addOwnVideo(source, 'plank', video);
                await importFile(target, await exportBackup(source));
                expect(await takeSnapshot(target)).toEqual(await takeSnapshot(source));
            },
        ),
        { seed: SEED, numRuns: 25 },
    ));

test('exported workouts import as the same sessions', () =>
    fc.assert(
        fc.asyncProperty(sessionsArbitrary, decimalMarkArbitrary, async (session, decimalMark) => {
            const [source, target] = [await createPhone({ session }), await createPhone()];
            await importFile(target, await exportCsv(source, 'workouts', { decimalMark }));
            expect(await readRecords(target, 'session')).toEqual(
                await readRecords(source, 'session'),
            );
        }),
        { seed: SEED, numRuns: 25 },
    ));

test('exported food imports as the same entries', () =>
    fc.assert(
        fc.asyncProperty(
            foodEntriesArbitrary,
            decimalMarkArbitrary,
            async (foodEntry, decimalMark) => {
                const [source, target] = [await createPhone({ foodEntry }), await createPhone()];
                await importFile(target, await exportCsv(source, 'food', { decimalMark }));
                const expected = (await readRecords(source, 'foodEntry')).map((entry) =>
                    omit(entry, ['createdAt']),
                );
                expect(await readRecords(target, 'foodEntry')).toMatchObject(expected);
            },
        ),
        { seed: SEED, numRuns: 40 },
    ));

test.each([
    ['package', exportPackage],
    ['backup', exportBackup],
])('a corrupted %s is refused and changes nothing', async (_, exportFile) => {
    const [source, target] = [await createPhone(buildShareableRecords()), await createPhone()];
    await addOwnVideo(source, 'custom-1', Buffer.alloc(500, 1));
    const file = await exportFile(source);
    const before = await takeSnapshot(target);

    await fc.assert(
        fc.asyncProperty(corruptionsArbitrary, async (corruptions) => {
            const corruptedFile = corruptFile(file, corruptions);
            fc.pre(!corruptedFile.equals(file));
            expect(await importFile(target, corruptedFile)).toMatchObject({ status: 'refused' });
        }),
        { seed: SEED, numRuns: 300 },
    );
    expect(await takeSnapshot(target)).toEqual(before);
});

test('a corrupted CSV stores exactly the sets that it reports', () =>
    fc.assert(
        fc.asyncProperty(corruptionsArbitrary, async (corruptions) => {
            const phone = await createPhone();
            const result = await importFile(
                phone,
                corruptFile(Buffer.from(buildStrongLog(2)), corruptions),
            );
            const storedSetCount = sumBy(await readRecords(phone, 'session'), ({ exercises }) =>
                countSets(exercises),
            );
            expect(storedSetCount).toBe(result.status === 'imported' ? result.summary.sets : 0);
        }),
        { seed: SEED, numRuns: 50 },
    ));
