import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type {
    FastingPlan,
    FoodEntry,
    MealPlan,
    Moment,
    OwnFood,
    Portion,
} from '@src/core/nutrition/records';
import { flag, json } from '../columns';

const macros = () => ({
    kcal: real().notNull(),
    proteinG: real().notNull(),
    carbsG: real().notNull(),
    fatG: real().notNull(),
});

export const foodEntries = sqliteTable(
    'foodEntries',
    {
        id: text().primaryKey(),
        date: text().notNull(),
        moment: text().$type<Moment>().notNull(),
        name: text().notNull(),
        grams: real(),
        serving: text({ mode: 'json' }).$type<Portion['serving']>(),
        ...macros(),
        foodId: text(),
        source: text().$type<FoodEntry['source']>().notNull(),
        barcode: text(),
        createdAt: integer().notNull(),
    },
    (table) => [index('foodEntriesByDate').on(table.date, table.createdAt)],
);

export const ownFoods = sqliteTable('ownFoods', {
    id: text().primaryKey(),
    name: text().notNull(),
    ...macros(),
    barcode: text(),
    basis: text().$type<OwnFood['basis']>().notNull(),
    servingG: real(),
    grade: text().$type<OwnFood['grade']>(),
});

export const favouriteFoods = sqliteTable('favouriteFoods', { id: text().primaryKey() });

export const recipes = sqliteTable('recipes', {
    id: text().primaryKey(),
    title: text().notNull(),
    ingredients: json<string[]>(),
    portions: json<Portion[]>(),
    steps: json<string[]>(),
    servings: integer().notNull(),
    ...macros(),
    mealType: text().$type<Moment>().notNull(),
    locked: flag(),
});

export const mealPlans = sqliteTable('mealPlans', {
    id: text().primaryKey(),
    name: text().notNull(),
    days: json<MealPlan['days']>(),
    chosenAt: integer().notNull(),
    locked: flag(),
});

export const targets = sqliteTable('targets', {
    id: text().primaryKey(),
    kcalTarget: integer().notNull(),
    proteinG: integer().notNull(),
    carbsG: integer().notNull(),
    fatG: integer().notNull(),
    waterMl: integer().notNull(),
    paceKgPerWeek: real().notNull(),
});

export const waterLogs = sqliteTable(
    'waterLogs',
    {
        id: text().primaryKey(),
        date: text().notNull(),
        ml: integer().notNull(),
        createdAt: integer().notNull(),
    },
    (table) => [index('waterLogsByDate').on(table.date)],
);

export const fastingPlans = sqliteTable('fastingPlans', {
    id: text().primaryKey(),
    fastH: integer().notNull(),
    eatH: integer().notNull(),
    startedAt: integer(),
    state: text().$type<FastingPlan['state']>().notNull(),
});

export const fasts = sqliteTable(
    'fasts',
    {
        id: text().primaryKey(),
        date: text().notNull(),
        startedAt: integer().notNull(),
        endedAt: integer().notNull(),
        goalH: integer().notNull(),
    },
    (table) => [index('fastsByDate').on(table.date)],
);

export const reminders = sqliteTable('reminders', {
    id: text().primaryKey(),
    moment: text().$type<Moment>().notNull(),
    time: text().notNull(),
    enabled: flag(),
});
