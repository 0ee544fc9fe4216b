import { randomUUID } from 'node:crypto';
import pLimit from 'p-limit';
import type { CoachPlan } from '@src/core/coach/plan';
import type { Questionnaire } from '@src/core/coach/questionnaire';
import { calculateMenuTargets, listMenuMoments } from '@src/core/coach/targets';
import type { ModelContext } from '../ai/model/model';
import { Refused } from '../http/refused';
import { assembleMenus } from './menus/assembleMenus';
import { buildFoodShortlists } from './menus/dishes';
import { generateDishes } from './menus/generateDishes';
import { generateSession } from './training/generateSession';
import { listAdaptations } from './training/listAdaptations';
import { scheduleWeek } from './training/scheduleWeek';
import { validatePlan } from './validatePlan';

/** Keeps one plan from filling the model's queue ahead of photos and recipes. */
const MAX_CONCURRENT_CALLS = 4;

/** Makes one model call per session and per meal moment. `onProgress` receives the completed fraction. */
export const generatePlan = async (
    context: ModelContext,
    questionnaire: Questionnaire,
    onProgress?: (share: number) => void,
): Promise<CoachPlan> => {
    const targets = calculateMenuTargets(questionnaire);
    const week = scheduleWeek(questionnaire);
    const moments = listMenuMoments(targets.kcal);

    if (buildFoodShortlists('lunch', questionnaire).protein.length === 0)
        throw new Refused({ code: 'planInfeasible' });

    const limitConcurrency = pLimit(MAX_CONCURRENT_CALLS);
    let completedCount = 0;
    const runStep = async <Result>(step: () => Promise<Result>) => {
        const result = await limitConcurrency(step);
        completedCount += 1;
        onProgress?.(completedCount / (week.length + moments.length));
        return result;
    };
    const [sessions, dishes] = await Promise.all([
        Promise.all(week.map((day) => runStep(() => generateSession(context, day, questionnaire)))),
        Promise.all(
            moments.map((moment) => runStep(() => generateDishes(context, moment, questionnaire))),
        ),
    ]);

    const assembled = await assembleMenus(dishes.flat(), questionnaire);
    if (!assembled) throw new Refused({ code: 'planInfeasible' });

    const plan: CoachPlan = {
        id: randomUUID(),
        isSample: context.model.isSample,
        questionnaire,
        targets,
        adaptations: listAdaptations(week, questionnaire),
        sessions,
        ...assembled,
    };
    validatePlan(plan);
    return plan;
};
