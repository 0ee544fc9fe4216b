import { parseRow } from '@catalogue/foods/row';
import { LANGUAGES } from '@src/core/language';
import { kcalOfNutrients } from '@src/core/nutrition/macros';
import { foldText } from '@src/core/text/foldText';
import { countBy } from 'es-toolkit';
import { finderIn, foodNamed, tableIn } from './support';

const { foods } = tableIn('en');
const namesOf = (found) => found.map(({ name }) => name);
const repeated = (values) =>
    Object.entries(countBy(values, (value) => value)).filter(([, count]) => count > 1);

test('holds at least 1,550 foods, each with a unique id', () => {
    expect(foods.length).toBeGreaterThanOrEqual(1550);
    expect(repeated(foods.map(({ id }) => id))).toEqual([]);
});

describe.each(LANGUAGES)('in %s', (language) => {
    const translated = tableIn(language).foods;
    const { readLine } = finderIn(language);

    test('no two foods share a name', () => {
        expect(repeated(namesOf(translated).map(foldText))).toEqual([]);
    });

    test('every name, after a weight, reads as that weight of that food', () => {
        const misread = translated.filter(({ id, name }) => {
            const [item, ...others] = readLine(`120 g ${name}`);
            return (
                others.length > 0 ||
                item.food?.id !== id ||
                item.amount.grams !== 120 ||
                item.doubts.length > 0
            );
        });
        expect(namesOf(misread)).toEqual([]);
    });

    test('every synonym reads as one food without a doubt', () => {
        const misread = translated
            .flatMap(({ synonyms }) => synonyms)
            .filter((synonym) => {
                const items = readLine(synonym);
                return items.length !== 1 || items[0].doubts?.length !== 0;
            });
        expect(misread).toEqual([]);
    });

    test('a food that the sources lack is never matched without a doubt', () => {
        const passedOff = translated
            .flatMap(({ nearNames }) => nearNames)
            .filter((name) => !readLine(name)[0].doubts.includes('closestFood'));
        expect(passedOff).toEqual([]);
    });
});

test('calories agree with macros, but for alcohol, fibre and sugar alcohols', () => {
    const isOff = ({ per100g }) =>
        Math.abs(kcalOfNutrients(per100g) - per100g.kcal) > 15 + per100g.kcal * 0.15;
    const meals = foods.filter(({ aisle }) =>
        ['meat', 'fish', 'dairy', 'bakery', 'prepared'].includes(aisle),
    );
    expect(namesOf(meals.filter(isOff))).toEqual([]);
});

test('servings and densities are of a size that people eat', () => {
    const isOdd = ({ servings, gramsPerMl, per100g, aisle }) =>
        servings[0].grams < 1 ||
        (servings[0].grams * per100g.kcal) / 100 > (aisle === 'prepared' ? 1100 : 700) ||
        servings.some(({ grams }) => grams <= 0 || grams > 1000) ||
        repeated(servings.map(({ unit }) => unit)).length > 0 ||
        gramsPerMl > 1.4;
    expect(namesOf(foods.filter(isOdd))).toEqual([]);
});

test('diets and allergens do not contradict each other', () => {
    const excluded = {
        vegan: ['dairy', 'egg', 'fish', 'shellfish'],
        vegetarian: ['fish', 'shellfish'],
    };
    const isContradictory = ({ diet, allergens, aisle }) =>
        allergens.some((allergen) => excluded[diet]?.includes(allergen)) ||
        (['meat', 'fish'].includes(aisle) && diet in excluded);
    expect(namesOf(foods.filter(isContradictory))).toEqual([]);
});

test.each([
    ['peanut', /peanut/i],
    [
        'nuts',
        /almond|walnut|hazelnut|pecan|pistachio|macadamia|cashew(?! apple)|coconut|\bnuts?\b(?<!corn nuts)/i,
    ],
    ['egg', /\beggs?\b|omelette|(?<!vegan )mayonnaise/i],
    ['dairy', /cheese|(?<!soy |coconut |almond )yogurt|whey/i],
    ['gluten', /(?<!gluten-free )\b(pasta(?! sauce)|pizza|sandwich|wheat|barley|rye|oats?)\b/i],
    ['soy', /\bsoy|tofu|tempeh|miso/i],
    ['fish', /salmon|tuna|\bcod\b|\bfish\b|sardine|anchov/i],
    ['shellfish', /shrimp|crab|lobster|mussel|clam|squid|octopus|seafood/i],
    ['sesame', /sesame|tahini|hummus/i],
])('a name that speaks of %s carries that allergen', (allergen, pattern) => {
    const untagged = foods.filter(
        ({ name, allergens }) => pattern.test(name) && !allergens.includes(allergen),
    );
    expect(namesOf(untagged)).toEqual([]);
});

test('servings are labelled in the language of the table', () => {
    expect(foodNamed('Aceite de oliva', 'es').servings[0]).toEqual({
        unit: 'tbsp',
        grams: 13.5,
        singular: 'cucharada',
        plural: 'cucharadas',
    });
});

test('a row with a blank figure is refused, and named', () => {
    const row = 'Milk | Leche | Leite | taco 458 |  3 4 3 | cup~240 | - | 1 dairy vegetarian dairy';
    expect(() => parseRow(row, 'en')).toThrow('Milk | Leche');
});

test('a composed food has the weighted mean of the macros of its ingredients', () => {
    // 50 g of egg (143 kcal per 100 g), 20 g of tapioca starch (351) and 10 g of water.
    expect(foodNamed('Crepioca').per100g.kcal).toBeCloseTo((50 * 143 + 20 * 351) / 80, 1);
});

test('a composed food with an unknown ingredient id is refused', () => {
    const row = 'Mix | Mix | Mix | composed mix | taco-0=50 | piece~50 | - | 1 pantry vegan';
    expect(() => parseRow(row, 'en', foods)).toThrow('Unknown ingredient id: taco-0');
});
