import type { OwnFood } from '@src/core/nutrition/records';
import { BARCODES } from '../stand-ins/openFoodFacts';
import { button, field, shown } from '../support/browser';
import { routeOpenFoodFacts } from '../support/openFoodFacts';
import { installManualClock } from '../support/timer';
import type { Tours } from '../support/tour';

/** The sample data logs today up to lunch. */
const LUNCH_TIME = new Date(2027, 0, 7, 13).getTime();

const SEARCH_TEXTS = { en: 'chick', es: 'poll', pt: 'fran' };
const AMBIGUOUS_LINES = {
    en: '2 eggs, brocoli, a flurble and 150g rice',
    es: '2 huevos, brocli, un flurble y 150 g de arroz',
    pt: '2 ovos, brocols, um flurble e 150 g de arroz',
};

const OWN_FOOD_NAMES = {
    en: ['Protein bar', 'Wholegrain muesli with hazelnuts and dried cranberries'],
    es: ['Barra de proteína', 'Muesli integral con avellanas y arándanos deshidratados'],
    pt: ['Barra de proteína', 'Granola integral com avelãs e cranberries desidratadas'],
};

const buildOwnFood = (name: string, index: number): OwnFood => ({
    id: `own-food-${index}`,
    name,
    barcode: null,
    basis: '100g',
    servingG: 45,
    grade: null,
    kcal: 388,
    proteinG: 20,
    carbsG: 50,
    fatG: 12,
});

export const tours: Tours = {
    nutritionDay: async ({ page, t, open, go, stop }) => {
        await installManualClock(page, LUNCH_TIME);
        await open();
        await page.getByTestId('today-nutrition').scrollIntoViewIfNeeded();
        await stop('today-nutrition');
        await go('Nutrition');
        await stop('nutrition');
        await page
            .getByTestId('meal-breakfast')
            .getByRole('button', { name: /kcal/ })
            .first()
            .click();
        await shown(page, t('nutrition.portion.favourite')).waitFor();
        await stop('nutrition-entry');
        await button(page, t('nutrition.portion.editMacros')).click();
        await stop('nutrition-entry-macros');
        await button(page, t('common.close')).click();
        await button(page, t('common.optionsFor', { name: t('nutrition.moments.lunch') })).click();
        await stop('nutrition-meal-menu');
        await button(page, t('nutrition.day.copyTo')).click();
        await stop('nutrition-copy');
        await button(page, t('common.close')).click();
        await button(page, t('nutrition.water.other')).click();
        await stop('water');
        await page.getByRole('button', { name: t('nutrition.water.goal') }).click();
        await stop('targets');
        await button(page, t('common.back')).click();
        await button(page, t('common.moreOptions')).click();
        await stop('nutrition-day-menu');
        await button(page, t('nutrition.reminders.title')).click();
        await page.getByRole('switch').first().click();
        await stop('reminders');
    },

    addFood: async ({ page, t, language, open, stop }) => {
        await installManualClock(page, LUNCH_TIME);
        await open({ records: { ownFood: OWN_FOOD_NAMES[language].map(buildOwnFood) } });
        await button(page, t('nutrition.addFood')).click();
        await stop('add-food');
        await field(page, t('nutrition.add.field')).fill(SEARCH_TEXTS[language]);
        await stop('add-food-search');
        await field(page, t('nutrition.add.field')).fill(AMBIGUOUS_LINES[language]);
        await stop('add-food-line');
        await field(page, t('nutrition.add.field')).clear();
        await button(page, t('nutrition.myFoods.title')).click();
        await stop('my-foods');
        await page.getByRole('radio', { name: t('nutrition.myFoods.recipes') }).click();
        await stop('my-foods-empty');
        await button(page, t('nutrition.myFoods.create.recipes')).click();
        await stop('recipe-empty');
        await button(page, t('nutrition.recipe.addIngredients')).click();
        await field(page, t('nutrition.add.field')).fill(t('nutrition.add.example'));
        await stop('recipe-ingredients');
        await page.keyboard.press('Enter');
        await stop('recipe');
    },

    nutritionSetup: async ({ page, t, open, go, stop }) => {
        await installManualClock(page, LUNCH_TIME);
        await open({ sampleDays: 0 });
        await go('Nutrition');
        await button(page, t('nutrition.day.setTargets')).click();
        await stop('targets-empty');
        await button(page, t('common.back')).click();
        await button(page, t('progress.period.previous.day')).click({ clickCount: 2 });
        await button(page, t('nutrition.addFood')).click();
        await stop('add-food-empty');
        await button(page, t('common.back')).click();
        await go('MealPlan');
        await button(page, t('nutrition.plan.create')).click();
        await page.getByTestId('plan-totals').waitFor();
        await stop('meal-plan-new');
        await button(page, t('nutrition.shopping.button')).click();
        await stop('shopping-list-empty');
        await button(page, t('common.back')).click();
        await button(page, t('nutrition.plan.planMeal')).click();
        await stop('meal-plan-picker');
    },

    barcode: async ({ page, t, open, stop }) => {
        const openFoodFacts = await routeOpenFoodFacts(page);
        const lookUpBarcode = async (digits: string) => {
            await field(page, t('nutrition.barcode.digits')).fill(digits);
            await button(page, t('nutrition.barcode.lookUp')).click();
        };
        await installManualClock(page, LUNCH_TIME);
        await open({ sampleDays: 0 });
        await button(page, t('nutrition.day.scan')).click();
        await stop('barcode');
        openFoodFacts.failWith = 503;
        await lookUpBarcode(BARCODES.muesli);
        await button(page, t('common.retry')).waitFor();
        await stop('barcode-unavailable');
        openFoodFacts.failWith = null;
        await button(page, t('common.retry')).click();
        await page.getByTestId('product-macros').waitFor();
        await stop('barcode-product');
        await button(page, t('nutrition.barcode.scanAnother')).click();
        await lookUpBarcode(BARCODES.unknown);
        await field(page, t('common.name')).waitFor();
        await stop('food-form');
    },

    mealPlan: async ({ page, t, open, go, stop }) => {
        await installManualClock(page, LUNCH_TIME);
        await open();
        await go('MealPlan');
        await stop('meal-plan');
        await button(page, t('nutrition.shopping.button')).click();
        await stop('shopping-list');
        await button(page, t('common.back')).click();
        await page.getByTestId('meal-dinner').getByRole('button', { name: /kcal/ }).first().click();
        await stop('meal-plan-meal');
        await button(page, t('common.close')).click();
        await button(page, t('common.optionsFor', { name: t('nutrition.moments.lunch') })).click();
        await button(page, t('nutrition.day.copyTo')).click();
        await stop('meal-plan-copy');
        await button(page, t('common.close')).click();
        await button(page, t('common.moreOptions')).click();
        await stop('meal-plan-menu');
        await button(page, t('nutrition.plan.rename')).click();
        await stop('meal-plan-rename');
    },

    fasting: async ({ page, t, open, go, stop }) => {
        await page.clock.setFixedTime(new Date(2027, 0, 7, 11, 20));
        await open();
        await go('Fasting');
        await stop('fasting-idle');
        await button(page, t('nutrition.fasting.startEarlier')).click();
        await page.getByLabel(t('nutrition.fasting.startTime')).fill('00:30');
        await stop('fasting-start');
        await button(page, t('common.save')).click();
        await button(page, t('nutrition.fasting.end')).waitFor();
        await stop('fasting');
        await page.getByTestId('fasting-history').getByRole('button').first().click();
        await stop('fasting-edit');
    },
};
