import { difference, isEqual, union } from 'es-toolkit';
import { listDisplacedRoutines, type Adoption } from '@src/core/coach/adoption';
import { toPlannedMeal } from '@src/core/coach/menus';
import type { CoachPlan } from '@src/core/coach/plan';
import { getGoalPace } from '@src/core/coach/targets';
import type { Targets } from '@src/core/nutrition/records';
import { targetsOn } from '@src/core/nutrition/targets';
import type { Routine } from '@src/core/routines/routine';
import { localDateOf } from '@src/core/time/localDate';
import { deleteRecords, saveRecords, type Change } from '@src/db/records/changes';
import { targetsHistory } from '@src/db/repositories/foodLog';
import { listRoutines } from '@src/db/repositories/routines';
import { activateMealPlan } from '../nutrition/mealPlans';
import { insertRoutines } from '../routines';

/** Sets each displaced routine's weekdays to `combineWeekdays(current, displaced)`. */
const updateWeekdays = async (
    tx: Change,
    displacedRoutines: Adoption['displacedRoutines'],
    combineWeekdays: (current: number[], displaced: number[]) => number[],
) => {
    const updatedRoutines = (await listRoutines(tx.db)).flatMap((routine) => {
        const displaced = displacedRoutines.find(({ id }) => id === routine.id);
        if (!displaced) return [];
        const weekdays = combineWeekdays(routine.weekdays, displaced.weekdays).sort(
            (a, b) => a - b,
        );
        return [{ ...routine, weekdays, updatedAt: tx.now }];
    });
    await saveRecords(tx, 'routine', updatedRoutines);
};

const savePlanTargets = async (tx: Change, { targets, questionnaire }: CoachPlan) => {
    const today = localDateOf(tx.now);
    const history = await targetsHistory(tx.db);
    const { kcal, ...nutrients } = targets;
    const addedTargets: Targets = {
        ...nutrients,
        id: today,
        kcalTarget: kcal,
        waterMl: targetsOn(history, today).waterMl,
        paceKgPerWeek: getGoalPace(questionnaire.goal, questionnaire.units),
    };
    await saveRecords(tx, 'targets', [addedTargets]);
    return { addedTargets, replacedTargets: history.filter(({ id }) => id === today) };
};

/** Saves the routines, meal plan and targets of `plan`. No existing routine or meal plan is deleted. */
export const adoptPlan = async (
    tx: Change,
    plan: CoachPlan,
    mealPlanName: string,
): Promise<Adoption> => {
    const displacedRoutines = listDisplacedRoutines(plan, await listRoutines(tx.db));
    await updateWeekdays(tx, displacedRoutines, difference);

    const routines = plan.sessions.map(({ id, name, weekday, items, blocks }, index): Routine => ({
        id,
        name,
        items,
        blocks,
        weekdays: [weekday],
        source: 'coach',
        locked: false,
        createdAt: tx.now + index,
        updatedAt: tx.now,
    }));
    await insertRoutines(tx, routines);

    const days = plan.menus.map((menu) => menu.map(toPlannedMeal));
    await activateMealPlan(tx, { id: plan.id, name: mealPlanName, days, locked: false });

    return {
        routineIds: routines.map(({ id }) => id),
        mealPlanId: plan.id,
        displacedRoutines,
        ...(await savePlanTargets(tx, plan)),
    };
};

/** Later edits to the displaced routines and to the targets are kept. */
export const revertAdoption = async (tx: Change, adoption: Adoption): Promise<void> => {
    await deleteRecords(tx, 'routine', adoption.routineIds);
    await deleteRecords(tx, 'mealPlan', [adoption.mealPlanId]);
    await updateWeekdays(tx, adoption.displacedRoutines, union);

    const areTargetsUnchanged = (await targetsHistory(tx.db)).some((targets) =>
        isEqual(targets, adoption.addedTargets),
    );
    if (areTargetsUnchanged) {
        await deleteRecords(tx, 'targets', [adoption.addedTargets.id]);
        await saveRecords(tx, 'targets', adoption.replacedTargets);
    }
};
