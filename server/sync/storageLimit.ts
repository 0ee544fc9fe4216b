import { sql } from 'drizzle-orm';
import { sumBy } from 'es-toolkit';
import type { Queries } from '../database/connect';
import { readLimits } from '../limits/limits';
import type { Head } from './head';
import { ROW_BYTES, type Incoming } from './screen';
import { isOwnedBy, syncRecords } from './tables';

/** Deleting a record that the server never stored adds a row, which a full account must accept. */
const TOMBSTONE_LIMIT_FACTOR = 1.1;

/** The bytes that storing each record adds to the account; negative if it shrinks the record. */
const measureGrowth = async (db: Queries, userId: string, records: Incoming[]) => {
    const kinds = sql.param(records.map(({ kind }) => kind));
    const ids = sql.param(records.map(({ id }) => id));
    // `limit 1` makes the planner look each key up, instead of scanning the account for a hash join.
    const { rows } = await db.execute<{ index: number; updatedAt: string; bytes: number }>(sql`
        select ordinality::int - 1 as index, stored.*
        from unnest(${kinds}::text[], ${ids}::text[]) with ordinality as sent (kind, id),
        lateral (
            select updated_at as "updatedAt", ${ROW_BYTES} + coalesce(octet_length(data), 0) as bytes
            from ${syncRecords}
            where ${isOwnedBy(userId)} and kind = sent.kind and id = sent.id
            limit 1
        ) stored`);
    const storedByIndex = new Map(rows.map((row) => [row.index, row]));

    return records.map((record, index) => {
        const stored = storedByIndex.get(index);
        if (!stored) return { record, addedBytes: record.bytes };
        const isNewer = record.updatedAt > Number(stored.updatedAt);
        return { record, addedBytes: isNewer ? record.bytes - stored.bytes : 0 };
    });
};

/**
 * Returns the records that fit within `syncMegabytes`, and the account's size once they are stored.
 * A record that adds no bytes is always accepted.
 */
export const applyStorageLimit = async (db: Queries, head: Head, records: Incoming[]) => {
    const limitBytes = (await readLimits(db)).syncMegabytes * 1e6;
    const changes = await measureGrowth(db, head.userId, records);
    const freedBytes = sumBy(changes, ({ addedBytes }) => Math.max(0, -addedBytes));
    let bytes = head.bytes - freedBytes;

    const acceptedRecords: Incoming[] = [];
    for (const { record, addedBytes } of changes) {
        if (addedBytes > 0) {
            const limitFactor = record.data === null ? TOMBSTONE_LIMIT_FACTOR : 1;
            if (bytes + addedBytes > limitBytes * limitFactor) continue;
            bytes += addedBytes;
        }
        acceptedRecords.push(record);
    }
    return { acceptedRecords, bytes };
};
