import { expect } from '@playwright/test';
import { range } from 'es-toolkit';
import { HOUR_MS } from '@src/core/time/localDate';
import { button, field, openApp, openDrawerScreen, shown, test } from '../support/browser';
import { buildIntakeEntry, buildSessions, buildWeighIns, getPastDate } from '../support/progress';
import { aProfile, createWaterLogs } from '../support/records';
import { installManualClock } from '../support/timer';

const YESTERDAY = getPastDate(1);

const openScreen = async (page, route, records) => {
    await installManualClock(page);
    await openApp(page, { records });
    await openDrawerScreen(page, route);
};

test('a calendar day opens its workouts, meals, water, fast and weight @progress', async ({
    page,
}) => {
    await openScreen(page, 'Calendar', {
        session: buildSessions([1]),
        foodEntry: [buildIntakeEntry(YESTERDAY, 2100)],
        waterLog: createWaterLogs(3, YESTERDAY),
        fast: [{ id: 'fast', date: YESTERDAY, startedAt: 0, endedAt: 17 * HOUR_MS, goalH: 16 }],
        weightLog: buildWeighIns(2, 80, -0.5),
    });
    await button(page, /^Wednesday.*Trained\. 2,100\skcal\. On target$/).click();
    await expect(button(page, /Push day/)).toContainText('30 min · 480 kg');
    await expect(page.getByTestId('day-meals')).toContainText(/Lunch.*Stew.*2,100\skcal/);
    await expect(page.getByTestId('day-body')).toContainText(
        /750 of 2,000\sml.*17\sh of 16\sh.*80\.5\skg/,
    );
});

test('an edited meal shows 700 in the day, calendar and stats @progress', async ({ page }) => {
    await openScreen(page, 'Stats', {
        foodEntry: [buildIntakeEntry(YESTERDAY, 400), buildIntakeEntry(YESTERDAY, 600)],
    });
    await expect(page.getByTestId('nutrition-stats')).toContainText('1,000 kcalDaily average');
    await openDrawerScreen(page, 'Calendar');
    await button(page, /1,000\skcal/).click();
    await button(page, 'Edit meals and water').click();
    await button(page, /Stew.*600\skcal/).click();
    await page.getByRole('dialog').getByRole('textbox').first().fill('300');
    await button(page, 'Save').click();

    await openDrawerScreen(page, 'Stats');
    await expect(page.getByTestId('nutrition-stats')).toContainText('700 kcalDaily average');
    await openDrawerScreen(page, 'Calendar');
    await button(page, /700\skcal\. Under target/).click();
    await expect(page.getByTestId('day-meals')).toContainText('700 of 2,000 kcal');
});

test('stats step back and compare with the week before, in pounds @progress', async ({ page }) => {
    await openScreen(page, 'Stats', {
        profile: [aProfile({ units: 'lb' })],
        session: buildSessions([14, 8, 7, 6]),
    });
    await button(page, 'Previous week').click();
    await expect(page.getByTestId('training-stats')).toContainText(
        /3Workouts.*1\sh 30\smin.*3,175\slb/,
    );
    await expect(
        page.getByRole('img', { name: /^2,116\slb more than the week before/ }),
    ).toBeVisible();
    await expect(page.getByRole('img', { name: /^Volume \(lb\)\. Wed.*1,058\.2/ })).toBeVisible();
    await expect(page.getByTestId('muscle-stats')).toContainText(/Chest.*3 sets/);
});

test('the period title opens the week of a chosen date @progress', async ({ page }) => {
    await openScreen(page, 'Stats', { foodEntry: [buildIntakeEntry('2025-03-12', 1234)] });
    await button(page, /Choose a day/).click();
    await page.getByLabel('Date', { exact: true }).fill('2025-03-12');
    await button(page, 'Done').click();
    await expect(page.getByTestId('nutrition-stats')).toContainText(/1,234\skcalDaily average/);
});

test('a weight in pounds is logged, backdated and read back as typed @progress', async ({
    page,
}) => {
    await openScreen(page, 'Weight', { profile: [aProfile({ units: 'lb' })] });
    await button(page, 'Log weight').click();
    await field(page, 'Weight (lb)').fill('233');
    await button(page, 'Save').click();
    await button(page, /^Today 233\slb/).click();
    await field(page, 'Weight (lb)').fill('232,4');
    await page.getByLabel('Date', { exact: true }).fill(YESTERDAY);
    await button(page, 'Save').click();
    await expect(page.getByTestId('weigh-ins').getByRole('button')).toHaveText([
        /^Yesterday232\.4\slb/,
    ]);
});

test('a new goal 5 kg away at 0.1 kg a day is 50 days away @progress', async ({ page }) => {
    await openScreen(page, 'Weight', { weightLog: buildWeighIns(7, 85, -0.1) });
    await button(page, 'Set a goal').click();
    await field(page, 'Goal weight (kg)').fill('80');
    await button(page, 'Save').click();
    await expect(shown(page, 'In 50 days at this pace')).toBeVisible();
});

test('a completed profile shows both expenditures and offers new targets @progress', async ({
    page,
}) => {
    await openScreen(page, 'Weight', {
        profile: [aProfile({ sex: 'male', birthYear: 1995, goalWeightKg: 80 })],
        weightLog: buildWeighIns(29, 85, -0.9 / 28),
        foodEntry: range(1, 29).map((daysAgo) => buildIntakeEntry(getPastDate(daysAgo), 2500)),
    });
    await expect(shown(page, 'fill in: height.')).toBeVisible();
    await button(page, 'Complete my profile').click();
    await field(page, 'Height (cm)').fill('180');
    await button(page, 'Save').click();
    await expect(page.getByTestId('expenditure')).toContainText(/2,74\d\skcalMeasured2,548\skcal/);
    await button(page, 'Update my targets').click();
    await expect(shown(page, 'Your calorie target fits what you burn.')).toBeVisible();
    await openDrawerScreen(page, 'Today');
    await expect(shown(page, /0 of 2,200\skcal/)).toBeVisible();
});
