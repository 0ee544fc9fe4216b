const path = require('node:path');

const TRANSFORMED_PACKAGES = [
    '(@|jest-)?react-native',
    '@?expo',
    '@react-navigation',
    '@shopify',
    '@noble',
    'gifted-charts-core',
    'immer',
    'standard-navigation',
];

/** A Jest project that resolves and renders the phone's modules for `platform`. */
module.exports = (platform) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    rootDir: path.resolve(__dirname, '../..'),
    roots: ['<rootDir>/test/native'],
    resolver: 'react-native-worklets/jest/resolver',
    setupFiles: [
        '<rootDir>/test/support/collectGarbage.js',
        'react-native-gesture-handler/jestSetup',
        '<rootDir>/test/native/mockNativeModules.js',
        '<rootDir>/test/native/deleteMissingApis.js',
    ],
    transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
});
