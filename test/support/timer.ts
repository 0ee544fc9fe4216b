import { expect, type Page } from '@playwright/test';
import type { Routine } from '@src/core/routines/routine';
import { translatorFor } from '@src/i18n/translator';
import { button, openApp } from './browser';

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

/** Opens the app with `routine` assigned to today and taps Start. Returns the clock's advance function. */
export const startRoutine = async (page: Page, routine: Routine) => {
    const advanceClock = await installManualClock(page);
    await openApp(page, { records: { routine: [routine] } });
    await button(page, `Start ${routine.name}`).click();
    await page.getByRole('timer').waitFor();
    return advanceClock;
};
