import Papa from 'papaparse';
import { roundTo } from '../units';

export type Cell = string | number | null;

/** Without it, Excel reads accents wrongly. */
export const BYTE_ORDER_MARK = '\ufeff';

/** What a spreadsheet would run, and the apostrophe that the importer takes off again. */
const FORMULA = /^(\s*[=+\-@＝＋－＠]|['\t\r])/;

/** Spreadsheets that write decimal commas expect semicolons between cells. */
export const csvLines = (rows: readonly Cell[][], decimalMark: string): string => {
    if (rows.length === 0) return '';
    const written = rows.map((row) =>
        row.map((cell) =>
            // A third decimal could be taken for a group of thousands.
            typeof cell === 'number' ? String(roundTo(cell, 2)).replace('.', decimalMark) : cell,
        ),
    );
    const text = Papa.unparse(written, {
        delimiter: decimalMark === ',' ? ';' : ',',
        escapeFormulae: FORMULA,
        quotes: (cell: string) => /[;\t]/.test(cell),
    });
    return `${text}\r\n`;
};
