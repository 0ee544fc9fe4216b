import type { Page } from '@playwright/test';
import { startOpenFoodFacts } from '../stand-ins/openFoodFacts';

const ORIGIN = 'https://world.openfoodfacts.org';

/** Serves the Open Food Facts requests of `page` from a local stand-in until the page closes. */
export const routeOpenFoodFacts = async (page: Page) => {
    const standIn = await startOpenFoodFacts();
    page.once('close', standIn.stop);
    await page.route(`${ORIGIN}/**`, async (route) => {
        const url = route.request().url().replace(ORIGIN, standIn.url);
        await route.fulfill({ response: await route.fetch({ url }) });
    });
    return standIn;
};
