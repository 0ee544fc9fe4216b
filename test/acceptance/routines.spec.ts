import { expect } from '@playwright/test';
import { translatorFor } from '@src/i18n/translator';
import {
    button,
    field,
    installApp,
    openApp,
    openDrawerScreen,
    shown,
    test,
} from '../support/browser';
import { pickExercises } from '../support/exercisePicker';
import { aRoutine } from '../support/records';
import { installManualClock } from '../support/timer';

const THURSDAY = 4;
const SATURDAY = 6;

const openFirstItem = async (page) => {
    await button(page, 'Edit Push day').click();
    await button(page, /^Barbell bench press/).click();
};

test('a fresh install offers Create routine on Today @check01', async ({ page }) => {
    await installApp(page);
    const { t } = translatorFor('en');
    for (const key of ['common.continue', 'onboarding.accept', 'onboarding.finish'])
        await button(page, t(key)).click();
    await expect(shown(page, 'No routine for today')).toBeVisible();
    await button(page, 'Create routine').click();
    await expect(page.getByRole('heading', { name: 'New routine' })).toBeVisible();
});

test("Today shows a routine built for today's weekday after a restart @check02", async ({
    page,
}) => {
    await openApp(page);
    await button(page, 'Create routine').click();
    await field(page, 'Name').fill('Upper body');
    await button(page, 'Add exercises').click();
    await pickExercises(page, ['Barbell bench press', 'Pull-up'], 'en');
    await button(page, 'Save').click();
    await button(page, 'Start Upper body').waitFor();
    await page.reload();
    await expect(button(page, 'Start Upper body')).toBeInViewport();
});

test('Start is in view again when the app returns to the foreground', async ({ page }) => {
    await page.setViewportSize({ width: 320, height: 568 });
    await installManualClock(page);
    await openApp(page, { records: { routine: [aRoutine({ weekdays: [THURSDAY] })] } });
    await button(page, 'Start fast').scrollIntoViewIfNeeded();
    await expect(button(page, 'Start Push day')).not.toBeInViewport();
    await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
    await expect(button(page, 'Start Push day')).toBeInViewport({ ratio: 1 });
});

test('a rest day names the next routine', async ({ page }) => {
    await installManualClock(page);
    await openApp(page, { records: { routine: [aRoutine({ weekdays: [SATURDAY] })] } });
    await expect(shown(page, 'Next: Push day · Saturday')).toBeVisible();
});

test('Assign puts a starter routine on today', async ({ page }) => {
    await openApp(page);
    await button(page, 'Assign').click();
    await button(page.getByRole('dialog'), /^Starter routines/).click();
    await button(page, 'Add Full body').click();
    await expect(button(page, 'Start Full body')).toBeVisible();
});

test.describe('with a routine for today', () => {
    test.beforeEach(async ({ page }) => {
        await installManualClock(page);
        await openApp(page, { records: { routine: [aRoutine({ weekdays: [THURSDAY] })] } });
    });

    test('a work time of 0 is refused with a message', async ({ page }) => {
        await openFirstItem(page);
        await field(page, 'Work (s)').fill('0');
        await button(page, 'Save').click();
        await expect(page.getByRole('alert')).toHaveText('Enter a whole number from 5 to 900');
    });

    test('a weight typed with a decimal comma is saved', async ({ page }) => {
        await openFirstItem(page);
        await field(page, 'Weight (kg)').fill('65,5');
        await button(page, 'Save').click();
        await button(page, 'Start Push day').click();
        await expect(page.getByTestId('current-set')).toContainText('65.5 kg × 8');
    });

    test('leaving with unsaved changes asks first', async ({ page }) => {
        await button(page, 'Edit Push day').click();
        await field(page, 'Name').fill('Chest');
        await button(page, 'Back').click();
        await button(page, 'Keep editing').click();
        await expect(field(page, 'Name')).toHaveValue('Chest');
    });

    test('a routine is deleted after a confirmation', async ({ page }) => {
        await openDrawerScreen(page, 'Routines');
        await button(page, 'Options for Push day').click();
        await button(page, 'Delete').click();
        await button(page.getByRole('dialog', { name: 'Delete Push day?' }), 'Delete').click();
        await expect(shown(page, 'No routines yet')).toBeVisible();
    });
});
