import { sampleModel } from '@dev/server/sampleModel';
import type { Model } from '@server/ai/model/model';
import { generatePlan } from '@server/coach/generatePlan';
import { DEFAULT_ANSWERS, type Questionnaire } from '@src/core/coach/questionnaire';

export const createQuestionnaire = (overrides: Partial<Questionnaire> = {}): Questionnaire => ({
    ...DEFAULT_ANSWERS,
    language: 'en',
    units: 'kg',
    kcalTarget: 2400,
    proteinG: 140,
    ...overrides,
});

export const createModelContext = (model: Model) => ({
    model,
    signal: new AbortController().signal,
});

export const generateTestPlan = (overrides: Partial<Questionnaire> = {}, model = sampleModel) =>
    generatePlan(createModelContext(model), createQuestionnaire(overrides));
