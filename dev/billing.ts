import { addMonths } from 'date-fns/addMonths';
import type { ProOffer } from '@src/core/account/offers';
import type { Billing } from '@src/ports/billing';
import type { Dependencies } from '@src/ports/dependencies';

const KEY = 'localPurchase';

const OFFERS: ProOffer[] = [
    { id: 'yearly', period: 'year', price: 39.99, currency: 'USD' },
    { id: 'monthly', period: 'month', price: 5.99, currency: 'USD' },
];

/** A store that charges nothing. Only the dev server believes its receipts. */
export const createLocalBilling = ({
    storage,
    now,
}: Pick<Dependencies, 'storage' | 'now'>): Billing => {
    const restore = async () => {
        const proof = await storage.getItem(KEY);
        return proof && Number(proof.split(':')[1]) > now() ? { store: 'local', proof } : null;
    };

    return {
        getPlans: () => Promise.resolve(OFFERS),
        purchase: async (planId, accountId) => {
            const expiry = addMonths(now(), planId === 'yearly' ? 12 : 1);
            await storage.setItem(KEY, `${accountId}:${expiry.getTime()}`);
            return restore();
        },
        restore,
        entitlement: async (accountId) => {
            const receipt = await restore();
            return receipt?.proof.startsWith(accountId) ? receipt : null;
        },
    };
};
