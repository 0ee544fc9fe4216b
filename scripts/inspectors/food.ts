import { listFoods } from '@catalogue/foods/foods';
import { createFoodFinder } from '@src/core/foods/finder';
import type { LineItem } from '@src/core/foods/line/item';
import { openFoodTable, packFoods } from '@src/core/foods/table';
import { LANGUAGES, languageSchema } from '@src/core/language';
import { roundTo } from '@src/core/units';

const summarise = (item: LineItem) => {
    switch (item.kind) {
        case 'food': {
            const { name } = item.food;
            const [grams, kcal] = [roundTo(item.amount.grams, 1), roundTo(item.macros.kcal, 1)];
            const doubts = [...item.doubts, ...(item.isAmountAssumed ? ['assumedAmount'] : [])];
            return { name, grams, kcal, ...(doubts.length > 0 && { doubts }) };
        }
        case 'quickAdd':
            return { name: item.name, grams: null, kcal: item.kcal };
        case 'unread':
            return { name: null, grams: null, kcal: null, text: item.text, problem: item.problem };
    }
};

export const inspect = ([code, ...lines]: string[]) => {
    const { data: language } = languageSchema.safeParse(code);
    if (!language || lines.length === 0)
        throw new Error(`Usage: inspect food <${LANGUAGES.join('|')}> LINE...`);
    const { readLine } = createFoodFinder(openFoodTable(packFoods(listFoods(language), language)));
    return lines.map((line) => readLine(line).map(summarise));
};
