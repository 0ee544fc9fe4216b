import { browserConfig } from '../support/playwrightConfig';

export default { ...browserConfig, testMatch: 'capture.ts', timeout: 240_000, workers: 1 };
