import { expect } from '@playwright/test';
import { button, openDrawerScreen, shown, test } from '../support/browser';
import { openAppAtHour } from '../support/nutrition';

test('a fast with an edited start is recorded in the history', async ({ page }) => {
    await openAppAtHour(page, {}, 8);
    await button(page, 'Start fast').click();
    await openDrawerScreen(page, 'Fasting');
    await button(page, /^Started/).click();
    await page.getByLabel('Start date').fill('2027-01-06');
    await page.getByLabel('Start time').fill('20:00');
    await button(page, 'Save').click();
    await expect(shown(page, 'Today, 12:00')).toBeVisible();

    await button(page, 'End fast').click();
    await expect(page.getByTestId('fasting-history')).toContainText('12 h');
});

test('a reminder is delivered in the language selected after it was set', async ({ page }) => {
    const deliveredTitles: string[] = [];
    await page.exposeFunction('recordNotification', (title: string) => deliveredTitles.push(title));
    await page.addInitScript(() => {
        window.Notification = class {
            static permission = 'granted';
            constructor(title: string) {
                window.recordNotification(title);
            }
        };
    });
    const reminder = { id: 'lunch', moment: 'lunch', time: '13:30', enabled: true } as const;
    await openAppAtHour(page, { records: { reminder: [reminder] } });

    await openDrawerScreen(page, 'Settings');
    await page.getByRole('radio', { name: 'Español' }).click();
    await openDrawerScreen(page, 'Today', 'es');
    await page.clock.fastForward('31:00');

    await expect.poll(() => deliveredTitles).toEqual(['Almuerzo']);
});
