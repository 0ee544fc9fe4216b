import { expect } from '@playwright/test';
import { button, field, openDrawerScreen, shown, test } from '../support/browser';
import { countActions, expectTodayKcal, openAppAtHour } from '../support/nutrition';
import { createFoodEntry } from '../support/nutritionRecords';

const FOOD_FIELD = 'Foods or calories';

test.describe('actions from Today', () => {
    test('two new foods with non-default amounts take 3', async ({ page }) => {
        await openAppAtHour(page);
        const actionCount = await countActions(page, async () => {
            await button(page, 'Add food').click();
            await field(page, FOOD_FIELD).fill('3 eggs and 150g rice');
            await button(page, /^Add 2 foods/).click();
        });
        await expectTodayKcal(page, 410);
        expect(actionCount).toBe(3);
    });

    test('two recent foods take 3', async ({ page }) => {
        const foodEntry = ['Stew', 'Pie'].map((name) =>
            createFoodEntry({ name, date: '2027-01-05', moment: 'dinner' }),
        );
        await openAppAtHour(page, { records: { foodEntry } });
        const actionCount = await countActions(page, async () => {
            await button(page, 'Add food').click();
            await button(page, 'Add Stew').click();
            await button(page, 'Add Pie').click();
        });
        await expect(button(page, /^Done · 800/)).toBeVisible();
        expect(actionCount).toBe(3);
    });

    test('quick-add calories take 3', async ({ page }) => {
        await openAppAtHour(page);
        const actionCount = await countActions(page, async () => {
            await button(page, 'Add food').click();
            await field(page, FOOD_FIELD).fill('450');
            await button(page, /^Add 450/).click();
        });
        await expectTodayKcal(page, 450);
        expect(actionCount).toBe(3);
    });
});

test('an unrecognised item is marked, is not logged and stays in the field', async ({ page }) => {
    await openAppAtHour(page);
    await button(page, 'Add food').click();
    await field(page, FOOD_FIELD).fill('2 eggs and a flurble');
    await expect(page.getByTestId('parsed-items')).toContainText('Not recognised');
    await button(page, /^Add 143/).click();
    await expect(field(page, FOOD_FIELD)).toHaveValue('a flurble');
});

test('an entry can be resized, moved, deleted and restored', async ({ page }) => {
    await openAppAtHour(page, { records: { foodEntry: [createFoodEntry()] } });
    await openDrawerScreen(page, 'Nutrition');
    const dinner = page.getByTestId('meal-dinner');

    await button(page, /^Stew/).click();
    await field(page, 'Grams').fill('65,5');
    await page.getByRole('radio', { name: 'Dinner' }).click();
    await button(page, 'Save').click();
    await expect(button(dinner, /^Stew 65\.5\sg 131\skcal/)).toBeVisible();

    await button(dinner, /^Stew/).click();
    await button(page, 'Delete').click();
    await expect(dinner).toBeHidden();
    await button(page, 'Undo').click();
    await expect(dinner).toContainText('131 kcal');
});

test('a recipe is logged by the serving', async ({ page }) => {
    await openAppAtHour(page);
    await button(page, 'Add food').click();
    await button(page, 'My foods').click();
    await page.getByRole('radio', { name: 'Recipes' }).click();
    await button(page, 'New recipe').click();
    await field(page, 'Name').fill('Sunday bake');
    await button(page, 'Add ingredients').click();
    await field(page, FOOD_FIELD).fill('4 eggs, 300 g rice');
    await button(page, /^Add 2 foods/).click();
    await field(page, 'Servings').fill('4');
    await button(page, 'Save').click();
    await button(page, 'Add Sunday bake').click();
    await button(page, 'Back').click();
    await expect(button(page, /^Done · 169/)).toBeVisible();
});

test('targets are proposed from the body and the pace', async ({ page }) => {
    await openAppAtHour(page);
    await openDrawerScreen(page, 'Nutrition');
    await button(page, 'Set my targets').click();
    await page.getByRole('radio', { name: 'Male', exact: true }).click();
    await field(page, /birth/i).fill('1995');
    await field(page, 'Weight (kg)').fill('85');
    await field(page, 'Height (cm)').fill('180');
    await page.getByRole('radio', { name: 'Lose' }).click();
    await page.getByRole('radio', { name: '0.25' }).click();
    await button(page, 'Save').click();
    await expect(page.getByTestId('day-2027-01-07')).toContainText('0 of 2,270 kcal');
});

test('a planned meal reaches the shopping list and, in one tap, the log', async ({ page }) => {
    await openAppAtHour(page);
    await openDrawerScreen(page, 'MealPlan');
    await button(page, 'Start a plan').click();
    await button(page, 'Plan a meal').click();
    await field(page, FOOD_FIELD).fill('2 eggs');
    await button(page, /^Add 143/).click();
    await button(page, 'Options for Breakfast').click();
    await button(page, 'Copy to…').click();
    await button(page, 'Every day').click();
    await button(page, 'Copy').click();

    await button(page, 'Shopping list').click();
    await expect(page.getByRole('checkbox', { name: /14\seggs/ })).toBeVisible();

    await button(page, 'Back').click();
    await button(page, 'Ate this: Breakfast').click();
    await openDrawerScreen(page, 'Today');
    await expectTodayKcal(page, 143);
});

test('undo removes only the last 250 ml of water', async ({ page }) => {
    await openAppAtHour(page);
    await button(page, /^\+250/).click({ clickCount: 2 });
    await expect(shown(page, '500 of 2,000 ml')).toBeVisible();
    await button(page, 'Undo').click();
    await expect(shown(page, '250 of 2,000 ml')).toBeVisible();
});
