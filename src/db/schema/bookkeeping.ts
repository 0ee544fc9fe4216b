import { sql } from 'drizzle-orm';
import { index, integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { flag } from '../columns';

const version = () => ({
    kind: text().notNull(),
    id: text().notNull(),
    updatedAt: integer().notNull(),
});

/** When each record last changed, and whether the server has that change. Outlives the record. */
export const stamps = sqliteTable(
    'stamps',
    {
        ...version(),
        isDeleted: flag(),
        isDirty: flag(),
        /** The `updatedAt` of the last version that the server would not take. */
        refusedAt: integer(),
    },
    (table) => [
        primaryKey({ columns: [table.kind, table.id] }),
        index('dirtyStamps')
            .on(table.kind, table.id)
            .where(sql`isDirty = 1`),
    ],
);

/** Downloaded records that this version of the app cannot read. They wait for one that can. */
export const unreadRecords = sqliteTable(
    'unreadRecords',
    { ...version(), data: text({ mode: 'json' }).$type<object>() },
    (table) => [primaryKey({ columns: [table.kind, table.id] })],
);

/** One row: whose data this is, and how far it has been synced. */
export const syncState = sqliteTable('syncState', {
    ownerId: text().primaryKey(),
    cursor: text(),
    /** The server's clock less this phone's; `null` until the server has told the time. */
    clockOffsetMs: integer(),
    /** The account's cloud copy has not yet been downloaded to its end. */
    isJoining: flag(),
    syncedAt: integer(),
});
