import { index, integer, json, real, text, unique, uuid } from 'drizzle-orm/pg-core';
import type { AiFeature } from '@src/core/ai/quota';
import type { RefusalCode } from '@src/core/backend/refusal';
import { owner } from '../accounts/tables';
import { schema, wholeNumber } from '../database/schema';

/** One row per AI request. Rows that are charged, or pending with a live lease, count as used. */
export const aiUses = schema.table(
    'ai_uses',
    {
        /** New for each attempt, so that a worker whose lease expired cannot update its successor. */
        id: uuid().primaryKey().defaultRandom(),
        userId: owner(),
        feature: text().$type<AiFeature>().notNull(),
        /** Cleared together with `result` once the retention period ends. */
        requestId: uuid(),
        fundedBy: text().$type<'free' | 'pro' | 'ad'>().notNull(),
        state: text().$type<'pending' | 'charged' | 'failed'>().notNull(),
        createdAt: wholeNumber(),
        leaseExpiresAt: wholeNumber(),
        progress: real().notNull().default(0),
        result: json(),
        failureCode: text().$type<RefusalCode>(),
    },
    (table) => [unique('ai_uses_by_request').on(table.userId, table.feature, table.requestId)],
);

export const adTickets = schema.table(
    'ad_tickets',
    {
        id: uuid().primaryKey(),
        userId: owner(),
        feature: text().$type<AiFeature>().notNull(),
        /** The time of issue, then the time of redemption. */
        updatedAt: wholeNumber(),
        /** `null` until the ticket is redeemed. */
        creditCount: integer(),
    },
    (table) => [index('ad_tickets_by_user').on(table.userId)],
);
