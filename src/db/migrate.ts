import type { RunSql } from '@src/core/sql';
import migrations from '../../drizzle/phone/statements.json';

/** SQLite's `user_version` counts the migrations that a database has had. */
export const migrate = async (runSql: RunSql): Promise<void> => {
    const [row] = await runSql('pragma user_version', []);
    const version = Number(row?.[0]);
    if (version > migrations.length) throw new Error('The database is from a newer version.');
    if (version === migrations.length) return;

    for (const statement of migrations.slice(version).flat()) await runSql(statement, []);
    await runSql(`pragma user_version = ${migrations.length}`, []);
};
