import { and, eq, min, sql } from 'drizzle-orm';
import type { Db } from '../database';
import type { RecordKind } from '../records/kinds';
import { stamps, syncState, unreadRecords } from '../schema/bookkeeping';
import { targets } from '../schema/nutrition';
import { markAllDirty, PROVISIONAL_AT, readSyncState } from './syncState';

/** Assigns all local records to `ownerId`, to be merged with that account's cloud copy. */
export const joinAccount = async (db: Db, ownerId: string) => {
    const clockOffsetMs = (await readSyncState(db))?.clockOffsetMs;
    await db.delete(syncState);
    await db.insert(syncState).values({ ownerId, clockOffsetMs, isJoining: true });
    await db.delete(unreadRecords);
    // Some ids are dates. What was deleted here was never the account's record of that date.
    await db.delete(stamps).where(eq(stamps.isDeleted, true));
    await markAllDirty(db);
};

export const markProvisional = async (db: Db, kind: RecordKind, id: string) => {
    await db
        .update(stamps)
        .set({ updatedAt: PROVISIONAL_AT })
        .where(and(eq(stamps.kind, kind), eq(stamps.id, id)));
};

export const readFirstTargetsDate = async (db: Db) =>
    (await db.select({ date: min(targets.id) }).from(targets)).at(0)?.date;

/** Leaves no tombstone, because the server never had them. */
export const dropProvisionalTargetsAfter = async (db: Db, date: string) => {
    const chosen = sql`kind = 'targets' and isDirty and updatedAt = ${PROVISIONAL_AT} and id > ${date}`;
    await db.delete(targets).where(sql`id in (select id from ${stamps} where ${chosen})`);
    await db.delete(stamps).where(chosen);
};
