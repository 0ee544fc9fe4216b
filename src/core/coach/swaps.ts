import { uniqBy } from 'es-toolkit';
import type { RoutineItem } from '../routines/routine';
import { fitPortions } from './fitPortions';
import { areMenusDistinct, getDishKey, measureMenuError } from './menus';
import { fitsInMinutes, type CoachPlan, type CoachSession, type Dish, type Meal } from './plan';

/** A replacement, and the plan that results from it. */
interface Swap<Replacement> {
    replacement: Replacement;
    plan: CoachPlan;
}

/** Replaces every occurrence, such as all eight runs of a race simulation. */
const replaceExercise = (session: CoachSession, oldId: string, newId: string): CoachSession => ({
    ...session,
    items: session.items.map((item) => {
        if (item.exerciseId !== oldId) return item;
        return (
            session.alternatives[item.id]?.find(({ exerciseId }) => exerciseId === newId) ?? item
        );
    }),
});

/** The alternatives to `item` that are not yet in `session` and keep it within its time limit. */
export const listExerciseSwaps = (
    plan: CoachPlan,
    session: CoachSession,
    item: RoutineItem,
): Swap<RoutineItem>[] => {
    const usedIds = new Set(session.items.map(({ exerciseId }) => exerciseId));
    return (session.alternatives[item.id] ?? [])
        .filter(({ exerciseId }) => !usedIds.has(exerciseId))
        .flatMap((replacement) => {
            const swapped = replaceExercise(session, item.exerciseId, replacement.exerciseId);
            if (!fitsInMinutes(swapped, plan.questionnaire.sessionMinutes)) return [];
            const sessions = plan.sessions.map((other) =>
                other.id === session.id ? swapped : other,
            );
            return [{ replacement, plan: { ...plan, sessions } }];
        });
};

/** The dishes that can replace `meal` on `weekday`. The day is refitted and must still be valid. */
export const listDishSwaps = (plan: CoachPlan, weekday: number, meal: Meal): Swap<Dish>[] => {
    const candidates = [...plan.spareDishes, ...plan.menus.flat()].filter(
        (dish) => dish.moment === meal.moment && getDishKey(dish) !== getDishKey(meal),
    );
    return uniqBy(candidates, getDishKey).flatMap((replacement) => {
        const dishes = (plan.menus[weekday] ?? []).map((other) =>
            other.moment === meal.moment ? replacement : other,
        );
        const menu = fitPortions(dishes, plan.targets);
        const menus = plan.menus.map((other, index) => (index === weekday ? menu : other));
        if (measureMenuError(menu, plan.targets) > 0 || !areMenusDistinct(menus)) return [];
        const spareDishes = [meal, ...plan.spareDishes.filter((dish) => dish !== replacement)];
        return [{ replacement, plan: { ...plan, menus, spareDishes } }];
    });
};
