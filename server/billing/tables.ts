import { index, primaryKey, text } from 'drizzle-orm/pg-core';
import { owner } from '../accounts/tables';
import { schema, wholeNumber } from '../database/schema';

export const entitlements = schema.table(
    'entitlements',
    {
        store: text().notNull(),
        purchaseId: text().notNull(),
        userId: owner(),
        /** `null` for an operator's grant, about which no store can be asked. */
        proof: text(),
        expiresAt: wholeNumber(),
        /** When to ask the store again. */
        recheckAt: wholeNumber(),
    },
    (table) => [
        primaryKey({ columns: [table.store, table.purchaseId] }),
        index('entitlements_by_user').on(table.userId),
    ],
);
