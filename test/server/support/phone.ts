import { noop, sortBy } from 'es-toolkit';
import { createHttpBackend } from '@src/adapters/account/httpBackend';
import { deleteRecords } from '@src/db/records/changes';
import { recordStores, type RecordKind } from '@src/db/records/kinds';
import { joinAccount } from '@src/db/repositories/syncJoining';
import { countUnsynced } from '@src/db/repositories/syncState';
import type { CallBackend } from '@src/ports/account';
import { syncOnce } from '@src/services/sync/syncOnce';
import { testPhone } from '@test/support/testPhone';

export const signedInCall = (url: string, token: string): CallBackend => {
    const call = createHttpBackend(url);
    return (endpoint, input) => call(endpoint, input, { token });
};

/** The app's database and services, with no screens, pointed at a server. */
export const phoneAt = async (serverUrl: string, overrides = {}) => {
    const phone = await testPhone({
        serverUrl,
        callBackend: createHttpBackend(serverUrl),
        now: Date.now,
        ...overrides,
    });
    return {
        ...phone,
        save: (kind: RecordKind, ...records) => phone.seed({ [kind]: records }),
        remove: (kind: RecordKind, id: string) =>
            phone.change((change) => deleteRecords(change, kind, [id])),
        all: (kind: RecordKind) =>
            phone.database.read(async (db) => {
                const { table, read } = recordStores[kind];
                const rows = await db.select({ id: table.id }).from(table);
                return sortBy(
                    await read(
                        db,
                        rows.map(({ id }) => id),
                    ),
                    ['id'],
                );
            }),
        unsynced: () => phone.database.read(countUnsynced),
    };
};

/** A phone of this user that syncs only when told to, through whatever connection it is given. */
export const startPhone = async (
    url: string,
    user: { id: string; token: string },
    now = Date.now,
) => {
    const phone = await phoneAt(url, { now });
    const { database } = phone;
    const join = (ownerId: string) => database.write((db) => joinAccount(db, ownerId));
    const ownCall = signedInCall(url, user.token);
    await join(user.id);

    return {
        ...phone,
        join,
        call: ownCall,
        sync: (call = ownCall, onProgress = noop) =>
            syncOnce({ database, call, now, ownerId: user.id, onProgress }),
    };
};

export type Phone = Awaited<ReturnType<typeof startPhone>>;
