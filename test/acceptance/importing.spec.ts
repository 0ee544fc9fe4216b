import { expect, type Page } from '@playwright/test';
import { button, clickRow, openApp, openDrawerScreen, shown, test } from '../support/browser';
import { captureSharedFile, chooseFile } from '../support/transferScreens';
import { buildStrongLog } from '../support/workoutLog';

const previewLog = async (page: Page, buttonLabel?: string) => {
    await chooseFile(page, buildStrongLog(3), buttonLabel);
    await expect(button(page, 'Import')).toBeDisabled();
    await page.getByRole('radio', { name: 'Kilograms' }).click();
};

test.beforeEach(async ({ page }) => {
    await openApp(page);
    await openDrawerScreen(page, 'Settings');
    await clickRow(page, 'Import');
    await previewLog(page);
});

test('an imported log gives history, routines and the reviewed exercise', async ({ page }) => {
    await page.getByRole('checkbox', { name: 'Triceps Extension' }).click();
    await expect(shown(page, '52 of 60')).toBeVisible();
    await button(page, 'Import').click();
    await button(page, 'Save 3 routines').click();
    await expect(button(page, /^Options for/)).toHaveCount(3);

    await openDrawerScreen(page, 'History');
    await expect(shown(page, 'Legs')).toBeVisible();

    await openDrawerScreen(page, 'Settings');
    await clickRow(page, 'Back up and export');
    const { content } = await captureSharedFile(page, /^Export workouts/);
    expect(content.toString()).toMatch(/triceps pushdown/i);
});

test('a second import adds nothing, and the first can be undone', async ({ page }) => {
    await button(page, 'Import').click();
    await previewLog(page, 'Choose another file');
    await expect(shown(page, 'Nothing new to import')).toBeVisible();

    await button(page, 'Back').click();
    await clickRow(page, 'Import');
    await button(page, /^Undo import: Strong/).click();
    await button(page, 'Undo').click();
    await expect(shown(page, 'Import undone')).toBeVisible();
    await button(page, 'Back').click();
    await clickRow(page, 'Back up and export');
    await expect(button(page, /^Export workouts/)).toBeDisabled();
});
