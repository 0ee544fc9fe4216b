import { z } from 'zod';
import { USUAL_BODY_BYTES, type Endpoint } from '../backend/endpoint';
import { coachPlanSchema } from '../coach/plan';
import { questionnaireSchema } from '../coach/questionnaire';
import { portionSchema, recipeSchema } from '../nutrition/records';
import { PHOTO_FORMAT, photoInputSchema } from './photo';
import { aiFeatureSchema, aiStatusSchema } from './quota';
import { recipeInputSchema } from './recipe';

/** Idempotency key: a repeated request returns the stored result and is charged once. */
const requestId = z.uuid();

/** `true` when a stand-in produced the answer instead of a model. */
const isSample = z.boolean();

export const aiApi = {
    readStatus: {
        method: 'GET',
        path: '/ai/status',
        access: 'account',
        request: z.object({}),
        reply: aiStatusSchema,
    },
    /** Empty `items` mean that the photo shows no food, which is not charged. */
    estimatePhoto: {
        method: 'POST',
        path: '/ai/photo',
        access: 'account',
        request: photoInputSchema.extend({ requestId }),
        reply: z.object({ items: z.array(portionSchema), isSample }),
        maxBodyBytes: PHOTO_FORMAT.maxBase64Length + USUAL_BODY_BYTES,
    },
    /** A `null` recipe means that no ingredient is edible, which is not charged. */
    generateRecipe: {
        method: 'POST',
        path: '/ai/recipe',
        access: 'account',
        request: recipeInputSchema.extend({ requestId }),
        reply: z.object({ recipe: recipeSchema.nullable(), isSample }),
    },
    /**
     * Replies 202 with a `null` plan until the plan is ready. The client repeats the request.
     * Starting a plan requires Pro; polling a started one does not.
     */
    generatePlan: {
        method: 'POST',
        path: '/ai/coach',
        access: 'account',
        request: z.object({ requestId, questionnaire: questionnaireSchema }),
        reply: z.object({ progress: z.number().min(0).max(1), plan: coachPlanSchema.nullable() }),
    },
    issueAdTicket: {
        method: 'POST',
        path: '/ai/ad-tickets',
        access: 'account',
        request: z.object({ feature: aiFeatureSchema }),
        reply: z.object({ ticketId: z.uuid() }),
    },
    redeemAdTicket: {
        method: 'POST',
        path: '/ai/ad-rewards',
        access: 'account',
        request: z.object({ ticketId: z.uuid(), proof: z.string().min(1).max(4000) }),
        reply: z.object({}),
    },
} as const satisfies Record<string, Endpoint>;
