import { sumBy } from 'es-toolkit';
import fc from 'fast-check';
import { catalogueEntries } from '@catalogue/exercises/entries';
import { listFoods } from '@catalogue/foods/foods';
import { toPlannedMeal } from '@src/core/coach/menus';
import type { CoachPlan } from '@src/core/coach/plan';
import {
    BASE_STYLES,
    COACH_EQUIPMENT,
    EQUIPMENT_PRESETS,
    GOALS,
    SESSION_MINUTES,
    STYLES,
} from '@src/core/coach/questionnaire';
import { STAPLES } from '@src/core/coach/staples';
import { JOINTS, LEVELS } from '@src/core/exercises/taxonomy';
import { ALLERGENS, DIETS } from '@src/core/foods/food';
import { LANGUAGES } from '@src/core/language';
import { plannedMealSchema } from '@src/core/nutrition/records';
import { programmeSchema } from '@src/core/routines/routine';
import { planOf } from '@src/core/timer/plan';

export const exercisesById = new Map(catalogueEntries.map((entry) => [entry.id, entry]));
const foodsById = new Map(listFoods('en').map((food) => [food.id, food]));

const oneRepMax = fc.option(fc.integer({ min: 20, max: 400 }));

export const questionnaires = fc.record({
    goal: fc.constantFrom(...GOALS),
    level: fc.constantFrom(...LEVELS),
    weekdays: fc.subarray([0, 1, 2, 3, 4, 5, 6], { minLength: 1 }),
    sessionMinutes: fc.constantFrom(...SESSION_MINUTES),
    equipment: fc.oneof(
        fc.constantFrom(COACH_EQUIPMENT, ...Object.values(EQUIPMENT_PRESETS)),
        fc.subarray(COACH_EQUIPMENT),
    ),
    injuries: fc.oneof(fc.constant([]), fc.subarray([...JOINTS])),
    diet: fc.constantFrom(...DIETS),
    allergens: fc.oneof(fc.constantFrom([], ['nuts', 'peanut']), fc.subarray([...ALLERGENS])),
    excludedFoods: fc.subarray(['pork', 'beef', 'tuna', 'tempeh', 'mushrooms', 'kiwi', 'pasta']),
    style: fc.constantFrom(...STYLES),
    hybridStyles: fc.subarray([...BASE_STYLES], { minLength: 2, maxLength: 3 }),
    oneRepMaxesKg: fc.record({ squat: oneRepMax, bench: oneRepMax, deadlift: oneRepMax }),
    language: fc.constantFrom(...LANGUAGES),
    units: fc.constantFrom('kg', 'lb'),
    kcalTarget: fc.oneof(fc.constantFrom(1400, 4000), fc.integer({ min: 1400, max: 4000 })),
    proteinG: fc.integer({ min: 40, max: 260 }),
});

const listSessionViolations = ({ sessions, questionnaire }: CoachPlan) =>
    sessions.flatMap((session) => {
        const exercises = session.items.map(({ exerciseId }) => exercisesById.get(exerciseId));
        const ownedEquipment = ['bodyweight', ...questionnaire.equipment];
        const minutes = planOf(session).totalMs / 60_000;
        return [
            !programmeSchema.safeParse(session).success && 'invalid routine',
            session.name.startsWith('Core') &&
                questionnaire.injuries.length === 0 &&
                'low-strain session without an injury',
            (minutes > questionnaire.sessionMinutes || minutes < 10) &&
                `${session.name} lasts ${minutes} min`,
            exercises.some(({ equipment }) =>
                equipment.some((name) => !ownedEquipment.includes(name)),
            ) && 'missing equipment',
            exercises.some(({ strains }) =>
                strains.some((joint) => questionnaire.injuries.includes(joint)),
            ) && 'strained injury',
        ];
    });

const listMenuViolations = ({ menus, questionnaire, targets }: CoachPlan) =>
    menus.flatMap((menu) => {
        const portions = menu
            .flatMap(({ foods }) => foods)
            .map(({ foodId, grams }) => ({ ...foodsById.get(foodId), grams }));
        const sumNutrient = (key: string) =>
            sumBy(portions, ({ per100g, grams }) => (per100g[key] * grams) / 100);
        const excludedIds = questionnaire.excludedFoods.map((key) => STAPLES[key].foodId);
        return [
            menu.some((meal) => !plannedMealSchema.safeParse(toPlannedMeal(meal)).success) &&
                'invalid meal',
            Math.abs(sumNutrient('kcal') / questionnaire.kcalTarget - 1) > 0.05 &&
                'calories off target',
            Math.abs(sumNutrient('proteinG') / targets.proteinG - 1) > 0.1 && 'protein off target',
            portions.some(
                ({ grams, per100g }) =>
                    grams < 5 || grams > 500 || (per100g.kcal * grams) / 100 > 600,
            ) && 'implausible portion',
            portions.some(({ diet }) => DIETS.indexOf(diet) > DIETS.indexOf(questionnaire.diet)) &&
                'wrong diet',
            portions.some(({ allergens }) =>
                allergens.some((name) => questionnaire.allergens.includes(name)),
            ) && 'allergen',
            portions.some(({ id }) => excludedIds.includes(id)) && 'excluded food',
            menu.some(
                ({ name, foods }) =>
                    /chicken/i.test(name) &&
                    !foods.some(({ foodId }) => foodId === STAPLES.chicken.foodId),
            ) && 'misleading name',
        ];
    });

/** Checks `plan` against the catalogue and the food table, independently of the server's validation. */
export const listViolations = (plan: CoachPlan) => {
    const menuKeys = plan.menus.map((menu) =>
        menu.map(({ foods }) => foods.map(({ foodId }) => foodId).sort()).join(),
    );
    const weekdays = plan.sessions.map(({ weekday }) => weekday).sort();
    return [
        new Set(menuKeys).size !== 7 && 'repeated menu',
        weekdays.join() !== [...plan.questionnaire.weekdays].sort().join() && 'wrong weekdays',
        ...listSessionViolations(plan),
        ...listMenuViolations(plan),
    ].filter(Boolean);
};
