import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import { and, eq, gt, isNotNull, lt, ne } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import type { Account } from '@src/core/account/account';
import { countRemainingUses, type AiFeature } from '@src/core/ai/quota';
import type { RefusalCode } from '@src/core/backend/refusal';
import { inTransaction, type Queries } from '../database/connect';
import type { ServerDependencies } from '../dependencies';
import { Refused } from '../http/refused';
import { spendRate } from '../limits/rates';
import type { Model } from './model/model';
import { isFeatureInPlan, lockQuotas, readQuota } from './quotas';
import { adTickets, aiUses } from './tables';

/** A reservation whose worker crashed stops counting after this time. */
export const LEASE_MS = 60_000;
const RESULT_RETENTION_MS = millisecondsInHour;
/** Longer than the longest quota period. */
const ROW_RETENTION_MS = 35 * millisecondsInDay;

export interface UseRequest {
    account: Account;
    feature: AiFeature;
    requestId: string;
}

type Reservation =
    | { state: 'reserved'; useId: string; model: Model }
    | { state: 'pending'; progress: number }
    | { state: 'charged'; result: unknown }
    | { state: 'failed'; code: RefusalCode };

/**
 * Reserves one use, or reports the state of an earlier request with the same `requestId`.
 * A failure is reported once; the next call starts a new attempt. Only a new attempt needs a model,
 * the right plan and quota, so a charged result is returned even after Pro has lapsed.
 */
export const reserveUse = (
    context: ServerDependencies,
    { account, feature, requestId }: UseRequest,
) =>
    inTransaction(context.db, async (tx): Promise<Reservation> => {
        await lockQuotas(tx, account.id);
        const now = context.now();
        const [existingUse] = await tx
            .select()
            .from(aiUses)
            .where(
                and(
                    eq(aiUses.userId, account.id),
                    eq(aiUses.feature, feature),
                    eq(aiUses.requestId, requestId),
                ),
            )
            .for('update');

        if (existingUse?.state === 'charged')
            return { state: 'charged', result: existingUse.result };
        if (existingUse?.state === 'pending' && existingUse.leaseExpiresAt > now)
            return { state: 'pending', progress: existingUse.progress };
        if (existingUse) await releaseUse(tx, existingUse.id);
        if (existingUse?.failureCode) return { state: 'failed', code: existingUse.failureCode };

        if (!isFeatureInPlan(feature, account.plan)) throw new Refused({ code: 'needsPro' });
        if (!context.model) throw new Refused({ code: 'aiNotConfigured' });
        const quota = await readQuota({ ...context, db: tx, now: () => now }, account, feature);
        if (countRemainingUses(quota) === 0)
            throw new Refused({ code: 'quotaSpent', retryAt: quota.resetsAt });

        const useId = randomUUID();
        await tx.insert(aiUses).values({
            id: useId,
            userId: account.id,
            feature,
            requestId,
            fundedBy: quota.used < quota.limit ? account.plan : 'ad',
            state: 'pending',
            createdAt: now,
            leaseExpiresAt: now + LEASE_MS,
        });
        // After the insert, which locks the user's row first, as account deletion does.
        await spendRate({ ...context, db: tx }, 'aiAttemptsPerHour', account);
        return { state: 'reserved', useId, model: context.model };
    });

/** Returns `false` if the lease has expired, since the use may then belong to another request. */
const updateLeasedUse = async (
    { db, now }: ServerDependencies,
    useId: string,
    changes: Partial<typeof aiUses.$inferInsert>,
) => {
    const { rowCount } = await db
        .update(aiUses)
        .set(changes)
        .where(
            and(
                eq(aiUses.id, useId),
                eq(aiUses.state, 'pending'),
                gt(aiUses.leaseExpiresAt, now()),
            ),
        );
    return rowCount === 1;
};

export const renewLease = (context: ServerDependencies, useId: string, progress: number) =>
    updateLeasedUse(context, useId, { progress, leaseExpiresAt: context.now() + LEASE_MS });

export const chargeUse = async (context: ServerDependencies, useId: string, result: object) => {
    const isCharged = await updateLeasedUse(context, useId, { state: 'charged', result });
    if (!isCharged) throw new Refused({ code: 'aiTimeout' });
};

/** Frees the use and keeps `failureCode` for the client's next poll. */
export const recordFailure = (
    context: ServerDependencies,
    useId: string,
    failureCode: RefusalCode,
) => updateLeasedUse(context, useId, { state: 'failed', failureCode });

export const releaseUse = async (db: Queries, useId: string) => {
    await db.delete(aiUses).where(eq(aiUses.id, useId));
};

/** Coach plans stay as long as their row, because the app may be closed before it collects one. */
export const eraseExpiredAiData = async (db: Queries, now: number) => {
    await db
        .update(aiUses)
        .set({ requestId: null, result: null })
        .where(
            and(
                ne(aiUses.feature, 'coach'),
                isNotNull(aiUses.requestId),
                lt(aiUses.createdAt, now - RESULT_RETENTION_MS),
            ),
        );
    await db.delete(aiUses).where(lt(aiUses.createdAt, now - ROW_RETENTION_MS));
    await db.delete(adTickets).where(lt(adTickets.updatedAt, now - ROW_RETENTION_MS));
};
