import { compact } from 'es-toolkit';
import { sampleModel } from '@dev/server/sampleModel';
import { generatePlan } from '@server/coach/generatePlan';
import { sumMenuMacros } from '@src/core/coach/menus';
import { calculateDurationS, type CoachSession, type Meal } from '@src/core/coach/plan';
import { DEFAULT_ANSWERS, questionnaireSchema } from '@src/core/coach/questionnaire';
import { groupsOf, type Group } from '@src/core/routines/groups';
import type { RoutineItem } from '@src/core/routines/routine';
import { roundTo } from '@src/core/units';

const DEFAULTS = {
    ...DEFAULT_ANSWERS,
    language: 'en',
    units: 'kg',
    kcalTarget: 2400,
    proteinG: 140,
};

const formatItem = (item: RoutineItem) => {
    const warmupCount = item.setTargets?.filter(({ kind }) => kind === 'warmup').length ?? 0;
    const amount = item.reps ?? (item.distanceM ? `${item.distanceM}m` : `${item.workS}s`);
    return compact([
        item.exerciseId,
        warmupCount > 0 && `${warmupCount}w`,
        item.blockId ? amount : `${item.sets - warmupCount}x${amount}`,
        item.weightKg && `${roundTo(item.weightKg, 1)}kg`,
        !item.blockId && item.shortRestS && `rest ${item.shortRestS}`,
    ]).join(' ');
};

const formatGroup = ({ block, items }: Group) => {
    const text = items.map(formatItem).join(', ');
    if (!block) return text;
    return `${block.kind} ${block.kind === 'amrap' ? `${block.capS}s` : `x${block.rounds}`}: ${text}`;
};

const formatSession = (session: CoachSession) => [
    `weekday ${session.weekday}: ${session.name}, ${Math.round(calculateDurationS(session) / 60)} min`,
    ...groupsOf(session).map(formatGroup),
];

const formatTotals = (meals: Meal[]) => {
    const { kcal, proteinG, fatG } = sumMenuMacros(meals);
    return `${Math.round(kcal)} kcal P${Math.round(proteinG)} F${Math.round(fatG)}`;
};

const formatMeal = (meal: Meal) =>
    `${meal.moment}: ${meal.name}, ${meal.foods.map(({ grams }) => grams).join('/')} g, ${formatTotals([meal])}`;

/** Prints the stand-in model's plan for the questionnaire fields given as JSON. */
export const inspect = async ([json = '{}']: string[]) => {
    const questionnaire = questionnaireSchema.parse({
        ...DEFAULTS,
        ...(JSON.parse(json) as object),
    });
    const plan = await generatePlan(
        { model: sampleModel, signal: new AbortController().signal },
        questionnaire,
    );
    return {
        targets: plan.targets,
        adaptations: plan.adaptations,
        sessions: plan.sessions.map(formatSession),
        menus: plan.menus.map((menu) => [formatTotals(menu), ...menu.map(formatMeal)]),
    };
};
