import type { CustomExercise } from '../exercises/customExercise';
import type { Portion } from '../nutrition/records';
import type { Routine } from '../routines/routine';
import { Refused } from '../transfer/refusal';
import type { PackageRecords } from './manifest';

export const exerciseIdsOf = (routines: readonly Routine[]): Set<string> =>
    new Set(routines.flatMap(({ items }) => items.map(({ exerciseId }) => exerciseId)));

/** Why a routine cannot be shared: its own lock, or that of an exercise in it. */
export const shareObstacleOf = (
    routine: Routine,
    customExercises: readonly CustomExercise[],
): 'locked' | 'lockedExercise' | null => {
    if (routine.locked) return 'locked';
    const used = exerciseIdsOf([routine]);
    return customExercises.some(({ id, locked }) => locked && used.has(id))
        ? 'lockedExercise'
        : null;
};

/** A food's id may point at the sender's own foods, and a portion stands without it. */
const unlinked = <Dish extends { portions: Portion[] }>(dish: Dish): Dish => ({
    ...dish,
    portions: dish.portions.map((portion) => ({ ...portion, foodId: null })),
});

/**
 * Takes the chosen routines and plans with all the sender's exercises and recipes. Keeps only what
 * the chosen ones refer to, and nothing that tells when or how the sender made them.
 */
export const gatherPackage = (chosen: PackageRecords): PackageRecords => {
    const { routines, mealPlans, customExercises } = chosen;
    const isLocked =
        routines.some((routine) => shareObstacleOf(routine, customExercises)) ||
        mealPlans.some(({ locked }) => locked);
    if (isLocked) throw new Refused('locked');

    const exerciseIds = exerciseIdsOf(routines);
    const planned = new Set(
        mealPlans.flatMap(({ days }) => days.flat()).map((meal) => meal.recipeId),
    );
    const recipes = chosen.recipes.filter(({ id, locked }) => planned.has(id) && !locked);
    const packed = new Set<string | null>(recipes.map(({ id }) => id));

    return {
        routines: routines.map((routine) => ({
            ...routine,
            source: 'import',
            createdAt: 0,
            updatedAt: 0,
        })),
        customExercises: customExercises
            .filter(({ id }) => exerciseIds.has(id))
            .map((exercise) => ({ ...exercise, isArchived: false })),
        recipes: recipes.map(unlinked),
        mealPlans: mealPlans.map((plan) => ({
            ...plan,
            chosenAt: 0,
            days: plan.days.map((meals) =>
                meals.map((meal) =>
                    unlinked({
                        ...meal,
                        recipeId: packed.has(meal.recipeId) ? meal.recipeId : null,
                    }),
                ),
            ),
        })),
    };
};
