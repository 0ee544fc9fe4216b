import type { Receipt } from '@src/core/account/account';
import type { ProOffer } from '@src/core/account/offers';

/** The app store's side of a subscription. Each method rejects when the store fails. */
export interface Billing {
    getPlans: () => Promise<ProOffer[]>;
    /** `null` when the user backs out. The account's id is given to the store with the purchase. */
    purchase: (planId: string, accountId: string) => Promise<Receipt | null>;
    /** The store user's subscription, for whichever account. The store may ask them to sign in. */
    restore: () => Promise<Receipt | null>;
    /** The running subscription that was bought for this account. It asks the user nothing. */
    entitlement: (accountId: string) => Promise<Receipt | null>;
}
