import { expect } from '@playwright/test';
import { clickRow, openApp, openDrawerScreen, shown, test } from '../support/browser';

// Cancún moved from UTC−6 to UTC−5 in 2015. As in Hermes, `Date` knows only the current offset.
test.use({ timezoneId: 'Etc/GMT+5' });

test('a reminder shows its own time in a zone whose offset has changed', async ({ page }) => {
    await page.addInitScript(() => {
        Intl.DateTimeFormat = new Proxy(Intl.DateTimeFormat, {
            construct: (DateTimeFormat, [locales, options]) =>
                new DateTimeFormat(locales, { timeZone: 'America/Cancun', ...options }),
        });
    });
    await openApp(page);
    await openDrawerScreen(page, 'Settings');
    await clickRow(page, 'Reminders');
    await expect(shown(page, /^\d+:\d\d$/)).toHaveText(/^0?8:00$/);
});
