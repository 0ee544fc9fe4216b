import { grantingAdVerifier } from '@dev/server/grantingAdVerifier';
import { sampleModel } from '@dev/server/sampleModel';
import { fastify } from 'fastify';
import { startCloud } from '../server/support/cloud';

/**
 * Runs the real server, with its own database and SMTP catcher, for one Playwright run. Workers
 * inherit the environment variables, which `account.ts` and `browser.ts` read.
 */
const startTestServer = async () => {
    const cloud = await startCloud({ model: sampleModel, adVerifier: grantingAdVerifier });
    const inbox = fastify({ forceCloseConnections: true });
    inbox.get<{ Params: { email: string } }>('/:email', async ({ params }) => ({
        code: cloud.codeFor(params.email),
    }));

    process.env.TEST_SERVER_URL = cloud.url;
    process.env.TEST_DATABASE_URL = cloud.settings.DATABASE_URL;
    process.env.TEST_AUTH_SECRET = cloud.settings.AUTH_SECRET;
    process.env.TEST_INBOX_URL = await inbox.listen({ host: '127.0.0.1', port: 0 });

    return async () => {
        await inbox.close();
        await cloud.stop();
    };
};

export default startTestServer;
