import { and, eq, isNull } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import type { Account } from '@src/core/account/account';
import type { AiFeature } from '@src/core/ai/quota';
import { inTransaction } from '../database/connect';
import type { ServerDependencies } from '../dependencies';
import { Refused } from '../http/refused';
import { readLimits } from '../limits/limits';
import type { AdReward } from './adVerifier';
import { lockQuotas, readQuota } from './quotas';
import { adTickets } from './tables';

/** Returns the id of the account's one unredeemed ticket for `feature`, creating it if needed. */
export const issueAdTicket = (context: ServerDependencies, account: Account, feature: AiFeature) =>
    inTransaction(context.db, async (tx) => {
        await lockQuotas(tx, account.id);
        const { canWatchAd } = await readQuota({ ...context, db: tx }, account, feature);
        if (!canWatchAd) throw new Refused({ code: 'adUnavailable' });

        const [openTicket] = await tx
            .update(adTickets)
            .set({ updatedAt: context.now() })
            .where(
                and(
                    eq(adTickets.userId, account.id),
                    eq(adTickets.feature, feature),
                    isNull(adTickets.creditCount),
                ),
            )
            .returning();
        if (openTicket) return openTicket.id;

        const id = randomUUID();
        await tx
            .insert(adTickets)
            .values({ id, userId: account.id, feature, updatedAt: context.now() });
        return id;
    });

/** Idempotent: redeeming a ticket again succeeds and adds no credit. */
export const redeemAdTicket = async (
    context: ServerDependencies,
    account: Account,
    reward: AdReward,
) => {
    const isVerified = await context.adVerifier?.verifyReward(reward);
    if (!isVerified) throw new Refused({ code: 'invalidAdReward' });

    await inTransaction(context.db, async (tx) => {
        await lockQuotas(tx, account.id);
        const isOwnTicket = and(
            eq(adTickets.id, reward.ticketId),
            eq(adTickets.userId, account.id),
        );
        const [ticket] = await tx.select().from(adTickets).where(isOwnTicket);
        if (!ticket) throw new Refused({ code: 'invalidAdReward' });
        if (ticket.creditCount !== null) return;

        const { canWatchAd } = await readQuota({ ...context, db: tx }, account, ticket.feature);
        if (!canWatchAd) throw new Refused({ code: 'adUnavailable' });
        const { usesPerAd } = await readLimits(tx);
        await tx
            .update(adTickets)
            .set({ creditCount: usesPerAd, updatedAt: context.now() })
            .where(isOwnTicket);
    });
};
