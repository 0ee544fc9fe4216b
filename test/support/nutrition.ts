import { expect, type Page } from '@playwright/test';
import { openApp } from './browser';

/** Opens the app on Thursday 7 January 2027. The default `hour` preselects lunch. */
export const openAppAtHour = async (
    page: Page,
    launch: Parameters<typeof openApp>[1] = {},
    hour = 13,
) => {
    await page.clock.setSystemTime(new Date(2027, 0, 7, hour));
    await openApp(page, launch);
};

export const expectTodayKcal = (page: Page, expectedKcal: number) =>
    expect(
        page
            .getByTestId('today-nutrition')
            .getByText(`${expectedKcal} of 2,000 kcal`, { exact: true }),
    ).toBeVisible();

/** Counts the user actions that the page receives during `performActions`: taps plus edited fields. */
export const countActions = async (page: Page, performActions: () => Promise<void>) => {
    const counter = await page.evaluateHandle(() => {
        const events = { tapCount: 0, editedFields: new Set() };
        addEventListener('pointerup', () => events.tapCount++, { capture: true });
        addEventListener('input', ({ target }) => events.editedFields.add(target), {
            capture: true,
        });
        return events;
    });
    await performActions();
    return counter.evaluate(({ tapCount, editedFields }) => tapCount + editedFields.size);
};
