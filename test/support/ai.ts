import type { Page } from '@playwright/test';
import { translatorFor } from '@src/i18n/translator';
import { button } from './browser';

const COACH_STEPS = ['goal', 'schedule', 'equipment', 'food', 'style'] as const;

/** Stores the AI consent. Call it before `openApp` or a tour's `open`. */
export const storeAiConsent = (page: Page) =>
    page.addInitScript(() =>
        localStorage.setItem(
            'aiAccess',
            JSON.stringify({ state: { hasConsent: true }, version: 0 }),
        ),
    );

/** Presses Continue in the coach's questionnaire until `step` is open. */
export const continueToStep = async (
    page: Page,
    step: (typeof COACH_STEPS)[number],
    t = translatorFor('en').t,
) => {
    const getHeading = (name: string) =>
        page.getByRole('heading', { name: t(`ai.coach.steps.${name}`) });
    await button(page, t('common.continue')).waitFor();
    for (const name of COACH_STEPS.slice(0, COACH_STEPS.indexOf(step))) {
        if (await getHeading(name).isHidden()) continue;
        await button(page, t('common.continue')).click();
        await getHeading(name).waitFor({ state: 'hidden' });
    }
};

export const pickImageFile = async (page: Page, buffer: Buffer, t = translatorFor('en').t) => {
    const fileChooser = page.waitForEvent('filechooser');
    await button(page, t('ai.photo.pick')).click();
    await (await fileChooser).setFiles({ name: 'meal.jpg', mimeType: 'image/jpeg', buffer });
};
