import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { SourceApp } from '@src/core/imports/layouts';
import type { Choices } from '@src/core/imports/names/resolve';
import type { ImportSummary } from '@src/core/imports/plan';
import type { WeightLog } from '@src/core/progress/records';
import { json } from '../columns';

/** What each import from another app added, so that it can be undone. Not a record kind. */
export const imports = sqliteTable('imports', {
    id: text().primaryKey(),
    app: text().$type<SourceApp>().notNull(),
    createdAt: integer().notNull(),
    summary: json<ImportSummary>(),
    choices: json<Choices>(),
    sessionIds: json<string[]>(),
    exerciseIds: json<string[]>(),
    mealIds: json<string[]>(),
    weighIns: json<WeightLog[]>(),
});
