const path = require('node:path');

/** A Jest project for one directory of `test/` that runs on plain Node. */
module.exports = (directory) => ({
    displayName: directory,
    rootDir: path.resolve(__dirname, '../..'),
    roots: [`<rootDir>/test/${directory}`],
    testMatch: ['**/*.test.ts'],
    setupFiles: ['<rootDir>/test/support/collectGarbage.js'],
    moduleNameMapper: { '^@(src|server|catalogue|assets|dev|test)/(.*)$': '<rootDir>/$1/$2' },
    transform: {
        '\\.m?[jt]s$': ['@swc/jest', { jsc: { target: 'es2022' } }],
    },
    transformIgnorePatterns: ['/node_modules/(?!@noble)'],
    // Looking a global up through Jest's sandbox is slow, and geometry tests do it constantly.
    sandboxInjectedGlobals: ['Math'],
});
