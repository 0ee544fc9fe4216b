import fc from 'fast-check';
import {
    ownFoodOfProduct,
    PRODUCT_FIELDS,
    productTitle,
    readProductReply,
} from '@src/core/nutrition/product';

const read = (product, language = 'en') =>
    readProductReply({ status: 1, product }, language).product;
const label = {
    'energy-kcal_100g': 372,
    proteins_100g: '9.5',
    carbohydrates_100g: 60,
    fat_100g: 0,
};

test('a complete product becomes an own food, and a true 0 stays 0', () => {
    const product = read({
        product_name: 'Muesli',
        nutriscore_grade: 'b',
        serving_quantity: '30',
        nutriments: label,
    });
    expect(ownFoodOfProduct(product, '96385074')).toEqual({
        id: 'barcode-96385074',
        barcode: '96385074',
        name: 'Muesli',
        grade: 'b',
        basis: '100g',
        servingG: 30,
        kcal: 372,
        proteinG: 9.5,
        carbsG: 60,
        fatG: 0,
    });
});

test.each([[{}], [[]], [undefined], [{ 'energy-kcal_100g': '', fat_100g: null }]])(
    'nutriments of %j are unknown, not zero',
    (nutriments) => {
        const product = read({ product_name: 'Sauce', nutriments });
        expect(product).toMatchObject({ kcal: null, proteinG: null, carbsG: null, fatG: null });
        expect(ownFoodOfProduct(product, '96385074')).toBeNull();
    },
);

test.each([
    ['kilojoules only', { nutriments: { energy_100g: 1556 } }, { kcal: 371.89 }],
    ['total carbohydrate only', { nutriments: { 'carbohydrates-total_100g': 20 } }, { carbsG: 20 }],
    [
        'impossible figures',
        { nutriments: { 'energy-kcal_100g': 3720, fat_100g: -1, proteins_100g: 950 } },
        { kcal: null, fatG: null, proteinG: null },
    ],
    [
        'a weighed serving',
        { serving_quantity: 50, nutriments: { 'energy-kcal_serving': 100 } },
        { kcal: 200, basis: '100g' },
    ],
    [
        'an unweighed serving',
        { nutriments: { 'energy-kcal_serving': 100 } },
        { kcal: 100, basis: 'serving' },
    ],
    [
        'prepared values',
        { nutriments: { 'energy-kcal_prepared_100g': 40, fat_100g: 9 } },
        { kcal: 40, fatG: null, basis: '100gPrepared' },
    ],
    [
        'both columns',
        { nutriments: { ...label, 'energy-kcal_prepared_100g': 40 } },
        { kcal: 372, basis: '100g' },
    ],
    ['no Nutri-Score', { nutriscore_grade: 'not-applicable' }, { grade: null }],
])('a product with %s', (_, product, expected) => expect(read(product)).toMatchObject(expected));

test("the name is in the user's language, or else in any", () => {
    const names = { product_name: 'Pain', product_name_en: '', product_name_es: 'Pan' };
    expect(['en', 'es'].map((language) => read(names, language).name)).toEqual(['Pain', 'Pan']);
    expect(read({ ...names, product_name: ' ' }).name).toBe('Pan');
});

test('the title names the brand once', () => {
    expect(productTitle(read({ product_name: 'Yoghurt', brands: 'Prado, Grupo Prado' }))).toBe(
        'Yoghurt (Prado)',
    );
    expect(productTitle(read({ product_name: 'Sol Cola zero', brands: 'SOL-COLA' }))).toBe(
        'Sol Cola zero',
    );
});

test('status 0 is not found, and anything else without a product status is unreadable', () => {
    const bodies = [{ status: 0 }, '<html>Busy</html>', null, {}];
    expect(bodies.map((body) => readProductReply(body, 'en').kind)).toEqual([
        'notFound',
        'unreadable',
        'unreadable',
        'unreadable',
    ]);
});

test('no content of a field makes a found product unreadable', () => {
    fc.assert(
        fc.property(
            fc.dictionary(fc.constantFrom(...PRODUCT_FIELDS), fc.jsonValue()),
            (product) => {
                expect(readProductReply({ status: 1, product }, 'pt').kind).toBe('found');
            },
        ),
        { seed: 1 },
    );
});
