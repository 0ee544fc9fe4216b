import type { BackendFailure } from '../backend/result';

/** One way to pay for Pro, as the store prices it. */
export interface ProOffer {
    id: string;
    period: 'month' | 'year';
    price: number;
    /** An ISO 4217 code. */
    currency: string;
}

/** `pending`: the store completed the purchase, but the server has not verified the receipt yet. */
export type PurchaseFailure =
    { status: 'pending' } | { status: 'nothingToRestore' } | BackendFailure;

export type PurchaseResult = { status: 'ok' } | { status: 'cancelled' } | PurchaseFailure;

/** What an offer saves over paying by the month, rounded down so that it never overstates. */
export const savingPercent = (offer: ProOffer, offers: ProOffer[]) => {
    const monthly = offers.find(({ period }) => period === 'month');
    if (offer.period !== 'year' || !monthly) return 0;
    return Math.max(0, Math.floor(100 - (100 * offer.price) / (12 * monthly.price)));
};
