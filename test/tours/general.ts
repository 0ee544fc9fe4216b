import { kebabCase } from 'es-toolkit';
import { button, clickRow, installApp } from '../support/browser';
import type { Tours } from '../support/tour';

const ROUTES_WITH_EMPTY_STATE = [
    'Routines',
    'History',
    'Nutrition',
    'MealPlan',
    'Fasting',
    'Calendar',
    'Weight',
    'Stats',
] as const;

export const tours: Tours = {
    onboarding: async ({ page, t, stop }) => {
        await installApp(page);
        await button(page, t('common.continue')).waitFor();
        await stop('onboarding-welcome');
        await button(page, t('common.continue')).click();
        await stop('onboarding-health');
        await button(page, t('onboarding.accept')).click();
        await stop('onboarding-profile');
        await button(page, t('onboarding.finish')).click();
        await button(page, t('common.openMenu')).waitFor();
        await stop('today-empty');
        await button(page, t('today.assign')).click();
        await stop('today-assign');
        await button(page, t('common.close')).click();
        await button(page, t('common.openMenu')).click();
        await page.getByRole('link', { name: t('common.drawer.Today') }).hover();
        await stop('drawer');
    },
    settings: async ({ page, t, open, go, stop }) => {
        await open();
        await go('Settings');
        await stop('settings');
        await page.getByRole('button', { name: t('settings.profile.title') }).click();
        await stop('settings-body');
        await button(page, t('common.close')).click();
        await page.getByText(t('settings.appearance')).evaluate((label) => label.scrollIntoView());
        await stop('settings-end');
        await clickRow(page, t('account.deletion.phone.action'));
        await stop('settings-erase');
        await button(page, t('common.cancel')).click();
        await button(page, t('settings.about.title')).click();
        await stop('about');
    },
    emptyStates: async ({ open, go, stop }) => {
        await open({ sampleDays: 0 });
        for (const route of ROUTES_WITH_EMPTY_STATE) {
            await go(route);
            await stop(`${kebabCase(route)}-empty`);
        }
    },
};
