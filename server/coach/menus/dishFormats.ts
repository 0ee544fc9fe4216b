import type { FoodRole, StapleKey } from '@src/core/coach/staples';
import type { Moment } from '@src/core/nutrition/records';

/**
 * A kind of dish in which any option of one role goes with any option of another. An option that
 * is an array is served together.
 */
export type DishFormat = Record<FoodRole, (StapleKey | StapleKey[])[]>;

const FRUITS: StapleKey[] = [
    'blueberries',
    'banana',
    'strawberries',
    'apple',
    'mango',
    'pear',
    'papaya',
    'kiwi',
];
const TOPPINGS: StapleKey[] = ['walnuts', 'peanutButter', 'chia', 'almonds', 'pumpkinSeeds'];

const MEAT_OR_FISH_PLATE: DishFormat = {
    protein: ['chicken', 'salmon', 'beef', 'hake', 'turkey', 'shrimp', 'pork', 'tilapia'],
    starch: ['rice', 'potato', 'pasta', 'sweetPotato', 'couscous', 'brownRice', 'quinoa'],
    produce: [
        'broccoli',
        'asparagus',
        'peppers',
        'greenBeans',
        'zucchini',
        'peas',
        'carrots',
        'cauliflower',
        'pumpkin',
    ],
    fat: ['oliveOil'],
};

const SOY_PLATE: DishFormat = { ...MEAT_OR_FISH_PLATE, protein: ['tofu', 'soyMince', 'tempeh'] };

const LEGUME_PLATE: DishFormat = {
    protein: ['lentils', 'chickpeas', 'blackBeans', 'whiteBeans', ['eggs', 'blackBeans']],
    starch: ['brownRice', 'couscous', 'rice', 'potato', 'quinoa', 'sweetPotato'],
    produce: [
        'carrots',
        ['spinach', 'tomato'],
        'peppers',
        'pumpkin',
        'broccoli',
        'zucchini',
        'mushrooms',
    ],
    fat: ['oliveOil', 'oliveOil', 'avocado', 'pumpkinSeeds'],
};

const CEREAL_BOWL: DishFormat = {
    protein: ['yogurt', ['milk', 'whey'], 'cottage', 'milk'],
    starch: ['oats', 'oats', 'muesli'],
    produce: FRUITS,
    fat: TOPPINGS,
};

const SOY_BOWL: DishFormat = { ...CEREAL_BOWL, protein: [['soyMilk', 'soyProtein'], 'soyYogurt'] };

const COOKED_BREAKFAST: DishFormat = {
    protein: ['eggs', ['eggs', 'eggWhites'], 'turkey', 'tofu', 'blackBeans', 'tuna', 'whiteBeans'],
    starch: ['bread', 'tortillas', 'ryeBread', 'sweetPotato'],
    produce: ['tomato', 'spinach', 'mushrooms', 'peppers', 'tomato'],
    fat: ['avocado', 'oliveOil'],
};

const SWEET_SNACK: DishFormat = {
    protein: ['yogurt', 'cottage', ['milk', 'whey'], 'soyYogurt', ['soyMilk', 'soyProtein']],
    starch: ['muesli', 'riceCakes', 'oats'],
    produce: FRUITS,
    fat: TOPPINGS,
};

const SAVOURY_SNACK: DishFormat = {
    protein: ['turkey', 'cottage', 'eggs', 'edamame', 'tuna', 'chickpeas', 'whiteBeans'],
    starch: ['ryeBread', 'riceCakes', 'bread', 'tortillas'],
    produce: ['tomato', 'cucumber', 'carrots'],
    fat: ['avocado', 'hummus', 'oliveOil', 'pumpkinSeeds'],
};

/** The only format with fruit that needs neither dairy nor soy. */
const FRUIT_AND_SEEDS: DishFormat = {
    protein: [],
    starch: ['riceCakes'],
    produce: FRUITS,
    fat: ['pumpkinSeeds', 'almonds', 'peanutButter'],
};

/** A format that is listed twice is served twice as often. */
export const listDishFormats = (moment: Moment): DishFormat[] => {
    if (moment === 'breakfast')
        return [CEREAL_BOWL, COOKED_BREAKFAST, CEREAL_BOWL, COOKED_BREAKFAST, SOY_BOWL];
    if (moment === 'lunch')
        return [
            MEAT_OR_FISH_PLATE,
            LEGUME_PLATE,
            MEAT_OR_FISH_PLATE,
            MEAT_OR_FISH_PLATE,
            SOY_PLATE,
        ];
    if (moment === 'dinner')
        return [
            MEAT_OR_FISH_PLATE,
            MEAT_OR_FISH_PLATE,
            SOY_PLATE,
            LEGUME_PLATE,
            MEAT_OR_FISH_PLATE,
        ];
    return [SWEET_SNACK, SAVOURY_SNACK, SWEET_SNACK, FRUIT_AND_SEEDS];
};
