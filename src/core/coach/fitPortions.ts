import { sortBy } from 'es-toolkit';
import { clamp } from '../fields';
import type { Macros } from '../nutrition/records';
import type { Dish, Meal, MenuFood } from './plan';
import { calculateMealKcal } from './targets';

/** One squared term of the objective. `error` is relative: `actual / target - 1`. */
interface Term {
    weight: number;
    error: number;
}

interface Variable {
    food: MenuFood;
    grams: number;
    /** The change in each term's error per gram. */
    slopes: { term: Term; slope: number }[];
}

const WEIGHTS = {
    dayKcal: 300,
    dayProtein: 100,
    dayFat: 6,
    mealKcal: 8,
    mealProtein: 1,
    typicalPortion: 0.4,
};
const INITIAL_SWEEP_COUNT = 60;
const SWEEPS_PER_ROUNDING = 3;

/** The meal sizes at which a food's typical portion is its minimum and its maximum. */
const MEAL_KCAL_RANGE = { min: 100, max: 1100 };

const createTerm = (weight: number): Term => ({ weight, error: -1 });

const calculateTypicalGrams = ({ portionG }: MenuFood, mealKcal: number) => {
    const { min, max } = MEAL_KCAL_RANGE;
    const share = (clamp(mealKcal, MEAL_KCAL_RANGE) - min) / (max - min);
    return portionG.min + share * (portionG.max - portionG.min);
};

const setGrams = (variable: Variable, grams: number) => {
    const boundedGrams = clamp(grams, variable.food.portionG);
    for (const { term, slope } of variable.slopes)
        term.error += slope * (boundedGrams - variable.grams);
    variable.grams = boundedGrams;
};

const runCoordinateDescent = (variables: Variable[], sweepCount: number) => {
    for (let sweep = 0; sweep < sweepCount; sweep++) {
        for (const variable of variables) {
            let gradient = 0;
            let curvature = 0;
            for (const { term, slope } of variable.slopes) {
                gradient += term.weight * slope * term.error;
                curvature += term.weight * slope * slope;
            }
            setGrams(variable, variable.grams - gradient / curvature);
        }
    }
};

/** Rounds the coarsest foods first, so that the finer ones absorb the rounding error. */
const roundToSteps = (variables: Variable[]) => {
    const coarsestFirst = sortBy(variables, [
        ({ food }) => -food.portionG.step * food.per100g.kcal,
    ]);
    coarsestFirst.forEach((variable, index) => {
        const { step } = variable.food.portionG;
        setGrams(variable, Math.round(variable.grams / step) * step);
        runCoordinateDescent(coarsestFirst.slice(index + 1), SWEEPS_PER_ROUNDING);
    });
};

/**
 * Sets the portions of one day's `dishes` by bounded least squares against `targets`. The result
 * can still miss the targets; check it with `measureMenuError`.
 */
export const fitPortions = (dishes: readonly Dish[], targets: Macros): Meal[] => {
    const dayKcal = createTerm(WEIGHTS.dayKcal);
    const dayProtein = createTerm(WEIGHTS.dayProtein);
    const dayFat = createTerm(WEIGHTS.dayFat);

    const meals = dishes.map((dish) => {
        const mealKcal = createTerm(WEIGHTS.mealKcal);
        const mealProtein = createTerm(WEIGHTS.mealProtein);
        const mealTargetKcal = calculateMealKcal(dish.moment, targets.kcal);
        const mealTargetProteinG = (targets.proteinG * mealTargetKcal) / targets.kcal;
        const variables = dish.foods.map((food) => {
            const { kcal, proteinG, fatG } = food.per100g;
            const typicalGrams = calculateTypicalGrams(food, mealTargetKcal);
            const slopes = [
                { term: dayKcal, slope: kcal / 100 / targets.kcal },
                { term: dayProtein, slope: proteinG / 100 / targets.proteinG },
                { term: dayFat, slope: fatG / 100 / targets.fatG },
                { term: mealKcal, slope: kcal / 100 / mealTargetKcal },
                { term: mealProtein, slope: proteinG / 100 / mealTargetProteinG },
                { term: createTerm(WEIGHTS.typicalPortion), slope: 1 / typicalGrams },
            ];
            const variable = { food, grams: 0, slopes };
            setGrams(variable, typicalGrams);
            return variable;
        });
        return { dish, variables };
    });

    const allVariables = meals.flatMap(({ variables }) => variables);
    runCoordinateDescent(allVariables, INITIAL_SWEEP_COUNT);
    roundToSteps(allVariables);

    return meals.map(({ dish, variables }) => ({
        ...dish,
        foods: variables.map(({ food, grams }) => ({ ...food, grams })),
    }));
};
