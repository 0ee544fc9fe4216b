import { NAME_MAX_LENGTH, NOTE_MAX_LENGTH } from '../fields';
import { parseNumber } from '../text/parseNumber';
import { truncateText } from '../text/truncateText';
import { conventionsOf, splitFigure, type Answers } from './conventions';
import { readingsOf } from './dates';
import type { Field } from './layouts';
import { kgPer, metresPer, parseDuration } from './quantities';
import { SHORT_CELL_LENGTH, type Row } from './recognise';
import type { Table } from './table';

const NO_VALUE = /^(-*|[–—]|#?n\/?a|null|none|nan)$/i;
const SCIENTIFIC_NOTATION = /^[+-]?\d+([.,]\d+)?e[+-]?\d+$/i;
const COARSE: Field[] = ['reps', 'kcal', 'grams', 'seconds', 'duration'];

const MEASURED = {
    weight: { topic: 'weightUnit', per: kgPer },
    distance: { topic: 'distanceUnit', per: metresPer },
} as const;

/**
 * Makes a reader for each field of a table. A reader of numbers gives `null` for an empty cell or
 * a missing column, and NaN for a cell that holds something else.
 */
export const cellsOf = (table: Table, answers: Answers) => {
    const conventions = conventionsOf(table, answers);

    /** A log repeats a few values thousands of times, so each is worked out once. */
    const column = <T>(field: Field, read: (text: string) => T) => {
        const position = table.columns[field]?.position;
        const blank = read('');
        if (position === undefined) return () => blank;
        const known = new Map<string, T>();
        return (row: Row): T => {
            const cell = row[position];
            if (!cell) return blank;
            let value = known.get(cell);
            if (value === undefined) known.set(cell, (value = read(cell.trim())));
            return value;
        };
    };

    const text = (field: Field, maxLength: number) =>
        column(field, (cell) =>
            truncateText(
                table.layout.escapesFormulas ? cell.replace(/^'\s*/, '') : cell,
                maxLength,
            ),
        );

    const parseAmount = (cell: string, field: Field) => {
        if (NO_VALUE.test(cell)) return { value: null, suffix: '' };
        // NFKC converts full-width digits to ASCII.
        const normalized = cell.slice(0, SHORT_CELL_LENGTH).normalize('NFKC');
        if (SCIENTIFIC_NOTATION.test(normalized)) {
            return { value: Number(normalized.replace(',', '.')), suffix: '' };
        }
        const [digits, suffix] = splitFigure(normalized);
        const isAmbiguous = parseNumber(digits, '.') !== parseNumber(digits, ',');
        const decimalMark = isAmbiguous
            ? conventions.decimalMark(digits, COARSE.includes(field))
            : '.';
        return { value: parseNumber(digits, decimalMark) ?? NaN, suffix };
    };

    return {
        layout: table.layout,
        questions: conventions.questions,
        has: (field: Field) => field in table.columns,
        column,
        name: (field: Field) => text(field, NAME_MAX_LENGTH),
        note: (field: Field) => text(field, NOTE_MAX_LENGTH),

        number: (field: Field) =>
            column(field, (cell) => {
                const { value, suffix } = parseAmount(cell, field);
                return /^(g|k?cal|reps?)?$/i.test(suffix) ? value : NaN;
            }),

        seconds: (field: Field, pairUnitS: number) =>
            column(field, (cell) => {
                const { value, suffix } = parseAmount(cell, field);
                return suffix ? parseDuration(cell.slice(0, SHORT_CELL_LENGTH), pairUnitS) : value;
            }),

        /** In kilograms or metres, by the unit in the cell, beside it or above it. */
        measured: (field: keyof typeof MEASURED) => {
            const { topic, per } = MEASURED[field];
            const factorOf = (unit = '') => (unit === '' ? null : (per(unit) ?? NaN));
            const factorBeside = column(topic, factorOf);
            const amountOf = column(field, (cell) => {
                const { value, suffix } = parseAmount(cell, field);
                return { cell, value, factor: factorOf(suffix) };
            });
            let usualFactor = factorOf(table.columns[field]?.unit);
            return (row: Row) => {
                const { cell, value, factor } = amountOf(row);
                if (!value) return value;
                const chosen =
                    factor ??
                    factorBeside(row) ??
                    (usualFactor ??= factorOf(conventions.ask(topic, cell)));
                return value * (chosen ?? NaN);
            };
        },

        when: (field: Field) =>
            column(field, (cell) => {
                const readings = cell.length > SHORT_CELL_LENGTH ? [] : readingsOf(cell);
                const order = readings.length > 1 && conventions.dateOrder(cell);
                return readings.find((when) => !order || when.order === order) ?? null;
            }),

        /** Minutes since midnight. */
        timeOfDay: () =>
            column(
                'time',
                (cell) =>
                    readingsOf(`2000-01-01 ${cell.slice(0, SHORT_CELL_LENGTH)}`)[0]?.minute ?? null,
            ),
    };
};

export type Cells = ReturnType<typeof cellsOf>;
