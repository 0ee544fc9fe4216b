import fc from 'fast-check';
import {
    convertDraftToFood,
    createFoodDraft,
    findDraftError,
    findKcalMismatch,
} from '@src/core/nutrition/foodDraft';
import { getDefaultPortion } from '@src/core/nutrition/foodLibrary';
import { amountOf, getCountRange, withAmount } from '@src/core/nutrition/portions';
import { ownFoodSchema, portionSchema } from '@src/core/nutrition/records';

const createDraft = (fields) => createFoodDraft({ name: 'Bar', ...fields });
const convertDraft = (draft) => convertDraftToFood(draft, () => 'id');

const validDrafts = fc
    .record({
        basis: fc.constantFrom('serving', '100g'),
        servingG: fc.option(fc.integer({ min: 1, max: 5000 })),
        kcal: fc.nat(1500),
        proteinG: fc.option(fc.nat(110)),
    })
    .map(createDraft)
    .filter((draft) => findDraftError(draft) === null);

test('a serving with a weight logs the entered values', () => {
    const food = convertDraft(createDraft({ kcal: 210, servingG: 60 }));
    expect(getDefaultPortion(food)).toMatchObject({ grams: 60, kcal: expect.closeTo(210) });
});

test.each([
    [{ basis: '100g', kcal: 1556 }, 'kcalExceedsWeight'],
    [{ servingG: 30, kcal: 100, carbsG: 60 }, 'macrosExceedWeight'],
    [{ basis: '100g', kcal: 400, carbsG: 102 }, 'macrosExceedWeight'],
    [{ basis: '100g', kcal: 900, fatG: 100 }, null],
    [{ servingG: null, kcal: 1556 }, null],
])('the error of %j is %s', (fields, expectedError) => {
    expect(findDraftError(createDraft(fields))).toBe(expectedError);
});

test('macros that imply far more than the entered calories are reported', () => {
    expect(findKcalMismatch(createDraft({ kcal: 59, fatG: 50 }))).toBe(450);
});

test('every valid draft can be saved', () => {
    fc.assert(
        fc.property(validDrafts, (draft) => ownFoodSchema.safeParse(convertDraft(draft)).success),
        { seed: 1 },
    );
});

test('both ends of the count range can be logged', () => {
    fc.assert(
        fc.property(validDrafts, (draft) => {
            const portion = getDefaultPortion(convertDraft(draft));
            const { measure } = amountOf(portion);
            const { min, max } = getCountRange(portion, measure);
            return [min, max].every(
                (count) => portionSchema.safeParse(withAmount(portion, count, measure)).success,
            );
        }),
        { seed: 1 },
    );
});
