import { chunk } from 'es-toolkit';
import { ZodError } from 'zod';
import type { Append } from '@src/core/bytes';
import type { ChunkReader } from '@src/core/packages/chunks';
import { readEntry, writeEntry } from '@src/core/packages/entries';
import { backupPageSchema, CONTAINER_LIMITS } from '@src/core/packages/manifest';
import type { Advance } from '@src/core/transfer/progress';
import { Refused } from '@src/core/transfer/refusal';
import type { Db } from '@src/db/database';
import { deleteRecords, saveRecords, type Change } from '@src/db/records/changes';
import { RECORD_KINDS, recordStores, type RecordKind, type RecordOf } from '@src/db/records/kinds';
import { recordIds } from '@src/db/repositories/anyKind';

const { pageBytes, pageRecords } = CONTAINER_LIMITS;

/** For the progress bar: a record takes about as long as this much video. */
export const RECORD_EFFORT_BYTES = 5000;

export const isKind = (name: string): name is RecordKind =>
    RECORD_KINDS.some((kind) => kind === name);

export const writePages = async (db: Db, append: Append, advance: Advance) => {
    for (const kind of RECORD_KINDS) {
        for (const ids of chunk(await recordIds(db, kind), pageRecords)) {
            await writeEntry(
                append,
                { kind, records: await recordStores[kind].read(db, ids) },
                pageBytes,
            );
            advance(ids.length * RECORD_EFFORT_BYTES);
        }
    }
};

/** Saves every page that is left, and gives the ids saved, as `kind/id`. */
export const savePages = async (change: Change, reader: ChunkReader, advance: Advance) => {
    const saved = new Set<string>();
    while (reader.remainingBytes() > 0) {
        const { kind, records } = await readEntry(reader, backupPageSchema, pageBytes);
        if (!isKind(kind)) throw new Refused('damaged');
        // `saveRecords` validates them, and doing so twice would double the wait.
        const unchecked = records as RecordOf<RecordKind>[];
        await saveRecords(change, kind, unchecked).catch((error: unknown) => {
            throw error instanceof ZodError ? new Refused('damaged') : error;
        });
        for (const { id } of unchecked) saved.add(`${kind}/${id}`);
        advance(records.length * RECORD_EFFORT_BYTES);
    }
    return saved;
};

export const deleteAllBut = async (change: Change, saved: ReadonlySet<string>) => {
    for (const kind of RECORD_KINDS) {
        const ids = await recordIds(change.db, kind);
        await deleteRecords(
            change,
            kind,
            ids.filter((id) => !saved.has(`${kind}/${id}`)),
        );
    }
};
