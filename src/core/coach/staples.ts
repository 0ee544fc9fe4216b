import { mapValues } from 'es-toolkit';
import type { ServingUnit } from '../foods/servingUnits';
import { inLanguage, type Language, type Translated } from '../language';

export const FOOD_ROLES = ['protein', 'starch', 'produce', 'fat'] as const;
export type FoodRole = (typeof FOOD_ROLES)[number];

/** `unit` is set for foods that are counted: one `stepG` is then one piece. */
type StapleRow = [
    foodId: string,
    label: Translated,
    minG: number,
    maxG: number,
    stepG: number,
    unit?: ServingUnit,
];

const PROTEINS = {
    chicken: ['sr28-05747', ['chicken', 'pollo', 'frango'], 80, 220, 10],
    turkey: ['sr28-05711', ['turkey', 'pavo', 'peru'], 60, 220, 10],
    beef: ['taco-377', ['beef', 'carne de res', 'carne bovina'], 70, 200, 10],
    pork: ['sr28-10061', ['pork', 'cerdo', 'porco'], 80, 200, 10],
    salmon: ['sr28-15237', ['salmon', 'salmón', 'salmão'], 80, 200, 10],
    hake: ['taco-301', ['hake', 'merluza', 'merluza'], 100, 250, 10],
    tilapia: ['sr28-15262', ['tilapia', 'tilapia', 'tilápia'], 90, 230, 10],
    tuna: ['sr28-15121', ['tuna', 'atún', 'atum'], 60, 160, 10],
    shrimp: ['fndds-26319130', ['shrimp', 'camarones', 'camarão'], 80, 200, 10],
    eggs: ['sr28-01123', ['eggs', 'huevos', 'ovos'], 50, 150, 50, 'egg'],
    eggWhites: ['sr28-01124', ['egg whites', 'claras', 'claras'], 60, 200, 20],
    yogurt: ['sr28-01256', ['yogurt', 'yogur', 'iogurte'], 125, 350, 25],
    cottage: ['sr28-01015', ['cottage cheese', 'queso cottage', 'cottage'], 75, 250, 25],
    milk: ['fndds-11112110', ['milk', 'leche', 'leite'], 150, 400, 50],
    whey: ['fndds-95230000', ['whey', 'proteína whey', 'whey'], 15, 35, 5],
    soyMilk: ['fndds-11320100', ['soy milk', 'leche de soja', 'leite de soja'], 150, 400, 50],
    soyYogurt: ['fndds-41420380', ['soy yogurt', 'yogur de soja', 'iogurte de soja'], 100, 300, 25],
    soyProtein: ['sr28-16122', ['soy protein', 'proteína de soja', 'proteína de soja'], 15, 35, 5],
    soyMince: ['fndds-41440000', ['soy mince', 'soja texturizada', 'carne de soja'], 30, 70, 5],
    tofu: ['sr28-16426', ['tofu', 'tofu', 'tofu'], 80, 250, 10],
    tempeh: ['sr28-16114', ['tempeh', 'tempeh', 'tempeh'], 70, 200, 10],
    edamame: ['fndds-41420020', ['edamame', 'edamame', 'edamame'], 60, 200, 10],
    lentils: ['sr28-16070', ['lentils', 'lentejas', 'lentilha'], 100, 300, 10],
    chickpeas: ['sr28-16057', ['chickpeas', 'garbanzos', 'grão-de-bico'], 60, 250, 10],
    blackBeans: ['sr28-16015', ['black beans', 'frijoles negros', 'feijão-preto'], 80, 280, 10],
    whiteBeans: ['sr28-16050', ['white beans', 'frijoles blancos', 'feijão-branco'], 60, 280, 10],
} satisfies Record<string, StapleRow>;

const STARCHES = {
    rice: ['sr28-20045', ['rice', 'arroz', 'arroz'], 80, 400, 10],
    brownRice: ['sr28-20037', ['brown rice', 'arroz integral', 'arroz integral'], 80, 400, 10],
    pasta: ['sr28-20125', ['pasta', 'pasta', 'macarrão'], 80, 380, 10],
    quinoa: ['sr28-20137', ['quinoa', 'quinoa', 'quinoa'], 80, 350, 10],
    couscous: ['sr28-20029', ['couscous', 'cuscús', 'cuscuz marroquino'], 80, 380, 10],
    potato: ['sr28-11367', ['potatoes', 'papas', 'batata'], 100, 500, 25],
    sweetPotato: ['sr28-11508', ['sweet potato', 'batata', 'batata-doce'], 100, 450, 25],
    tortillas: ['fndds-52215100', ['tortillas', 'tortillas', 'tortilhas'], 26, 156, 26, 'tortilla'],
    bread: [
        'fndds-51300110',
        ['wheat toast', 'pan integral', 'pão integral'],
        36,
        144,
        36,
        'slice',
    ],
    ryeBread: [
        'fndds-51401010',
        ['rye toast', 'pan de centeno', 'pão de centeio'],
        32,
        128,
        32,
        'slice',
    ],
    oats: ['sr28-08120', ['oats', 'avena', 'aveia'], 25, 120, 5],
    muesli: ['sr28-43241', ['muesli', 'muesli', 'muesli'], 25, 100, 5],
    riceCakes: [
        'fndds-54318500',
        ['rice cakes', 'tortitas de arroz', 'biscoito de arroz'],
        18,
        54,
        9,
        'piece',
    ],
} satisfies Record<string, StapleRow>;

