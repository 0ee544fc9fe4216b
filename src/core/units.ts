export const WEIGHT_UNITS = ['kg', 'lb'] as const;
export type WeightUnit = (typeof WEIGHT_UNITS)[number];

const KG_PER: Record<WeightUnit, number> = { kg: 1, lb: 0.45359237 };

export const roundTo = (value: number, decimals: number): number =>
    Math.round(value * 10 ** decimals) / 10 ** decimals;

/** Unrounded, so that a weight reads back as it was typed. */
export const toKg = (value: number, unit: WeightUnit): number => value * KG_PER[unit];

export const fromKg = (kg: number, unit: WeightUnit): number => roundTo(kg / KG_PER[unit], 2);
