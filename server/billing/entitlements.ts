import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import { and, eq } from 'drizzle-orm';
import { isNotNil } from 'es-toolkit';
import type { Account, Receipt } from '@src/core/account/account';
import { users } from '../accounts/tables';
import type { Queries } from '../database/connect';
import type { ServerDependencies } from '../dependencies';
import { Refused } from '../http/refused';
import { entitlements } from './tables';
import type { Verdict } from './verifier';

type Dependencies = Pick<ServerDependencies, 'db' | 'now' | 'purchaseVerifier'>;

const OPERATOR = 'operator';
const STORE_RETRY_MS = 5 * millisecondsInMinute;
const KEY = [entitlements.store, entitlements.purchaseId];

const isPurchase = (store: string, purchaseId: string) =>
    and(eq(entitlements.store, store), eq(entitlements.purchaseId, purchaseId));

const askStore = async ({ purchaseVerifier }: Dependencies, receipt: Receipt): Promise<Verdict> =>
    (await purchaseVerifier?.verify(receipt).catch(() => null)) ?? { status: 'unavailable' };

/** A purchase is looked at daily for refunds, and at its expiry for renewal. */
const termOf = (expiresAt: number, now: number) => ({
    expiresAt,
    recheckAt: Math.min(now + millisecondsInDay, expiresAt > now ? expiresAt : Infinity),
});

const currentExpiry = async (
    dependencies: Dependencies,
    { store, purchaseId, proof, expiresAt, recheckAt }: typeof entitlements.$inferSelect,
) => {
    const { db, now } = dependencies;
    if (proof === null || now() < recheckAt) return expiresAt;

    const verdict = await askStore(dependencies, { store, proof });
    if (verdict.status === 'invalid') {
        await db.delete(entitlements).where(isPurchase(store, purchaseId));
        return null;
    }
    const term =
        verdict.status === 'valid'
            ? termOf(verdict.expiresAt, now())
            : { expiresAt, recheckAt: now() + STORE_RETRY_MS };
    await db.update(entitlements).set(term).where(isPurchase(store, purchaseId));
    return term.expiresAt;
};

/** The one place that decides who is Pro, by the server's clock. */
export const accountOf = async (
    dependencies: Dependencies,
    { id, email }: { id: string; email: string },
): Promise<Account> => {
    const { db, now } = dependencies;
    const rows = await db.select().from(entitlements).where(eq(entitlements.userId, id));
    const expiries = (
        await Promise.all(rows.map((row) => currentExpiry(dependencies, row)))
    ).filter(isNotNil);
    const proUntil = expiries.length > 0 ? Math.max(...expiries) : null;
    return { id, email, plan: proUntil !== null && proUntil > now() ? 'pro' : 'free', proUntil };
};

export const redeemReceipt = async (
    dependencies: Dependencies,
    userId: string,
    receipt: Receipt,
) => {
    const { db, now } = dependencies;
    const verdict = await askStore(dependencies, receipt);
    if (verdict.status === 'unavailable') throw new Refused({ code: 'storeUnavailable' });
    if (verdict.status === 'invalid' || verdict.expiresAt <= now())
        throw new Refused({ code: 'invalidPurchase' });

    // A subscription outlives a deleted account, and may then be restored to a new one.
    const { purchaseId, accountId: buyerId } = verdict;
    if (buyerId !== userId && (await db.$count(users, eq(users.id, buyerId))) > 0)
        throw new Refused({ code: 'purchaseTaken' });

    const fields = { ...receipt, ...termOf(verdict.expiresAt, now()) };
    const { rowCount } = await db
        .insert(entitlements)
        .values({ ...fields, purchaseId, userId })
        .onConflictDoUpdate({
            target: KEY,
            set: fields,
            setWhere: eq(entitlements.userId, userId),
        });
    if (rowCount === 0) throw new Refused({ code: 'purchaseTaken' });
};

export const grantPro = async (db: Queries, userId: string, expiresAt: number) => {
    await db
        .insert(entitlements)
        .values({ store: OPERATOR, purchaseId: userId, userId, expiresAt, recheckAt: expiresAt })
        .onConflictDoUpdate({ target: KEY, set: { expiresAt } });
};

/** Leaves purchases alone: those are the store's to end. */
export const revokeGrant = async (db: Queries, userId: string) => {
    await db.delete(entitlements).where(isPurchase(OPERATOR, userId));
};
