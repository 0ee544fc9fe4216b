import { clamp } from '../fields';
import type { LocalDate } from '../time/localDate';
import { toKg, type WeightUnit } from '../units';
import { KCAL_PER_GRAM, kcalOfNutrients, mapMacros } from './macros';
import { KCAL_PER_KG, maintenanceKcal, type Body } from './maintenance';
import { FOOD_LIMITS, type Macros, type Targets } from './records';

export type TargetValues = Omit<Targets, 'id'>;

/** In force until the user has targets of their own. */
export const DEFAULT_TARGETS: TargetValues = {
    kcalTarget: 2000,
    proteinG: 100,
    carbsG: 250,
    fatG: 67,
    waterMl: 2000,
    paceKgPerWeek: 0,
};

const FLOOR_KCAL = { female: 1200, male: 1500 };
const LEAST_SHARE_OF_EXPENDITURE = 0.7;
const ADULT_AGE = 18;
const UNDERWEIGHT_BMI = 18.5;
/** Weight above this index is mostly not muscle, and needs no more protein or water. */
const REFERENCE_BMI = 27;
const PROTEIN_G_PER_KG = { deficit: 2, otherwise: 1.6 };
const MOST_PROTEIN_SHARE = 0.35;
const FAT_SHARE = 0.28;
const WATER_ML_PER_KG = 33;
const PROPOSED_WATER_ML = { min: 1500, max: 4000 };
const AT_GOAL_KG = 1;

const toNearest = (value: number, step: number) => Math.round(value / step) * step;

/** `history` runs from the oldest to the newest. */
export const targetsOn = (history: readonly Targets[], date: LocalDate): TargetValues =>
    history.findLast(({ id }) => id <= date) ?? DEFAULT_TARGETS;

export const targetMacros = ({ kcalTarget, proteinG, carbsG, fatG }: TargetValues): Macros => ({
    kcal: kcalTarget,
    proteinG,
    carbsG,
    fatG,
});

/** The weekly weight change between two pace options. */
export const PACE_STEP_KG: Record<WeightUnit, number> = { kg: 0.25, lb: toKg(0.5, 'lb') };

/** The pace option of `unit` that is closest to `paceKgPerWeek`: 0.5 kg becomes 1 lb. */
export const roundPace = (paceKgPerWeek: number, unit: WeightUnit): number =>
    toNearest(paceKgPerWeek, PACE_STEP_KG[unit]);

/** A moderate pace in the direction of the goal weight. */
export const paceTowards = (weightKg: number, goalWeightKg: number | null): number => {
    if (goalWeightKg === null || Math.abs(goalWeightKg - weightKg) < AT_GOAL_KG) return 0;
    return goalWeightKg < weightKg ? -0.5 : 0.25;
};

export interface Proposal {
    targets: TargetValues;
    /** Why the calories are above what the pace asks for, if they are. */
    raisedBy: 'floor' | 'noDeficit' | null;
}

/** `expenditureKcal` is for a measured figure, which is better than the formula's. */
export const proposeTargets = (
    body: Body,
    paceKgPerWeek: number,
    expenditureKcal = maintenanceKcal(body),
): Proposal => {
    const heightSquared = (body.heightCm / 100) ** 2;
    const mayLose = body.ageYears >= ADULT_AGE && body.weightKg / heightSquared >= UNDERWEIGHT_BMI;
    const floorKcal = Math.max(
        FLOOR_KCAL[body.sex],
        expenditureKcal * (mayLose ? LEAST_SHARE_OF_EXPENDITURE : 1),
    );
    const wantedKcal = expenditureKcal + (paceKgPerWeek * KCAL_PER_KG) / 7;
    const kcalTarget = clamp(
        toNearest(Math.max(wantedKcal, floorKcal), 10),
        FOOD_LIMITS.kcalTarget,
    );

    const referenceKg = Math.min(body.weightKg, REFERENCE_BMI * heightSquared);
    const proteinG = Math.round(
        Math.min(
            referenceKg * PROTEIN_G_PER_KG[paceKgPerWeek < 0 ? 'deficit' : 'otherwise'],
            (kcalTarget * MOST_PROTEIN_SHARE) / KCAL_PER_GRAM.proteinG,
        ),
    );
    const fatG = Math.round((kcalTarget * FAT_SHARE) / KCAL_PER_GRAM.fatG);
    const carbsG = Math.round(
        (kcalTarget - kcalOfNutrients({ proteinG, fatG, carbsG: 0 })) / KCAL_PER_GRAM.carbsG,
    );
    const waterMl = clamp(toNearest(referenceKg * WATER_ML_PER_KG, 250), PROPOSED_WATER_ML);
    const reason = mayLose || paceKgPerWeek >= 0 ? 'floor' : 'noDeficit';

    return {
        targets: { kcalTarget, proteinG, carbsG, fatG, waterMl, paceKgPerWeek },
        raisedBy: wantedKcal < floorKcal ? reason : null,
    };
};

/** Uses the lower floor if `sex` is unknown. */
export const isBelowSafeFloor = (kcalTarget: number, sex: Body['sex'] | null): boolean =>
    kcalTarget < FLOOR_KCAL[sex ?? 'female'];

/** Scales protein, carbs and fat by one factor, so that their energy equals `macros.kcal`. */
export const fitMacrosToKcal = (macros: Macros): Macros => {
    const proportions = kcalOfNutrients(macros) > 0 ? macros : DEFAULT_TARGETS;
    const factor = macros.kcal / kcalOfNutrients(proportions);
    return mapMacros((key) =>
        key === 'kcal' ? macros.kcal : Math.round(proportions[key] * factor),
    );
};
