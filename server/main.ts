import { eraseExpired } from './accounts/erase';
import { runCommand } from './command';
import { applyMigrations } from './database/connect';
import { readSettings, settingsSchema } from './settings';
import { createServerDependencies, serveUntilStopped } from './start';

runCommand(async () => {
    const settings = readSettings(settingsSchema);
    const dependencies = createServerDependencies(settings);
    await applyMigrations(dependencies.db);
    // An instance that restarts within the hour never reaches its periodic cleanup.
    await eraseExpired(dependencies.db, dependencies.now());
    await serveUntilStopped(dependencies, settings);
});
