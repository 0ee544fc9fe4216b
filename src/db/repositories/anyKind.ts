import { count, sql } from 'drizzle-orm';
import { isAmong } from '../bulk';
import type { Db } from '../database';
import { RECORD_KINDS, recordStores, type RecordKind, type RecordOf } from '../records/kinds';

/** Of every record of a kind, or of those `among` some ids. */
export const recordIds = async (
    db: Db,
    kind: RecordKind,
    among?: readonly string[],
): Promise<string[]> => {
    const { table } = recordStores[kind];
    const rows = await db
        .select({ id: sql<string>`${table.id}` })
        .from(table)
        .where(among && isAmong(table.id, among));
    return rows.map(({ id }) => id);
};

export const allRecords = async <Kind extends RecordKind>(
    db: Db,
    kind: Kind,
): Promise<RecordOf<Kind>[]> => recordStores[kind].read(db, await recordIds(db, kind));

export const countRecords = async (db: Db): Promise<Record<string, number>> => {
    const counts: Record<string, number> = {};
    for (const kind of RECORD_KINDS) {
        const [row] = await db.select({ total: count() }).from(recordStores[kind].table);
        counts[kind] = row?.total ?? 0;
    }
    return counts;
};
