import { and, eq, gt, gte, isNotNull, or, sql } from 'drizzle-orm';
import { sumBy } from 'es-toolkit';
import type { Account } from '@src/core/account/account';
import type { AiFeature, AiQuota, AiStatus } from '@src/core/ai/quota';
import type { Queries } from '../database/connect';
import type { ServerDependencies } from '../dependencies';
import { readLimits, type LimitName } from '../limits/limits';
import { getPeriod, type PeriodUnit } from './periods';
import { adTickets, aiUses } from './tables';

interface QuotaContext extends Pick<ServerDependencies, 'now' | 'adVerifier' | 'model'> {
    db: Queries;
}

interface Allowance {
    /** `null` when the plan does not include the feature. */
    limitName: LimitName | null;
    periodUnit: PeriodUnit;
}

const ALLOWANCES: Record<Account['plan'], Record<AiFeature, Allowance>> = {
    free: {
        photo: { limitName: 'freePhotosPerWeek', periodUnit: 'week' },
        recipe: { limitName: 'freeRecipesPerWeek', periodUnit: 'week' },
        coach: { limitName: null, periodUnit: 'month' },
    },
    pro: {
        photo: { limitName: 'proPhotosPerDay', periodUnit: 'day' },
        recipe: { limitName: 'proRecipesPerDay', periodUnit: 'day' },
        coach: { limitName: 'proCoachPlansPerMonth', periodUnit: 'month' },
    },
};

export const isFeatureInPlan = (feature: AiFeature, plan: Account['plan']) =>
    ALLOWANCES[plan][feature].limitName !== null;

/** Serialises quota changes for `userId` across server instances until the transaction ends. */
export const lockQuotas = (tx: Queries, userId: string) =>
    tx.execute(sql`select pg_advisory_xact_lock(hashtext('repique.ai'), hashtext(${userId}))`);

export const readQuota = async (
    { db, now, adVerifier }: QuotaContext,
    account: Account,
    feature: AiFeature,
): Promise<AiQuota> => {
    const { limitName, periodUnit } = ALLOWANCES[account.plan][feature];
    const period = getPeriod(periodUnit, now());
    const limits = await readLimits(db);
    const uses = await db
        .select({ fundedBy: aiUses.fundedBy })
        .from(aiUses)
        .where(
            and(
                eq(aiUses.userId, account.id),
                eq(aiUses.feature, feature),
                gte(aiUses.createdAt, period.start),
                or(
                    eq(aiUses.state, 'charged'),
                    and(eq(aiUses.state, 'pending'), gt(aiUses.leaseExpiresAt, now())),
                ),
            ),
        );
    const rewards = await db
        .select()
        .from(adTickets)
        .where(
            and(
                eq(adTickets.userId, account.id),
                isNotNull(adTickets.creditCount),
                gte(adTickets.updatedAt, period.start),
            ),
        );

    const countUses = (source: string) => uses.filter(({ fundedBy }) => fundedBy === source).length;
    const earnedCredits = sumBy(
        rewards.filter((reward) => reward.feature === feature),
        ({ creditCount }) => creditCount ?? 0,
    );
    const dayStart = getPeriod('day', now()).start;
    const todayAdCount = rewards.filter(({ updatedAt }) => updatedAt >= dayStart).length;
    const offersAds = account.plan === 'free' && limitName !== null && adVerifier !== null;

    return {
        periodStart: period.start,
        resetsAt: period.end,
        limit: limitName ? limits[limitName] : 0,
        used: countUses(account.plan),
        adCredits: Math.max(0, earnedCredits - countUses('ad')),
        canWatchAd: offersAds && limits.usesPerAd > 0 && todayAdCount < limits.adsPerDay,
    };
};

export const readAiStatus = async (context: QuotaContext, account: Account): Promise<AiStatus> => {
    const [photo, recipe, coach] = await Promise.all([
        readQuota(context, account, 'photo'),
        readQuota(context, account, 'recipe'),
        readQuota(context, account, 'coach'),
    ]);
    return { isConfigured: context.model !== null, quotas: { photo, recipe, coach } };
};
