import fc from 'fast-check';
import { getDefaultPortion } from '@src/core/nutrition/foodLibrary';
import {
    amountOf,
    listHouseholdMeasures,
    quickPortion,
    scalePortion,
    withAmount,
} from '@src/core/nutrition/portions';
import { rankFrequentPortions, usualPortions } from '@src/core/nutrition/recents';
import { reviseRecipe } from '@src/core/nutrition/recipes';
import { portionSchema } from '@src/core/nutrition/records';

const macros = (kcal) => ({ kcal, proteinG: kcal / 20, carbsG: kcal / 10, fatG: kcal / 40 });
const eggs = {
    name: 'Egg',
    foodId: 'egg',
    grams: 100,
    serving: { count: 2, unit: 'egg' },
    ...macros(144),
};
const GRAM = { unit: 'g', grams: 1 };

test('a 30 g serving of 372 kcal per 100 g is 112 kcal, and 50 g are 186', () => {
    const serving = getDefaultPortion({
        id: 'm',
        name: 'Muesli',
        basis: '100g',
        servingG: 30,
        ...macros(372),
    });
    expect(Math.round(serving.kcal)).toBe(112);
    expect(withAmount(serving, 50, GRAM)).toMatchObject({
        grams: 50,
        serving: null,
        kcal: expect.closeTo(186),
    });
});

test('a 500 kcal plate at 2×, reopened and saved, stays 1,000 kcal', () => {
    const plate = quickPortion('Plate', 500);
    const doubled = withAmount(plate, 2, listHouseholdMeasures(plate)[0]);
    const { count, measure } = amountOf(doubled);
    expect(withAmount(doubled, count, measure)).toMatchObject({ kcal: 1000, grams: null });
});

test('a portion is counted in its own unit, or in servings if it has no weight', () => {
    expect(listHouseholdMeasures(eggs)).toEqual([{ unit: 'egg', grams: 50 }]);
    expect(listHouseholdMeasures(quickPortion('Plate', 500)).map(({ unit }) => unit)).toEqual([
        'serving',
    ]);
});

test('however an amount is reached, the calories depend on the grams alone', () => {
    const steps = fc.tuple(
        fc.integer({ min: 1, max: 40 }),
        fc.constantFrom(GRAM, ...listHouseholdMeasures(eggs), { unit: 'cup', grams: 122 }),
    );
    fc.assert(
        fc.property(fc.array(steps), (amounts) => {
            const last = amounts.reduce(
                (portion, [count, measure]) => withAmount(portion, count, measure),
                eggs,
            );
            expect(last.kcal).toBeCloseTo(last.grams * 1.44, 6);
        }),
        { seed: 1 },
    );
});

test('a scaled part of a dish can always be saved', () => {
    fc.assert(
        fc.property(fc.double({ min: 0.001, max: 100, noNaN: true }), (factor) => {
            expect(portionSchema.safeParse(scalePortion(eggs, factor)).success).toBe(true);
        }),
        { seed: 1 },
    );
});

test("a moment's own habits come first, in their last amount then, without quick adds", () => {
    const rice = { ...eggs, name: 'Rice', foodId: 'rice', moment: 'dinner' };
    const entries = [
        { ...quickPortion('Quick add', 450), moment: 'breakfast' },
        rice,
        { ...withAmount(eggs, 300, GRAM), moment: 'dinner' },
        rice,
        { ...eggs, moment: 'breakfast' },
    ];
    expect(usualPortions(entries, 'breakfast')).toMatchObject([eggs, { name: 'Rice' }]);
    expect(usualPortions(entries, 'dinner')).toMatchObject([{ name: 'Rice' }, { grams: 300 }]);
});

test('a recipe shares its ingredients among its servings, and keeps those known as text', () => {
    const written = { servings: 2, portions: [], locked: true, ...macros(300) };
    const revised = reviseRecipe(written, [eggs], 4);
    expect(revised).toMatchObject({ kcal: 186, locked: true });
    expect(reviseRecipe(revised, [], 2).kcal).toBe(300);
});

test('frequent foods rank by count, then by calories', () => {
    const entries = [
        ['Butter', 50],
        ['Coffee', 5],
        ['Eggs', 180],
        ['Coffee', 5],
    ].map(([name, kcal]) => ({ ...eggs, ...macros(kcal), name, foodId: name }));
    expect(rankFrequentPortions(entries).map(({ name }) => name)).toEqual([
        'Coffee',
        'Eggs',
        'Butter',
    ]);
});
