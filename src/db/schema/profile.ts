import { integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { Profile } from '@src/core/profile/profile';
import { flag } from '../columns';

export const profiles = sqliteTable('profiles', {
    id: text().$type<Profile['id']>().primaryKey(),
    language: text().$type<Profile['language']>().notNull(),
    units: text().$type<Profile['units']>().notNull(),
    heightCm: real(),
    sex: text().$type<Profile['sex']>(),
    birthYear: integer(),
    goalWeightKg: real(),
    goalStartKg: real(),
    disclaimerAccepted: flag(),
});