const PRODUCE = {
    broccoli: ['sr28-11091', ['broccoli', 'brócoli', 'brócolis'], 100, 250, 25],
    greenBeans: ['sr28-11053', ['green beans', 'ejotes', 'vagem'], 100, 250, 25],
    zucchini: ['sr28-11478', ['zucchini', 'calabacín', 'abobrinha'], 100, 250, 25],
    carrots: ['sr28-11124', ['carrots', 'zanahoria', 'cenoura'], 75, 175, 25],
    peppers: ['sr28-11821', ['peppers', 'pimiento', 'pimentão'], 75, 200, 25],
    asparagus: ['sr28-11012', ['asparagus', 'espárragos', 'aspargos'], 100, 200, 25],
    cauliflower: ['sr28-11136', ['cauliflower', 'coliflor', 'couve-flor'], 100, 250, 25],
    pumpkin: ['sr28-11423', ['pumpkin', 'calabaza', 'abóbora'], 100, 250, 25],
    peas: ['sr28-11305', ['peas', 'guisantes', 'ervilha'], 75, 175, 25],
    spinach: ['sr28-11457', ['spinach', 'espinacas', 'espinafre'], 50, 100, 25],
    tomato: ['sr28-11529', ['tomato', 'tomate', 'tomate'], 75, 200, 25],
    mushrooms: ['sr28-11260', ['mushrooms', 'champiñones', 'cogumelos'], 75, 175, 25],
    cucumber: ['sr28-11205', ['cucumber', 'pepino', 'pepino'], 75, 175, 25],
    banana: ['sr28-09040', ['banana', 'plátano', 'banana'], 118, 236, 118, 'medium'],
    apple: ['sr28-09003', ['apple', 'manzana', 'maçã'], 182, 182, 182, 'medium'],
    pear: ['sr28-09252', ['pear', 'pera', 'pera'], 178, 178, 178, 'medium'],
    kiwi: ['sr28-09148', ['kiwi', 'kiwi', 'kiwi'], 69, 138, 69, 'piece'],
    strawberries: ['sr28-09316', ['strawberries', 'fresas', 'morango'], 100, 200, 25],
    blueberries: ['sr28-09050', ['blueberries', 'arándanos', 'mirtilo'], 75, 150, 25],
    mango: ['sr28-09176', ['mango', 'mango', 'manga'], 75, 200, 25],
    papaya: ['sr28-09226', ['papaya', 'papaya', 'mamão'], 100, 250, 25],
} satisfies Record<string, StapleRow>;

const FATS = {
    oliveOil: ['sr28-04053', ['olive oil', 'aceite de oliva', 'azeite'], 5, 25, 5],
    avocado: ['sr28-09037', ['avocado', 'aguacate', 'abacate'], 30, 100, 10],
    hummus: ['sr28-16158', ['hummus', 'hummus', 'homus'], 30, 90, 10],
    almonds: ['sr28-12061', ['almonds', 'almendras', 'amêndoas'], 10, 40, 5],
    walnuts: ['sr28-12155', ['walnuts', 'nueces', 'nozes'], 10, 40, 5],
    peanutButter: [
        'fndds-42202000',
        ['peanut butter', 'crema de maní', 'pasta de amendoim'],
        10,
        40,
        5,
    ],
    pumpkinSeeds: ['sr28-12014', ['pumpkin seeds', 'pepitas', 'semente de abóbora'], 10, 40, 5],
    chia: ['sr28-12006', ['chia', 'chía', 'chia'], 5, 25, 5],
} satisfies Record<string, StapleRow>;

const parseRows = <Key extends string>(role: FoodRole, rows: Record<Key, StapleRow>) =>
    mapValues(rows, ([foodId, label, min, max, step, unit]: StapleRow) => ({
        foodId,
        label,
        role,
        portionG: { min, max, step },
        unit: unit ?? null,
    }));

/** The foods of the food table that menus are built from, each with its portion range for one meal. */
export const STAPLES = {
    ...parseRows('protein', PROTEINS),
    ...parseRows('starch', STARCHES),
    ...parseRows('produce', PRODUCE),
    ...parseRows('fat', FATS),
};

export type StapleKey = keyof typeof STAPLES;
export const STAPLE_KEYS = Object.keys(STAPLES) as StapleKey[];

/** A short lower-case name, as used within a dish's name. */
export const getStapleLabel = (key: StapleKey, language: Language): string =>
    inLanguage(STAPLES[key].label, language);
