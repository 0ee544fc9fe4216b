import { expect } from '@playwright/test';
import { BARCODES } from '../stand-ins/openFoodFacts';
import { writeBarcodeVideo } from '../support/barcodeVideo';
import { button, field, shown, test } from '../support/browser';
import { expectTodayKcal, openAppAtHour } from '../support/nutrition';
import { routeOpenFoodFacts } from '../support/openFoodFacts';
import { createLaunchOptions } from '../support/playwrightConfig';

// Launch options apply to a whole file, so each barcode video needs its own spec.
test.use({
    launchOptions: createLaunchOptions(
        `--use-file-for-fake-video-capture=${writeBarcodeVideo(BARCODES.unknown)}`,
    ),
});

test('an unknown barcode shows "Product not found" and opens the manual form @check10', async ({
    page,
}) => {
    await routeOpenFoodFacts(page);
    await openAppAtHour(page);
    await button(page, 'Scan').click();
    await expect(shown(page, 'Product not found')).toBeVisible();

    await field(page, 'Name').fill('Corner shop granola');
    await field(page, 'Calories (kcal)').fill('440');
    await field(page, 'Amount eaten (g or ml)').fill('50');
    await button(page, 'Add to Lunch').click();
    await expectTodayKcal(page, 220);
});
