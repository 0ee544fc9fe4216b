import { listFoods } from '@catalogue/foods/foods';
import { createFoodFinder } from '@src/core/foods/finder';
import { openFoodTable, packFoods } from '@src/core/foods/table';
import { memoize } from 'es-toolkit';

/** Through JSON, as the app gets it. */
export const tableIn = memoize((language) =>
    openFoodTable(JSON.parse(JSON.stringify(packFoods(listFoods(language), language)))),
);

export const finderIn = memoize((language) => createFoodFinder(tableIn(language)));

export const foodNamed = (name, language = 'en') =>
    tableIn(language).foods.find((food) => food.name === name);

/** A line's items in short: "~" marks an assumed amount, and doubts follow in brackets. */
export const inShort = (items) =>
    items
        .map((item) => {
            if (item.kind === 'unread') return `${item.problem}: ${item.text}`;
            if (item.kind === 'quickAdd')
                return `${item.name ?? 'quick add'} ${Math.round(item.kcal)} kcal`;
            const grams = `${item.isAmountAssumed ? '~' : ''}${Math.round(item.amount.grams)}`;
            return [item.food.name, grams, ...item.doubts.map((doubt) => `[${doubt}]`)].join(' ');
        })
        .join(' + ');
