import { test as base, expect, type BrowserContext, type Page } from '@playwright/test';
import type { Language } from '@src/core/language';
import { translatorFor } from '@src/i18n/translator';
import type { DrawerParams } from '@src/navigation/params';
import { aProfile } from './records';

const LOCAL_HOSTS = ['localhost', '127.0.0.1', ''];

const watch = async (context: BrowserContext, faults: string[]) => {
    // A DOMException has an empty stack.
    context.on('weberror', (event) => faults.push(event.error().stack || String(event.error())));
    context.on('console', (message) => {
        // Chromium itself logs each refused request, which tests of failures cause on purpose.
        const isNetworkLog = message.text().startsWith('Failed to load resource');
        if (message.type() === 'error' && !isNetworkLog) faults.push(message.text());
    });
    await context.route(
        (url) => !LOCAL_HOSTS.includes(url.hostname),
        (route) => {
            faults.push(`Called an outside host: ${route.request().url()}`);
            return route.abort();
        },
    );
};

/** Every test fails on a console error or a call to an outside host. */
export const test = base.extend<{ faults: string[]; anotherPhone: () => Promise<Page> }>({
    faults: [
        async ({ context }, use) => {
            const faults: string[] = [];
            await watch(context, faults);
            await use(faults);
            expect(faults).toEqual([]);
        },
        { auto: true },
    ],
    anotherPhone: async ({ browser, faults }, use) => {
        const contexts: BrowserContext[] = [];
        await use(async () => {
            const context = await browser.newContext();
            contexts.push(context);
            await watch(context, faults);
            return context.newPage();
        });
        await Promise.all(contexts.map((context) => context.close()));
    },
});

export const button = (scope: Pick<Page, 'getByRole'>, name: string | RegExp) =>
    scope.getByRole('button', { name, exact: true });

export const field = (scope: Pick<Page, 'getByRole'>, name: string | RegExp) =>
    scope.getByRole('textbox', { name, exact: true });

/** Screens that are behind others stay in the page, so text is looked for among what shows. */
export const shown = (scope: Pick<Page, 'getByText'>, text: string | RegExp) =>
    scope.getByText(text).filter({ visible: true }).first();

type Launch = NonNullable<typeof globalThis.repiqueLaunch>;

/** Opens a fresh install, at onboarding. */
export const installApp = async (page: Page, launch: Launch = {}) => {
    await page.addInitScript((given) => void (globalThis.repiqueLaunch = given), {
        serverUrl: process.env.TEST_SERVER_URL ?? null,
        ...launch,
    });
    await page.goto('/');
};

/** Opens the app past onboarding, at Today, with the given records or sample days. */
export const openApp = async (page: Page, { language = 'en', records, ...launch }: Launch = {}) => {
    const profile = launch.sampleDays ? [] : [aProfile({ language })];
    await installApp(page, { ...launch, language, records: { profile, ...records } });
    await button(page, translatorFor(language).t('common.openMenu')).waitFor();
};

export const openDrawerScreen = async (
    page: Page,
    route: keyof DrawerParams,
    language: Language = 'en',
) => {
    const { t } = translatorFor(language);
    await button(page, t('common.openMenu')).click();
    await page.getByRole('link', { name: t(`common.drawer.${route}`), exact: true }).click();
    await expect(page.locator('nav')).not.toBeInViewport();
};

/** Matches by substring, because the accessible name of a `ListRow` includes its detail. */
export const clickRow = (page: Page, title: string) =>
    page.getByRole('button', { name: title }).click();

export const completeOnboarding = async (page: Page) => {
    for (const label of ['Continue', 'I understand and accept', 'Get started'])
        await button(page, label).click();
};
