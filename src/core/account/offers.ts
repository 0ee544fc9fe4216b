/** One way to pay for Pro, as the store prices it. */
export interface ProOffer {
    id: string;
    period: 'month' | 'year';
    price: number;
    /** An ISO 4217 code. */
    currency: string;
}

/** What an offer saves over paying by the month, rounded down so that it never overstates. */
export const savingPercent = (offer: ProOffer, offers: ProOffer[]) => {
    const monthly = offers.find(({ period }) => period === 'month');
    if (offer.period !== 'year' || !monthly) return 0;
    return Math.max(0, Math.floor(100 - (100 * offer.price) / (12 * monthly.price)));
};
