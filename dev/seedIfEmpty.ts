import type { Language } from '@src/core/language';
import type { RunSql } from '@src/core/sql';
import { openDatabase } from '@src/db/database';
import { saveRecords, type Change } from '@src/db/records/changes';
import { RECORD_KINDS, type RecordKind, type RecordSet } from '@src/db/records/kinds';
import { readProfile } from '@src/db/repositories/profile';
import { sampleRecords } from './sample/sampleRecords';

export interface Seed {
    /** Days of sample history, ending today. */
    sampleDays: number;
    language?: Language;
    records?: RecordSet;
}

export const saveRecordSet = async (change: Change, records: RecordSet): Promise<void> => {
    const save = <Kind extends RecordKind>(kind: Kind, list: RecordSet[Kind]) =>
        saveRecords<Kind>(change, kind, list ?? []);
    for (const kind of RECORD_KINDS) await save(kind, records[kind]);
};

export const seedIfEmpty = async (
    runSql: RunSql,
    { sampleDays, language = 'en', records }: Seed,
): Promise<void> => {
    if (!sampleDays && !records) return;
    const database = await openDatabase(runSql);
    await database.write(async (db) => {
        if (await readProfile(db)) return;
        const change = { db, now: Date.now() };
        if (sampleDays)
            await saveRecordSet(change, sampleRecords(sampleDays, language, change.now));
        await saveRecordSet(change, records ?? {});
    });
};
