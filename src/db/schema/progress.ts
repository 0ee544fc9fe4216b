import { index, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

export const weightLogs = sqliteTable(
    'weightLogs',
    { id: text().primaryKey(), date: text().notNull(), kg: real().notNull() },
    (table) => [index('weightLogsByDate').on(table.date, table.kg)],
);

export const milestones = sqliteTable('milestones', {
    id: text().primaryKey(),
    date: text().notNull(),
});
