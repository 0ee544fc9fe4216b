export const WEIGHT_UNITS = ['kg', 'lb'] as const;
export type WeightUnit = (typeof WEIGHT_UNITS)[number];

const KG_PER: Record<WeightUnit, number> = { kg: 1, lb: 0.45359237 };

export const roundTo = (value: number, decimals: number): number =>
    Math.round(value * 10 ** decimals) / 10 ** decimals;

/** Unrounded, so that a weight reads back as it was typed. */
export const toKg = (value: number, unit: WeightUnit): number => value * KG_PER[unit];

export const fromKg = (kg: number, unit: WeightUnit): number => roundTo(kg / KG_PER[unit], 2);

/** From this value up, a converted load has no decimals. */
const MIN_WHOLE_LOAD = 20;

/** A weight that was typed in `unit` has at most two decimals in it. */
const isConverted = (kg: number, unit: WeightUnit) =>
    roundTo(kg / KG_PER[unit], 6) !== fromKg(kg, unit);

/** A body weight as it was typed, or with one decimal if it was typed in the other unit. */
export const toDisplayWeight = (kg: number, unit: WeightUnit): number =>
    isConverted(kg, unit) ? roundTo(kg / KG_PER[unit], 1) : fromKg(kg, unit);

/** A lifted weight as it was typed, or as lifters convert it: 60 kg is 132 lb, 2.5 kg is 5.5 lb. */
export const toDisplayLoad = (kg: number, unit: WeightUnit): number => {
    const load = kg / KG_PER[unit];
    if (isConverted(kg, unit) && load >= MIN_WHOLE_LOAD) return Math.round(load);
    return toDisplayWeight(kg, unit);
};

/** The next multiple of `step` above `value`, or below it if `step` is negative. */
export const stepToMultiple = (value: number, step: number): number => {
    // Rounding removes the floating-point error of quotients such as 82.1 / 0.1.
    const stepCount = Math.floor(roundTo(value / step, 6));
    return roundTo(stepCount * step + step, 6);
};
