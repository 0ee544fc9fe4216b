import { expect } from '@playwright/test';
import { BARCODES } from '../stand-ins/openFoodFacts';
import { writeBarcodeVideo } from '../support/barcodeVideo';
import { button, field, test } from '../support/browser';
import { countActions, expectTodayKcal, openAppAtHour } from '../support/nutrition';
import { routeOpenFoodFacts } from '../support/openFoodFacts';
import { createLaunchOptions } from '../support/playwrightConfig';

const SCAN_ACTION_COUNT = 1;

test.use({
    launchOptions: createLaunchOptions(
        `--use-file-for-fake-video-capture=${writeBarcodeVideo(BARCODES.muesli)}`,
    ),
});

test.beforeEach(async ({ page }) => {
    await routeOpenFoodFacts(page);
    await openAppAtHour(page);
});

test('an EAN-13 from the camera is logged with a non-default amount in 4 actions', async ({
    page,
}) => {
    const actionCount = await countActions(page, async () => {
        await button(page, 'Scan').click();
        await expect(page.getByRole('img', { name: 'Nutri-Score B' })).toBeVisible();
        await field(page, 'Grams').fill('50');
        await button(page, /^Add 186/).click();
    });
    await expectTodayKcal(page, 186);
    expect(actionCount + SCAN_ACTION_COUNT).toBe(4);
});

test('a correction updates the product card', async ({ page }) => {
    await button(page, 'Scan').click();
    await button(page, 'Correct this product').click();
    await field(page, 'Calories (kcal)').fill('400');
    await button(page, 'Save').click();
    await expect(button(page, /^Add 120/)).toBeVisible();
});
