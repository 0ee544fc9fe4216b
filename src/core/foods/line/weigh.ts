import type { Edible, Serving } from '../food';
import { isPiece, type ServingUnit } from '../servingUnits';
import { ML_PER_FL_OZ, type Measure, type Size } from './unitWords';

/** An amount as it was typed, before the food is known. */
export interface Quantity {
    count?: number;
    measure?: Measure;
    size?: Size;
    /** The count is the middle of a range, such as 2–3. */
    isRange?: boolean;
    /** Only a little is meant, like the milk in a tea or the oil on a salad. */
    isAddition?: boolean;
}

export interface Amount {
    count: number;
    unit: Serving | 'g' | 'ml' | 'oz';
    grams: number;
}

export interface Weighed {
    amount: Amount;
    isAssumed?: boolean;
    doubt?: 'typicalSize' | 'assumedGrams';
}

const GRAMS_PER_OZ = 28.349523125;

const MEASURING_ML: Partial<Record<ServingUnit, number>> = { cup: 240, tbsp: 15, tsp: 5 };

const TYPICAL_ML: Partial<Record<ServingUnit, number>> = {
    splash: 15,
    heaped: 25,
    shot: 45,
    handful: 100,
    scoop: 120,
    ladle: 130,
    wineGlass: 150,
    glass: 250,
    mug: 300,
    bowl: 350,
    plate: 350,
    pint: 473,
};

/** Only for drinks: a can of beans or a bottle of oil has no usual size. */
const DRINK_ML: Partial<Record<ServingUnit, number>> = { can: 350, bottle: 500 };

/** What else people mean by a unit, where the food lacks it. */
const SAME_AS: Partial<Record<ServingUnit, ServingUnit[]>> = {
    piece: ['slice', 'leaf', 'serving'],
    chunk: ['slice', 'square', 'piece', 'fillet', 'steak', 'serving'],
    slice: ['chunk'],
    fillet: ['steak'],
    steak: ['fillet'],
    heaped: ['tbsp'],
    stick: ['piece', 'stalk'],
    scoop: ['ball'],
    ball: ['scoop', 'piece'],
    shot: ['scoop'],
    glass: ['wineGlass'],
    wineGlass: ['glass', 'shot'],
};

const SIZE_FACTORS: Record<Size, number> = { small: 0.7, medium: 1, large: 1.4 };

/** Past both of these, a bare number is a weight: "rice 150", but "30 almonds". */
export const MOST_COUNTED = { count: 19, grams: 600 };

const servingIn = ({ servings }: Edible, units: ServingUnit[]): Serving | undefined =>
    units.flatMap((unit) => servings.filter((serving) => serving.unit === unit))[0];

const pieceOf = ({ servings }: Edible) => servings.find(({ unit }) => isPiece(unit));

/** A piece of pizza or chocolate is a part of it, but a piece of fruit is all of it. */
const typedPieceOf = (food: Edible) =>
    food.servings[0].unit === 'slice'
        ? food.servings[0]
        : (servingIn(food, ['piece', 'square', 'chunk']) ?? pieceOf(food));

export const isDrink = (food: Edible) =>
    servingIn(food, ['glass', 'wineGlass', 'mug', 'shot']) !== undefined;

const servingsOf = (serving: Serving, count: number): Amount => ({
    count,
    unit: serving,
    grams: count * serving.grams,
});

const inGrams = (grams: number): Amount => ({ count: grams, unit: 'g', grams });

const byVolume = (ml: number, { gramsPerMl }: Edible): Weighed | null =>
    gramsPerMl === null ? null : { amount: { count: ml, unit: 'ml', grams: ml * gramsPerMl } };

const byUnit = (count: number, unit: ServingUnit, food: Edible): Weighed | null => {
    const serving =
        (unit === 'piece' ? typedPieceOf(food) : servingIn(food, [unit])) ??
        servingIn(food, SAME_AS[unit] ?? []);
    if (serving)
        return {
            amount: servingsOf(serving, count),
            isAssumed: serving.unit === 'serving' && unit !== 'serving',
        };
    if (unit === 'serving') return { amount: servingsOf(food.servings[0], count) };
    const measuringMl = MEASURING_ML[unit];
    if (measuringMl) return byVolume(count * measuringMl, food);
    const typicalMl = TYPICAL_ML[unit] ?? (isDrink(food) ? DRINK_ML[unit] : undefined);
    const typical = typicalMl ? byVolume(count * typicalMl, food) : null;
    return typical && { ...typical, doubt: 'typicalSize' };
};

const weighByCount = (count: number, food: Edible): Weighed => {
    // The "medium" serving of a drink is a cup size, which "a latte" does not imply.
    const piece = isDrink(food) ? undefined : pieceOf(food);
    const slice = food.servings[0].unit === 'serving' ? servingIn(food, ['slice']) : undefined;
    const amount = servingsOf(piece ?? slice ?? food.servings[0], count);
    const isWeight =
        food.isWeighed &&
        count > MOST_COUNTED.count &&
        (!piece || amount.grams > MOST_COUNTED.grams);
    return isWeight
        ? { amount: inGrams(count), doubt: 'assumedGrams' }
        : { amount, isAssumed: !piece };
};

const resized = (weighed: Weighed | null, size: Size = 'medium'): Weighed | null => {
    if (!weighed || size === 'medium') return weighed;
    const { count, unit, grams } = weighed.amount;
    const factor = SIZE_FACTORS[size];
    return {
        ...weighed,
        amount: { count: count * factor, unit, grams: grams * factor },
        doubt: 'typicalSize',
    };
};

/** `null` where the food cannot be measured in that unit. */
export const weigh = (quantity: Quantity, food: Edible): Weighed | null => {
    const { count = 1, measure, size, isAddition } = quantity;
    if (!measure) {
        const sized = size && servingIn(food, [size]);
        if (sized) return { amount: servingsOf(sized, count) };
        if (size || quantity.count !== undefined) return resized(weighByCount(count, food), size);
        const little = isAddition ? servingIn(food, ['splash']) : undefined;
        return { amount: servingsOf(little ?? food.servings[0], 1), isAssumed: true };
    }
    if (measure.kind === 'serving') return resized(byUnit(count, measure.unit, food), size);
    if (!food.isWeighed || measure.kind === 'kcal') return null;
    const namesake = measure.alsoMeans && servingIn(food, [measure.alsoMeans]);
    if (namesake) return { amount: servingsOf(namesake, count) };
    const total = count * measure.factor;
    if (measure.kind === 'g') return { amount: inGrams(total) };
    if (measure.kind === 'ml') return byVolume(total, food);
    const fluid =
        measure.factor === 1 && isDrink(food) ? byVolume(total * ML_PER_FL_OZ, food) : null;
    return {
        amount: { count: total, unit: 'oz', grams: fluid?.amount.grams ?? total * GRAMS_PER_OZ },
    };
};
