import { createFoodLibrary } from '@src/core/nutrition/foodLibrary';
import { findFoodMatches, NO_OVERRIDES, resolveFoodLine } from '@src/core/nutrition/foodLine';
import { sumMacros } from '@src/core/nutrition/macros';
import { amountOf, withAmount } from '@src/core/nutrition/portions';
import { DEFAULT_TARGETS } from '@src/core/nutrition/targets';
import { createFoodLogService } from '@src/services/nutrition/foodLog';
import { createFoodService } from '@src/services/nutrition/foods';
import { createFoodEntry, createPortion } from '../../support/nutritionRecords';
import { testPhone } from '../../support/testPhone';

const TODAY = '2027-01-07';
const YESTERDAY = '2027-01-06';
const LUNCH = { date: TODAY, moment: 'lunch' };

let phone;
let foodLog;
beforeEach(async () => {
    phone = await testPhone();
    foodLog = phone.resolve(createFoodLogService);
});

const getEntries = async (date = TODAY) => (await foodLog.getDay(date)).entries;

/** The day screen sums entries. The calendar and statistics read daily totals. */
const getKcalTotals = async (date) => {
    const [dailyTotal] = await foodLog.listDailyTotals(date, date);
    return [sumMacros(await getEntries(date)).kcal, dailyTotal.kcal];
};

describe('entries', () => {
    test('a 500 kcal plate at 2×, saved, reopened and saved, totals 1,000 kcal', async () => {
        const plate = createPortion({ kcal: 500, grams: null });
        await foodLog.logPortions({
            ...LUNCH,
            portions: [withAmount(plate, 2, amountOf(plate).measure)],
        });

        const [entry] = await getEntries();
        const { count, measure } = amountOf(entry);
        await foodLog.editEntries({ save: [withAmount(entry, count, measure)] });

        expect(await getKcalTotals(TODAY)).toEqual([1000, 1000]);
    });

    test('editing 600 kcal to 300 on a past day of 400 + 600 totals 700', async () => {
        const entries = [400, 600].map((kcal) => createFoodEntry({ date: YESTERDAY, kcal }));
        await phone.seed({ foodEntry: entries });
        await foodLog.editEntries({ save: [{ ...entries[1], kcal: 300 }] });
        expect(await getKcalTotals(YESTERDAY)).toEqual([700, 700]);
    });

    test('undoing a deletion restores the entry in its original order', async () => {
        const entries = [createFoodEntry(), createFoodEntry()];
        await phone.seed({ foodEntry: entries });
        const revert = await foodLog.editEntries({ remove: [entries[0].id] });
        await phone.change(revert);
        expect(await getEntries()).toEqual(entries);
    });

    test('undoing an addition keeps later entries', async () => {
        const revert = await foodLog.logPortions({ ...LUNCH, portions: [createPortion()] });
        await foodLog.logPortions({ ...LUNCH, portions: [createPortion({ name: 'Pear' })] });
        await phone.change(revert);
        expect(await getEntries()).toMatchObject([{ name: 'Pear' }]);
    });

    test('copying a day keeps each moment and leaves the source unchanged', async () => {
        const entries = ['breakfast', 'dinner'].map((moment) =>
            createFoodEntry({ date: YESTERDAY, moment }),
        );
        await phone.seed({ foodEntry: entries });
        await foodLog.copyEntries({ entries, destination: { date: TODAY } });
        expect(await getEntries()).toMatchObject([{ moment: 'breakfast' }, { moment: 'dinner' }]);
        expect(await getEntries(YESTERDAY)).toEqual(entries);
    });
});

describe('targets', () => {
    const saveKcalTarget = (date, kcalTarget) =>
        foodLog.saveTargets({ ...DEFAULT_TARGETS, id: date, kcalTarget });
    const getKcalTarget = async (date) => (await foodLog.getDay(date)).targets.kcalTarget;

    test('new targets do not apply to earlier days', async () => {
        await saveKcalTarget('2026-12-01', 2400);
        await saveKcalTarget(TODAY, 1900);
        expect([await getKcalTarget(YESTERDAY), await getKcalTarget(TODAY)]).toEqual([2400, 1900]);
    });

    test('backdated targets replace later ones', async () => {
        await saveKcalTarget(TODAY, 1900);
        await saveKcalTarget(YESTERDAY, 2100);
        expect(await getKcalTarget(TODAY)).toBe(2100);
    });
});

describe('the food field', () => {
    const loadLibrary = async (language = 'en') => {
        const foods = phone.resolve(createFoodService);
        const records = {
            ...(await foods.getUserFoods()),
            entries: await foodLog.listRecentEntries(TODAY),
        };
        return createFoodLibrary(await foods.getFoodTable(language), records, 'lunch');
    };
    const resolveLine = async (text, language = 'en') =>
        resolveFoodLine(await loadLibrary(language), text, NO_OVERRIDES, 'Quick add');
    const logLine = async (text, language = 'en') => {
        const portions = (await resolveLine(text, language)).map(({ portion }) => portion);
        await foodLog.logPortions({ ...LUNCH, portions });
    };

    test.each([
        ['65,5 g rice', 'en', 65.5],
        ['62.5 g de arroz', 'es', 62.5],
    ])('"%s" in %s logs %d g', async (text, language, expectedGrams) => {
        await logLine(text, language);
        expect(await getEntries()).toMatchObject([{ grams: expectedGrams }]);
    });

    test('a food without an amount takes the last logged amount, and is marked', async () => {
        await logLine('220 g rice');
        expect(await resolveLine('rice')).toMatchObject([
            { portion: { grams: 220 }, assumptions: ['lastAmount'] },
        ]);
    });

    test('a manual entry that was not saved as a food is found by name', async () => {
        await foodLog.logPortions({
            ...LUNCH,
            portions: [createPortion({ name: 'Canteen special' })],
        });
        expect(await resolveLine('100 g canteen special')).toMatchObject([
            { portion: { kcal: 200, foodId: null } },
        ]);
    });

    test('choosing another match keeps the typed amount and the order of the results', async () => {
        const library = await loadLibrary();
        const [parsed] = resolveFoodLine(library, '150 g rice', NO_OVERRIDES, '');
        const foods = findFoodMatches(library, parsed.item, 5).map(({ food }) => food);

        const overrides = { ...NO_OVERRIDES, foodsByTypedName: new Map([['rice', foods[2]]]) };
        const [overridden] = resolveFoodLine(library, '150 g rice', overrides, '');

        expect(overridden.portion).toMatchObject({ name: foods[2].name, grams: 150 });
        expect(findFoodMatches(library, overridden.item, 5).map(({ food }) => food)).toEqual(foods);
    });
});
