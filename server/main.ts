import { runCommand } from './command';
import { applyMigrations } from './database/connect';
import { readSettings, settingsSchema } from './settings';
import { createServerDependencies, serveUntilStopped } from './start';

runCommand(async () => {
    const settings = readSettings(settingsSchema);
    const dependencies = createServerDependencies(settings);
    await applyMigrations(dependencies.db);
    await serveUntilStopped(dependencies, settings);
});
