import { once } from 'es-toolkit';
import { aiApi } from '@src/core/ai/endpoints';
import type { Endpoint } from '@src/core/backend/endpoint';
import { generateTestPlan } from '../support/coach';

const UNLINKED = { serving: null, foodId: null };
const items = [
    { ...UNLINKED, name: 'Chicken', grams: 150, kcal: 248, proteinG: 44, carbsG: 0, fatG: 8 },
    { ...UNLINKED, name: 'Rice', grams: 200, kcal: 252, proteinG: 6, carbsG: 57, fatG: 0 },
];

const recipe = {
    id: 'fixed-recipe',
    title: 'Chicken and rice',
    ingredients: [],
    portions: items,
    steps: ['Grill the chicken.', 'Serve it on the rice.'],
    servings: 1,
    mealType: 'dinner',
    locked: false,
    kcal: 500,
    proteinG: 50,
    carbsG: 57,
    fatG: 8,
};

const quota = {
    periodStart: 0,
    resetsAt: Date.UTC(2100, 0, 4),
    limit: 3,
    used: 0,
    adCredits: 0,
    canWatchAd: true,
};

const getPlanReply = once(async () => ({ progress: 1, plan: await generateTestPlan() }));

export const FIXED_AI_REPLIES: [Endpoint, () => object][] = [
    [
        aiApi.readStatus,
        () => ({ isConfigured: true, quotas: { photo: quota, recipe: quota, coach: quota } }),
    ],
    [aiApi.estimatePhoto, () => ({ items, isSample: true })],
    [aiApi.generateRecipe, () => ({ recipe, isSample: true })],
    [aiApi.generatePlan, getPlanReply],
    [aiApi.issueAdTicket, () => ({ ticketId: '22222222-2222-4222-8222-222222222222' })],
    [aiApi.redeemAdTicket, () => ({})],
];
