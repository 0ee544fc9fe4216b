import { areMenusDistinct, measureMenuError } from '@src/core/coach/menus';
import { coachPlanSchema, fitsInMinutes, type CoachPlan } from '@src/core/coach/plan';
import assert from 'node:assert/strict';
import { getExercise } from './catalogue';
import { isFoodAllowed } from './menus/dishes';
import { isExerciseAllowed } from './training/candidates';

/** The last check before a plan is charged and sent. Throws on the first violated rule. */
export const validatePlan = (plan: CoachPlan): void => {
    const { questionnaire, sessions, menus, spareDishes, targets } = coachPlanSchema.parse(plan);

    for (const session of sessions) {
        assert(
            fitsInMinutes(session, questionnaire.sessionMinutes),
            `The session on weekday ${session.weekday} exceeds sessionMinutes.`,
        );
        for (const { exerciseId } of [
            ...session.items,
            ...Object.values(session.alternatives).flat(),
        ])
            assert(
                isExerciseAllowed(getExercise(exerciseId), questionnaire),
                `Exercise ${exerciseId} conflicts with equipment or injuries.`,
            );
    }

    assert(areMenusDistinct(menus), 'Two menus have the same dishes.');
    menus.forEach((menu, weekday) =>
        assert(
            measureMenuError(menu, targets) === 0,
            `The menu for weekday ${weekday} misses its targets.`,
        ),
    );
    for (const { foodId, grams, portionG } of menus.flat().flatMap(({ foods }) => foods))
        assert(
            grams >= portionG.min && grams <= portionG.max,
            `${grams} g of food ${foodId} is outside its portion range.`,
        );
    for (const { foodId } of [...menus.flat(), ...spareDishes].flatMap(({ foods }) => foods))
        assert(
            isFoodAllowed(foodId, questionnaire),
            `Food ${foodId} is excluded by the questionnaire.`,
        );
};
