import { dropRightWhile } from 'es-toolkit';
import { readingsOf } from './dates';
import { LAYOUTS, WEIGHT_TABLE, type Field, type Layout } from './layouts';
import { kgPer, metresPer } from './quantities';
import { wordsIn } from './text';

export type Row = readonly string[];

interface Column {
    position: number;
    /** As named in the heading; empty for none. */
    unit: string;
}

export interface Recognised {
    layout: Layout;
    columns: Partial<Record<Field, Column>>;
    /** How many columns have a heading. */
    width: number;
    /** The index of the first row below the header. */
    start: number;
}

/** Longer than any heading, date or number. */
export const SHORT_CELL_LENGTH = 80;

/** What a heading measures when it is nothing but a unit. */
const measuredIn = (word: string) => {
    if (kgPer(word)) return 'weight';
    if (metresPer(word)) return 'distance';
    if (/^(s|sec|secs|seconds)$/.test(word)) return 'seconds';
    return word === 'kcal' ? 'calories' : word === 'g' && 'amount';
};

const readHeading = (cell: string) => {
    const words = wordsIn(cell.slice(0, SHORT_CELL_LENGTH).replace(/([a-z]{2})([A-Z])/g, '$1 $2'));
    const unit = words.at(-1) ?? '';
    const quantity = measuredIn(unit);
    if (!quantity) return { name: words.join(' '), unit: '' };
    const name = words
        .slice(0, -1)
        .join(' ')
        .replace(/ (in|en|em)$/, '');
    return { name: name || quantity, unit };
};

type Heading = ReturnType<typeof readHeading>;

const columnsAt = (fields: readonly (Field | null | undefined)[], headings: readonly Heading[]) => {
    const columns: Recognised['columns'] = {};
    fields.forEach((field, position) => {
        if (field) columns[field] = { position, unit: headings[position]?.unit ?? '' };
    });
    return columns;
};

const fieldsByName = (layout: Layout, headings: readonly Heading[]) => {
    const fields: (Field | undefined)[] = [];
    for (const [field, names] of Object.entries(layout.headings) as [Field, string][]) {
        const position = names
            .split(', ')
            .map((wanted) => headings.findIndex(({ name }, at) => name === wanted && !fields[at]))
            .find((at) => at >= 0);
        if (position !== undefined) fields[position] = field;
    }
    const isExcluded = headings.some(({ name }) => layout.unless?.test(name));
    return !isExcluded && layout.needs.every((field) => fields.includes(field))
        ? fields
        : undefined;
};

const isDate = (cell = '') => readingsOf(cell.trim().slice(0, SHORT_CELL_LENGTH)).length > 0;
export const isFigure = (cell = '') => /^[\d０-９\s.．,+-]*$/.test(cell);

const LOOKS: Partial<Record<Field, (cell?: string) => boolean>> = {
    date: isDate,
    exercise: (cell) => !isFigure(cell),
    setOrder: (cell = '') => /^\S{1,2}$/.test(cell.trim()),
    weight: isFigure,
    reps: isFigure,
    distance: isFigure,
    seconds: isFigure,
    effort: isFigure,
};

const fieldsByOrder = (layout: Layout, headings: readonly Heading[], firstRow: Row) =>
    layout.orders?.find(
        (order) =>
            order.length === headings.length &&
            order.every((field, at) => (field && LOOKS[field]?.(firstRow[at])) !== false),
    );

export const filledCells = (row: Row) => dropRightWhile(row, (cell) => cell.trim() === '');

/** Finds the header among a file's first rows, below any titles and blank rows. */
export const recognise = (firstRows: readonly Row[]): Recognised | null => {
    const rows = firstRows
        .map((row, index) => ({ cells: filledCells(row), index }))
        .filter(({ cells }) => cells.length > 1);

    for (const [rank, { cells, index }] of rows.entries()) {
        if (cells.some(isDate)) continue;
        const headings = cells.map(readHeading);
        for (const fieldsOf of [fieldsByName, fieldsByOrder]) {
            for (const layout of LAYOUTS) {
                const fields = fieldsOf(layout, headings, rows[rank + 1]?.cells ?? []);
                if (!fields) continue;
                return {
                    layout,
                    columns: columnsAt(fields, headings),
                    width: cells.length,
                    start: index + 1,
                };
            }
        }
    }

    const isBareWeights = rows.every(
        ({ cells }) => cells.length === 2 && isDate(cells[0]) && /^\s*\d/.test(cells[1] ?? ''),
    );
    if (!rows[0] || !isBareWeights) return null;
    return {
        layout: WEIGHT_TABLE,
        columns: columnsAt(['date', 'weight'], []),
        width: 2,
        start: rows[0].index,
    };
};
