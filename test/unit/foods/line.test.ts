import { finderIn, inShort } from './support';

const expectReading = (language, line, expected) =>
    expect(inShort(finderIn(language).readLine(line))).toBe(expected);

describe('amounts', () => {
    test.each([
        ['en', '2 eggs, 150g rice and a banana', 'Egg 100 + Cooked white rice 150 + Banana 118'],
        ['es', '2 huevos y 150 g de arroz', 'Huevo 100 + Arroz blanco cocido 150'],
        ['pt', 'meia xícara de aveia', 'Aveia em flocos 41'],
        ['en', 'one and a half cups of rice', 'Cooked white rice 237'],
        ['en', '1 1/2 cups rice', 'Cooked white rice 237'],
        ['en', '1½ cups rice', 'Cooked white rice 237'],
        ['en', 'three quarters of a cup of oats', 'Rolled oats 61'],
        ['en', 'half a dozen eggs', 'Egg 300'],
        ['en', 'banana x2', 'Banana 236'],
        ['en', '8 oz steak', 'Beef steak 227'],
        ['en', '1 lb ground beef', 'Cooked ground beef 454'],
        ['en', '12 oz coffee', 'Black coffee 355'],
        ['en', '2 x 30g cheddar', 'Cheddar 60'],
        ['en', '1 can of tuna (120g)', 'Canned tuna in water 120'],
        ['en', '2 pieces of pizza', 'Cheese pizza 214'],
        ['en', 'a large apple', 'Apple 223'],
        ['en', '1/2 c oats', 'Rolled oats 41'],
        ['en', '2 tbsp. olive oil', 'Olive oil 27'],
        ['en', '150g 93/7 ground beef', 'Cooked 93/7 ground beef 150'],
        ['en', '200g 0% greek yoghurt', 'Nonfat Greek yogurt 200'],
        ['en', 'half a chicken', 'Roast chicken 300'],
        ['en', 'half a chicken breast', 'Cooked chicken breast 86'],
        ['es', '1/4 de pollo', 'Pollo asado 150'],
        ['es', '150 grs. de arroz', 'Arroz blanco cocido 150'],
        ['es', 'un café con leche', 'Café con leche ~240'],
        ['en', 'rice 75g dry', 'Dry white rice 75'],
        ['en', 'chicken breast, cooked, 150g', 'Cooked chicken breast 150'],
        ['es', 'taza y media de leche', 'Leche entera 366'],
        ['es', 'un plátano y medio', 'Plátano 177'],
        ['es', '1,5 litros de agua', 'Agua 1500'],
        ['es', 'ciento cincuenta gramos de arroz', 'Arroz blanco cocido 150'],
        ['es', '2 latas de atún de 52 g', 'Atún al natural 104'],
        ['es', 'arroz 80g en seco', 'Arroz blanco crudo 80'],
        ['es', 'tortilla de 3 huevos', 'Omelette 183'],
        ['es', '2 onzas de chocolate negro', 'Chocolate negro 20'],
        ['es', '2 fetas de queso', 'Queso 42'],
        ['pt', '2 colheres de sopa de feijão', 'Feijão carioca cozido 40'],
        ['pt', 'uma xícara de chá', 'Chá preto 240'],
        ['pt', '1 xícara de chá de arroz', 'Arroz branco cozido 158'],
        ['pt', '2 pães franceses', 'Pão francês 100'],
        ['pt', '1 lata de sardinha', 'Sardinha em lata 85'],
    ])('%s: %s', expectReading);
});

describe('where one food ends', () => {
    test.each([
        ['en', 'mac and cheese and a pear', 'Macaroni and cheese ~230 + Pear 178'],
        ['en', 'half and half 2 tbsp', 'Half and half 30'],
        ['en', '1. egg 2. banana', 'Egg ~50 + Banana ~118'],
        ['en', 'eggs (2), bacon (3)', 'Egg 100 + Bacon ~24'],
        ['en', '2 eggs. 1 toast. coffee.', 'Egg 100 + Toast 25 + Black coffee ~240'],
        ['en', '2 eggs / toast w/ butter', 'Egg 100 + Toast ~25 + Butter ~7'],
        ['en', '1 cup 2% milk', 'Reduced-fat milk 244'],
        ['en', 'rice 150g chicken 200g', 'Cooked white rice 150 + Cooked chicken breast 200'],
        ['en', '2 steaks and half an avocado', 'Beef steak 300 + Avocado 70'],
        ['en', 'tea with milk', 'Black tea ~240 + Whole milk ~41'],
        ['en', 'toast with butter', 'Toast ~25 + Butter ~7'],
        ['en', 'protein shake with milk', 'Protein shake ~346 + Whole milk ~258'],
        ['en', 'cereal with milk', 'Breakfast cereal ~30 + Whole milk ~258'],
        ['en', 'fish and chips', 'Fried fish ~140 + French fries ~117'],
        ['en', 'Breakfast: 2 eggs; 1 toast', 'Egg 100 + Toast 25'],
        ['es', 'café con leche y 2 galletas', 'Café con leche ~240 + Galleta 30'],
        ['es', 'arroz con pollo', 'Arroz con pollo ~300'],
        ['es', 'pollo con arroz', 'Pechuga de pollo cocida ~120 + Arroz blanco cocido ~158'],
        ['es', '2 huevos 100g arroz 1 pera', 'Huevo 100 + Arroz blanco cocido 100 + Pera 178'],
        ['es', 'tres leches', 'Pastel de tres leches ~110'],
        ['es', '3 tacos de pollo y 2 de bistec', 'Taco de pollo 300 + Taco de carne 160'],
        [
            'pt',
            'pão de queijo e pão com queijo',
            'Pão de queijo ~40 + Pão francês ~50 + Queijo ~21',
        ],
    ])('%s: %s', expectReading);
});

