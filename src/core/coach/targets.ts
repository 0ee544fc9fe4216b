import { sumBy } from 'es-toolkit';
import { clamp } from '../fields';
import { KCAL_PER_GRAM, kcalOfNutrients } from '../nutrition/macros';
import type { Body } from '../nutrition/maintenance';
import type { Macros, Moment } from '../nutrition/records';
import { proposeTargets, roundPace, type TargetValues } from '../nutrition/targets';
import type { WeightUnit } from '../units';
import { COACH_LIMITS, type Answers, type Goal, type Questionnaire } from './questionnaire';

const PACE_KG_PER_WEEK: Record<Goal, number> = {
    buildMuscle: 0.25,
    loseFat: -0.5,
    gainStrength: 0,
    improveFitness: 0,
};

/** Menus with a protein in every meal do not go below this share of energy. */
const MIN_PROTEIN_SHARE = 0.205;
const MAX_PROTEIN_G = 240;
const FAT_SHARE = 0.28;

export const getGoalPace = (goal: Goal, unit: WeightUnit): number =>
    roundPace(PACE_KG_PER_WEEK[goal], unit);

/** Energy and protein for `paceKgPerWeek`. Without `body`, the current targets are kept. */
export const suggestIntake = (paceKgPerWeek: number, body: Body | null, current: TargetValues) => {
    const { kcalTarget, proteinG } = body ? proposeTargets(body, paceKgPerWeek).targets : current;
    return { kcalTarget: clamp(kcalTarget, COACH_LIMITS.kcalTarget), proteinG };
};

/** The largest share of energy from protein that the allowed foods supply in normal portions. */
const getMaxProteinShare = ({ diet, allergens }: Answers): number => {
    const hasMeatOrFish =
        diet === 'meat' || (diet === 'pescatarian' && !allergens.includes('fish'));
    const hasDairy = diet !== 'vegan' && !allergens.includes('dairy');
    const hasSoy = !allergens.includes('soy');
    if (hasMeatOrFish) return 0.35;
    if (hasSoy) return 0.27;
    return hasDairy ? 0.23 : 0.17;
};

export const calculateMenuTargets = (questionnaire: Questionnaire): Macros => {
    const kcal = questionnaire.kcalTarget;
    const toProteinG = (share: number) => Math.round((kcal * share) / KCAL_PER_GRAM.proteinG);
    const proteinG = Math.min(
        Math.max(questionnaire.proteinG, toProteinG(MIN_PROTEIN_SHARE)),
        toProteinG(getMaxProteinShare(questionnaire)),
        MAX_PROTEIN_G,
    );
    const fatG = Math.round((kcal * FAT_SHARE) / KCAL_PER_GRAM.fatG);
    const carbsKcal = kcal - kcalOfNutrients({ proteinG, fatG, carbsG: 0 });
    return { kcal, proteinG, fatG, carbsG: Math.round(carbsKcal / KCAL_PER_GRAM.carbsG) };
};

/** A higher `dayKcal` adds snacks, so that no meal becomes too large. */
export const listMenuMoments = (dayKcal: number): Moment[] => {
    if (dayKcal < 2200) return ['breakfast', 'lunch', 'afternoonSnack', 'dinner'];
    if (dayKcal < 3100) return ['breakfast', 'midMorning', 'lunch', 'afternoonSnack', 'dinner'];
    return ['breakfast', 'midMorning', 'lunch', 'afternoonSnack', 'dinner', 'lateSnack'];
};

/** Meal sizes relative to a snack. */
const MEAL_WEIGHTS: Partial<Record<Moment, number>> = { breakfast: 1.8, lunch: 2.4, dinner: 2.2 };

export const calculateMealKcal = (moment: Moment, dayKcal: number): number => {
    const getWeight = (name: Moment) => MEAL_WEIGHTS[name] ?? 1;
    return (dayKcal * getWeight(moment)) / sumBy(listMenuMoments(dayKcal), getWeight);
};
