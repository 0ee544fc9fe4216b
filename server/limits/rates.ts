import { millisecondsInDay, millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import { sql } from 'drizzle-orm';
import type { Queries } from '../database/connect';
import { Refused } from '../http/refused';
import { getClientNetwork } from './clientNetwork';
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

interface RateContext {
    db: Queries;
    now: () => number;
}

/** Counts one request by `caller` across all server instances, and throws past the limit `name`. */
export const spendRate = async (
    { db, now }: RateContext,
    name: keyof typeof WINDOW_MS,
    caller: string | { id: string },
) => {
    const subject =
        typeof caller === 'string'
            ? { subject: caller }
            : { subject: caller.id, userId: caller.id };
    const isExpired = sql`${rateCounts.resetsAt} <= ${now()}`;
    const [counter] = await db
        .insert(rateCounts)
        .values({ ...subject, name, count: 1, resetsAt: now() + WINDOW_MS[name] })
        .onConflictDoUpdate({
            target: [rateCounts.subject, rateCounts.name],
            set: {
                count: sql`case when ${isExpired} then 1 else ${rateCounts.count} + 1 end`,
                resetsAt: sql`case when ${isExpired} then excluded.resets_at else ${rateCounts.resetsAt} end`,
            },
        })
        .returning();
    if (counter && counter.count > (await readLimits(db))[name])
        throw new Refused({ code: 'tooManyRequests', retryAt: counter.resetsAt });
};

export const spendIpRate = (context: RateContext, ip: string) =>
    spendRate(context, 'authCallsPerIpPerHour', getClientNetwork(ip));
