import { eq, sql } from 'drizzle-orm';
import type { Queries } from '../database/connect';
import { syncHeads } from './tables';

export type Head = typeof syncHeads.$inferSelect;

/** Makes the row if need be. In a transaction, it stays locked to the end. */
export const lockHead = async (db: Queries, userId: string): Promise<Head> => {
    const [head] = await db
        .insert(syncHeads)
        .values({ userId })
        .onConflictDoUpdate({ target: syncHeads.userId, set: { userId } })
        .returning();
    if (!head) throw new Error('An upsert returned no row.');
    return head;
};

export const readHead = async (db: Queries, userId: string): Promise<Head> => {
    const [head] = await db.select().from(syncHeads).where(eq(syncHeads.userId, userId));
    return head ?? lockHead(db, userId);
};

export const cursorAt = ({ epoch }: Head, revision: number) => `${epoch}.${revision}`;

/** `null` for a cursor that this account's history never issued. */
export const revisionAt = (head: Head, cursor: string) => {
    const [, epoch, revision] = /^(.+)\.(\d+)$/.exec(cursor) ?? [];
    return epoch === head.epoch && Number(revision) <= head.revision ? Number(revision) : null;
};

/** Makes every phone exchange all its records again. */
export const voidCursors = async (db: Queries) => {
    await db.update(syncHeads).set({ epoch: sql`gen_random_uuid()` });
};
