import { sql } from 'drizzle-orm';
import { index, integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { flag } from '../columns';

/** When each record last changed, and whether the server has that change. Outlives the record. */
export const stamps = sqliteTable(
    'stamps',
    {
        kind: text().notNull(),
        id: text().notNull(),
        updatedAt: integer().notNull(),
        isDeleted: flag(),
        isDirty: flag(),
    },
    (table) => [
        primaryKey({ columns: [table.kind, table.id] }),
        index('dirtyStamps')
            .on(table.kind, table.id)
            .where(sql`isDirty = 1`),
    ],
);

/** One row: whose data this is, and how far it has been synced. */
export const syncState = sqliteTable('syncState', {
    ownerId: text().primaryKey(),
    cursor: text(),
    /** The server's clock less this phone's. */
    clockOffsetMs: integer().notNull(),
});
