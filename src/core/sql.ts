export type SqlValue = string | number | null;

/** Runs one SQLite statement and gives its rows as arrays of columns. */
export type RunSql = (sql: string, params: SqlValue[]) => Promise<unknown[][]>;

/** Another browser tab has the database open. */
export class DatabaseInUseError extends Error {}
