import { and, eq, sql } from 'drizzle-orm';
import { groupBy } from 'es-toolkit';
import type { SyncRecord } from '@src/core/sync/endpoints';
import { isAmong, putRows } from '../bulk';
import type { Db } from '../database';
import { RECORD_KINDS, recordStores } from '../records/kinds';
import type { RecordStore } from '../records/store';
import { stamps, unreadRecords } from '../schema/bookkeeping';
import { IS_DIRTY } from './syncState';

const KNOWN_KINDS = new Set<string>(RECORD_KINDS);

const idsOf = (records: SyncRecord[]) => records.map(({ id }) => id);

const storeOfKind = async <T extends { id: string }>(
    db: Db,
    kind: string,
    store: RecordStore<T>,
    records: SyncRecord[],
) => {
    const ids = idsOf(records);
    const ownEdits = new Map(
        await db.values<[id: string, updatedAt: number]>(sql`
            select id, updatedAt from ${stamps}
            where ${IS_DIRTY} and kind = ${kind} and ${isAmong(stamps.id, ids)}`),
    );

    const contents: T[] = [];
    const taken: SyncRecord[] = [];
    const unread: SyncRecord[] = [];
    for (const record of records) {
        // A tie goes to the server's version, as it does there.
        if ((ownEdits.get(record.id) ?? 0) > record.updatedAt) continue;
        const content = record.data && store.schema.safeParse(record.data).data;
        const isReadable = content === null || content?.id === record.id;
        (isReadable ? taken : unread).push(record);
        if (content && isReadable) contents.push(content);
    }

    const deletedIds = idsOf(taken.filter(({ data }) => data === null));
    if (deletedIds.length > 0) await store.remove(db, deletedIds);
    if (contents.length > 0) await store.put(db, contents);
    await putRows(
        db,
        stamps,
        taken.map(({ id, updatedAt, data }) => ({
            kind,
            id,
            updatedAt,
            isDeleted: data === null,
            isDirty: false,
            refusedAt: null,
        })),
    );
    await db
        .delete(unreadRecords)
        .where(and(eq(unreadRecords.kind, kind), isAmong(unreadRecords.id, ids)));
    await putRows(db, unreadRecords, unread);
};

/** Stores the server's versions, except where the phone has a later edit waiting. */
export const storeDownloaded = async (db: Db, records: SyncRecord[]) => {
    const byKind: Partial<Record<string, SyncRecord[]>> = groupBy(records, ({ kind }) =>
        KNOWN_KINDS.has(kind) ? kind : 'unknown',
    );
    for (const kind of RECORD_KINDS) {
        const store = recordStores[kind] as RecordStore<{ id: string }>;
        if (byKind[kind]) await storeOfKind(db, kind, store, byKind[kind]);
    }
    await putRows(db, unreadRecords, byKind.unknown ?? []);
};

/** Tries again what an earlier version of the app set aside. */
export const storeUnread = async (db: Db) => {
    await db.run(sql`delete from ${unreadRecords} where exists (
        select 1 from ${stamps} own where own.kind = ${unreadRecords.kind}
        and own.id = ${unreadRecords.id} and own.updatedAt > ${unreadRecords.updatedAt})`);
    await storeDownloaded(
        db,
        await db.select().from(unreadRecords).where(isAmong(unreadRecords.kind, RECORD_KINDS)),
    );
};
