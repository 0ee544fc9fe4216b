import { randomBytes } from 'node:crypto';
import { sampleRecords } from '@dev/sample/sampleRecords';
import { CHUNK_BYTES } from '@src/core/packages/chunks';
import { settingsSchema } from '@src/core/settings';
import { createLogImportService } from '@src/services/transfer/logImports';
import { aRoutine } from '@test/support/records';
import {
    addOwnVideo,
    createCancellingWatcher,
    exportBackup,
    importFile,
    readRecords,
    readVideos,
    takeSnapshot,
    type Phone,
} from '@test/support/transfer';
import { buildStrongLog } from '@test/support/workoutLog';
import { createPhone } from '@test/support/testPhone';

let source: Phone;
let target: Phone;

beforeEach(async () => {
    source = await createPhone(sampleRecords(30, 'en', Date.UTC(2027, 0, 7)));
    await addOwnVideo(source, 'push-up', Buffer.from('backed up'));
    target = await createPhone({ routine: [aRoutine({ id: 'newer' })] });
    await addOwnVideo(target, 'pull-up', Buffer.from('newer'));
});

test('by default a restore keeps records that the backup lacks', async () => {
    await importFile(target, await exportBackup(source));
    expect(await readRecords(target, 'routine')).toContainEqual(
        expect.objectContaining({ id: 'newer' }),
    );
    expect(await readRecords(target, 'session')).toEqual(await readRecords(source, 'session'));
});

test('removesOthers leaves exactly the content of the backup', async () => {
    await importFile(target, await exportBackup(source), { removesOthers: true });
    expect(await takeSnapshot(target)).toEqual(await takeSnapshot(source));
});

test('removesOthers clears the list of earlier imports', async () => {
    await importFile(target, buildStrongLog(1));
    await importFile(target, await exportBackup(source), { removesOthers: true });
    expect(await target.resolve(createLogImportService).past()).toEqual([]);
});

test("a backup without videos never deletes the phone's videos", async () => {
    await importFile(target, await exportBackup(source, { hasVideos: false }), {
        removesOthers: true,
    });
    expect(await readVideos(target)).toMatchObject([{ content: 'newer' }]);
});

test('a password on a backup locks nothing', async () => {
    await importFile(target, await exportBackup(source, { password: 'abc' }), {
        password: 'abc',
        removesOthers: true,
    });
    expect(await takeSnapshot(target)).toEqual(await takeSnapshot(source));
});

test('a restore returns the saved settings', async () => {
    const settings = settingsSchema.parse({ accent: 'lime', getReadyS: 10 });
    expect(await importFile(target, await exportBackup(source, { settings }))).toEqual({
        status: 'restored',
        settings,
    });
});

test('a restore cancelled halfway changes nothing', async () => {
    const before = await takeSnapshot(target);
    const options = { removesOthers: true, watcher: createCancellingWatcher(0.5) };
    expect(await importFile(target, await exportBackup(source), options)).toMatchObject({
        reason: 'cancelled',
    });
    expect(await takeSnapshot(target)).toEqual(before);
});

test('damage that is found after the preview changes nothing', async () => {
    await addOwnVideo(source, 'plank', randomBytes(2.5 * CHUNK_BYTES));
    const backup = await exportBackup(source);
    backup[1.5 * CHUNK_BYTES] ^= 1;
    const before = await takeSnapshot(target);
    expect(await importFile(target, backup, { removesOthers: true })).toMatchObject({
        reason: 'damaged',
    });
    expect(await takeSnapshot(target)).toEqual(before);
});
