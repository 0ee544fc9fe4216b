import { expect } from '@playwright/test';
import { QUICK_TIMERS, quickProgramme } from '@src/core/routines/quickTimer';
import { button, installApp, openApp, shown, test } from '../support/browser';
import { anItem, aRoutine } from '../support/records';
import { expectPhase, startRoutine } from '../support/timer';

const setScreenLocked = (page, isLocked: boolean) =>
    page.evaluate(
        (visibilityState) => {
            Object.defineProperty(document, 'visibilityState', {
                value: visibilityState,
                configurable: true,
            });
            document.dispatchEvent(new Event('visibilitychange'));
        },
        isLocked ? 'hidden' : 'visible',
    );

const recordNotifications = async (page) => {
    const titles: string[] = [];
    await page.exposeFunction('recordNotification', (title: string) => titles.push(title));
    await page.addInitScript(`window.Notification = class {
        static permission = 'granted';
        static requestPermission = async () => 'granted';
        constructor(title) { recordNotification(title); }
    }`);
    return titles;
};

test('a 40-second lock in a 30-second set ends in the rest, with a notification @check03', async ({
    page,
}) => {
    const notificationTitles = await recordNotifications(page);
    const advanceClock = await startRoutine(page, aRoutine());
    await setScreenLocked(page, true);
    // The first call fires the due timers, and the second moves `Date.now()`.
    await page.clock.fastForward(40_000);
    await advanceClock(40);
    await setScreenLocked(page, false);
    await expectPhase(page, 'Rest', '50');
    expect(notificationTitles).toEqual(['Rest · 60\u00a0s']);
});

test('a one-sided set runs left, then right @check04', async ({ page }) => {
    const advanceClock = await startRoutine(
        page,
        aRoutine({ items: [anItem({ oneSided: true, perSideS: 20 })] }),
    );
    await expectPhase(page, 'Left', '20');
    await advanceClock(20);
    await expectPhase(page, 'Right', '20');
});

test('Resume continues at the saved set and phase after a quit @check05', async ({ page }) => {
    const advanceClock = await startRoutine(page, aRoutine());
    await advanceClock(135);
    await expectPhase(page, 'Rest', '45');
    await page.reload();
    await advanceClock(3600);
    await button(page, 'Resume Push day').click();
    await expectPhase(page, 'Rest', '45');
    await expect(page.getByTestId('next-set')).toContainText('Set 3/3');
});

test('leaving the timer pauses it', async ({ page }) => {
    const advanceClock = await startRoutine(page, aRoutine());
    await advanceClock(10);
    await button(page, 'Back').click();
    await advanceClock(600);
    await button(page, 'Resume Push day').click();
    await expectPhase(page, 'Work', '20');
});

test('timed sets need no tap to reach the summary and the streak @training', async ({ page }) => {
    const advanceClock = await startRoutine(page, aRoutine());
    await advanceClock(210);
    await expect(shown(page, '1,440 kg')).toBeVisible();
    await button(page, 'Done').click();
    await expect(button(page, 'Streak: 1 day')).toBeVisible();
});

test('a tick changes nothing outside the countdown', async ({ page }) => {
    const advanceClock = await startRoutine(page, aRoutine(quickProgramme(QUICK_TIMERS.emom)));
    const changesOutsideCountdown = await page.evaluateHandle(() => {
        const countdown = document.querySelector('[data-testid=phase]').parentElement;
        const changedTexts: string[] = [];
        new MutationObserver((mutations) => {
            for (const { target } of mutations)
                if (!countdown.contains(target)) changedTexts.push(target.textContent);
        }).observe(document.body, {
            subtree: true,
            childList: true,
            attributes: true,
            characterData: true,
        });
        return changedTexts;
    });
    await advanceClock(5);
    await expectPhase(page, 'Work', '55');
    expect(await changesOutsideCountdown.jsonValue()).toEqual([]);
});

test('a second tab explains that the database is in use', async ({ page, context }) => {
    await openApp(page);
    const secondTab = await context.newPage();
    await installApp(secondTab);
    await expect(shown(secondTab, 'Repique is open in another tab')).toBeVisible();
    await page.close();
    await button(secondTab, 'Try again').click();
    await expect(shown(secondTab, 'No routine for today')).toBeVisible();
});

test('denied notifications are explained, and the timer runs', async ({ page }) => {
    await page.addInitScript(`window.Notification = class {
        static permission = 'denied';
        static requestPermission = async () => 'denied';
    }`);
    const advanceClock = await startRoutine(page, aRoutine());
    await expect(shown(page, 'Notifications are off')).toBeInViewport();
    await advanceClock(40);
    await expectPhase(page, 'Rest', '50');
});
