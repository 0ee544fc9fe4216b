import { DEFAULT_PLAN_QUOTAS } from '@src/core/account/planQuotas';
import type { Queries } from '../database/connect';
import { limitOverrides } from './tables';

export const DEFAULT_LIMITS = {
    ...DEFAULT_PLAN_QUOTAS,
    usesPerAd: 1,
    adsPerDay: 10,
    aiAttemptsPerHour: 100,

    syncMegabytes: 500,

    authCallsPerIpPerHour: 300,
    signInsPerQuarterHour: 10,
    mailsPerHour: 5,
    mailsPerDay: 12,
    receiptsPerHour: 20,
    callsPerMinute: 2000,
};

export type Limits = typeof DEFAULT_LIMITS;
export type LimitName = keyof Limits;

/** Read on each use, so that a change reaches every copy at once. */
export const readLimits = async (db: Queries): Promise<Limits> => {
    const rows = await db.select().from(limitOverrides);
    return { ...DEFAULT_LIMITS, ...Object.fromEntries(rows.map((row) => [row.name, row.value])) };
};

export const setLimit = async (db: Queries, name: LimitName, value: number) => {
    await db
        .insert(limitOverrides)
        .values({ name, value })
        .onConflictDoUpdate({ target: limitOverrides.name, set: { value } });
};
