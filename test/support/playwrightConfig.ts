import { defineConfig } from '@playwright/test';
import path from 'node:path';
import which from 'which';

const PORT = process.env.TEST_PORT ?? '8181';
const root = path.resolve(__dirname, '../..');

/**
 * The omnibox pages double the CPU cost of each browser context. This switch replaces Playwright's
 * own, so it also lists the features that contact the network or interfere with navigation.
 */
const DISABLED_FEATURES = [
    'WebUIOmniboxPopup',
    'WebUIOmniboxAimPopup',
    'AimEnabled',
    'AvoidUnnecessaryBeforeUnloadCheckSync',
    'DestroyProfileOnBrowserClose',
    'HttpsUpgrades',
    'LensOverlay',
    'MediaRouter',
    'NetworkTimeServiceQuerying',
    'OptimizationHints',
    'PaintHolding',
    'PreconnectToSearch',
];

const findChromium = () => {
    const found =
        process.env.CHROMIUM_PATH ??
        ['chromium', 'chromium-browser', 'google-chrome']
            .map((name) => which.sync(name, { nothrow: true }))
            .find(Boolean);
    if (!found) throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.');
    return found;
};

export const createLaunchOptions = (...args: string[]) => ({
    executablePath: findChromium(),
    args: [
        '--use-fake-device-for-media-stream',
        `--disable-features=${DISABLED_FEATURES.join()}`,
        ...args,
    ],
});

/** Drives a fresh export of the dev entry, or an app that is already served at APP_URL. */
export const browserConfig = defineConfig({
    outputDir: path.join(root, 'test-results'),
    globalSetup: path.join(__dirname, 'globalSetup.ts'),
    timeout: 90_000,
    expect: { timeout: 15_000 },
    fullyParallel: true,
    forbidOnly: true,
    reporter: 'list',
    use: {
        baseURL: process.env.APP_URL ?? `http://localhost:${PORT}`,
        viewport: { width: 390, height: 844 },
        locale: 'en-GB',
        permissions: ['notifications', 'camera'],
        contextOptions: { reducedMotion: 'reduce' },
        launchOptions: createLaunchOptions(),
        actionTimeout: 30_000,
        screenshot: 'only-on-failure',
    },
    webServer: process.env.APP_URL
        ? undefined
        : {
              command: `npm run -s export:web && sirv dev/dist --port ${PORT} --maxage 3600 --quiet`,
              cwd: root,
              port: Number(PORT),
              timeout: 600_000,
          },
});
