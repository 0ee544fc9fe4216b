import { formatISO9075 } from 'date-fns/formatISO9075';
import type { FoodEntry } from '../nutrition/records';
import type { WeightLog } from '../progress/records';
import type { Session } from '../sessions/session';
import { fromKg, type WeightUnit } from '../units';
import type { Cell } from './csv';

export type ExportSubject = 'workouts' | 'food' | 'weight';

/** Headings are in English whatever the app's language, because the importer reads them back. */
export interface ExportTable<T> {
    headings: string[];
    rowsOf: (record: T) => Cell[][];
}

export const createSessionExportTable = (
    unit: WeightUnit,
    nameOf: (exerciseId: string) => string,
): ExportTable<Session> => ({
    headings: [
        ...['Date', 'Workout', 'Duration (s)', 'Exercise', 'Set', 'Set type'],
        ...[`Weight (${unit})`, 'Reps', 'Distance (m)', 'Seconds', 'RPE', 'Set note'],
        ...['Block', 'Block type', 'Workout note', 'Status', 'Workout ID'],
    ],
    rowsOf: ({ id, name, date, startedAt, durationS, exercises, blocks, note, state }) => {
        const start = `${date} ${formatISO9075(startedAt, { representation: 'time' })}`;
        return exercises.flatMap(({ exerciseId, blockId, sets }, position) => {
            const block = blocks.find((candidate) => candidate.id === blockId);
            return sets.map((set, index) => [
                ...[start, name, durationS, nameOf(exerciseId), index + 1, set.kind],
                set.weightKg && fromKg(set.weightKg, unit),
                ...[set.reps, set.distanceM, set.durationS, set.effort, set.note],
                ...(block ? [blocks.indexOf(block) + 1, block.kind] : [null, null]),
                ...[position + index === 0 ? note : null, state, id],
            ]);
        });
    },
});

export const foodTable: ExportTable<FoodEntry> = {
    headings: [
        ...['Date', 'Meal', 'Food', 'Amount (g)', 'Calories'],
        ...['Protein (g)', 'Carbs (g)', 'Fat (g)', 'Entry ID'],
    ],
    rowsOf: ({ date, moment, name, grams, kcal, proteinG, carbsG, fatG, id }) => [
        [date, moment, name, grams, kcal, proteinG, carbsG, fatG, id],
    ],
};

export const createWeightExportTable = (unit: WeightUnit): ExportTable<WeightLog> => ({
    headings: ['Date', `Weight (${unit})`],
    rowsOf: ({ date, kg }) => [[date, fromKg(kg, unit)]],
});
