import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';
import type { z } from 'zod';
import { isAmong, putRows } from '../bulk';
import type { Db } from '../database';

type TableWithId = SQLiteTable & { id: SQLiteColumn };

/** How one kind of record is checked and kept. Its writes leave no stamp: use `saveRecords`. */
export interface RecordStore<T> {
    schema: z.ZodType<T>;
    /** Holds one row per record. */
    table: TableWithId;
    read: (db: Db, ids: readonly string[]) => Promise<T[]>;
    put: (db: Db, records: readonly T[]) => Promise<void>;
    remove: (db: Db, ids: readonly string[]) => Promise<void>;
}

/** The store of a record that is exactly one row. */
export const rowStore = <T extends { id: string }>(
    schema: z.ZodType<T>,
    table: TableWithId & { $inferSelect: NoInfer<T> },
): RecordStore<T> => ({
    schema,
    table,
    read: async (db, ids) =>
        (await db.select().from<TableWithId>(table).where(isAmong(table.id, ids))) as T[],
    put: (db, records) => putRows<TableWithId>(db, table, records),
    remove: async (db, ids) => {
        await db.delete(table).where(isAmong(table.id, ids));
    },
});
