import { delay } from 'es-toolkit';
import { progressOver, type Watcher } from '../transfer/progress';
import { cellsOf } from './cells';
import type { Answers } from './conventions';
import type { Log, SkippedRow } from './log';
import { mealReader } from './meals';
import { createRowRepairer } from './repairRow';
import type { Table } from './table';
import { weighInReader } from './weighIns';
import { workoutReader } from './workouts';

const READERS = { workouts: workoutReader, meals: mealReader, weighIns: weighInReader };

/** Reading yields to the event loop after this many rows. */
const ROWS_PER_YIELD = 10_000;

/** Every row that is not blank ends up in a record, or in `skipped` with its reason. */
export const readLog = async (
    table: Table,
    answers: Answers,
    watcher: Watcher = {},
): Promise<Log> => {
    const { rows, start, layout } = table;
    const cells = cellsOf(table, answers);
    const reader = READERS[layout.holds](cells);
    const repairRow = createRowRepairer(table);
    const advance = progressOver(rows.length, watcher);
    const skipped: SkippedRow[] = [];

    for (let rowNumber = start + 1; rowNumber <= rows.length; rowNumber++) {
        const rawRow = rows[rowNumber - 1] ?? [];
        const row = repairRow(rawRow);
        const reason = row ? reader.read(row, rowNumber) : 'extraCells';
        if (reason && rawRow.some((cell) => cell.trim())) skipped.push({ row: rowNumber, reason });
        if (rowNumber % ROWS_PER_YIELD === 0) {
            await delay(0);
            advance(ROWS_PER_YIELD);
        }
    }

    const records = reader.finish();
    return {
        app: layout.app,
        workouts: [],
        meals: [],
        weighIns: [],
        ...records,
        skipped: [...skipped, ...(records.skipped ?? [])],
        questions: cells.questions(),
    };
};
