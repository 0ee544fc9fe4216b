import { createHttpModel } from './ai/model/httpModel';
import { AI_TIMEOUTS } from './ai/runModelJob';
import { buildServer } from './app';
import { connectPostgres } from './database/connect';
import type { ServerDependencies } from './dependencies';
import { createSmtpMailer } from './mail/mailer';
import type { Settings } from './settings';

/** The longest that the app waits for a reply. */
const SHUTDOWN_GRACE_MS = 30_000;

export const createServerDependencies = (settings: Settings): ServerDependencies => ({
    db: connectPostgres(settings.DATABASE_URL),
    mailer: createSmtpMailer(settings.SMTP_URL, settings.MAIL_FROM),
    purchaseVerifier: null,
    model: createHttpModel(settings),
    aiTimeouts: AI_TIMEOUTS,
    adVerifier: null,
    now: Date.now,
    authSecret: settings.AUTH_SECRET,
    trustedProxies: settings.TRUSTED_PROXIES,
    clips: { directory: settings.CLIPS_DIR, footageDirectory: settings.FOOTAGE_DIR },
    logLevel: settings.LOG_LEVEL,
});

/** Serves until the process is told to stop, and then finishes the requests it has begun. */
export const serveUntilStopped = async (dependencies: ServerDependencies, settings: Settings) => {
    const app = await buildServer(dependencies);
    const address = await app
        .listen({ port: settings.PORT, host: settings.HOST })
        .catch((cause: unknown) => {
            throw new Error(`PORT ${settings.PORT} cannot be used. ${String(cause)}`);
        });

    const stop = () => {
        setTimeout(() => process.exit(1), SHUTDOWN_GRACE_MS);
        // A kept-alive connection that falls idle from now on would otherwise hold the server open.
        setInterval(() => app.server.closeIdleConnections(), 100);
        void app.close().then(() => process.exit(0));
    };
    process.once('SIGINT', stop).once('SIGTERM', stop);
    return address;
};
