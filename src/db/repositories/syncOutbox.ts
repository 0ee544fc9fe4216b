import { sql, type SQL } from 'drizzle-orm';
import type { SyncRecord } from '@src/core/sync/endpoints';
import type { Db } from '../database';
import { recordStores, type RecordKind } from '../records/kinds';
import { stamps } from '../schema/bookkeeping';
import { IS_DIRTY } from './syncState';

export const readDirtyKinds = async (db: Db) => {
    const rows = await db.selectDistinct({ kind: stamps.kind }).from(stamps).where(IS_DIRTY);
    return rows.map(({ kind }) => kind as RecordKind);
};

/** The next changed records of a kind, in the order of their ids. */
export const readDirtyRecords = async (
    db: Db,
    kind: RecordKind,
    afterId: string,
    count: number,
): Promise<SyncRecord[]> => {
    const dirty = await db.values<[id: string, updatedAt: number]>(sql`
        select id, updatedAt from ${stamps}
        where ${IS_DIRTY} and kind = ${kind} and id > ${afterId} order by id limit ${count}`);
    const records = await recordStores[kind].read(
        db,
        dirty.map(([id]) => id),
    );
    const byId = new Map(records.map((record) => [record.id, record]));
    return dirty.map(([id, updatedAt]) => ({ kind, id, updatedAt, data: byId.get(id) ?? null }));
};

/** A record that was edited since it was read has another stamp, and so stays dirty. */
const markVersions = async (db: Db, records: SyncRecord[], assignment: SQL) => {
    if (records.length === 0) return;
    const versions = records.map(({ kind, id, updatedAt }) => [kind, id, updatedAt]);
    await db.run(sql`update ${stamps} set ${assignment} where rowid in (
        select held.rowid from json_each(${JSON.stringify(versions)}) sent cross join ${stamps} held
        on held.kind = sent.value ->> 0 and held.id = sent.value ->> 1 and held.updatedAt = sent.value ->> 2)`);
};

export const markSettled = (db: Db, records: SyncRecord[]) =>
    markVersions(db, records, sql`isDirty = 0`);

export const markRefused = (db: Db, records: SyncRecord[]) =>
    markVersions(db, records, sql`refusedAt = updatedAt`);
