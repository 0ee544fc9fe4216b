import { expect, type Page } from '@playwright/test';
import { grantPro } from '@server/billing/entitlements';
import { createPlanRequest, pollPlan } from '../server/ai/support';
import { getServerDatabase, signInAsNewUser } from '../support/account';
import { continueToStep, storeAiConsent } from '../support/ai';
import {
    button,
    field,
    installApp,
    openApp,
    openDrawerScreen,
    shown,
    test,
} from '../support/browser';
import { aProfile, aRoutine } from '../support/records';
import { installManualClock } from '../support/timer';

const MONDAY_MORNING = new Date(2027, 0, 4, 10).getTime();

const openCoach = async (page: Page) => {
    await signInAsNewUser(page, 'pro');
    await storeAiConsent(page);
    await installManualClock(page, MONDAY_MORNING);
    await openApp(page, {
        records: { routine: [aRoutine({ name: 'Old routine', weekdays: [1] })] },
    });
    await openDrawerScreen(page, 'Coach');
};

test('the questionnaire leads to a running adopted routine @coach', async ({ page }) => {
    await openCoach(page);
    await continueToStep(page, 'style');
    await page.getByRole('radio', { name: 'Powerlifting' }).click();
    await field(page, 'Squat (kg)').fill('120');
    await button(page, 'Build my plan').click();

    await expect(page.getByTestId('session-1')).toContainText(/3 × 5 · 90\skg/);
    await expect(shown(page, 'not a substitute for professional health advice')).toBeInViewport();
    await button(page, 'Adopt this plan').click();
    await button(page, 'Go to Today').click();
    await button(page, 'Start Squat day').click();

    await expect(page.getByRole('timer')).toHaveText('2:00');
    await page.clock.setFixedTime(MONDAY_MORNING + 30_000);
    await expect(page.getByRole('timer')).toHaveText('1:30');
});

test('swapped exercises and dishes are kept after a restart @coach', async ({ page }) => {
    await openCoach(page);
    await continueToStep(page, 'style');
    await button(page, 'Build my plan').click();
    await button(page.getByTestId('session-1'), /^Swap barbell bench press/i).click();
    await page.getByRole('dialog').getByRole('button', { name: 'Machine chest press' }).click();
    await page.getByRole('radio', { name: 'Menus' }).click();
    await button(page.getByTestId('dish-lunch'), /^Swap/).click();
    const replacement = page
        .getByRole('dialog')
        .getByText(/ with /)
        .first();
    const dishName = await replacement.textContent();
    await replacement.click();

    await page.reload();
    await openDrawerScreen(page, 'Coach');
    await expect(page.getByTestId('session-1')).toContainText(/Machine chest press/i);
    await page.getByRole('radio', { name: 'Menus' }).click();
    await expect(page.getByTestId('dish-lunch')).toContainText(dishName);
});

test('undo gives the earlier routine its weekday back @coach', async ({ page }) => {
    await openCoach(page);
    await continueToStep(page, 'style');
    await button(page, 'Build my plan').click();
    await button(page, 'Adopt this plan').click();
    await button(page, 'Undo').click();
    await button(page, 'Undo plan').click();
    await openDrawerScreen(page, 'Today');
    await expect(button(page, 'Start Old routine')).toBeVisible();
});

test('the coach leaves the drawer when Pro lapses @coach', async ({ page }) => {
    const user = await signInAsNewUser(page, 'pro');
    await grantPro(getServerDatabase(), user.id, Date.now() - 1000);
    await installApp(page, { records: { profile: [aProfile()] } });
    await shown(page, 'Your Pro has ended').waitFor();
    await button(page, 'Back').click();
    await button(page, 'Open menu').click();
    await expect(page.getByRole('link', { name: 'History' })).toBeVisible();
    await expect(page.getByRole('link', { name: 'AI coach' })).toHaveCount(0);
});

test('a plan that was started before Pro lapsed can be adopted @coach', async ({ page }) => {
    const user = await signInAsNewUser(page, 'pro');
    const request = createPlanRequest();
    await pollPlan(user, request);
    await grantPro(getServerDatabase(), user.id, Date.now() - 1000);
    await page.addInitScript(
        (state) => localStorage.setItem('coach', JSON.stringify({ state, version: 0 })),
        { request },
    );
    await installApp(page, { records: { profile: [aProfile()] } });
    await shown(page, 'Your Pro has ended').waitFor();
    await button(page, 'Back').click();

    await openDrawerScreen(page, 'Coach');
    await button(page, 'Adopt this plan').click();
    await expect(button(page, 'Go to Today')).toBeVisible();
});
