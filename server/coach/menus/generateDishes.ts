import { uniq, upperFirst } from 'es-toolkit';
import { z } from 'zod';
import type { Dish } from '@src/core/coach/plan';
import type { Questionnaire } from '@src/core/coach/questionnaire';
import { FOOD_ROLES, type FoodRole } from '@src/core/coach/staples';
import type { Range } from '@src/core/fields';
import type { Language } from '@src/core/language';
import { isMainMeal } from '@src/core/nutrition/moments';
import type { Moment } from '@src/core/nutrition/records';
import { ModelError, type ModelContext } from '../../ai/model/model';
import { createTextSchema, LANGUAGE_NAMES, queryModel } from '../../ai/model/queryModel';
import { composeDishName, mentionsAbsentFood } from './dishNames';
import { buildFoodShortlists, createDish, type FoodsByRole } from './dishes';

export interface DishesInput {
    language: Language;
    meal: Moment;
    shortlists: FoodsByRole;
}

const DISH_COUNT = 7;
/** With at least this many valid dishes, code supplies the rest instead of asking again. */
const MIN_VALID_DISH_COUNT = 4;

const MAIN_MEAL_FOOD_COUNTS: Record<FoodRole, Range> = {
    protein: { min: 1, max: 2 },
    starch: { min: 1, max: 1 },
    produce: { min: 1, max: 2 },
    fat: { min: 1, max: 1 },
};
const SNACK_FOOD_COUNTS: Record<FoodRole, Range> = {
    protein: { min: 0, max: 2 },
    starch: { min: 0, max: 1 },
    produce: { min: 1, max: 1 },
    fat: { min: 0, max: 1 },
};

const buildInstructions = (language: Language) =>
    [
        `You are a sports dietitian. Propose ${DISH_COUNT} different, simple dishes for "meal", one for each day of a week.`,
        'Build each only from the keys in "shortlists", in combinations that people really eat. Include a protein whenever you can.',
        'Vary the proteins, fruit and vegetables. Use red meat, tuna and protein powder at most twice each.',
        `Give each dish a short, appetising name in ${LANGUAGE_NAMES[language]} that mentions no food outside the dish, except herbs and spices.`,
        'Give no quantities: they are calculated afterwards.',
    ].join('\n');

const createDishSchema = ({ meal, shortlists }: DishesInput) => {
    const counts = isMainMeal(meal) ? MAIN_MEAL_FOOD_COUNTS : SNACK_FOOD_COUNTS;
    const roleSchemas = FOOD_ROLES.filter((role) => shortlists[role].length > 0).map(
        (role) =>
            [
                role,
                z.array(z.enum(shortlists[role])).min(counts[role].min).max(counts[role].max),
            ] as const,
    );
    return z.object({
        foods: z.object(Object.fromEntries(roleSchemas)),
        name: createTextSchema(80),
    });
};

/** The model's dishes for `moment`. Invalid ones are dropped, and misleading names are replaced. */
export const generateDishes = (
    context: ModelContext,
    moment: Moment,
    questionnaire: Questionnaire,
): Promise<Dish[]> => {
    const { language } = questionnaire;
    const input: DishesInput = {
        language,
        meal: moment,
        shortlists: buildFoodShortlists(moment, questionnaire),
    };
    const dishSchema = createDishSchema(input);
    const outputSchema = z.object({ dishes: z.array(dishSchema).length(DISH_COUNT) });

    const parseDishes = (output: unknown) => {
        const { dishes } = z.object({ dishes: z.array(z.unknown()) }).parse(output);
        const validDishes = dishes
            .slice(0, DISH_COUNT)
            .flatMap((dish) => dishSchema.safeParse(dish).data ?? []);
        if (validDishes.length < MIN_VALID_DISH_COUNT)
            throw new ModelError(
                'invalidOutput',
                `Only ${validDishes.length} of ${DISH_COUNT} dishes match the schema and the shortlists.`,
            );
        return validDishes.map(({ name, foods }) => {
            const keys = uniq(Object.values(foods).flat());
            const checkedName = mentionsAbsentFood(name, keys, language)
                ? composeDishName(keys, language)
                : upperFirst(name);
            return createDish(moment, checkedName, keys, language);
        });
    };

    return queryModel(
        context,
        {
            task: 'dishes',
            instructions: buildInstructions(language),
            input,
            outputSchema,
            maxOutputTokens: 1200,
        },
        parseDishes,
    );
};
