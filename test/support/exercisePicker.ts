import type { Page } from '@playwright/test';
import type { Language } from '@src/core/language';
import { translatorFor } from '@src/i18n/translator';
import { button, field } from './browser';

/** Searches for the exact display `name` and taps its row, in the catalogue or either picker. */
export const tapExercise = async (page: Page, name: string, language: Language = 'en') => {
    await field(page, translatorFor(language).t('exercises.search')).fill(name);
    await page
        .getByTestId('exercise-row')
        .getByText(name, { exact: true })
        .filter({ visible: true })
        .click();
};

/** Selects `names` in order in the open multi-select picker, and confirms. */
export const pickExercises = async (page: Page, names: string[], language: Language = 'en') => {
    for (const name of names) await tapExercise(page, name, language);
    await button(
        page,
        translatorFor(language).t('exercises.picker.add', { count: names.length }),
    ).click();
};
