import { z } from 'zod';
import type { Endpoint, ReplyOf } from '../backend/endpoint';
import { idSchema, instantSchema } from '../fields';

export const SYNC_LIMITS = {
    /** The maximum in one upload. */
    pageRecords: 1000,
    /** An upload takes no more records once its content exceeds this. */
    pageCharacters: 500_000,
    /** The same two limits for one downloaded page. */
    downloadRecords: 2000,
    downloadCharacters: 1_000_000,
    recordCharacters: 500_000,
    recordDepth: 16,
    /** How far ahead of the server's clock a stamp may be. */
    aheadMs: 5 * 60_000,
};

/** The server reads this envelope. What `data` must hold is the app's business. */
export const syncRecordSchema = z.object({
    kind: z.string().regex(/^[a-zA-Z]{1,40}$/),
    id: idSchema,
    updatedAt: instantSchema,
    /** `null` for a deleted record. */
    data: z.custom<object | null>((data) => typeof data === 'object'),
});
export type SyncRecord = z.infer<typeof syncRecordSchema>;

/** After `clamped` or `superseded`, the next download brings the version that the server holds. */
const SETTLED = ['stored', 'clamped', 'superseded'] as const;
const uploadResultSchema = z.enum([...SETTLED, 'invalid', 'tooLarge', 'accountFull']);
export type UploadResult = z.infer<typeof uploadResultSchema>;

export const isSettled = (result: UploadResult) => SETTLED.some((name) => name === result);

const cursorSchema = z.string().max(80);

export const syncApi = {
    upload: {
        method: 'PUT',
        path: '/sync',
        access: 'pro',
        maxBodyBytes: 4 * 1024 * 1024,
        // Records are checked one by one, so that a bad one holds up no other.
        request: z.object({ records: z.array(z.unknown()).max(SYNC_LIMITS.pageRecords) }),
        reply: z.object({
            /** One for each record, in the order sent. */
            results: z.array(uploadResultSchema),
            /** Between these cursors lies only what was just sent, so a phone at `from` may skip it. */
            echo: z.object({ from: cursorSchema, to: cursorSchema }).nullable(),
        }),
    },
    download: {
        method: 'GET',
        path: '/sync',
        access: 'pro',
        request: z.object({ since: cursorSchema.optional() }),
        reply: z.object({
            records: z.array(syncRecordSchema),
            next: cursorSchema,
            hasMore: z.boolean(),
            /** How much of the account's history lies before `next`, from 0 to 1. */
            progress: z.number(),
            /** The cursor was not this database's, so the page starts from the beginning. */
            isRestart: z.boolean(),
            serverTime: instantSchema,
        }),
    },
} as const satisfies Record<string, Endpoint>;

export type SyncPage = ReplyOf<typeof syncApi.download>;
