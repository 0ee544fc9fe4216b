import { createOpenFoodFacts } from '@src/adapters/nutrition/openFoodFacts';
import { readBarcode } from '@src/core/nutrition/barcode';
import { convertDraftToFood } from '@src/core/nutrition/foodDraft';
import { getDefaultPortion } from '@src/core/nutrition/foodLibrary';
import { GRAM, withAmount } from '@src/core/nutrition/portions';
import { createBarcodeService } from '@src/services/nutrition/barcodes';
import { createFoodLogService } from '@src/services/nutrition/foodLog';
import { createFoodService } from '@src/services/nutrition/foods';
import { BARCODES, startOpenFoodFacts } from '../../stand-ins/openFoodFacts';
import { testPhone } from '../../support/testPhone';

let openFoodFacts;
let phone;
beforeEach(async () => {
    openFoodFacts = await startOpenFoodFacts();
    phone = await testPhone({ products: createOpenFoodFacts(openFoodFacts.url, {}) });
});
afterEach(() => openFoodFacts.stop());

const lookUpDigits = (digits, language = 'en') =>
    phone.resolve(createBarcodeService).lookUpBarcode(readBarcode(digits).codes, language);
const saveOwnFood = (food) => phone.resolve(createFoodService).editOwnFoods({ save: [food] });

const logPortion = async (portion) => {
    const foodLog = phone.resolve(createFoodLogService);
    await foodLog.logPortions({ date: '2027-01-07', moment: 'lunch', portions: [portion] });
    return (await foodLog.getDay('2027-01-07')).entries[0];
};

test('one 30 g serving of 372 kcal per 100 g logs 112 kcal', async () => {
    const { food } = await lookUpDigits(BARCODES.muesli);
    expect(await logPortion(getDefaultPortion(food))).toMatchObject({
        kcal: expect.closeTo(112, 0),
        source: 'barcode',
        barcode: BARCODES.muesli,
    });
});

test('50 g of a product with only 1,556 kJ per 100 g logs 186 kcal', async () => {
    const { food } = await lookUpDigits(BARCODES.kilojoulesOnly);
    const entry = await logPortion(withAmount(getDefaultPortion(food), 50, GRAM));
    expect(Math.round(entry.kcal)).toBe(186);
});

test('a food corrected under 13 digits resolves offline from 12, without a duplicate', async () => {
    const { food } = await lookUpDigits('0012345678905');
    await saveOwnFood({ ...food, kcal: 590 });
    phone.device.isOnline.set(false);

    expect(await lookUpDigits('012345678905')).toMatchObject({
        kind: 'found',
        food: { kcal: 590 },
    });
    expect((await phone.resolve(createFoodService).getUserFoods()).ownFoods).toHaveLength(1);
});

test('a known product is not requested again', async () => {
    await lookUpDigits(BARCODES.muesli);
    await lookUpDigits(BARCODES.muesli);
    expect(openFoodFacts.requests).toHaveLength(1);
});

test('a product with empty nutriments returns a draft with blank macros', async () => {
    expect(await lookUpDigits(BARCODES.withoutFigures)).toMatchObject({
        kind: 'incomplete',
        draft: {
            name: 'Tomato sauce (Huerta)',
            kcal: null,
            proteinG: null,
            carbsG: null,
            fatG: null,
        },
    });
});

test('an entered 0 kcal is kept for the next scan', async () => {
    const { draft } = await lookUpDigits(BARCODES.withoutFigures);
    await saveOwnFood(convertDraftToFood({ ...draft, kcal: 0 }, phone.newId));
    expect(await lookUpDigits(BARCODES.withoutFigures)).toMatchObject({
        kind: 'found',
        food: { kcal: 0 },
    });
});

test('HTTP 404 means that the product was not found', async () => {
    expect(await lookUpDigits(BARCODES.unknown)).toMatchObject({
        kind: 'notFound',
        draft: { barcode: BARCODES.unknown },
    });
});

test.each([200, 404, 429, 503])(
    'an HTML page with status %d means that the service is unavailable',
    async (status) => {
        openFoodFacts.failWith = status;
        expect(await lookUpDigits(BARCODES.muesli)).toEqual({ kind: 'unavailable' });
    },
);

test('the product name is in the requested language', async () => {
    expect((await lookUpDigits(BARCODES.muesli, 'es')).food.name).toBe('Muesli con frutas');
});
