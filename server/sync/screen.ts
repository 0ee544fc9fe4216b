import { SYNC_LIMITS, syncRecordSchema } from '@src/core/sync/endpoints';

/** What a row costs besides its content, with its index entries. */
export const ROW_BYTES = 200;

export interface Incoming {
    kind: string;
    id: string;
    updatedAt: number;
    data: string | null;
    bytes: number;
    isClamped: boolean;
}

/** PostgreSQL's text holds neither NUL nor half of a surrogate pair. */
const UNSTORABLE = /[\0\p{Surrogate}]/u;

const isDeeperThan = (value: unknown, depth: number): boolean =>
    typeof value === 'object' &&
    value !== null &&
    (depth === 0 || Object.values(value).some((inner) => isDeeperThan(inner, depth - 1)));

/** Checks one uploaded record against the limits, and readies it for storing. */
export const screenRecord = (sent: unknown, now: number): Incoming | 'invalid' | 'tooLarge' => {
    const record = syncRecordSchema.safeParse(sent).data;
    if (!record || UNSTORABLE.test(record.id)) return 'invalid';
    if (isDeeperThan(record.data, SYNC_LIMITS.recordDepth)) return 'tooLarge';

    const data = record.data && JSON.stringify(record.data);
    if (data && data.length > SYNC_LIMITS.recordCharacters) return 'tooLarge';

    const updatedAt = Math.min(record.updatedAt, now + SYNC_LIMITS.aheadMs);
    return {
        kind: record.kind,
        id: record.id,
        updatedAt,
        data,
        bytes: ROW_BYTES + Buffer.byteLength(data ?? ''),
        isClamped: updatedAt < record.updatedAt,
    };
};
