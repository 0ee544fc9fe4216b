const createNativeProject = require('./test/native/createProject');

module.exports = {
    projects: [
        '<rootDir>/test/*/jest.config.js',
        createNativeProject('ios'),
        createNativeProject('android'),
    ],
    testTimeout: 60_000,
};
