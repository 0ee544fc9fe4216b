import { sql } from 'drizzle-orm';
import type { Db } from '../database';

/** Asks SQLite for the tables, so that a new one cannot be forgotten. */
export const emptyAllTables = async (db: Db) => {
    const tables = await db.values<[name: string]>(
        sql`select name from sqlite_master where type = 'table' and name not like 'sqlite%'`,
    );
    for (const [name] of tables) await db.run(sql`delete from ${sql.identifier(name)}`);
};

/** Deleted rows stay readable in the file until it is rebuilt. Not for use in a transaction. */
export const purgeDeletedRows = async (db: Db) => {
    await db.run(sql`vacuum`);
    await db.run(sql`pragma wal_checkpoint(truncate)`);
};
