import { expect, type Page } from '@playwright/test';
import { translatorFor } from '@src/i18n/translator';
import { button } from './browser';

/** Stores the AI consent. Call it before `openApp` or a tour's `open`. */
export const storeAiConsent = (page: Page) =>
    page.addInitScript(() =>
        localStorage.setItem(
            'aiAccess',
            JSON.stringify({ state: { hasConsent: true }, version: 0 }),
        ),
    );

/** A button ignores a second tap within this time. */
const DOUBLE_TAP_MS = 300;

/** Presses Continue in the coach's questionnaire until `step` is open. */
export const continueToStep = async (
    page: Page,
    step: 'schedule' | 'equipment' | 'food' | 'style',
    t = translatorFor('en').t,
) => {
    const heading = page.getByRole('heading', { name: t(`ai.coach.steps.${step}`) });
    while (await heading.isHidden()) {
        const progress = page.getByRole('progressbar', { name: /\d/ });
        const stepLabel = await progress.getAttribute('aria-label');
        await button(page, t('common.continue')).click();
        await expect(progress).not.toHaveAttribute('aria-label', stepLabel);
        await page.waitForTimeout(DOUBLE_TAP_MS);
    }
};

export const pickImageFile = async (page: Page, buffer: Buffer, t = translatorFor('en').t) => {
    const fileChooser = page.waitForEvent('filechooser');
    await button(page, t('ai.photo.pick')).click();
    await (await fileChooser).setFiles({ name: 'meal.jpg', mimeType: 'image/jpeg', buffer });
};
