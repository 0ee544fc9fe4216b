import type { Food } from '@src/core/foods/food';
import type { Language } from '@src/core/language';
import { composedFoods } from './composedFoods';
import { alcohol } from './groups/alcohol';
import { brazilianDishes } from './groups/brazilianDishes';
import { breads } from './groups/breads';
import { cakes } from './groups/cakes';
import { cereals } from './groups/cereals';
import { cheeses } from './groups/cheeses';
import { condiments } from './groups/condiments';
import { curedMeats } from './groups/curedMeats';
import { dairy } from './groups/dairy';
import { desserts } from './groups/desserts';
import { dishes } from './groups/dishes';
import { eggs } from './groups/eggs';
import { fastFood } from './groups/fastFood';
import { fats } from './groups/fats';
import { fish } from './groups/fish';
import { fruits } from './groups/fruits';
import { grains } from './groups/grains';
import { hotDrinks } from './groups/hotDrinks';
import { latinDishes } from './groups/latinDishes';
import { legumes } from './groups/legumes';
import { meats } from './groups/meats';
import { nuts } from './groups/nuts';
import { poultry } from './groups/poultry';
import { salads } from './groups/salads';
import { sandwiches } from './groups/sandwiches';
import { snacks } from './groups/snacks';
import { softDrinks } from './groups/softDrinks';
import { soups } from './groups/soups';
import { supplements } from './groups/supplements';
import { sweets } from './groups/sweets';
import { vegetables } from './groups/vegetables';
import { parseRow } from './row';

const GROUPS = [
    eggs,
    grains,
    cereals,
    breads,
    poultry,
    meats,
    curedMeats,
    fish,
    dairy,
    cheeses,
    fruits,
    vegetables,
    legumes,
    nuts,
    fats,
    supplements,
    hotDrinks,
    softDrinks,
    alcohol,
    condiments,
    sweets,
    desserts,
    cakes,
    snacks,
    sandwiches,
    fastFood,
    latinDishes,
    brazilianDishes,
    dishes,
    salads,
    soups,
];

const splitRows = (table: string) => table.trim().split('\n');

export const listFoods = (language: Language): Food[] => {
    const sourceFoods = GROUPS.flatMap(splitRows).map((row) => parseRow(row, language));
    const mixtures = splitRows(composedFoods).map((row) => parseRow(row, language, sourceFoods));
    return [...sourceFoods, ...mixtures];
};
