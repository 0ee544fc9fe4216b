import { sql } from 'drizzle-orm';
import { SYNC_LIMITS, type SyncPage } from '@src/core/sync/endpoints';
import type { Queries } from '../database/connect';
import { cursorAt, readHead, revisionAt } from './head';
import { isOwnedBy, syncRecords } from './tables';

/** `kind` needs no JSON escaping, because uploads accept only letters in it. */
const readPage = async (db: Queries, userId: string, afterRevision: number) => {
    const isAfterCursor = sql`${isOwnedBy(userId)} and revision > ${afterRevision}`;
    // A range of revisions bounds the rows read. With `limit`, the planner may sort all later pages.
    const { rows } = await db.execute<{ json: string | null; last: string | null }>(sql`
        select max(revision) as last, string_agg(
            '{"kind":"' || kind || '","id":' || to_json(id) || ',"updatedAt":' || updated_at
                || ',"data":' || coalesce(data, 'null') || '}', ',') as json
        from (
            select *, sum(octet_length(data)) over (
                order by revision rows between unbounded preceding and 1 preceding) as size_before
            from ${syncRecords}
            where ${isAfterCursor} and revision < (
                select min(revision) + ${SYNC_LIMITS.downloadRecords}
                from ${syncRecords} where ${isAfterCursor})
            order by revision
        ) page
        where coalesce(size_before, 0) < ${SYNC_LIMITS.downloadCharacters}`);
    return { json: rows[0]?.json ?? '', last: rows[0]?.last };
};

/** One page as JSON. Stored content is passed along without being parsed. */
export const download = async (
    db: Queries,
    userId: string,
    since: string | undefined,
    now: () => number,
): Promise<Buffer> => {
    const head = await readHead(db, userId);
    const after = since ? revisionAt(head, since) : 0;
    const { json, last } = await readPage(db, userId, after ?? 0);
    const reached = Number(last ?? head.revision);
    const hasMore = reached < head.revision;

    const rest: Omit<SyncPage, 'records'> = {
        next: cursorAt(head, reached),
        hasMore,
        progress: hasMore ? reached / head.revision : 1,
        isRestart: after === null,
        serverTime: now(),
    };
    return Buffer.from(`{"records":[${json}],${JSON.stringify(rest).slice(1)}`);
};
