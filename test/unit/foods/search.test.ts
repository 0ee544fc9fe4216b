import { createFoodFinder } from '@src/core/foods/finder';
import { withFood } from '@src/core/foods/line/item';
import { ownEdible } from '@src/core/foods/ownEdible';
import { LANGUAGES } from '@src/core/language';
import { range } from 'es-toolkit';
import { finderIn, foodNamed, inShort, tableIn } from './support';

const personal = (foods) =>
    createFoodFinder(tableIn('en'), { own: [], recentIds: [], favouriteIds: [], ...foods });
const own = (name, grams) =>
    ownEdible({ id: name, name, grams, kcal: 400, proteinG: 20, carbsG: 35, fatG: 20 }, 'en');
const namesOf = (found) => found.map(({ name }) => name);

test.each([
    ['en', 'rice', 'Cooked white rice'],
    ['en', 'egg', 'Egg'],
    ['en', 'coffee', 'Black coffee'],
    ['en', 'bread', 'White bread'],
    ['en', 'chick br', 'Cooked chicken breast'],
    ['en', 'chocolate milk', 'Chocolate milk'],
    ['en', 'milk chocolate', 'Milk chocolate'],
    ['en', 'brocoli', 'Cooked broccoli'],
    ['es', 'arroz', 'Arroz blanco cocido'],
    ['es', 'LECHE', 'Leche entera'],
    ['es', 'palta', 'Aguacate'],
    ['es', 'manz', 'Manzana'],
    ['pt', 'frango', 'Peito de frango cozido'],
    ['pt', 'pao', 'Pão francês'],
    ['pt', 'feijão', 'Feijão carioca cozido'],
    ['pt', 'macaxeira', 'Mandioca cozida'],
])('in %s, "%s" finds %s first', (language, text, name) => {
    expect(finderIn(language).search(text)[0].name).toBe(name);
});

test.each(LANGUAGES)('in %s, a staple stays listed at every key of its name', (language) => {
    const lostAt = tableIn(language)
        .foods.filter(({ commonness }) => commonness === 3)
        .flatMap((food) =>
            range(1, food.name.length + 1)
                .map((length) => food.name.slice(0, length))
                .filter((text) => !finderIn(language).search(text, 50).includes(food)),
        );
    expect(lostAt).toEqual([]);
});

test('recents come first, then favourites, then own foods', () => {
    const finder = personal({
        own: [own('Rice salad', 200)],
        recentIds: [foodNamed('Rice pudding').id, 'deleted'],
        favouriteIds: [foodNamed('Rice cake').id],
    });
    expect(namesOf(finder.search('rice', 4))).toEqual([
        'Rice pudding',
        'Rice cake',
        'Rice salad',
        'Cooked white rice',
    ]);
    expect(namesOf(finder.search('', 4))).toEqual([
        'Rice pudding',
        'Rice cake',
        'Rice salad',
        'Egg',
    ]);
});

test('habit picks the kind of a food in a line, but never another food', () => {
    const recentIds = ['Skim milk', 'Rice pudding', 'Grilled cheese sandwich', 'Baked apple'].map(
        (name) => foodNamed(name).id,
    );
    const items = personal({ recentIds }).readLine('milk, rice, cheese, apple');
    expect(items.map(({ food }) => food.name)).toEqual([
        'Skim milk',
        'Cooked white rice',
        'Cheese',
        'Apple',
    ]);
});

test('own foods are read by name, whatever the name holds', () => {
    const { readLine } = personal({
        own: [
            own("Ben & Jerry's", 100),
            own('5 bean chili, mild', 300),
            own('Oats', 50),
            own('constructor', 10),
        ],
    });
    expect(
        inShort(readLine('80g ben & jerrys and 5 bean chili, mild + 60 g oats, constructor')),
    ).toBe("Ben & Jerry's 80 + 5 bean chili, mild ~300 + Oats 60 + constructor ~10");
});

test('a dish of unknown weight is counted in servings only', () => {
    const { readLine } = personal({ own: [own('Sunday stew', null)] });
    expect(readLine('2 servings of sunday stew')[0].macros.kcal).toBe(800);
    expect(readLine('200 g sunday stew')[0].problem).toBe('unknownUnit');
});

test('an alternative keeps the typed amount', () => {
    const [item] = finderIn('en').readLine('2 cups of rice');
    const brown = item.alternatives.find(({ name }) => name === 'Cooked brown rice');
    expect(inShort([withFood(item, brown)])).toBe('Cooked brown rice 404');
});

test('a whole-word match ranks above a prefix match', () => {
    const names = namesOf(finderIn('en').search('rice', 100));
    expect(names.indexOf('Ricotta')).toBeGreaterThan(names.indexOf('Rice pudding'));
});
