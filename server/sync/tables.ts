import { sql } from 'drizzle-orm';
import { index, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { owner } from '../accounts/tables';
import { schema, wholeNumber } from '../database/schema';

/** One row an account. Uploads lock it, so revisions are committed in order. */
export const syncHeads = schema.table('sync_heads', {
    userId: owner().primaryKey(),
    /** Changed after the database is restored from a backup, which voids every cursor. */
    epoch: uuid().notNull().defaultRandom(),
    revision: wholeNumber().default(0),
    /** The total size of the account's records, which each upload adjusts. */
    bytes: wholeNumber().default(0),
});

export const syncRecords = schema.table(
    'sync_records',
    {
        userId: uuid()
            .notNull()
            .references(() => syncHeads.userId, { onDelete: 'cascade' }),
        kind: text().notNull(),
        id: text().notNull(),
        updatedAt: wholeNumber(),
        revision: wholeNumber(),
        /** JSON, or `null` for a deleted record. It is text because `jsonb` refuses some strings. */
        data: text(),
    },
    (table) => [
        primaryKey({ columns: [table.userId, table.kind, table.id] }),
        index('sync_records_by_revision').on(table.userId, table.revision),
    ],
);

/**
 * The subselect hides `userId` from the planner. It would estimate an account that is newer than
 * its statistics as empty, and then choose a plan that scans all of the account's rows.
 */
export const isOwnedBy = (userId: string) => sql`user_id = (select ${userId}::uuid)`;
