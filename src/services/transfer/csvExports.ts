import { chunk } from 'es-toolkit';
import type { Exercise } from '@src/core/exercises/exercise';
import { BYTE_ORDER_MARK, csvLines } from '@src/core/exports/csv';
import {
    foodTable,
    createWeightExportTable,
    createSessionExportTable,
    type ExportSubject,
    type ExportTable,
} from '@src/core/exports/tables';
import type { Language } from '@src/core/language';
import { localDateOf } from '@src/core/time/localDate';
import { fileNameFor } from '@src/core/transfer/fileName';
import { progressOver, type Watcher } from '@src/core/transfer/progress';
import { orRefusal } from '@src/core/transfer/refusal';
import type { WeightUnit } from '@src/core/units';
import { recordStores, type RecordOf } from '@src/db/records/kinds';
import { allRecords, recordIds } from '@src/db/repositories/anyKind';
import { EXPORTABLE } from '@src/db/repositories/exports';
import type { ServiceContext } from '../context';
import type { ReadyFile } from './containers';

const RECORDS_PER_PAGE = 250;

export interface ExportRequest {
    subject: ExportSubject;
    language: Language;
    unit: WeightUnit;
    decimalMark: string;
}

export const createCsvExportService = ({ database, files, packs, now }: ServiceContext) => {
    const exerciseNamer = async (language: Language) => {
        const catalogue = (await packs.read(`exercises-${language}`)) as Exercise[];
        const own = await database.read((db) => allRecords(db, 'customExercise'));
        const names = new Map([...catalogue, ...own].map(({ id, name }) => [id, name]));
        return (id: string) => names.get(id) ?? id;
    };

    return {
        /** How many workouts stay out of the file because of a lock. */
        countLocked: () =>
            database.read(
                async (db) =>
                    (await recordIds(db, 'session')).length - (await EXPORTABLE.session(db)).length,
            ),

        create: (
            { subject, language, unit, decimalMark }: ExportRequest,
            watcher: Watcher = {},
        ) => {
            const name = fileNameFor(`Repique ${subject} ${localDateOf(now())}`, 'csv');

            const write = <Kind extends keyof typeof EXPORTABLE>(
                kind: Kind,
                table: ExportTable<RecordOf<Kind>>,
            ) =>
                files.write('outbox', name, async (append) => {
                    const appendText = (text: string) => append(new TextEncoder().encode(text));
                    const ids = (await database.read<{ id: string }[]>(EXPORTABLE[kind])).map(
                        ({ id }) => id,
                    );
                    const advance = progressOver(ids.length, watcher);
                    await appendText(BYTE_ORDER_MARK + csvLines([table.headings], decimalMark));
                    for (const page of chunk(ids, RECORDS_PER_PAGE)) {
                        const records = await database.read((db) =>
                            recordStores[kind].read(db, page),
                        );
                        const rows = new Map(
                            records.map((record) => [record.id, table.rowsOf(record)]),
                        );
                        await appendText(
                            csvLines(
                                page.flatMap((id) => rows.get(id) ?? []),
                                decimalMark,
                            ),
                        );
                        advance(page.length);
                    }
                });

            return orRefusal(async (): Promise<ReadyFile> => {
                if (subject === 'food') await write('foodEntry', foodTable);
                else if (subject === 'weight')
                    await write('weightLog', createWeightExportTable(unit));
                else
                    await write(
                        'session',
                        createSessionExportTable(unit, await exerciseNamer(language)),
                    );
                return { status: 'ready', name, mimeType: 'text/csv' };
            });
        },
    };
};
