import { readMigrationFiles } from 'drizzle-orm/migrator';
import { writeFileSync } from 'node:fs';

// A phone has no migrations folder to read, so their statements are bundled as JSON.
const statements = readMigrationFiles({ migrationsFolder: 'drizzle/phone' }).map(({ sql }) => sql);

writeFileSync('drizzle/phone/statements.json', `${JSON.stringify(statements, null, 2)}\n`);
