import { FOOD_LIMITS, type Macros } from '../../nutrition/records';
import { scaleMacros } from '../../nutrition/macros';
import type { Edible } from '../food';
import type { Match } from '../search/matcher';
import { weigh, type Amount, type Quantity, type Weighed } from './weigh';

/** A part of the line, from `start` up to `end`. */
interface Span {
    start: number;
    end: number;
    text: string;
}

interface Typed extends Span {
    /** The text without its amount. */
    typedName: string;
    quantity: Quantity;
    /** Other foods that it may mean, the likeliest first. */
    alternatives: Edible[];
}

interface FoodItem extends Typed {
    kind: 'food';
    food: Edible;
    amount: Amount;
    macros: Macros;
    /** The line gave no amount, or a number without saying of what. */
    isAmountAssumed: boolean;
    doubts: NonNullable<Match['doubt'] | Weighed['doubt']>[];
}

interface UnreadItem extends Typed {
    kind: 'unread';
    problem: 'unknownFood' | 'unknownUnit' | 'amountOutOfRange' | 'tooLong';
    food: Edible | null;
}

interface QuickAddItem extends Span {
    kind: 'quickAdd';
    name: string | null;
    kcal: number;
}

export type LineItem = FoodItem | QuickAddItem | UnreadItem;

/** The typed amount of a given food, such as the alternative that the user picked. */
export const withFood = (
    { start, end, text, typedName, quantity, alternatives }: Typed,
    food: Edible,
): FoodItem | UnreadItem => {
    const mention = {
        start,
        end,
        text,
        typedName,
        quantity,
        food,
        alternatives: alternatives.filter(({ id }) => id !== food.id),
    };
    const weighed = weigh(quantity, food);
    if (!weighed) return { ...mention, kind: 'unread', problem: 'unknownUnit' };
    const { amount, isAssumed = false, doubt } = weighed;
    const isInRange =
        amount.grams >= FOOD_LIMITS.grams.min && amount.grams <= FOOD_LIMITS.grams.max;
    if (!isInRange) return { ...mention, kind: 'unread', problem: 'amountOutOfRange' };
    return {
        ...mention,
        kind: 'food',
        amount,
        macros: scaleMacros(food.per100g, amount.grams / 100),
        isAmountAssumed: isAssumed || quantity.isRange === true,
        doubts: doubt ? [doubt] : [],
    };
};
