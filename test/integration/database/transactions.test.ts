import { openDatabase } from '@src/db/database';
import { saveRecords } from '@src/db/records/changes';
import { listRoutines } from '@src/db/repositories/routines';
import { aRoutine } from '../../support/records';
import { testPhone } from '../../support/testPhone';

const failAfterSaving = (phone, routine) =>
    phone.change(async (tx) => {
        await saveRecords(tx, 'routine', [routine]);
        throw new Error('Simulated failure.');
    });

test('a rollback undoes its own writes and keeps a concurrent one', async () => {
    const phone = await testPhone();
    await Promise.allSettled([
        failAfterSaving(phone, aRoutine({ name: 'Rolled back' })),
        phone.seed({ routine: [aRoutine({ name: 'Kept' })] }),
    ]);
    expect(await phone.database.read(listRoutines)).toMatchObject([{ name: 'Kept' }]);
});

test('a database from a newer version is refused and left intact', async () => {
    const phone = await testPhone();
    await phone.seed({ routine: [aRoutine()] });
    const runSql = await phone.openSql();
    await runSql('pragma user_version = 99', []);
    await expect(openDatabase(runSql)).rejects.toThrow('newer version');
    expect(await phone.database.read(listRoutines)).toHaveLength(1);
});
