import { inLanguage, type Language, type Translated } from '@src/core/language';
import { DEFAULT_FASTING_PLAN } from '@src/core/nutrition/fasting';
import { scaleMacros } from '@src/core/nutrition/macros';
import { plannedMealOf } from '@src/core/nutrition/mealPlan';
import type { Moment, Portion } from '@src/core/nutrition/records';
import { HOUR_MS, noonOf, weekdayOf, type LocalDate } from '@src/core/time/localDate';
import type { RecordSet } from '@src/db/records/kinds';
import { wobble } from './wobble';

type SampleFood = [
    id: string,
    name: Translated,
    kcal: number,
    proteinG: number,
    carbsG: number,
    fatG: number,
];

/** A few foods of the table, per 100 g. */
const FOODS = {
    egg: ['sr28-01123', ['Egg', 'Huevo', 'Ovo'], 143, 12.56, 0.72, 9.51],
    rice: [
        'sr28-20045',
        ['Cooked white rice', 'Arroz blanco cocido', 'Arroz branco cozido'],
        130,
        2.69,
        28.17,
        0.28,
    ],
    banana: ['sr28-09040', ['Banana', 'Plátano', 'Banana'], 89, 1.09, 22.84, 0.33],
    oats: [
        'sr28-08120',
        ['Rolled oats', 'Avena en hojuelas', 'Aveia em flocos'],
        379,
        13.15,
        67.7,
        6.52,
    ],
    milk: ['fndds-11111000', ['Whole milk', 'Leche entera', 'Leite integral'], 61, 3.27, 4.63, 3.2],
    chicken: [
        'sr28-05064',
        ['Cooked chicken breast', 'Pechuga de pollo cocida', 'Peito de frango cozido'],
        165,
        31.02,
        0,
        3.57,
    ],
    broccoli: [
        'sr28-11091',
        ['Cooked broccoli', 'Brócoli cocido', 'Brócolis cozido'],
        35,
        2.38,
        7.18,
        0.41,
    ],
    salmon: [
        'sr28-15237',
        ['Cooked salmon', 'Salmón a la plancha', 'Salmão grelhado'],
        206,
        22.1,
        0,
        12.35,
    ],
    potato: ['sr28-11367', ['Boiled potato', 'Papa cocida', 'Batata cozida'], 86, 1.71, 20.01, 0.1],
    yoghurt: [
        'fndds-11411100',
        ['Plain yogurt', 'Yogur natural', 'Iogurte natural'],
        78,
        3.82,
        5.57,
        4.48,
    ],
    apple: ['sr28-09003', ['Apple', 'Manzana', 'Maçã'], 52, 0.26, 13.81, 0.17],
    almonds: ['sr28-12061', ['Almonds', 'Almendras', 'Amêndoas'], 579, 21.15, 21.55, 49.93],
    bread: [
        'fndds-51101000',
        ['White bread', 'Pan de molde', 'Pão de forma'],
        267,
        9.43,
        49.2,
        3.59,
    ],
    oil: ['sr28-04053', ['Olive oil', 'Aceite de oliva', 'Azeite de oliva'], 884, 0, 0, 100],
    beans: [
        'sr28-16015',
        ['Cooked black beans', 'Frijoles negros cocidos', 'Feijão preto sem caldo'],
        132,
        8.86,
        23.71,
        0.54,
    ],
    pasta: [
        'sr28-20121',
        ['Cooked pasta', 'Pasta cocida', 'Macarrão cozido'],
        158,
        5.8,
        30.86,
        0.93,
    ],
} satisfies Record<string, SampleFood>;

type Menu = [Moment, keyof typeof FOODS, grams: number, Portion['serving']?][];

