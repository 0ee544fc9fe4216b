import { expect } from '@playwright/test';
import { translatorFor } from '@src/i18n/translator';
import { button, clickRow, field, openApp, openDrawerScreen, test } from '../support/browser';

test('a sheet with a changed field closes only after Discard', async ({ page }) => {
    await openApp(page);
    await openDrawerScreen(page, 'Settings');
    await clickRow(page, translatorFor('en').t('settings.profile.title'));
    await field(page, 'Birth year').fill('1990');

    await button(page, 'Close').click();
    await button(page, 'Keep editing').click();
    await expect(field(page, 'Birth year')).toHaveValue('1990');

    await button(page, 'Close').click();
    await button(page, 'Discard').click();
    await expect(field(page, 'Birth year')).toBeHidden();
    await expect(page.getByRole('dialog')).toHaveCount(0);
});
