import { delay } from 'es-toolkit';
import { progressOver, type Watcher } from '../transfer/progress';
import { cellsOf } from './cells';
import type { Answers } from './conventions';
import type { Log, SkippedRow } from './log';
import { mealReader } from './meals';
import { filledCells, isFigure, type Row } from './recognise';
import type { Table } from './table';
import { weighInReader } from './weighIns';
import { workoutReader } from './workouts';

const READERS = { workouts: workoutReader, meals: mealReader, weighIns: weighInReader };

/** The screen gets a turn after this many rows. */
const ROWS_PER_TURN = 10_000;

const joinedAt = (row: Row, position: number, count: number): Row => [
    ...row.slice(0, position),
    row.slice(position, position + count).join(','),
    ...row.slice(position + count),
];

/** Mends a row that an unquoted comma made too long; `null` if its cells cannot be told apart. */
const mended = (row: Row, { layout, columns, width }: Table): Row | null => {
    let cells = row;
    const spilt = layout.spills && columns[layout.spills];
    if (spilt && columns.weight) {
        const { position } = columns.weight;
        const shift = row.slice(position, position + 1 + row.length - width).findIndex(isFigure);
        if (shift > 0) cells = joinedAt(row, spilt.position, shift + 1);
    }
    const filled = filledCells(cells);
    if (filled.length <= width) return cells;
    return columns.note?.position === width - 1 && !isFigure(cells[width - 1])
        ? joinedAt(filled, width - 1, filled.length)
        : null;
};

/** Every row that is not blank ends up in a record, or in `skipped` with its reason. */
export const readLog = async (
    table: Table,
    answers: Answers,
    watcher: Watcher = {},
): Promise<Log> => {
    const { rows, start, width, layout } = table;
    const cells = cellsOf(table, answers);
    const reader = READERS[layout.holds](cells);
    const advance = progressOver(rows.length, watcher);
    const skipped: SkippedRow[] = [];

    for (let number = start + 1; number <= rows.length; number++) {
        const written = rows[number - 1] ?? [];
        const row = written.length > width ? mended(written, table) : written;
        const reason = row ? reader.read(row, number) : 'extraCells';
        if (reason && written.some((cell) => cell.trim())) skipped.push({ row: number, reason });
        if (number % ROWS_PER_TURN === 0) {
            await delay(0);
            advance(ROWS_PER_TURN);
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
