import { eq, sql } from 'drizzle-orm';
import { uniqBy } from 'es-toolkit';
import type { ReplyOf } from '@src/core/backend/endpoint';
import type { syncApi, UploadResult } from '@src/core/sync/endpoints';
import { inTransaction, type Postgres, type Queries } from '../database/connect';
import { cursorAt, lockHead, type Head } from './head';
import { screenRecord, type Incoming } from './screen';
import { applyStorageLimit } from './storageLimit';
import { syncHeads, syncRecords } from './tables';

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

export const uploadRecords = (
    db: Postgres,
    userId: string,
    sentRecords: unknown[],
    now: number,
): Promise<ReplyOf<typeof syncApi.upload>> => {
    const validatedRecords = sentRecords.map((record) => screenRecord(record, now));
    const latestRecords = uniqBy(
        validatedRecords
            .filter((record) => typeof record !== 'string')
            .sort((a, b) => b.updatedAt - a.updatedAt),
        ({ kind, id }) => `${kind}/${id}`,
    );

    return inTransaction(db, async (tx) => {
        const head = await lockHead(tx, userId);
        const { acceptedRecords, bytes } = await applyStorageLimit(tx, head, latestRecords);
        const supersededRecords = await writeLatest(tx, head, acceptedRecords);
        const revision = head.revision + acceptedRecords.length;
        await tx.update(syncHeads).set({ revision, bytes }).where(eq(syncHeads.userId, userId));

        const outcomes = new Map<Incoming, UploadResult>(
            latestRecords.map((record) => [record, 'accountFull']),
        );
        for (const record of acceptedRecords) {
            if (supersededRecords.has(record)) outcomes.delete(record);
            else outcomes.set(record, record.isClamped ? 'clamped' : 'stored');
        }
        const results = validatedRecords.map((record) =>
            typeof record === 'string' ? record : (outcomes.get(record) ?? 'superseded'),
        );
        const needsDownload = results.includes('clamped') || results.includes('superseded');
        const echo = { from: cursorAt(head, head.revision), to: cursorAt(head, revision) };
        return { results, echo: needsDownload ? null : echo };
    });
};
