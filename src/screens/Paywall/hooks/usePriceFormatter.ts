import { useTranslation } from 'react-i18next';
import type { ProOffer } from '@src/core/account/offers';
import { useFormat } from '@src/i18n/format';

/** Returns a function that formats an offer as, for example, "$5.99 a month". */
export const usePriceFormatter = () => {
    const { t } = useTranslation();
    const { locale } = useFormat();
    return ({ period, price, currency }: ProOffer) =>
        t(`account.paywall.price.${period}`, {
            price: new Intl.NumberFormat(locale, { style: 'currency', currency }).format(price),
        });
};
