import { expect } from '@playwright/test';
import { button, openApp, test } from '../support/browser';

test('tapping the current screen in the drawer closes it', async ({ page }) => {
    await openApp(page);
    await button(page, 'Open menu').click();
    await page.getByRole('link', { name: 'Today' }).click();
    await expect(page.locator('nav')).not.toBeInViewport();
});
