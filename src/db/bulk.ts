import { getTableColumns, sql, type Column, type SQL } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';
import type { Db } from './database';

const ROWS_PER_STATEMENT = 2000;

/** Like `inArray`, for a list of any length. */
export const isAmong = (column: Column, values: readonly string[]): SQL =>
    sql`${column} in (select value from json_each(${JSON.stringify(values)}))`;

/**
 * Inserts rows, replacing those with the same key. They travel as one JSON parameter, because
 * building a statement with a parameter per value costs more than running it.
 */
export const putRows = async <Table extends SQLiteTable>(
    db: Db,
    table: Table,
    rows: readonly Table['$inferSelect'][],
): Promise<void> => {
    const fields = Object.keys(getTableColumns(table));
    const names = sql.raw(fields.map((field) => `"${field}"`).join());
    const values = sql.raw(fields.map((_, index) => `value ->> ${index}`).join());
    for (let start = 0; start < rows.length; start += ROWS_PER_STATEMENT) {
        const tuples = rows
            .slice(start, start + ROWS_PER_STATEMENT)
            .map((row: Record<string, unknown>) => fields.map((field) => row[field]));
        // Without `materialized`, SQLite serialises `value` again for each column.
        await db.run(sql`insert or replace into ${table} (${names})
            with tuples as materialized (select value from json_each(${JSON.stringify(tuples)}))
            select ${values} from tuples`);
    }
};
