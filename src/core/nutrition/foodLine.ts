import { uniqBy } from 'es-toolkit';
import { NAME_MAX_LENGTH } from '../fields';
import type { Edible } from '../foods/food';
import { withFood, type LineItem } from '../foods/line/item';
import { truncateText } from '../text/truncateText';
import type { FoodLibrary } from './foodLibrary';
import { quickPortion } from './portions';
import { portionSchema, type Portion } from './records';

type LineItemOfKind<Kind> = Extract<LineItem, { kind: Kind }>;
export type NamedLineItem = LineItemOfKind<'food' | 'unread'>;
type Assumption = LineItemOfKind<'food'>['doubts'][number] | 'assumedAmount' | 'lastAmount';

/** The user's corrections. They are keyed by text, so edits elsewhere in the line preserve them. */
interface LineOverrides {
    foodsByTypedName: ReadonlyMap<string, Edible>;
    portionsByItemText: ReadonlyMap<string, Portion>;
}

export type ResolvedItem =
    | { item: LineItem; portion: Portion; assumptions: Assumption[] }
    | { item: NamedLineItem; portion: null; problem: LineItemOfKind<'unread'>['problem'] };

export const NO_OVERRIDES: LineOverrides = {
    foodsByTypedName: new Map(),
    portionsByItemText: new Map(),
};

const resolveItem = (library: FoodLibrary, item: NamedLineItem): ResolvedItem => {
    if (item.kind === 'unread') return { item, portion: null, problem: item.problem };

    const { count, measure, size, isAddition } = item.quantity;
    const hasQuantity = Boolean(count ?? measure ?? size ?? isAddition);
    const lastPortion = hasQuantity ? undefined : library.findLastPortion(item.food);
    if (lastPortion)
        return { item, portion: lastPortion, assumptions: [...item.doubts, 'lastAmount'] };

    const portion = library.createPortion(item.food, item.amount);
    if (!portionSchema.safeParse(portion).success)
        return { item, portion: null, problem: 'amountOutOfRange' };
    return {
        item,
        portion,
        assumptions: item.isAmountAssumed ? [...item.doubts, 'assumedAmount'] : item.doubts,
    };
};

/** Parses `text` into portions. `quickAddName` names an item that consists of calories only. */
export const resolveFoodLine = (
    library: FoodLibrary,
    text: string,
    overrides: LineOverrides,
    quickAddName: string,
): ResolvedItem[] =>
    library.readLine(text).map((parsedItem) => {
        const portionOverride = overrides.portionsByItemText.get(parsedItem.text);
        if (parsedItem.kind === 'quickAdd') {
            const name = truncateText(parsedItem.name ?? quickAddName, NAME_MAX_LENGTH);
            const portion = portionOverride ?? quickPortion(name, parsedItem.kcal);
            return { item: parsedItem, portion, assumptions: [] };
        }
        const foodOverride = overrides.foodsByTypedName.get(parsedItem.typedName);
        const item = foodOverride ? withFood(parsedItem, foodOverride) : parsedItem;
        return portionOverride
            ? { item, portion: portionOverride, assumptions: [] }
            : resolveItem(library, item);
    });

/** Up to `limit` candidate foods for `item`, each with a portion of the typed quantity. */
export const findFoodMatches = (library: FoodLibrary, item: NamedLineItem, limit: number) => {
    const searchResults = item.typedName ? library.search(item.typedName, limit) : [];
    // The parser's own choice stays first, so that an override does not reorder the results.
    const parsedFoods = library
        .readLine(item.text)
        .flatMap((parsedItem) => (parsedItem.kind === 'quickAdd' ? [] : (parsedItem.food ?? [])));
    const foods = uniqBy([...parsedFoods, ...searchResults, ...item.alternatives], ({ id }) => id);
    return foods.slice(0, limit).map((food) => ({
        food,
        isSelected: food.id === item.food?.id,
        portion: resolveItem(library, withFood(item, food)).portion ?? library.createPortion(food),
    }));
};

export const joinItemTexts = (items: readonly ResolvedItem[]): string =>
    items.map(({ item }) => item.text).join(', ');
