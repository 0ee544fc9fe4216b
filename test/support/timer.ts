import { expect, type Page } from '@playwright/test';
import { translatorFor } from '@src/i18n/translator';
import { button } from './browser';

/** Thursday, 10:00 local time. */
const START_TIME = new Date(2027, 0, 7, 10).getTime();

/** Freezes `Date.now()` while timers keep running. Returns a function that advances it. */
export const installManualClock = async (page: Page, startTime = START_TIME) => {
    let now = startTime;
    await page.clock.setFixedTime(now);
    return (seconds: number) => page.clock.setFixedTime((now += seconds * 1000));
};

export const expectPhase = async (page: Page, phaseLabel: string, digits: string) => {
    await expect(page.getByRole('timer')).toHaveText(digits);
    await expect(page.getByTestId('phase')).toContainText(phaseLabel.toUpperCase());
};

/** Holds the button of the open "End this workout?" sheet until the sheet closes. */
export const holdToEnd = async (page: Page, t = translatorFor('en').t) => {
    const holdButton = button(page, t('timer.endSheet.confirm'));
    await holdButton.hover();
    await page.mouse.down();
    await holdButton.waitFor({ state: 'detached' });
    await page.mouse.up();
};
