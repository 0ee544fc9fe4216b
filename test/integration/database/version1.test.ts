import { readFileSync } from 'node:fs';
import { createWorkoutRunner } from '@src/services/workout/runner';
import { createSettingsStore } from '@src/state/settings';
import expectedSnapshot from '../../fixtures/version1/backup.json';
import storedItems from '../../fixtures/version1/storage.json';
import { openTestSqlite } from '../../support/sqlite';
import { testPhone } from '../../support/testPhone';
import { readRecords } from '../../support/transfer';

const openVersion1Phone = async () => {
    const runSql = openTestSqlite(readFileSync('test/fixtures/version1/phone.sqlite'));
    const phone = await testPhone({ openSql: async () => runSql });
    for (const [key, value] of Object.entries(storedItems))
        await phone.storage.setItem(key, JSON.stringify(value));
    return phone;
};

test.each(Object.entries(expectedSnapshot.records))(
    'the version 1 database keeps its %s records',
    async (kind, expectedRecords) => {
        expect(await readRecords(await openVersion1Phone(), kind)).toMatchObject(expectedRecords);
    },
);

test('version 1 settings are loaded', async () => {
    const settingsStore = (await openVersion1Phone()).resolve(createSettingsStore);
    await settingsStore.persist.rehydrate();
    expect(settingsStore.getState()).toMatchObject(storedItems.settings.state);
});

test('a version 1 workout in progress is restored', async () => {
    const runner = (await openVersion1Phone()).resolve(createWorkoutRunner);
    await runner.restore();
    expect(runner.store.getState().workout.session).toMatchObject(storedItems['liveSession.v1']);
});
