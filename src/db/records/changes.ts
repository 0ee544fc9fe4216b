import { sql } from 'drizzle-orm';
import type { Db } from '../database';
import { stamps, syncState } from '../schema/bookkeeping';
import { recordStores, type RecordKind, type RecordOf } from './kinds';

/** An open transaction, and the time by the phone's clock. */
export interface Change {
    db: Db;
    now: number;
}

/** A stamp follows the server's clock and always passes the last one, so a slow clock loses no edit. */
const stamp = ({ db, now }: Change, kind: RecordKind, ids: readonly string[], isDeleted: boolean) =>
    db.run(sql`insert into ${stamps} (kind, id, updatedAt, isDeleted, isDirty)
        select ${kind}, value, ${now} + coalesce((select clockOffsetMs from ${syncState}), 0), ${Number(isDeleted)}, 1
        from json_each(${JSON.stringify(ids)}) where true
        on conflict do update set
            updatedAt = max(excluded.updatedAt, updatedAt + 1),
            isDeleted = excluded.isDeleted,
            isDirty = 1`);

/** Validates, stores and marks for sync. Every change a user makes goes through here. */
export const saveRecords = async <Kind extends RecordKind>(
    change: Change,
    kind: Kind,
    records: readonly RecordOf<Kind>[],
): Promise<void> => {
    if (records.length === 0) return;
    const store = recordStores[kind];
    await store.put(
        change.db,
        records.map((record) => store.schema.parse(record)),
    );
    await stamp(
        change,
        kind,
        records.map(({ id }) => id),
        false,
    );
};

export const deleteRecords = async (
    change: Change,
    kind: RecordKind,
    ids: readonly string[],
): Promise<void> => {
    if (ids.length === 0) return;
    await recordStores[kind].remove(change.db, ids);
    await stamp(change, kind, ids, true);
};
