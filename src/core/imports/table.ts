import { attempt } from 'es-toolkit';
import Papa from 'papaparse';
import { MEGABYTE, type ByteSource } from '../bytes';
import { Refused } from '../transfer/refusal';
import { filledCells, recognise, type Recognised, type Row } from './recognise';

export const TABLE_LIMITS = { bytes: 64 * MEGABYTE, rows: 500_000, rowLength: 100_000 };

/** The header is looked for this far into a file. */
const OPENING = { bytes: 32_768, rows: 50 };
// The comma is last, since a file that uses another may also have decimal commas.
const DELIMITERS = ['\t', ';', '|', ','];

export interface Table extends Recognised {
    delimiter: string;
    /** Blank rows too, so that a row's index gives its number. */
    rows: readonly Row[];
}

const parse = (text: string, delimiter: string, preview = 0) =>
    Papa.parse<string[]>(text, { delimiter, newline: '\n', preview });

const withPlainLineEnds = (text: string) => text.replace(/\r\n?/g, '\n');

/** Looks only at the opening, so that a wrong file is refused at once whatever its size. */
const recogniseOpening = (bytes: Uint8Array) => {
    const text = withPlainLineEnds(new TextDecoder().decode(bytes));
    if (text.startsWith('PK\x03\x04')) throw new Refused('zipped');
    if (text.includes('\0')) throw new Refused('notText');
    if (text.trim() === '') throw new Refused('empty');
    for (const delimiter of DELIMITERS.filter((mark) => text.includes(mark))) {
        const found = recognise(parse(text, delimiter, OPENING.rows).data);
        if (found) return { ...found, delimiter };
    }
    throw new Refused(text.slice(0, -1).includes('\ufffd') ? 'notText' : 'unknownLayout');
};

const checkSize = (text: string) => {
    for (let start = 0, row = 1; start < text.length; row++) {
        const next = text.indexOf('\n', start) + 1 || text.length;
        if (row > TABLE_LIMITS.rows || next - start > TABLE_LIMITS.rowLength) {
            throw new Refused('tableTooLarge');
        }
        start = next;
    }
};

export const readTable = async (source: ByteSource): Promise<Table> => {
    const recognised = recogniseOpening(await source.read(0, OPENING.bytes));
    if (source.sizeBytes > TABLE_LIMITS.bytes) throw new Refused('tableTooLarge');

    const bytes = await source.read(0, source.sizeBytes);
    const [, decoded] = attempt(() => new TextDecoder('utf-8', { fatal: true }).decode(bytes));
    if (decoded === null || decoded.includes('\0')) throw new Refused('notText');
    const text = withPlainLineEnds(decoded);
    checkSize(text);

    const { data: rows, errors } = parse(text, recognised.delimiter);
    // A stray quote does no harm unless it swallows the rows below it.
    for (const index of new Set(errors.map(({ row = 0 }) => row))) {
        if (rows[index]?.some((cell) => cell.includes('\n')))
            throw new Refused('openQuote', index + 1);
    }
    if (!rows.some((row, index) => index >= recognised.start && filledCells(row).length > 0)) {
        throw new Refused('empty');
    }
    return { ...recognised, rows };
};