describe('quick adds', () => {
    test.each([
        ['en', '450', 'quick add 450 kcal'],
        ['en', '450 kcal', 'quick add 450 kcal'],
        ['en', '1,200 kcal', 'quick add 1200 kcal'],
        ['es', '1.200 calorías', 'quick add 1200 kcal'],
        ['en', '1500 kJ', 'quick add 359 kcal'],
        ['en', 'Office party 600 cal', 'Office party 600 kcal'],
        ['pt', 'arroz feijão 600 kcal', 'arroz feijão 600 kcal'],
        ['en', 'an apple, 450', 'Apple 182 + quick add 450 kcal'],
    ])('%s: %s', expectReading);
});

describe('doubts', () => {
    test.each([
        ['en', 'chiken brest 150g', 'Cooked chicken breast 150 [respelled]'],
        ['es', 'un sandwich de pabo', 'Sándwich de pavo 115 [respelled]'],
        ['en', 'rice 150', 'Cooked white rice 150 [assumedGrams]'],
        ['en', '2-3 eggs', 'Egg ~125'],
        ['en', 'a mug of milk', 'Whole milk 309 [typicalSize]'],
        ['en', '80 g frozen blueberries', 'Blueberries 80 [closestFood]'],
        ['en', 'avocado toast', 'Avocado ~70 [closestFood] + Toast ~25 [closestFood]'],
        ['en', '100 g raw bacon', 'Bacon 100 [closestFood]'],
        ['pt', '30 g de queijo coalho', 'Queijo 30 [closestFood]'],
    ])('%s: %s', expectReading);
});

describe('supplements', () => {
    test.each([
        ['en', '1 scoop whey, 5g creatine', 'Whey protein 30 + Creatine 5'],
        ['en', '2 omega 3 capsules', 'Fish oil 2'],
        ['es', 'una cucharadita de creatina', 'Creatina 5'],
        ['es', 'un multivitamínico', 'Suplemento de vitaminas o minerales 1'],
        ['pt', '1 dose de creatina', 'Creatina 5'],
        ['pt', 'pré-treino', 'Pré-treino em pó ~10'],
    ])('%s: %s', expectReading);
});

describe('regional dishes', () => {
    test.each([
        ['en', 'chips and salsa', 'Tortilla chips ~30 + Salsa ~32'],
        ['en', 'a bowl of poke', 'Poke bowl 435'],
        ['es', '2 molletes y un alfajor', 'Molletes 210 + Alfajor 50'],
        ['es', 'un bocata de atún', 'Sándwich de atún 180'],
        ['es', '300 g de birria', 'Estofado de carne 300 [closestFood]'],
        ['pt', '2 crepiocas', 'Crepioca 160'],
        ['pt', 'uma crepioca de queijo', 'Crepioca 80 + Queijo ~21'],
        ['pt', 'maionese de batata', 'Salada de batata ~138'],
    ])('%s: %s', expectReading);
});

describe('what it cannot read', () => {
    test.each([
        ['en', '2 eggs and a flurble', 'Egg 100 + unknownFood: a flurble'],
        ['en', 'one and a half flurbles', 'unknownFood: one and a half flurbles'],
        ['en', 'a crate of oranges', 'unknownFood: a crate of oranges'],
        ['en', '150 g', 'unknownFood: 150 g'],
        ['en', '2 cups of pizza', 'unknownUnit: 2 cups of pizza'],
        ['en', '5001 g rice', 'amountOutOfRange: 5001 g rice'],
        ['en', '0.5 g rice', 'amountOutOfRange: 0.5 g rice'],
        ['en', '-100g rice', 'amountOutOfRange: -100g rice'],
        ['en', '1/0 cup rice', 'amountOutOfRange: 1/0 cup rice'],
        ['en', '0', 'amountOutOfRange: 0'],
        ['en', '99999 kcal', 'amountOutOfRange: 99999 kcal'],
        ['en', '2 🍕', 'unknownFood: 2 🍕'],
        ['en', ' , and ', ''],
    ])('%s: %s', expectReading);
});

test('macros are those of the amount', () => {
    expect(finderIn('en').readLine('150 g rice')[0].macros.kcal).toBeCloseTo(195);
});

test('a pasted page is refused whole', () => {
    expect(finderIn('en').readLine('egg, '.repeat(500))).toMatchObject([{ problem: 'tooLong' }]);
});
