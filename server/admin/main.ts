import { runCommand } from '../command';
import { applyMigrations, connectPostgres } from '../database/connect';
import { readSettings, settingsSchema } from '../settings';
import { commandFrom } from './commands';

runCommand(async () => {
    const command = commandFrom(process.argv.slice(2));
    const { DATABASE_URL } = readSettings(settingsSchema.pick({ DATABASE_URL: true }));
    const db = connectPostgres(DATABASE_URL);
    await applyMigrations(db);
    console.log(await command(db));
    await db.$client.end();
});
