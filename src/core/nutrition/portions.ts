import { uniqBy } from 'es-toolkit';
import { clamp, type Range } from '../fields';
import type { Edible } from '../foods/food';
import type { Amount } from '../foods/line/weigh';
import { toKg, type WeightUnit } from '../units';
import { mapMacros, scaleMacros } from './macros';
import { FOOD_LIMITS, type Portion } from './records';

export type MeasureUnit = NonNullable<Portion['serving']>['unit'] | 'g';

/** Something to count a food in, and what one of it weighs. */
export interface Measure {
    unit: MeasureUnit;
    grams: number;
}

export const GRAM: Measure = { unit: 'g', grams: 1 };
const OUNCE: Measure = { unit: 'oz', grams: (toKg(1, 'lb') * 1000) / 16 };

/** The portion alone, without whatever else its record holds. */
export const toPortion = (record: Portion): Portion => ({
    name: record.name,
    grams: record.grams,
    serving: record.serving,
    foodId: record.foodId,
    ...mapMacros((key) => record[key]),
});

export const portionOf = (
    food: Edible,
    { count, unit, grams }: Amount = {
        count: 1,
        unit: food.servings[0],
        grams: food.servings[0].grams,
    },
): Portion => ({
    name: food.name,
    grams: food.isWeighed ? grams : null,
    serving: unit === 'g' ? null : { count, unit: typeof unit === 'string' ? unit : unit.unit },
    foodId: food.id,
    ...scaleMacros(food.per100g, grams / 100),
});

export const quickPortion = (name: string, kcal: number): Portion => ({
    name,
    grams: null,
    serving: null,
    foodId: null,
    ...mapMacros((key) => (key === 'kcal' ? kcal : 0)),
});

/** How a portion is counted. One of unknown weight is a number of servings of nominal weight. */
export const amountOf = ({ grams, serving }: Portion): { count: number; measure: Measure } => {
    if (grams !== null && !serving) return { count: grams, measure: GRAM };
    const { count, unit } = serving ?? { count: 1, unit: 'serving' };
    return { count, measure: { unit, grams: grams === null ? 1 : grams / count } };
};

/** The units other than grams that `portion` can be entered in. `food` adds its servings. */
export const listHouseholdMeasures = (
    portion: Portion,
    food?: Edible,
    weightUnit?: WeightUnit,
): Measure[] => {
    const { measure } = amountOf(portion);
    if (portion.grams === null) return [measure];
    const servings = food?.isWeighed ? food.servings : [];
    const measures = [measure, ...servings, ...(weightUnit === 'lb' ? [OUNCE] : [])];
    return uniqBy(measures, ({ unit }) => unit).filter(({ unit }) => unit !== 'g');
};

/** The range of counts of `measure` that keeps `portion` within `FOOD_LIMITS`. */
export const getCountRange = (portion: Portion, measure: Measure): Range => {
    const { grams, kcal, macroG, servingCount, servings } = FOOD_LIMITS;
    const unitPortion = withAmount(portion, 1, measure);
    const maxCount = Math.min(
        unitPortion.grams === null ? servings.max : grams.max / unitPortion.grams,
        servingCount.max,
        kcal.max / unitPortion.kcal,
        macroG.max / Math.max(unitPortion.proteinG, unitPortion.carbsG, unitPortion.fatG),
    );
    const minCount = unitPortion.grams === null ? servingCount.min : grams.min / unitPortion.grams;
    return { min: Math.ceil(minCount * 100) / 100, max: Math.floor(maxCount) };
};

/** Scales the portion's own figures, so correcting a food later never rewrites what was eaten. */
export const withAmount = (portion: Portion, count: number, { unit, grams }: Measure): Portion => {
    const before = amountOf(portion);
    return {
        ...portion,
        ...scaleMacros(portion, (count * grams) / (before.count * before.measure.grams)),
        grams: portion.grams === null ? null : count * grams,
        serving: unit === 'g' ? null : { count, unit },
    };
};

/** For a part of a dish. A pinch of salt in half the dish stays at the least that can be kept. */
export const scalePortion = (portion: Portion, factor: number): Portion => {
    const { count, measure } = amountOf(portion);
    const { grams, serving, ...scaled } = withAmount(portion, count * factor, measure);
    return {
        ...scaled,
        grams: grams === null ? null : clamp(grams, FOOD_LIMITS.grams),
        serving: serving && { ...serving, count: clamp(serving.count, FOOD_LIMITS.servingCount) },
    };
};

/** How many times larger a portion has become. */
export const sizeRatio = (before: Portion, after: Portion): number => {
    const [from, to] = [amountOf(before), amountOf(after)];
    return (to.count * to.measure.grams) / (from.count * from.measure.grams);
};
