module.exports = {
    ...require('../support/nodeProject')('server'),
    // better-auth and its parts ship only as ES modules.
    transformIgnorePatterns: [
        '/node_modules/(?!@noble|@?better-|jose|nanostores|rou3|defu|kysely)',
    ],
};
