import cors from '@fastify/cors';
import { millisecondsInHour, secondsInDay } from 'date-fns/constants';
import { fastify, LogController, type FastifyInstance } from 'fastify';
import { USUAL_BODY_BYTES } from '@src/core/backend/endpoint';
import { accountRoutes } from './accounts/accountRoutes';
import { createAuth } from './accounts/auth';
import { authRoutes } from './accounts/authRoutes';
import { eraseExpired } from './accounts/erase';
import { registerAiRoutes } from './ai/routes';
import { clipRoutes } from './clips/routes';
import type { ServerDependencies } from './dependencies';
import { answerFailures } from './http/failures';
import { createServe } from './http/serve';
import { syncRoutes } from './sync/routes';

const ROUTES = [authRoutes, accountRoutes, syncRoutes, registerAiRoutes];

/** Names the route and not the address, which can tell what someone trains. */
const logRequests = (app: FastifyInstance) =>
    app.addHook('onResponse', ({ log, method, routeOptions }, reply, done) => {
        const { statusCode: status, elapsedTime } = reply;
        log.info({ method, route: routeOptions.url, status, ms: Math.round(elapsedTime) });
        done();
    });

/** Closing the server lets requests finish, and then closes the database. */
export const buildServer = async (dependencies: ServerDependencies) => {
    const { db, now } = dependencies;
    const app = fastify({
        logger: { level: dependencies.logLevel },
        logController: new LogController({ disableRequestLogging: true }),
        bodyLimit: USUAL_BODY_BYTES,
        requestTimeout: 60_000,
        trustProxy: dependencies.trustedProxies,
    });
    logRequests(app);
    answerFailures(app, now);
    // Any origin may call: a request proves itself by its bearer token, never by a cookie.
    await app.register(cors, { methods: ['GET', 'POST', 'PUT', 'DELETE'], maxAge: secondsInDay });

    app.get('/health', () =>
        db.execute('select 1').then(
            () => ({ status: 'ok', database: 'up' }),
            () => ({ status: 'degraded', database: 'down' }),
        ),
    );

    await app.register(clipRoutes, dependencies.clips);

    const context = { ...dependencies, auth: createAuth(db, dependencies.authSecret) };
    const serve = createServe(app, context);
    for (const routes of ROUTES) routes(serve, context);

    const sweep = setInterval(() => {
        eraseExpired(db, now()).catch(() => app.log.warn('Expired rows could not be erased.'));
    }, millisecondsInHour);
    app.addHook('onClose', async () => {
        clearInterval(sweep);
        await db.$client.end();
    });

    return app;
};
