import { runCommand } from '@server/command';
import { applyMigrations } from '@server/database/connect';
import { readSettings, settingsSchema } from '@server/settings';
import { createServerDependencies, serveUntilStopped } from '@server/start';
import { grantingAdVerifier } from './grantingAdVerifier';
import { grantingVerifier } from './grantingVerifier';
import { LOCAL_DATABASE_URL } from './localDatabase';
import { startMailCatcher } from './mailCatcher';
import { sampleModel } from './sampleModel';

runCommand(async () => {
    const catcher = await startMailCatcher(({ to, subject, text }) =>
        console.log(`\nMail to ${to}: ${subject}\n\n${text}\n`),
    );
    const settings = readSettings(settingsSchema, {
        DATABASE_URL: LOCAL_DATABASE_URL,
        AUTH_SECRET: 'for development only: anyone can read this',
        SMTP_URL: catcher.url,
        MAIL_FROM: 'Repique <hello@repique.test>',
        LOG_LEVEL: 'warn',
    });
    const releaseDependencies = createServerDependencies(settings);
    const dependencies = {
        ...releaseDependencies,
        purchaseVerifier: grantingVerifier,
        adVerifier: grantingAdVerifier,
        model: releaseDependencies.model ?? sampleModel,
    };

    await applyMigrations(dependencies.db).catch((error: unknown) =>
        console.warn(
            `${(error as Error).message} For accounts, sync and AI, set DATABASE_URL=postgres://user:password@host:5432/database and start again; all else works without.`,
        ),
    );
    console.log(`The server is at ${await serveUntilStopped(dependencies, settings)}`);
});
