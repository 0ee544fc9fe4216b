import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

export const weightLogs = sqliteTable(
    'weightLogs',
    { id: text().primaryKey(), date: text().notNull(), kg: real().notNull() },
    (table) => [index('weightLogsByDate').on(table.date, table.kg)],
);

export const milestones = sqliteTable('milestones', {
    id: text().primaryKey(),
    date: text().notNull(),
});

/** Reached on this phone and not yet celebrated. Never synced or backed up. */
export const pendingMilestones = sqliteTable('pendingMilestones', { id: text().primaryKey() });

/** Each run of consecutive trained days. The session store derives it from `sessions`. */
export const dayStreaks = sqliteTable(
    'dayStreaks',
    { firstDate: text().primaryKey(), lastDate: text().notNull(), dayCount: integer().notNull() },
    (table) => [index('dayStreaksByDayCount').on(table.dayCount)],
);
