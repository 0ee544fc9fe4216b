import { isNotNil, range, uniqBy } from 'es-toolkit';
import type { Field } from './layouts';
import { filledCells, isFigure, type Row } from './recognise';
import type { Table } from './table';

/** Returns `null` if the row's cells cannot be assigned to their columns. */
type RowRepairer = (row: Row) => Row | null;

const NUMERIC_FIELDS: Field[] = ['weight', 'reps', 'distance', 'seconds'];

const startsWithSpace = (cell = '') => /^\s/.test(cell);
const isBlankOrNumeric = (cell = '') => cell.trim() === '' || /[\d０-９]/.test(cell);

const findColumnIndexes = ({ columns }: Table, fields: readonly Field[]) =>
    fields.map((field) => columns[field]?.position).filter(isNotNil);

/** Rejoins a name that unquoted commas split, and moves the shifted cells back to their columns. */
const createNameRepairer = (table: Table): RowRepairer => {
    const { layout, columns, rows, start, width } = table;
    const exportedIndexes = findColumnIndexes(table, layout.unquotedCommaFields ?? []);
    const numericIndexes = findColumnIndexes(table, NUMERIC_FIELDS);
    const [nameIndex] = exportedIndexes;
    const weightIndex = columns.weight?.position;
    if (nameIndex === undefined || weightIndex === undefined) return (row) => row;

    // A spreadsheet pads every row to the longest one, so a row may exceed `width` and be intact.
    const intactRow = rows.slice(start).find((row) => parseFloat(row[weightIndex] ?? '') >= 0);
    const intactLength = Math.max(width, intactRow?.length ?? 0);

    /** Assumes that the cells shifted along `indexes`. Returns `null` if nothing shows a shift. */
    const undoShift = (row: Row, indexes: number[]) => {
        if (!indexes.includes(weightIndex)) return null;
        const cells = indexes.map((index) => row[index] ?? '');
        const commaCount = cells.slice(indexes.indexOf(weightIndex)).findIndex(isFigure);
        if (commaCount < 1) return null;

        const nameParts = cells.slice(0, commaCount + 1);
        const laterCells = cells.slice(commaCount + 1);
        const hasExtraCells = row.length - intactLength >= commaCount;
        const hasSpacedCommas =
            nameParts.slice(1).every(startsWithSpace) && !startsWithSpace(laterCells[0]);
        if (!hasExtraCells && !hasSpacedCommas) return null;

        const repairedCells = [nameParts.join(','), ...laterCells];
        const repairedRow = [...row];
        for (const [cellIndex, columnIndex] of indexes.entries())
            repairedRow[columnIndex] = repairedCells[cellIndex] ?? '';
        return repairedRow;
    };

    const getNumericCells = (row: Row) => numericIndexes.map((index) => row[index] ?? '');

    return (row) => {
        if (isFigure(row[weightIndex])) return row;
        // The two orders differ if columns were moved or added after the export.
        const candidates = [
            undoShift(row, range(nameIndex, row.length)),
            undoShift(row, [...exportedIndexes, ...range(width, row.length)]),
        ].filter(isNotNil);
        if (candidates.length === 0) return row;

        const [repairedRow = null, conflictingRow] = uniqBy(
            candidates.filter((candidate) => getNumericCells(candidate).every(isBlankOrNumeric)),
            (candidate) => getNumericCells(candidate).join(),
        );
        return conflictingRow ? null : repairedRow;
    };
};

/** Cells past the header are valid only as the rest of a note in the last column. */
const repairNote = (row: Row, { columns, width }: Table): Row | null => {
    if (row.length <= width) return row;
    const cells = filledCells(row);
    if (cells.length <= width) return row;
    const lastIndex = width - 1;
    if (columns.note?.position !== lastIndex || isFigure(cells[lastIndex])) return null;
    return [...cells.slice(0, lastIndex), cells.slice(lastIndex).join(',')];
};

/** Repairs the rows of `table` in which unquoted commas split a name or a note. */
export const createRowRepairer = (table: Table): RowRepairer => {
    const repairName = createNameRepairer(table);
    return (row) => {
        const repairedRow = repairName(row);
        return repairedRow && repairNote(repairedRow, table);
    };
};
