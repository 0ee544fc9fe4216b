import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { createStore } from 'zustand/vanilla';
import { localAdGate } from '@dev/adGate';
import { saveRecordSet } from '@dev/seedIfEmpty';
import { openDatabase } from '@src/db/database';
import type { RecordSet } from '@src/db/records/kinds';
import { createServiceContext } from '@src/services/context';
import { memoryFiles } from '../stand-ins/memoryFiles';
import { createMemoryPosterCache } from '../stand-ins/memoryPosterCache';
import { memoryStorage } from '../stand-ins/memoryStorage';
import { nodeCipher } from '../stand-ins/nodeCipher';
import { recordingNotifier } from '../stand-ins/recordingNotifier';
import { recordingSignals } from '../stand-ins/recordingSignals';
import { openTestSqlite } from './sqlite';

const switchable = () => {
    const store = createStore(() => true);
    return { get: store.getState, subscribe: store.subscribe, set: store.setState };
};

/** Real SQLite and the real packs, with stand-ins for the device. Move time through `clock.now`. */
export const testDependencies = (overrides = {}) => {
    const clock = { now: new Date(2027, 0, 7, 10).getTime() };
    const now = () => clock.now;
    const runSql = openTestSqlite();
    return {
        clock,
        now,
        serverUrl: null,
        newId: () => randomUUID(),
        openSql: async () => runSql,
        storage: memoryStorage(),
        packs: {
            read: async (name: string) =>
                JSON.parse(await readFile(`assets/packs/${name}.pack`, 'utf8')),
            prefetch: async () => undefined,
        },
        device: {
            region: { localeTags: ['en-GB'], firstWeekday: 1, usesPounds: false },
            appVersion: '1.0.0',
            isOnline: switchable(),
            isForeground: switchable(),
        },
        notifier: recordingNotifier(now),
        signals: recordingSignals(),
        callBackend: async () => ({ status: 'noServer' }),
        secrets: memoryStorage(),
        files: memoryFiles(),
        cipher: nodeCipher,
        posterCache: createMemoryPosterCache(),
        billing: null,
        adGate: localAdGate,
        products: { findProduct: async () => ({ kind: 'unavailable' as const }) },
        prepareBarcodeDecoder: () => undefined,
        ...overrides,
    };
};

/** A service context: reach a service with `phone.resolve(createSomeService)`. */
export const testPhone = async (overrides = {}) => {
    const dependencies = testDependencies(overrides);
    const context = createServiceContext(
        dependencies,
        await openDatabase(await dependencies.openSql()),
    );
    return {
        ...context,
        ...dependencies,
        seed: (records: RecordSet) => context.change((change) => saveRecordSet(change, records)),
    };
};

/** A `testPhone` whose database is seeded with `records`. */
export const createPhone = async (records: RecordSet = {}) => {
    const phone = await testPhone();
    await phone.seed(records);
    return phone;
};
