import { eq, sql } from 'drizzle-orm';
import { sumBy, uniqBy } from 'es-toolkit';
import type { ReplyOf } from '@src/core/backend/endpoint';
import type { syncApi, UploadResult } from '@src/core/sync/endpoints';
import { inTransaction, type Postgres, type Queries } from '../database/connect';
import { readLimits } from '../limits/limits';
import { cursorAt, lockHead, type Head } from './head';
import { ROW_BYTES, screenRecord, type Incoming } from './screen';
import { syncHeads, syncRecords } from './tables';

/** A full account must still be able to delete, and a tombstone is a row too. */
const ROOM_FOR_TOMBSTONES = 1.1;

const countBytes = async (db: Queries, userId: string) => {
    const { rows } = await db.execute<{ bytes: string | null }>(sql`
        select sum(${ROW_BYTES} + coalesce(octet_length(data), 0)) as bytes
        from ${syncRecords} where user_id = ${userId}`);
    return Number(rows[0]?.bytes);
};

const fitInAccount = async (db: Queries, head: Head, records: Incoming[]) => {
    const room = (await readLimits(db)).syncMegabytes * 1e6;
    const isRoomy = head.bytes + sumBy(records, ({ bytes }) => bytes) <= room;
    let bytes = isRoomy ? head.bytes : await countBytes(db, head.userId);

    const fitting = [];
    for (const record of records) {
        if (bytes + record.bytes > room * (record.data === null ? ROOM_FOR_TOMBSTONES : 1))
            continue;
        bytes += record.bytes;
        fitting.push(record);
    }
    return { fitting, bytes };
};

/**
 * The later stamp wins, and the stored version keeps a tie. A stored version that wins gets a new
 * revision too, so the phone that lost is sure to download it. Returns the records that lost.
 */
const writeLatest = async (db: Queries, head: Head, records: Incoming[]) => {
    const column = (field: keyof Incoming) => sql.param(records.map((record) => record[field]));
    const { rows } = await db.execute<{ position: number }>(sql`
        with sent as (
            select *, ${head.revision}::bigint + position as revision
            from unnest(${column('kind')}::text[], ${column('id')}::text[],
                ${column('updatedAt')}::bigint[], ${column('data')}::text[])
                with ordinality as sent (kind, id, updated_at, data, position)
        ), kept as (
            insert into ${syncRecords} as held (user_id, kind, id, updated_at, data, revision)
            select ${head.userId}, kind, id, updated_at, data, revision from sent
            on conflict (user_id, kind, id) do update set
                revision = excluded.revision,
                updated_at = greatest(held.updated_at, excluded.updated_at),
                data = case when excluded.updated_at > held.updated_at then excluded.data else held.data end
            where (held.updated_at, held.data) is distinct from (excluded.updated_at, excluded.data)
            returning revision, updated_at, data
        )
        select position::int from sent join kept using (revision)
        where (sent.updated_at, sent.data) is distinct from (kept.updated_at, kept.data)`);
    return new Set(rows.map(({ position }) => records[position - 1]));
};

export const upload = (
    db: Postgres,
    userId: string,
    sent: unknown[],
    now: number,
): Promise<ReplyOf<typeof syncApi.upload>> => {
    const screened = sent.map((record) => screenRecord(record, now));
    const latest = uniqBy(
        screened
            .filter((record) => typeof record !== 'string')
            .sort((a, b) => b.updatedAt - a.updatedAt),
        ({ kind, id }) => `${kind}/${id}`,
    );

    return inTransaction(db, async (tx) => {
        const head = await lockHead(tx, userId);
        const { fitting, bytes } = await fitInAccount(tx, head, latest);
        const losers = await writeLatest(tx, head, fitting);
        const revision = head.revision + fitting.length;
        await tx.update(syncHeads).set({ revision, bytes }).where(eq(syncHeads.userId, userId));

        const outcomes = new Map<Incoming, UploadResult>(
            latest.map((record) => [record, 'accountFull']),
        );
        for (const record of fitting) {
            if (losers.has(record)) outcomes.delete(record);
            else outcomes.set(record, record.isClamped ? 'clamped' : 'stored');
        }
        const results = screened.map((record) =>
            typeof record === 'string' ? record : (outcomes.get(record) ?? 'superseded'),
        );
        const hasNews = results.includes('clamped') || results.includes('superseded');
        const echo = { from: cursorAt(head, head.revision), to: cursorAt(head, revision) };
        return { results, echo: hasNews ? null : echo };
    });
};