const EVEN_DAY_MENU: Menu = [
    ['breakfast', 'oats', 70],
    ['breakfast', 'milk', 250],
    ['breakfast', 'banana', 118, { count: 1, unit: 'medium' }],
    ['lunch', 'chicken', 180],
    ['lunch', 'rice', 200],
    ['lunch', 'beans', 100],
    ['afternoonSnack', 'almonds', 28, { count: 1, unit: 'handful' }],
    ['dinner', 'salmon', 200],
    ['dinner', 'potato', 300],
    ['dinner', 'oil', 13.5, { count: 1, unit: 'tbsp' }],
];

const ODD_DAY_MENU: Menu = [
    ['breakfast', 'egg', 150, { count: 3, unit: 'egg' }],
    ['breakfast', 'bread', 84, { count: 3, unit: 'slice' }],
    ['midMorning', 'apple', 182, { count: 1, unit: 'medium' }],
    ['lunch', 'pasta', 300],
    ['lunch', 'salmon', 150],
    ['postWorkout', 'yoghurt', 250],
    ['dinner', 'chicken', 200],
    ['dinner', 'rice', 200],
    ['dinner', 'broccoli', 150],
];

const createMenu = (weekday: number, language: Language, gramsFactor = 1) =>
    (weekday % 2 === 0 ? EVEN_DAY_MENU : ODD_DAY_MENU).map(
        ([moment, food, baseGrams, serving = null]) => {
            const [foodId, name, kcal, proteinG, carbsG, fatG] = FOODS[food];
            const grams = serving ? baseGrams : Math.round((baseGrams * gramsFactor) / 10) * 10;
            const macros = scaleMacros({ kcal, proteinG, carbsG, fatG }, grams / 100);
            return {
                moment,
                portion: { name: inLanguage(name, language), foodId, grams, serving, ...macros },
            };
        },
    );

/** Every day is logged, and the last one up to lunch. */
export const createSampleNutrition = (dates: LocalDate[], language: Language): RecordSet => {
    const days = dates.map((date, index) => {
        const daysAgo = dates.length - 1 - index;
        return { date, daysAgo, noon: noonOf(date).getTime(), noise: wobble(daysAgo) };
    });
    return {
        targets: dates.slice(0, 1).map((id) => ({
            id,
            kcalTarget: 2200,
            proteinG: 150,
            carbsG: 240,
            fatG: 70,
            waterMl: 2750,
            paceKgPerWeek: -0.25,
        })),
        foodEntry: days.flatMap(({ date, daysAgo, noon, noise }) =>
            createMenu(weekdayOf(date), language, 1 + 0.18 * noise)
                .filter(
                    ({ moment }) =>
                        daysAgo > 0 || ['breakfast', 'midMorning', 'lunch'].includes(moment),
                )
                .map(({ moment, portion }, index) => ({
                    ...portion,
                    id: `food-${date}-${index}`,
                    date,
                    moment,
                    source: 'manual' as const,
                    barcode: null,
                    createdAt: noon - 12 * HOUR_MS + index,
                })),
        ),
        waterLog: days.flatMap(({ date, daysAgo, noon, noise }) =>
            Array.from({ length: daysAgo > 0 ? Math.round(5 + noise) : 2 }, (_, index) => ({
                id: `water-${date}-${index}`,
                date,
                ml: 500,
                createdAt: noon + (2 * index - 4) * HOUR_MS,
            })),
        ),
        fastingPlan: [DEFAULT_FASTING_PLAN],
        fast: days
            .filter(({ daysAgo }) => daysAgo % 3 === 1)
            .map(({ date, noon, noise }) => ({
                id: `fast-${date}`,
                date,
                startedAt: noon - Math.round((16.5 + noise) * HOUR_MS),
                endedAt: noon,
                goalH: 16,
            })),
        mealPlan: [
            {
                id: 'sample-meal-plan',
                name: inLanguage(['Lean week', 'Semana ligera', 'Semana leve'], language),
                days: Array.from({ length: 7 }, (_, weekday) =>
                    createMenu(weekday, language).map(({ moment, portion }) =>
                        plannedMealOf(portion, moment, false),
                    ),
                ),
                chosenAt: 1,
                locked: false,
            },
        ],
    };
};
