import { millisecondsInDay, millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import { sql } from 'drizzle-orm';
import type { ServerDependencies } from '../dependencies';
import { Refused } from '../http/refused';
import { readLimits, type LimitName } from './limits';
import { rateCounts } from './tables';

const WINDOW_MS = {
    authCallsPerIpPerHour: millisecondsInHour,
    signInsPerQuarterHour: 15 * millisecondsInMinute,
    mailsPerHour: millisecondsInHour,
    mailsPerDay: millisecondsInDay,
    receiptsPerHour: millisecondsInHour,
    aiAttemptsPerHour: millisecondsInHour,
    callsPerMinute: millisecondsInMinute,
} satisfies Partial<Record<LimitName, number>>;

/** Counts one use by an address or an account across all copies, and refuses it past the limit. */
export const spendRate = async (
    { db, now }: Pick<ServerDependencies, 'db' | 'now'>,
    name: keyof typeof WINDOW_MS,
    who: string | { id: string },
) => {
    const subject =
        typeof who === 'string' ? { subject: who } : { subject: who.id, userId: who.id };
    const isOver = sql`${rateCounts.resetsAt} <= ${now()}`;
    const [spent] = await db
        .insert(rateCounts)
        .values({ ...subject, name, count: 1, resetsAt: now() + WINDOW_MS[name] })
        .onConflictDoUpdate({
            target: [rateCounts.subject, rateCounts.name],
            set: {
                count: sql`case when ${isOver} then 1 else ${rateCounts.count} + 1 end`,
                resetsAt: sql`case when ${isOver} then excluded.resets_at else ${rateCounts.resetsAt} end`,
            },
        })
        .returning();
    if (spent && spent.count > (await readLimits(db))[name])
        throw new Refused({ code: 'tooManyRequests', retryAt: spent.resetsAt });
};
