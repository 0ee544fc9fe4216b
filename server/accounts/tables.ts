import { boolean, index, text, timestamp, uuid } from 'drizzle-orm/pg-core';
import { schema } from '../database/schema';

// better-auth decides the columns of these four tables.

const time = () => timestamp({ withTimezone: true });

const common = () => ({
    id: uuid().primaryKey().defaultRandom(),
    createdAt: time().notNull(),
    updatedAt: time().notNull(),
});

export const users = schema.table('users', {
    ...common(),
    name: text().notNull(),
    email: text().notNull().unique(),
    emailVerified: boolean().notNull(),
    image: text(),
});

/** The column that ties a row to a user, and makes it go when the account does. */
export const owner = () =>
    uuid()
        .notNull()
        .references(() => users.id, { onDelete: 'cascade' });

export const signIns = schema.table(
    'sign_ins',
    {
        ...common(),
        userId: owner(),
        token: text().notNull().unique(),
        expiresAt: time().notNull(),
        ipAddress: text(),
        userAgent: text(),
    },
    (table) => [index('sign_ins_by_user').on(table.userId)],
);

export const credentials = schema.table(
    'credentials',
    {
        ...common(),
        userId: owner(),
        accountId: text().notNull(),
        providerId: text().notNull(),
        password: text(),
        accessToken: text(),
        refreshToken: text(),
        idToken: text(),
        accessTokenExpiresAt: time(),
        refreshTokenExpiresAt: time(),
        scope: text(),
    },
    (table) => [index('credentials_by_user').on(table.userId)],
);

export const mailedCodes = schema.table(
    'mailed_codes',
    {
        ...common(),
        identifier: text().notNull(),
        value: text().notNull(),
        expiresAt: time().notNull(),
    },
    (table) => [index('mailed_codes_by_identifier').on(table.identifier)],
);
