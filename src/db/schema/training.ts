import { index, integer, primaryKey, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { CustomExercise } from '@src/core/exercises/customExercise';
import type { Routine } from '@src/core/routines/routine';
import type { LoggedSet, Session } from '@src/core/sessions/session';
import { flag, json } from '../columns';

export const routines = sqliteTable('routines', {
    id: text().primaryKey(),
    name: text().notNull(),
    weekdays: json<number[]>(),
    items: json<Routine['items']>(),
    blocks: json<Routine['blocks']>(),
    source: text().$type<Routine['source']>().notNull(),
    locked: flag(),
    createdAt: integer().notNull(),
    updatedAt: integer().notNull(),
});

export const customExercises = sqliteTable('customExercises', {
    id: text().primaryKey(),
    name: text().notNull(),
    instructions: text().notNull(),
    muscleGroup: text().$type<CustomExercise['muscleGroup']>().notNull(),
    equipment: json<CustomExercise['equipment']>(),
    measure: text().$type<CustomExercise['measure']>().notNull(),
    oneSided: flag(),
    isArchived: flag(),
    locked: flag(),
});

export const sessions = sqliteTable(
    'sessions',
    {
        id: text().primaryKey(),
        routineId: text(),
        name: text().notNull(),
        date: text().notNull(),
        startedAt: integer().notNull(),
        endedAt: integer().notNull(),
        durationS: integer().notNull(),
        state: text().$type<Session['state']>().notNull(),
        volumeKg: real().notNull(),
        blocks: json<Session['blocks']>(),
        note: text().notNull(),
        locked: flag(),
        snapshot: text({ mode: 'json' }).$type<Session['snapshot']>(),
        plannedDayCount: integer(),
    },
    (table) => [
        index('sessionsByDate').on(table.date, table.state),
        index('sessionsByStart').on(table.startedAt, table.id),
    ],
);

/** One exercise of one session. Its bests are indexed, so records cost the same after ten years. */
export const sessionExercises = sqliteTable(
    'sessionExercises',
    {
        sessionId: text().notNull(),
        position: integer().notNull(),
        exerciseId: text().notNull(),
        blockId: text(),
        startedAt: integer().notNull(),
        /** Sets other than warm-ups. */
        workSets: integer().notNull(),
        oneRepMaxKg: real().notNull(),
        topWeightKg: real().notNull(),
        topReps: integer().notNull(),
        topDistanceM: real().notNull(),
        topHoldS: real().notNull(),
        sets: json<LoggedSet[]>(),
    },
    (table) => [
        primaryKey({ columns: [table.sessionId, table.position] }),
        index('sessionExercisesByExercise').on(
            table.exerciseId,
            table.startedAt,
            table.oneRepMaxKg,
            table.topWeightKg,
            table.topReps,
            table.topDistanceM,
            table.topHoldS,
        ),
    ],
);
