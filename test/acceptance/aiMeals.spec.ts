import { createCanvas, loadImage } from '@napi-rs/canvas';
import { expect, type Page } from '@playwright/test';
import { readRemainingUses, spendPhotoUses } from '../server/ai/support';
import { signInAsNewUser } from '../support/account';
import { pickImageFile, storeAiConsent } from '../support/ai';
import { button, field, openApp, openDrawerScreen, shown, test } from '../support/browser';

const PHOTO_URL = '**/ai/photo';

const openNutrition = async (page: Page, spentPhotoCount = 0) => {
    const user = await signInAsNewUser(page, 'free');
    await spendPhotoUses(user, spentPhotoCount);
    await storeAiConsent(page);
    await openApp(page);
    await openDrawerScreen(page, 'Nutrition');
    return user;
};

const takePhoto = async (page: Page) => {
    await button(page, 'Photo').click();
    await button(page, 'Take photo').click();
};

/** A 2,000 × 1,500 JPEG with an APP1 (EXIF) segment. */
const createJpegWithExif = () => {
    const jpeg = createCanvas(2000, 1500).encodeSync('jpeg');
    const exif = Buffer.from('Exif\0\0II*\0\x08\0\0\0\0\0\0\0\0\0GPS 40.4N 3.7W', 'latin1');
    return Buffer.concat([
        jpeg.subarray(0, 2),
        Buffer.from([0xff, 0xe1, 0, exif.length + 2]),
        exif,
        jpeg.subarray(2),
    ]);
};

test('with no photo uses left, an ad unlocks exactly one estimate @check08', async ({ page }) => {
    await openNutrition(page, 3);
    await button(page, 'Photo').click();
    await expect(shown(page, 'No photo estimates left')).toBeVisible();

    await button(page, 'Watch an ad').click();
    await expect(shown(page, /^1 use left · Resets/)).toBeVisible();
    await button(page, 'Take photo').click();
    await button(page, 'Save as one meal').click();

    await button(page, 'Photo').click();
    await expect(button(page, 'Watch an ad')).toBeVisible();
});

test('two items at 2× are saved as one entry with doubled totals @check09', async ({ page }) => {
    await openNutrition(page);
    await takePhoto(page);
    await expect(page.getByTestId('plate-total')).toContainText('500');

    const slider = page.getByRole('slider', { name: 'Portion' });
    const { width, height } = await slider.boundingBox();
    await slider.click({ position: { x: (width * (2 - 0.25)) / (3 - 0.25), y: height / 2 } });
    await expect(slider).toHaveAttribute('aria-valuetext', '2×');
    await page.getByRole('radio', { name: 'Post-workout' }).click();
    await button(page, 'Save as one meal').click();

    const entries = page
        .getByTestId('meal-postWorkout')
        .getByRole('button', { name: /chicken|rice/ });
    await expect(entries).toHaveText([/Grilled chicken, White rice.*700\sg.*1,000\skcal/]);
    await entries.click();
    await expect(page.getByRole('dialog')).toContainText(/100\sg.*114\sg.*16\sg/);
});

test('saving a photo taken from Add food returns to the day', async ({ page }) => {
    await openNutrition(page);
    await button(page, 'Add food').click();
    await takePhoto(page);
    await button(page, 'Save as one meal').click();
    await expect(button(page, 'Open menu')).toBeVisible();
});

test('single items can be corrected, removed and added', async ({ page }) => {
    await openNutrition(page);
    await takePhoto(page);
    await page.getByRole('button', { name: 'Grilled chicken' }).click();
    await field(page, 'Grams').fill('300');
    await button(page, 'Done').click();
    await page.getByRole('button', { name: 'White rice' }).click();
    await button(page, 'Delete').click();
    await button(page, 'Add a missing food').click();
    await page.getByRole('dialog').getByRole('textbox').fill('100 g banana');
    await page.getByTestId('parsed-items').waitFor();
    await page.keyboard.press('Enter');
    await expect(page.getByTestId('plate-total')).toContainText(String(2 * 248 + 89));
});

test('a picked photo is uploaded at 1,024 px without its EXIF data', async ({ page }) => {
    await openNutrition(page);
    await button(page, 'Photo').click();
    const request = page.waitForRequest(PHOTO_URL);
    await pickImageFile(page, createJpegWithExif());

    const jpeg = Buffer.from((await request).postDataJSON().jpegBase64, 'base64');
    const { width, height } = await loadImage(jpeg);
    expect([width, height]).toEqual([1024, 768]);
    expect(jpeg.toString('latin1')).not.toMatch(/Exif|GPS/);
});

test('a photo without food is reported and not charged', async ({ page }) => {
    const user = await openNutrition(page);
    await button(page, 'Photo').click();
    await field(page, 'Hint (optional)').fill('empty');
    await button(page, 'Take photo').click();
    await expect(shown(page, 'No food here')).toBeVisible();
    expect(await readRemainingUses(user)).toBe(3);
});

test('a reply that was lost with the last use is recovered by retrying', async ({ page }) => {
    await openNutrition(page, 2);
    await page.route(PHOTO_URL, (route) => route.fetch().then(() => route.abort()), { times: 1 });
    await takePhoto(page);
    await expect(shown(page, 'This needs a connection')).toBeVisible();
    await button(page, 'Try again').click();
    await expect(button(page, 'Save as one meal')).toBeVisible();
});

test('consent is asked once', async ({ page }) => {
    await signInAsNewUser(page, 'pro');
    await openApp(page);
    await openDrawerScreen(page, 'Coach');
    await button(page, 'Agree and continue').click();
    await page.reload();
    await openDrawerScreen(page, 'Nutrition');
    await button(page, 'Photo').click();
    await expect(button(page, 'Take photo')).toBeVisible();
});

test.describe('the recipe maker', () => {
    test.beforeEach(async ({ page }) => {
        await openNutrition(page);
        await button(page, 'Add food').click();
        await button(page, 'AI recipe').click();
        await field(page, 'Ingredients you have').fill('chicken, rice, broccoli');
    });

    test('saves and logs a recipe', async ({ page }) => {
        await page.getByRole('radio', { name: 'Dinner' }).click();
        await button(page, 'Suggest a recipe').click();
        await button(page, 'Save').click();
        await expect(button(page, 'Saved')).toBeVisible();
        await button(page, 'Log it').click();
        await expect(button(page.getByTestId('meal-dinner'), /^One-pan bowl/)).toBeVisible();
    });

    test('keeps typed ingredients while the connection is down', async ({ page, context }) => {
        await context.setOffline(true);
        await expect(shown(page, 'This needs a connection')).toBeVisible();
        await context.setOffline(false);
        await expect(field(page, 'Ingredients you have')).toHaveValue('chicken, rice, broccoli');
    });
});
