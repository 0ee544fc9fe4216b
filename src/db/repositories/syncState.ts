import { sql } from 'drizzle-orm';
import type { Db } from '../database';
import { stamps, syncState, unreadRecords } from '../schema/bookkeeping';

export type SyncState = typeof syncState.$inferSelect;

/** Written out, because SQLite uses the partial index only for a literal. */
export const IS_DIRTY = sql`isDirty = 1`;

/** The stamp of a record that any version from the account should replace. */
export const PROVISIONAL_AT = 0;

export const readSyncState = async (db: Db) => (await db.select().from(syncState)).at(0);

export const updateSyncState = async (db: Db, fields: Partial<SyncState>) => {
    await db.update(syncState).set(fields);
};

export const markAllDirty = async (db: Db) => {
    await db.update(stamps).set({ isDirty: true, refusedAt: null });
};

/** Moves the stamps that wait for upload, and lets none pass `latest`. */
export const correctDirtyStamps = async (db: Db, byMs: number, latest: number) => {
    const corrected = sql`max(0, min(updatedAt + ${byMs}, ${latest}))`;
    await db
        .update(stamps)
        .set({ updatedAt: corrected })
        .where(sql`${IS_DIRTY} and updatedAt not in (${PROVISIONAL_AT}, ${corrected})`);
};

const IS_WAITING = sql`${IS_DIRTY} and refusedAt is not updatedAt`;

export const hasWaitingChanges = async (db: Db) => {
    const rows = await db.select({ id: stamps.id }).from(stamps).where(IS_WAITING).limit(1);
    return rows.length > 0;
};

export const countUnsynced = async (db: Db) => ({
    waiting: await db.$count(stamps, IS_WAITING),
    refused: await db.$count(stamps, sql`${IS_DIRTY} and refusedAt is updatedAt`),
    unread: await db.$count(unreadRecords, sql`data is not null`),
});
