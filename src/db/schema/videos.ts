import { integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { flag } from '../columns';

/** Not a record kind: own videos stay on the phone. */
export const ownVideos = sqliteTable('ownVideos', {
    id: text().primaryKey(),
    exerciseId: text().notNull().unique(),
    /** A name inside the videos folder, whose own path changes with app updates. */
    localUri: text().notNull(),
    durationS: real().notNull(),
    createdAt: integer().notNull(),
    locked: flag(),
});
