import { browserConfig } from './test/support/playwrightConfig';

export default {
    ...browserConfig,
    testDir: 'test/acceptance',
    workers: '75%',
    retries: process.env.CI ? 1 : 0,
};
