import { integer, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { users } from '../accounts/tables';
import { schema, wholeNumber } from '../database/schema';

/** The numbers that an operator has changed from their defaults. */
export const limitOverrides = schema.table('limit_overrides', {
    name: text().primaryKey(),
    value: integer().notNull(),
});

export const rateCounts = schema.table(
    'rate_counts',
    {
        /** An account's id, an email address or an IP address. */
        subject: text().notNull(),
        /** Set when the subject is an account, so that the row goes with it. */
        userId: uuid().references(() => users.id, { onDelete: 'cascade' }),
        name: text().notNull(),
        count: integer().notNull(),
        resetsAt: wholeNumber(),
    },
    (table) => [primaryKey({ columns: [table.subject, table.name] })],
);
