import { minBy, sortBy, uniqBy } from 'es-toolkit';
import { setImmediate } from 'node:timers/promises';
import { fitPortions } from '@src/core/coach/fitPortions';
import { getDishKey, getMenuKey, measureMenuError } from '@src/core/coach/menus';
import type { CoachPlan, Dish, Meal } from '@src/core/coach/plan';
import type { Questionnaire } from '@src/core/coach/questionnaire';
import { calculateMenuTargets, listMenuMoments } from '@src/core/coach/targets';
import type { Macros, Moment } from '@src/core/nutrition/records';
import { composeDishName } from './dishNames';
import { buildFoodShortlists, combineFoods, createDish } from './dishes';

const FALLBACK_DISH_COUNT = 20;
const SPARE_DISHES_PER_MOMENT = 5;

/** The cost of serving a dish, in descending order of what to avoid. */
const PENALTIES = { earlierServing: 100, fallbackDish: 20, sameMainFood: 10, sameSideFood: 1 };

interface Week {
    targets: Macros;
    modelDishes: Dish[];
    /** The model's dishes and the fallback dishes, for all moments. */
    candidates: Dish[];
    /** By dish key, how often the menus so far serve it. */
    servingCounts: Map<string, number>;
    menuKeys: Set<string>;
}

const listFallbackDishes = (moment: Moment, questionnaire: Questionnaire): Dish[] => {
    const { language } = questionnaire;
    return combineFoods(
        moment,
        buildFoodShortlists(moment, questionnaire),
        FALLBACK_DISH_COUNT,
    ).map((keys) => createDish(moment, composeDishName(keys, language), keys, language));
};

const countServings = (week: Week, dish: Dish) => week.servingCounts.get(getDishKey(dish)) ?? 0;

const calculatePenalty = (week: Week, dish: Dish, sameDayDishes: Dish[]) => {
    const sameDayFoodIds = sameDayDishes
        .filter(({ moment }) => moment !== dish.moment)
        .flatMap(({ foods }) => foods.map(({ foodId }) => foodId));
    const [isMainFoodRepeated, ...areSidesRepeated] = dish.foods.map(({ foodId }) =>
        sameDayFoodIds.includes(foodId),
    );
    return (
        countServings(week, dish) * PENALTIES.earlierServing +
        (week.modelDishes.includes(dish) ? 0 : PENALTIES.fallbackDish) +
        (isMainFoodRepeated ? PENALTIES.sameMainFood : 0) +
        areSidesRepeated.filter(Boolean).length * PENALTIES.sameSideFood
    );
};

const measureError = (week: Week, menu: Meal[]) =>
    week.menuKeys.has(getMenuKey(menu)) ? Infinity : measureMenuError(menu, week.targets);

/** Replaces one dish: the least penalised replacement that makes `menu` valid, else the closest. */
const repairMenu = (week: Week, menu: Meal[]): Meal[] => {
    let closest = { menu, error: measureError(week, menu) };
    const replacements = week.candidates.map((dish) => ({
        dish,
        penalty: calculatePenalty(week, dish, menu),
    }));
    for (const { dish } of sortBy(replacements, ['penalty'])) {
        const repaired = fitPortions(
            menu.map((meal) => (meal.moment === dish.moment ? dish : meal)),
            week.targets,
        );
        const error = measureError(week, repaired);
        if (error === 0) return repaired;
        if (error < closest.error) closest = { menu: repaired, error };
    }
    return closest.menu;
};

const assembleMenu = async (week: Week): Promise<Meal[] | null> => {
    const dishes: Dish[] = [];
    for (const moment of listMenuMoments(week.targets.kcal)) {
        const dish = minBy(
            week.candidates.filter((candidate) => candidate.moment === moment),
            (candidate) => calculatePenalty(week, candidate, dishes),
        );
        if (!dish) return null;
        dishes.push(dish);
    }

    let menu = fitPortions(dishes, week.targets);
    while (measureError(week, menu) > 0) {
        // A repair can fit over a hundred menus, so other requests run between repairs.
        await setImmediate();
        const repaired = repairMenu(week, menu);
        if (repaired === menu) return null;
        menu = repaired;
    }
    return menu;
};

/**
 * Distributes `modelDishes` over seven days and sets their portions. Fallback dishes replace those
 * with which a day cannot meet its targets. Returns `null` if the allowed foods cannot meet them.
 */
export const assembleMenus = async (
    modelDishes: Dish[],
    questionnaire: Questionnaire,
): Promise<Pick<CoachPlan, 'menus' | 'spareDishes'> | null> => {
    const targets = calculateMenuTargets(questionnaire);
    const candidatesByMoment = listMenuMoments(targets.kcal).map((moment) =>
        uniqBy(
            [
                ...modelDishes.filter((dish) => dish.moment === moment),
                ...listFallbackDishes(moment, questionnaire),
            ],
            getDishKey,
        ),
    );
    const week: Week = {
        targets,
        modelDishes,
        candidates: candidatesByMoment.flat(),
        servingCounts: new Map(),
        menuKeys: new Set(),
    };

    const menus: Meal[][] = [];
    while (menus.length < 7) {
        const menu = await assembleMenu(week);
        if (!menu) return null;
        menus.push(menu);
        week.menuKeys.add(getMenuKey(menu));
        for (const meal of menu)
            week.servingCounts.set(getDishKey(meal), countServings(week, meal) + 1);
    }

    const spareDishes = candidatesByMoment.flatMap((dishes) =>
        dishes.filter((dish) => countServings(week, dish) === 0).slice(0, SPARE_DISHES_PER_MOMENT),
    );
    return { menus, spareDishes };
};
